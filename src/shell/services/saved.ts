import { randomUUID } from 'expo-crypto';
import { createSavedStorage } from '@/features/saved/data/saved-list-storage';
import {
  createSavedList,
  type SavedList,
} from '@/features/saved/domain/saved-list';
import { connectSavedNotices } from '@/features/saved/presentation/saved-notices';
import type { Foundation } from './foundation';

export function createSavedServices({
  storage,
  notices,
  signal,
}: Foundation): SavedList {
  const newId = (): string => randomUUID();
  const saved = createSavedList(
    createSavedStorage(storage, newId),
    newId,
    signal,
  );
  void saved.load();
  connectSavedNotices(saved, notices);
  return saved;
}
