import { useStore } from 'zustand';
import { createServiceContext } from '@/core/service-context';
import { findPlace, type Place, type SavedItem } from '../domain/saved-item';
import type { SavedList } from '../domain/saved-list';

export const [SavedContext, useSaved] =
  createServiceContext<SavedList>('Saved');

export function useSavedItem(place: Place): SavedItem | undefined {
  return useStore(useSaved().store, ({ items }) => findPlace(items, place));
}
