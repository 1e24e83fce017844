export const LOADS = ['SEA', 'SDA', 'LSD'] as const;
export const BUS_TYPES = ['SD', 'DD', 'BD'] as const;

export type Load = (typeof LOADS)[number];
export type BusType = (typeof BUS_TYPES)[number];

/** One coming bus. `null` stands for anything that the feed did not say. */
export interface NextBus {
  /** Epoch milliseconds. */
  estimatedArrival: number | null;
  load: Load | null;
  wheelchair: boolean;
  type: BusType | null;
  lat: number | null;
  lng: number | null;
  /** The time is from the timetable, not from tracking the bus. */
  isScheduled: boolean;
  /** A loop's second call at this stop. */
  isSecondVisit: boolean;
  isLoop: boolean;
  destinationCode: string | null;
}

/** One service in one direction. A service can call at a stop in both. */
export interface BusArrival {
  serviceNo: string;
  operator: string;
  /** Up to three, soonest first. */
  nextBuses: NextBus[];
}
