/** What Nearby is told of a stop that the user has saved. */
export interface SavedStop {
  label: string | null;
  /** The buses that the user picked there. */
  services: readonly string[];
}

/** By stop code. */
export type SavedStops = ReadonlyMap<string, SavedStop>;
