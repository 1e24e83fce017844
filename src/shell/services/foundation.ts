import type { CoreServices } from '@/core/core-context';
import type { Storage } from '@/core/storage';
import type { Settings } from '../settings';

/** What every feature's services are built on. */
export interface Foundation extends Pick<
  CoreServices,
  'clock' | 'device' | 'notices' | 'firstTimes'
> {
  settings: Settings;
  storage: Storage;
  /** Aborts when this app is replaced, as it is after an erase. */
  signal: AbortSignal;
}
