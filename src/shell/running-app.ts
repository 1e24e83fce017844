// The app's services live outside React, which may throw a first render away
// and would then start them twice.
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { strings } from '@/core/strings';
import { createApp, type App } from './create-app';

const running = createStore<App | null>(() => null);

/** Starts a new set of services, in place of any that run. */
export function startApp(): App {
  running.getState()?.stop();
  const app = createApp();
  running.setState(app, true);
  return app;
}

/** The services that run now. The first call starts them. */
export const runningApp = (): App => running.getState() ?? startApp();

export const useApp = (): App => useStore(running) ?? runningApp();

/** Erases storage, and starts a new app, which remembers nothing. */
export async function eraseAllData(): Promise<void> {
  const isErased = await runningApp().erase();
  const { notices, firstTimes } = startApp().core;
  firstTimes.report();
  notices.show({
    topic: 'erase',
    text: isErased ? strings.about.erased : strings.about.eraseFailed,
  });
}
