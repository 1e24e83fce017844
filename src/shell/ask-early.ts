import { parseStopCode } from '@/features/bus/domain/bus-stop';
import type { App } from './create-app';

/** So many saved cards are in view on any phone. */
const SURELY_IN_VIEW = 3;

/**
 * Asks for the first screen's times before that screen is built, so that the
 * feed answers while React works. The screen then reuses the request.
 */
export function askEarly(
  { bus, saved, lastTab }: App,
  launchPath: string,
): void {
  const askOnce = (codes: string[]): void =>
    bus.arrivals.watch(codes, 'card')();

  const code = parseStopCode(launchPath.match(/^\/stop\/(.+)/)?.[1] ?? '');
  if (code) return askOnce([code]);

  // The last tab is read before the saved list, so it is known by then.
  const unsubscribe = saved.store.subscribe(({ items }) => {
    unsubscribe();
    const tab =
      launchPath === '/' ? lastTab.store.getState().value : launchPath;
    if (tab !== '/saved') return;
    askOnce(
      items
        .slice(0, SURELY_IN_VIEW)
        .flatMap(({ kind, refId }) => (kind === 'bus_stop' ? [refId] : [])),
    );
  });
}
