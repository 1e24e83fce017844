import { useStore } from 'zustand';
import { createServiceContext } from '@/core/service-context';
import { findPlace, type Place, type SavedItem } from '../domain/saved-item';
import type { SavedList } from '../domain/saved-list';

export const [SavedContext, useSaved] =
  createServiceContext<SavedList>('Saved');

/** Everything that is saved, in the user's order. */
export function useSavedItems(): readonly SavedItem[] {
  return useStore(useSaved().store, ({ items }) => items);
}

export function useSavedItem(place: Place): SavedItem | undefined {
  return useStore(useSaved().store, ({ items }) => findPlace(items, place));
}

/** The saved stops by code, for screens that show their labels and buses. */
export function useSavedStops(): ReadonlyMap<string, SavedItem> {
  const stops = useSavedItems().filter(({ kind }) => kind === 'bus_stop');
  return new Map(stops.map((stop) => [stop.refId, stop]));
}
