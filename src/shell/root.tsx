import { ExpoRoot } from 'expo-router';
import {
  useEffect,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useColorScheme } from 'react-native';
import { useSystemTextScale } from '@/core/theme/fonts';
import { SchemeContext, TextScaleContext } from '@/core/theme/theme';
import { AppProvider } from './app-provider';
import { askEarly } from './ask-early';
import { findFirstPath } from './first-path';
import type { RunningApp } from './running-app';

interface RootProps {
  running: RunningApp;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

/** Starts the router on the first screen, so that no other is built on the way. */
export function Root({ running, routes }: RootProps): ReactElement | null {
  const [firstPath, setFirstPath] = useState<string>();

  useEffect(() => {
    const app = running.store.getState();
    void findFirstPath(app.lastTab).then((path) =>
      askEarly(app, path).finally(() => setFirstPath(path)),
    );
    const timer = setTimeout(app.core.firstTimes.report, 500);
    return () => clearTimeout(timer);
  }, [running]);

  if (!firstPath) return null;
  return (
    <AppProvider running={running}>
      <SystemLook>
        <ExpoRoot context={routes} location={firstPath} />
      </SystemLook>
    </AppProvider>
  );
}

function SystemLook({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={scheme}>
      <TextScaleContext value={useSystemTextScale()}>
        {children}
      </TextScaleContext>
    </SchemeContext>
  );
}
