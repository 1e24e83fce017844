import { strings } from '@/core/strings';
import {
  useBus,
  useStopsByCode,
} from '@/features/bus/presentation/bus-context';
import { useRail } from '@/features/rail/presentation/rail-context';
import type { Place, SavedDraft } from '../domain/saved-item';

interface ItemNames {
  /** The place's name today, or `null` if it is not listed, or not yet. */
  listedName: string | null;
  /** The listed name, or failing that the one it was saved with. */
  name: string;
  /** The user's label if there is one, and otherwise the name. */
  title: string;
}

/** Names any item. It uses the stop list once that is open, and never waits for it. */
export function useNamer(): (item: SavedDraft) => ItemNames {
  const stops = useStopsByCode();
  const { network } = useRail();
  return ({ kind, refId, label, savedName }) => {
    const [listed, fallback] =
      kind === 'bus_stop'
        ? [stops?.get(refId)?.description, strings.bus.stop(refId)]
        : [network().station(refId)?.name, refId];
    const name = listed ?? savedName ?? fallback;
    return { listedName: listed ?? null, name, title: label ?? name };
  };
}

export function useItemNames(item: SavedDraft): ItemNames {
  return useNamer()(item);
}

/** Why a place has no live data, if it is known not to be listed. */
export function useAbsence(place: Place): string | null {
  const { isSample } = useBus();
  const hasDirectory = useStopsByCode() !== null;
  if (useItemNames(place).listedName !== null) return null;
  if (place.kind === 'station') return strings.saved.stationGone;
  if (!hasDirectory) return null;
  return isSample ? strings.bus.notInSample : strings.saved.stopGone;
}
