// When a list is downloaded, believed and tried again.
import { backOff, DAY, HOUR, MINUTE, SECOND } from '../time';
import type { Manifest } from './definition';

const REFRESH_AFTER_MS = 7 * DAY;

/** LTA has never dropped more than 0.5 % at once, so this may be a broken list. */
const SUSPECT_SHARE = 0.9;

/** A list this old is no measure of a new one. */
const OUTDATED_AFTER_MS = 30 * DAY;

/** Trouble that passes within this time is never shown. */
export const QUIET_RETRIES_MS = 3 * SECOND;

/** After a longer pause, the feed's pages may no longer line up with ours. */
export const RESUME_WITHIN_MS = 10 * MINUTE;

export type HeldList = Pick<Manifest, 'syncedAt' | 'rowCount'>;

// A list from the future was stamped by a wrong clock, so it ages too.
const ageOfList = ({ syncedAt }: HeldList, now: number): number =>
  Math.abs(now - syncedAt);

export const needsDownload = (held: HeldList | null, now: number): boolean =>
  !held || ageOfList(held, now) > REFRESH_AFTER_MS;

/** Whether a new list is so much shorter that it should be fetched twice. */
export const isSuspect = (
  rowCount: number,
  held: HeldList | null,
  now: number,
): boolean =>
  held !== null &&
  rowCount <= held.rowCount * SUSPECT_SHARE &&
  ageOfList(held, now) < OUTDATED_AFTER_MS;

/** The wait before one page is tried again. A refresh is in no hurry. */
export const waitAfterStall = (stalls: number, hasList: boolean): number =>
  backOff(stalls, SECOND / 2, hasList ? HOUR : 20 * SECOND);

/** The wait before a whole download is tried again. */
export const waitAfterSpoil = (spoils: number): number =>
  backOff(spoils, 20 * SECOND, HOUR);
