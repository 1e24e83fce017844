export const MAX_SAVED = 50;

export const SAVED_KINDS = ['bus_stop', 'station'] as const;

/** A stop or station, by its code or id. A list holds each place once. */
export interface Place {
  kind: (typeof SAVED_KINDS)[number];
  refId: string;
}

/** An item's position is its index in the list. */
export interface SavedItem extends Place {
  id: string;
  label: string | null;
  /** The place's name when it was saved, shown while no listed name is known. */
  savedName: string | null;
  /** My buses: the service numbers picked at a stop. */
  services: string[];
  createdAt: string;
}

/** What it takes to save a place. Its label must come from `parseLabel`. */
export type SavedDraft = Place &
  Partial<Pick<SavedItem, 'label' | 'savedName' | 'services'>>;

export const isSamePlace = (a: Place | undefined, b: Place): boolean =>
  a?.kind === b.kind && a.refId === b.refId;

export const findPlace = <T extends Place>(
  items: readonly T[],
  place: Place,
): T | undefined => items.find((item) => isSamePlace(item, place));

export const indexOfPlace = (items: readonly Place[], place: Place): number =>
  items.findIndex((item) => isSamePlace(item, place));

export const newItem = (draft: SavedDraft, id: string): SavedItem => ({
  id,
  kind: draft.kind,
  refId: draft.refId,
  label: draft.label ?? null,
  savedName: draft.savedName ?? null,
  services: draft.services ?? [],
  createdAt: new Date().toISOString(),
});
