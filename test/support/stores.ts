import { createStore } from 'zustand/vanilla';
import { createClock } from '../../src/core/clock';
import { createPacer } from '../../src/core/pacer';

const lifetimes = [];

/** Stops every clock and store that was built on `newTools`, as a kill would. */
export const stopTools = () =>
  lifetimes.splice(0).forEach((lifetime) => lifetime.abort());
afterEach(stopTools);

const newDevice = () =>
  createStore(() => ({ isOnline: true, isForeground: true }));

/** What the app's stores are built on. It stops when the test ends. */
export function newTools() {
  const lifetime = new AbortController();
  lifetimes.push(lifetime);
  const { signal } = lifetime;
  const device = newDevice();
  const clock = createClock(device, signal);
  return { clock, device, signal, pacer: createPacer(clock) };
}

export const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

/** Moves the phone's clock and not the monotonic one, as a setting or a sleep does. */
export const shiftPhoneClock = (ms) => jest.setSystemTime(Date.now() + ms);
