import type { Coordinates } from '@/core/geo';
import { MINUTE } from '@/core/time';

/** A position is good enough to sort by, unannounced, for this long. */
export const RECENT_FIX_MS = 2 * MINUTE;

export interface Fix extends Coordinates {
  /** The radius of doubt in metres. */
  accuracy: number;
}

/** Why there can be no fix. `refused` may be asked again; `denied` may not. */
export type LocationObstacle =
  'unasked' | 'refused' | 'denied' | 'switched-off';

/** The phone's location service. No call rejects. */
export interface LocationSource {
  /** What stands in the way, if anything. It never prompts. */
  findObstacle(): Promise<LocationObstacle | null>;
  requestPermission(): Promise<void>;
  /** A fix that the phone already has and that is still recent. */
  recentFix(): Promise<Fix | null>;
  /** `unsupported` is a phone with no service that could give one. */
  newFix(): Promise<Fix | 'unsupported' | null>;
  /** Reports moves, and `null` on trouble, until `signal` aborts. */
  follow(onFix: (fix: Fix | null) => void, signal: AbortSignal): void;
  /** Calls back when a setting may have changed with the app still in view. */
  onSettingsSeen(listener: () => void, signal: AbortSignal): void;
}
