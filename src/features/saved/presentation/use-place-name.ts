import { strings } from '@/core/strings';
import { useStopsByCode } from '@/features/bus/presentation/bus-context';
import { useRail } from '@/features/rail/presentation/rail-context';
import type { Place, SavedItem } from '../domain/saved-item';

/** A place's name today, or `null` if it is not listed, or not yet. */
export function usePlaceName({ kind, refId }: Place): string | null {
  const stops = useStopsByCode();
  const { network } = useRail();
  const name =
    kind === 'bus_stop'
      ? stops?.get(refId)?.description
      : network().station(refId)?.name;
  return name ?? null;
}

/** An item's real name, and its title: the user's label if there is one. */
export function useItemNames(item: SavedItem): { name: string; title: string } {
  const fallback =
    item.kind === 'bus_stop' ? strings.bus.stop(item.refId) : item.refId;
  const name = usePlaceName(item) ?? item.savedName ?? fallback;
  return { name, title: item.label ?? name };
}
