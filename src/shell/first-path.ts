// The router's own reading of a link, so that the two cannot disagree.
import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL';
import { getInitialURL } from 'expo-router/build/link/linking';
import type { Preference } from '@/core/preference';
import type { TabPath } from './last-tab';

/** The path of the link that opened the app, if it names a screen. */
async function linkedPath(): Promise<string | undefined> {
  const path = extractExpoPathFromURL([], (await getInitialURL()) ?? '');
  const [, named] = path.match(/^\/*([^/?#].*)/) ?? [];
  return named && `/${named}`;
}

/** Where a launch opens: at its link, or else on the tab last used. */
export async function findFirstPath(
  lastTab: Preference<TabPath>,
): Promise<string> {
  await lastTab.loaded;
  // Read last, since a link that comes before the router listens is lost.
  const linked = await linkedPath().catch(() => undefined);
  return linked ?? lastTab.store.getState().value ?? '/';
}
