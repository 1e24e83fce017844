// The router's own reading of a link, so that the two cannot disagree.
import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL';
import { getInitialURL } from 'expo-router/build/link/linking';
import type { Preference } from '@/core/preference';
import type { TabPath } from './last-tab';

/** Where a launch opens: at its link, or else on the tab last used. */
export async function findFirstPath(
  lastTab: Preference<TabPath>,
): Promise<string> {
  const [url] = await Promise.all([getInitialURL(), lastTab.loaded]);
  const linked = extractExpoPathFromURL([], url ?? '').replace(/^\/+/, '');
  return linked ? `/${linked}` : (lastTab.store.getState().value ?? '/');
}
