import type { BusStop } from '@/features/bus/domain/bus-stop';
import { useStops } from '@/features/bus/presentation/bus-context';
import { findStops, type FoundStops } from '../domain/search';

/**
 * Finds every stop that matches a query, by Search's own rules.
 *
 * The function gives `null` until the stops can be searched, and the caller
 * is then drawn again.
 */
export function useStopFinder(): (query: string) => FoundStops | null {
  const stops: BusStop[] | null = useStops();
  return (query) => stops && findStops(query, stops);
}
