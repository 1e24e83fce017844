import { parseStopCode } from '@/features/bus/domain/bus-stop';
import type { App } from './create-app';

/** So many saved cards are in view on any phone. */
const SURELY_IN_VIEW = 3;

/** A board that opens within this time takes the watch over, and does not ask again. */
const HANDOVER_MS = 3000;

/**
 * Asks for the first screen's times before that screen is built, so that the
 * feed answers while React works. The screen then reuses the request.
 */
export function askEarly(
  { bus, saved, lastTab }: App,
  launchPath: string,
): void {
  const code = parseStopCode(launchPath.match(/^\/stop\/(.+)/)?.[1] ?? '');
  if (code) {
    setTimeout(bus.arrivals.watch([code], 'board'), HANDOVER_MS);
    return;
  }

  // The last tab is read before the saved list, so it is known by then.
  function askForSaved(): void {
    const tab =
      launchPath === '/' ? lastTab.store.getState().value : launchPath;
    if (tab !== '/saved') return;
    const top = saved.store.getState().items.slice(0, SURELY_IN_VIEW);
    const codes = top.flatMap(({ kind, refId }) =>
      kind === 'bus_stop' ? [refId] : [],
    );
    bus.arrivals.watch(codes, 'card')();
  }

  if (saved.store.getState().status !== 'loading') return askForSaved();
  const unsubscribe = saved.store.subscribe(() => {
    unsubscribe();
    askForSaved();
  });
}
