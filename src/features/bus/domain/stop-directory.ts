import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  mayRequest,
  onResume,
  type DeviceStatusStore,
} from '@/core/device-status';
import type { FailureCause } from '@/core/result';
import { ageOf, DAY, HOUR } from '@/core/time';
import type { BusDataSource } from './bus-data-source';
import type { BusStop } from './bus-stop';
import { downloadStops } from './download-stops';

const REFRESH_AFTER_MS = 7 * DAY;
const RETRY_REFRESH_AFTER_MS = HOUR;

/** LTA has never dropped more than 0.5 % at once, so this is a broken list. */
const SUSPECT_SHARE = 0.9;

export interface StopList {
  stops: BusStop[];
  syncedAt: number;
}

/** Keeps the list between launches. It only ever gives back a whole one. */
export interface StopListStorage {
  load(): Promise<StopList | null>;
  save(list: StopList): Promise<void>;
}

/** Once `ready` it stays so: a refresh happens out of sight. */
export type DirectoryState =
  | { status: 'opening' }
  | { status: 'downloading'; stopCount: number }
  | { status: 'failed'; cause: FailureCause }
  | ({ status: 'ready'; byCode: ReadonlyMap<string, BusStop> } & StopList);

export interface StopDirectory {
  store: StoreApi<DirectoryState>;
  /** Downloads the list if there is none or it is old, and the app is online. */
  sync(): Promise<void>;
}

function ready(list: StopList): DirectoryState {
  const byCode = new Map<string, BusStop>();
  for (const stop of list.stops) byCode.set(stop.code, stop);
  return { status: 'ready', byCode, ...list };
}

export function createStopDirectory(
  source: BusDataSource,
  storage: StopListStorage,
  device: DeviceStatusStore,
): StopDirectory {
  const store = createStore<DirectoryState>(() => ({ status: 'opening' }));
  const set = (state: DirectoryState): void => store.setState(state, true);
  let running: Promise<void> | null = null;
  let refreshTriedAt = -Infinity;

  async function adopt(stops: BusStop[]): Promise<void> {
    const list = { stops, syncedAt: Date.now() };
    set(ready(list));
    await storage.save(list);
  }

  async function downloadFirst(): Promise<void> {
    const showProgress = (stopCount: number): void =>
      set({ status: 'downloading', stopCount });
    showProgress(0);
    const result = await downloadStops(source, showProgress);
    if (result.ok) await adopt(result.value);
    else set({ status: 'failed', cause: result.cause });
  }

  async function refreshIfOld(current: StopList): Promise<void> {
    const now = Date.now();
    if (ageOf(current.syncedAt, now) <= REFRESH_AFTER_MS) return;
    if (ageOf(refreshTriedAt, now) < RETRY_REFRESH_AFTER_MS) return;
    refreshTriedAt = now;
    const result = await downloadStops(source, () => {});
    const suspectLength = current.stops.length * SUSPECT_SHARE;
    if (result.ok && result.value.length > suspectLength) {
      await adopt(result.value);
    }
  }

  const opened = storage
    .load()
    .then((list) =>
      set(list ? ready(list) : { status: 'downloading', stopCount: 0 }),
    );

  async function run(): Promise<void> {
    await opened;
    if (!mayRequest(device.getState())) return;
    const state = store.getState();
    await (state.status === 'ready' ? refreshIfOld(state) : downloadFirst());
  }

  const sync = (): Promise<void> =>
    (running ??= run().finally(() => (running = null)));

  // A download that the outage broke may still be waiting out its time limit.
  onResume(device, () => void Promise.resolve(running).then(sync));
  void sync();
  return { store, sync };
}
