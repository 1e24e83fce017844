import { stateWhen } from '@/core/state-when';
import { parseStopCode } from '@/features/bus/domain/bus-stop';
import { nearestStops } from '@/features/nearby/domain/nearest-stops';
import type { App } from './create-app';

/** So many cards are in view on most phones, and are asked for at once. */
const SCREENFUL = 4;

/** The stops whose times a screen opens with. None, if it will show no times. */
export async function stopsOnScreen(app: App, path: string): Promise<string[]> {
  if (path === '/') return nearestCodes(app);
  if (path === '/saved') {
    return app.saved.store
      .getState()
      .items.slice(0, SCREENFUL)
      .flatMap(({ kind, refId }) => (kind === 'bus_stop' ? refId : []));
  }
  const [, typed = ''] = path.match(/^\/stop\/([^/?#]+)/) ?? [];
  const code = parseStopCode(typed);
  return code ? [code] : [];
}

/** Waits for the position and the stop list, unless there will be no position. */
async function nearestCodes({
  core,
  bus,
  nearby: { locator },
}: App): Promise<string[]> {
  // By the first times, Nearby follows the position itself.
  const stopLocating = locator.start();
  void core.firstTimes.drawn.then(stopLocating);
  const location = await stateWhen(
    locator.store,
    ({ status }) => status !== 'checking' && status !== 'locating',
  );
  if (location.status !== 'located') return [];

  await bus.directory.whenReady;
  const directory = bus.directory.store.getState();
  return nearestStops(
    directory.status === 'ready' ? directory.stops : [],
    location.fix,
  )
    .list.slice(0, SCREENFUL)
    .map(({ stop }) => stop.code);
}
