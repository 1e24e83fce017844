// reference.test.ts checks that these files have the shapes claimed here.
import {
  createNetwork,
  type RailNetwork,
  type RailReference,
} from '../domain/network';
import type { TrainService } from '../domain/timetable';
import network from './network.json';
import trainTimes from './train-times.json';

let loaded: RailNetwork | undefined;

/** Lines and stations. Like the times, they cost nothing until first asked for. */
export const railNetwork = (): RailNetwork =>
  (loaded ??= createNetwork(network as RailReference));

export const trainServices = (): TrainService[] =>
  trainTimes as unknown as TrainService[];
