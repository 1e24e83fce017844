import type { Clock } from '../clock';
import { mayRequest, onResume, type DeviceStatusStore } from '../device-status';
import type { Pacer } from '../pacer';
import { failure, type FailureCause, type Result } from '../result';
import type { ListSource } from './definition';
import { startDownload, type Download, type Step } from './download';
import {
  QUIET_RETRIES_MS,
  RESUME_WITHIN_MS,
  waitAfterSpoil,
  waitAfterStall,
} from './schedule';

export interface DownloadTools {
  clock: Pick<Clock, 'now' | 'steady'>;
  device: DeviceStatusStore;
  pacer: Pacer;
  signal: AbortSignal;
}

export type Progress =
  | { status: 'downloading'; rowCount: number }
  | { status: 'failed'; cause: FailureCause };

/** Whom a downloader works for. */
interface Owner<Row> {
  hasList(): boolean;
  needsDownload(): boolean;
  onProgress(progress: Progress): void;
  /** Takes a whole list, or says why it will not do. */
  adopt(rows: Row[]): Promise<Result<void>>;
}

/**
 * Gives a function that starts downloading, or tries again at once. From its
 * first call on, the downloader keeps trying while the app is online and in view.
 */
export function createDownloader<Row>(
  source: ListSource<Row>,
  owner: Owner<Row>,
  { clock, device, pacer, signal }: DownloadTools,
): () => void {
  let download: Download<Row> | null = null;
  let phase: 'unstarted' | 'running' | 'resting' = 'unstarted';
  let rowCount = 0;
  let advancedAt = 0;
  let startedAt = 0;
  let retryAt = -Infinity;
  let stalls = 0;
  let spoils = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const mayAsk = (): boolean =>
    !signal.aborted && mayRequest(device.getState());
  const isHurried = (): boolean => Boolean(source.isUrgent) && !owner.hasList();

  const getPage: ListSource<Row>['getPage'] = (skip) =>
    pacer.inTurn(
      async () => (mayAsk() ? source.getPage(skip) : failure('network')),
      isHurried(),
    );

  async function takeStep(): Promise<Step<Row>> {
    if (!download || clock.steady() - advancedAt > RESUME_WITHIN_MS) {
      download = startDownload({ ...source, getPage });
      advancedAt = clock.steady();
      rowCount = 0;
    }
    const step = await download.step(isHurried() && !pacer.isWary());
    if (step.kind === 'advanced' || step.kind === 'stalled') return step;
    download = null;
    rowCount = 0;
    if (step.kind !== 'whole') return step;
    const adopted = await owner.adopt(step.rows);
    return adopted.ok ? step : { kind: 'spoiled', cause: adopted.cause };
  }

  function note(step: Step<Row>): void {
    const now = clock.steady();
    switch (step.kind) {
      case 'whole':
        stalls = spoils = 0;
        return;
      case 'advanced':
        stalls = 0;
        advancedAt = now;
        rowCount = step.rowCount;
        return owner.onProgress({ status: 'downloading', rowCount });
      case 'stalled':
        retryAt = now + waitAfterStall(++stalls, owner.hasList());
        if (now - Math.max(advancedAt, startedAt) < QUIET_RETRIES_MS) return;
        return owner.onProgress({ status: 'failed', cause: step.cause });
      case 'spoiled':
        retryAt = now + waitAfterSpoil(++spoils);
        return owner.onProgress({ status: 'failed', cause: step.cause });
    }
  }

  async function run(): Promise<void> {
    clearTimeout(timer);
    phase = 'running';
    while (mayAsk() && owner.needsDownload()) {
      const wait = retryAt - clock.steady();
      if (wait > 0) {
        timer = setTimeout(() => void run(), wait);
        break;
      }
      note(await takeStep());
    }
    phase = 'resting';
  }

  function start(): void {
    // Nobody waits for a refresh, so it keeps to its back-off.
    if (!owner.hasList()) {
      stalls = 0;
      retryAt = -Infinity;
      startedAt = clock.steady();
      owner.onProgress({ status: 'downloading', rowCount });
    }
    if (phase !== 'running') void run();
  }

  onResume(device, () => {
    if (phase !== 'unstarted') start();
  });
  signal.addEventListener('abort', () => clearTimeout(timer));
  return start;
}
