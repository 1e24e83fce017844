import type { DayType } from '@/core/service-day';

/** `HH:mm`, or `null` where no source gives the time. */
export type TrainTime = string | null;

/** The first and last trains from one platform to one destination. */
export interface TrainService {
  /** A station code. */
  at: string;
  line: string;
  /** Groups a platform's services: a terminus, or a way round a loop. */
  direction: string;
  /** The destination as published, which on a loop is not a station. */
  towards: string;
  /**
   * Each direction has one `main` service. A `short` one stops early, a
   * `connection` needs a change at Tanah Merah, and a `through` one is the
   * weekday first train off the Dhoby Ghaut branch.
   */
  kind: 'main' | 'short' | 'connection' | 'through';
  times: Partial<Record<DayType, [first: TrainTime, last: TrainTime]>>;
  /** Where a loop's last train stops part-way. */
  lastEndsAt?: string;
  isApproximate?: boolean;
  asOf?: string;
  sources?: string[];
}
