import type { App } from './create-app';
import { stopsOnScreen } from './stops-on-screen';

/**
 * The launch sequence. It gives the path at which the router starts.
 *
 * The feed is asked before any screen is built, so it answers while React
 * works. The screen that draws those times reports it to `firstTimes`, and that
 * releases all the work that can wait.
 */
export async function launch(app: App, link: string): Promise<string> {
  const { lastTab, firstTimes } = app.core;
  await Promise.all([lastTab.loaded, app.saved.load()]);
  const path = screenNamedBy(link) ?? lastTab.store.getState().value ?? '/';

  void stopsOnScreen(app, path).then((codes) =>
    codes.length > 0 ? app.bus.arrivals.prefetch(codes) : firstTimes.report(),
  );
  // Saved remembers its stops' names, so there the list can wait too.
  if (path !== '/saved') void app.bus.directory.open();
  return path;
}

/** The scheme of an app link, or the scheme and host of a web address. */
const LINK_START = /^(https?:\/\/[^/]*|[\w+.-]+:)\/*/i;

/** The path in a link, unless the link only opens the app. */
function screenNamedBy(link: string): string | undefined {
  const path = link.replace(LINK_START, '');
  return /^([?#]|expo-development-client|$)/.test(path)
    ? undefined
    : `/${path}`;
}
