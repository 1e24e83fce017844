import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStatusStore } from './device-status';
import { SECOND } from './time';

/** A smaller difference from the feed is ignored, so minutes never jitter. */
const TOLERANCE_MS = 5 * SECOND;

/** The phone's two clocks do not drift this far apart between readings. */
const SMALLEST_JUMP_MS = SECOND;

export interface ClockReading {
  now: number;
  steady: number;
  /**
   * When steady time last had to guess between a sleep and a change of the
   * phone's clock. Anything from before then may be older than it seems.
   */
  unsureAt: number;
}

/** The store holds a reading from the last whole second, for drawing. */
export interface Clock extends StoreApi<ClockReading> {
  /** The time by the feed's clock, or by the phone's until the feed has told it. */
  now(): number;
  /**
   * Milliseconds for measuring ages and waits. They count the phone's sleep,
   * and neither a change of its clock nor the feed's time moves them.
   */
  steady(): number;
  /** Takes the feed's word that the time is now within these bounds. */
  learn(earliest: number, latest: number): void;
}

/** The one clock behind every countdown. It rests in the background. */
export function createClock(
  device: DeviceStatusStore,
  signal: AbortSignal,
): Clock {
  let isInView = device.getState().isForeground;
  let gap = Date.now() - performance.now();
  let changedBy = 0;
  let unsureAt = -Infinity;
  let feedOffset: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  // The monotonic clock exposes a change of the phone's clock, but it also stops
  // while the phone sleeps. So out of view, a jump ahead is taken for sleep.
  function steady(): number {
    const phoneTime = Date.now();
    const jump = phoneTime - performance.now() - gap;
    gap += jump;
    if (Math.abs(jump) > SMALLEST_JUMP_MS) {
      const isBack = jump < 0;
      if (isInView || isBack) changedBy += Math.round(jump);
      // A laptop can sleep in view, and a jump back can hide a phone's sleep.
      if (!(isInView && isBack)) unsureAt = phoneTime - changedBy;
    }
    return phoneTime - changedBy;
  }

  const now = (): number =>
    feedOffset === null ? Date.now() : steady() + feedOffset;

  const read = (): ClockReading => ({ now: now(), steady: steady(), unsureAt });
  const store = createStore(read);

  function tick(): void {
    clearTimeout(timer);
    const reading = read();
    isInView = device.getState().isForeground;
    if (!isInView || signal.aborted) return;
    // On the second, which is when LTA's times change their minute.
    timer = setTimeout(tick, SECOND - (reading.now % SECOND));
    store.setState(reading);
  }

  function learn(earliest: number, latest: number): void {
    const time = now();
    const isRight =
      time >= earliest - TOLERANCE_MS && time <= latest + TOLERANCE_MS;
    if (isRight) {
      feedOffset ??= time - steady();
      return;
    }
    feedOffset = earliest - steady();
    tick();
  }

  tick();
  const unsubscribe = device.subscribe(tick);
  signal.addEventListener('abort', () => {
    unsubscribe();
    clearTimeout(timer);
  });
  return { ...store, now, steady, learn };
}
