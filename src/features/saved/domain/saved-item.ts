export const MAX_SAVED = 50;

export const SAVED_KINDS = ['bus_stop', 'station'] as const;

/** A stop or station, by its code or id. */
export interface Place {
  kind: (typeof SAVED_KINDS)[number];
  refId: string;
}

/** An item's position is its index in the list. */
export interface SavedItem extends Place {
  id: string;
  label: string | null;
  /** The place's name when it was saved, shown only if it is not listed now. */
  savedName: string | null;
  /** My buses: the service numbers picked at a stop. */
  services: string[];
  createdAt: string;
}

/** What it takes to save a place. Its label must come from `parseLabel`. */
export type SavedDraft = Place &
  Partial<Pick<SavedItem, 'label' | 'savedName' | 'services'>>;

export const findPlace = <T extends Place>(
  items: readonly T[],
  { kind, refId }: Place,
): T | undefined =>
  items.find((item) => item.kind === kind && item.refId === refId);
