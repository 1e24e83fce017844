import type { TrainService } from '../domain/train-service';
import trainTimes from './train-times.json';

/** Every first and last train. reference.test.ts checks the file's shape. */
export const trainServices = trainTimes as unknown as TrainService[];
