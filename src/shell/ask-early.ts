import { parseStopCode } from '@/features/bus/domain/bus-stop';
import { nearestStops } from '@/features/nearby/domain/nearest-stops';
import type { App } from './create-app';

/** So many cards are in view on nearly any phone. */
const CARDS_IN_VIEW = 3;

/** A screen that opens within this time takes the work over, and does not redo it. */
const HANDOVER_MS = 3000;

const untilHandover = (stop: () => void): void =>
  void setTimeout(stop, HANDOVER_MS);

/**
 * Asks for the first screen's times before that screen is built, so that the
 * feed answers while React works.
 */
export async function askEarly(app: App, path: string): Promise<void> {
  const code = parseStopCode(path.match(/^\/stop\/([^/?#]+)/)?.[1] ?? '');
  if (code) untilHandover(app.bus.arrivals.watch([code], 'board'));
  else if (path === '/saved') await askForSaved(app);
  else if (path === '/') askForNearest(app);
}

async function askForSaved({ bus, saved }: App): Promise<void> {
  await saved.load();
  const codes = saved.store
    .getState()
    .items.slice(0, CARDS_IN_VIEW)
    .flatMap(({ kind, refId }) => (kind === 'bus_stop' ? refId : []));
  untilHandover(bus.arrivals.watch(codes, 'card'));
}

function askForNearest({ bus, nearby: { locator } }: App): void {
  function askIfLocated(): void {
    const location = locator.store.getState();
    const directory = bus.directory.store.getState();
    if (location.status !== 'located' || directory.status !== 'ready') return;
    const codes = nearestStops(directory.stops, location.fix)
      .list.slice(0, CARDS_IN_VIEW)
      .map(({ stop }) => stop.code);
    untilHandover(bus.arrivals.watch(codes, 'card'));
  }
  untilHandover(locator.store.subscribe(askIfLocated));
  untilHandover(bus.directory.store.subscribe(askIfLocated));
  untilHandover(locator.start());
}
