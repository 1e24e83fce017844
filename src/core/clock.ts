import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStatusStore } from './device-status';
import { SECOND } from './time';

export type Clock = StoreApi<{ now: number }>;

/** The one clock behind every countdown. It rests in the background. */
export function createClock(
  device: DeviceStatusStore,
  signal: AbortSignal,
): Clock {
  const clock = createStore(() => ({ now: Date.now() }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function tick(): void {
    clearTimeout(timer);
    if (!device.getState().isForeground) return;
    const now = Date.now();
    clock.setState({ now });
    // On the second, which is when LTA's times change their minute.
    timer = setTimeout(tick, SECOND - (now % SECOND));
  }

  tick();
  device.subscribe(tick);
  signal.addEventListener('abort', () => clearTimeout(timer));
  return clock;
}
