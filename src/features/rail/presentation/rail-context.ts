import { createServiceContext } from '@/core/service-context';
import type { Alerts } from '../domain/alerts';
import type { Crowds } from '../domain/crowd';
import type { RailNetwork } from '../domain/network';
import type { TrainService } from '../domain/train-service';

export interface RailServices {
  network(): RailNetwork;
  trainServices(): TrainService[];
  crowds: Crowds;
  alerts: Alerts;
  /** Crowds and alerts are made up. */
  isSample: boolean;
}

export const [RailContext, useRail] =
  createServiceContext<RailServices>('Rail');
