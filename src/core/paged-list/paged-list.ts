import { createStore, type StoreApi } from 'zustand/vanilla';
import { failure, success, type Result } from '../result';
import { runInSlices } from '../slices';
import type { Storage } from '../storage';
import type { ListDefinition } from './definition';
import {
  createDownloader,
  type DownloadTools,
  type Progress,
} from './downloader';
import { isSuspect, needsDownload, type HeldList } from './schedule';
import { createStoredList } from './stored-list';

/** What every list shares, so that their calls take turns. */
export interface ListTools extends DownloadTools {
  storage: Storage;
}

/**
 * `opening` lasts until the stored list is asked for and read. `failed` is
 * still trying. Once `ready` it stays so: a refresh happens out of sight.
 */
export type ListState<Value> =
  { status: 'opening' } | Progress | ({ status: 'ready' } & Value);

/** A list that is downloaded in pages, stored whole, and refreshed weekly. */
export interface PagedList<Value> {
  store: StoreApi<ListState<Value>>;
  /** Reads the stored list, once. It downloads nothing. */
  open(): Promise<void>;
  /**
   * From now on, downloads the list whenever it is missing or a week old. It
   * does not open a stored list. With no list, a later call tries again at once.
   */
  sync(): Promise<void>;
  /** Resolves once the state is `ready`. */
  whenReady: Promise<void>;
}

export function createPagedList<Row, Value extends object>(
  definition: ListDefinition<Row, Value>,
  tools: ListTools,
): PagedList<Value> {
  const store = createStore<ListState<Value>>(() => ({ status: 'opening' }));
  const stored = createStoredList(tools.storage, definition);
  let held: HeldList | null = null;
  let suspectCount: number | null = null;
  let opening: Promise<void> | undefined;
  let checking: Promise<void> | undefined;
  let isSyncing = false;

  const isReady = (): boolean => store.getState().status === 'ready';
  const show = (value: Value): void =>
    store.setState({ status: 'ready', ...value }, true);

  function showProgress(progress: Progress): void {
    if (!held) store.setState(progress, true);
  }

  async function adopt(rows: Row[]): Promise<Result<void>> {
    const list = { rowCount: rows.length, syncedAt: tools.clock.now() };
    const isConfirmed = list.rowCount === suspectCount;
    if (isSuspect(list.rowCount, held, list.syncedAt) && !isConfirmed) {
      suspectCount = list.rowCount;
      return failure('incomplete');
    }
    const chunks = await runInSlices(definition.pack(rows));
    const value = await runInSlices(definition.unpack(chunks, list.rowCount));
    if (!value) return failure('unreadable');
    held = list;
    show(value);
    await stored.save(chunks, list);
    return success(undefined);
  }

  const startDownloading = createDownloader(
    definition,
    {
      hasList: () => held !== null,
      needsDownload: () => needsDownload(held, tools.clock.now()),
      onProgress: showProgress,
      adopt,
    },
    tools,
  );

  const checkManifest = (): Promise<void> =>
    (checking ??= stored.manifest().then((manifest) => void (held = manifest)));

  async function readValue(): Promise<Value | null> {
    const manifest = await stored.manifest();
    const chunks = manifest && (await stored.readChunks(manifest));
    if (!chunks) return null;
    const work = definition.unpack(chunks, manifest.rowCount);
    // Work of one step is done at once, so that launch does not lose its turn.
    const first = work.next();
    return first.done ? first.value : runInSlices(work);
  }

  async function open(): Promise<void> {
    await checkManifest();
    const value = held && !isReady() ? await readValue() : null;
    // A download may have finished meanwhile, and its list is the newer.
    if (isReady()) return;
    if (value) return show(value);
    if (store.getState().status !== 'opening') return;
    held = null;
    showProgress({ status: 'downloading', rowCount: 0 });
    if (isSyncing) startDownloading();
  }

  return {
    store,
    open: () => (opening ??= open()),
    async sync() {
      await checkManifest();
      isSyncing = true;
      startDownloading();
    },
    whenReady: new Promise((resolve) =>
      store.subscribe(() => isReady() && resolve()),
    ),
  };
}
