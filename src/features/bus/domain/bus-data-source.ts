import type { Result } from '@/core/result';
import type { BusArrival } from './bus-arrival';
import type { BusStop } from './bus-stop';

export interface StopsPage {
  stops: BusStop[];
  /** How many rows were sent, unreadable ones included. */
  rowCount: number;
}

/** Where bus data comes from. Both calls settle within the feed's time limit. */
export interface BusDataSource {
  getStops(page: { skip: number }): Promise<Result<StopsPage>>;
  getArrivals(stopCode: string): Promise<Result<BusArrival[]>>;
}
