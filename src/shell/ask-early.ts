import { parseStopCode } from '@/features/bus/domain/bus-stop';
import type { Watcher } from '@/features/bus/domain/polling';
import type { App } from './create-app';

/** So many saved cards are in view on any phone. */
const SURELY_IN_VIEW = 3;

/** A screen that opens within this time takes the watch over, and does not ask again. */
const HANDOVER_MS = 3000;

/**
 * Asks for the first screen's times before that screen is built, so that the
 * feed answers while React works.
 */
export async function askEarly(
  { bus, saved }: App,
  path: string,
): Promise<void> {
  const watch = (codes: string[], watcher: Watcher): void =>
    void setTimeout(bus.arrivals.watch(codes, watcher), HANDOVER_MS);

  const code = parseStopCode(path.match(/^\/stop\/([^/?#]+)/)?.[1] ?? '');
  if (code) watch([code], 'board');

  if (path === '/saved') {
    await saved.load();
    const top = saved.store.getState().items.slice(0, SURELY_IN_VIEW);
    watch(
      top.flatMap(({ kind, refId }) => (kind === 'bus_stop' ? refId : [])),
      'card',
    );
  }
}
