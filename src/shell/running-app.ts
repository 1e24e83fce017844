import { createStore, type StoreApi } from 'zustand/vanilla';
import { createServiceContext } from '@/core/service-context';
import { strings } from '@/core/strings';
import { createApp, type App } from './create-app';

/** The app's services, for as long as the process lives. */
export interface RunningApp {
  store: StoreApi<App>;
  /** Erases storage, and starts a new app, which remembers nothing. */
  eraseAllData(): Promise<void>;
}

export const [RunningAppContext, useRunningApp] =
  createServiceContext<RunningApp>('RunningApp');

export function startApp(): RunningApp {
  const store = createStore(createApp);
  return {
    store,
    async eraseAllData() {
      const isErased = await store.getState().erase();
      store.getState().stop();
      const next = createApp();
      next.core.notices.show({
        topic: 'erase',
        text: isErased ? strings.about.erased : strings.about.eraseFailed,
      });
      next.core.firstTimes.report();
      store.setState(next, true);
    },
  };
}
