import { getLinkingURL } from 'expo-linking';
import { router, usePathname } from 'expo-router';
import {
  createContext,
  use,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';
import { useShell } from './app-provider';
import { asTabPath } from './last-tab';

/** The path of the link that opened the app. Android's router learns it late. */
function linkedPath(): string | undefined {
  const [, path] = getLinkingURL()?.match(/^sgcommute:\/*([^?#]*)/) ?? [];
  return path ? `/${path}` : undefined;
}

const IsLaunchingContext = createContext(false);

/** True while Nearby might only be a stop on the way to the tab last used. */
export const useIsLaunching = (): boolean => use(IsLaunchingContext);

/** Opens a plain launch on the tab last used, and remembers each tab after. */
export function ResumeLastTab({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { lastTab, launchAt } = useShell();
  const path = usePathname();
  const tab = useStore(lastTab.store, ({ value }) => value);
  // A link starts at its own path, so it always wins.
  const [isLaunching, setLaunching] = useState(() => {
    const launchPath = linkedPath() ?? path;
    return launchAt(launchPath) && launchPath === '/';
  });
  if (isLaunching && (path !== '/' || tab === '/')) setLaunching(false);

  useEffect(() => {
    if (isLaunching && tab) router.replace(tab);
  }, [isLaunching, tab]);

  useEffect(() => {
    const current = asTabPath(path);
    if (current && !isLaunching) void lastTab.update(() => current);
  }, [path, isLaunching, lastTab]);

  return (
    <IsLaunchingContext value={isLaunching}>{children}</IsLaunchingContext>
  );
}
