import type { BusStop } from '@/features/bus/domain/bus-stop';
import type { FoundStops } from '@/features/bus/domain/stop-finder';
import type { Matcher } from './matcher';
import { readQuery } from './query';

/** Every stop that matches, with no cap. */
export function findStops(
  typed: string,
  matcher: Matcher<BusStop>,
): FoundStops {
  const query = readQuery(typed);
  const sure = query ? matcher.find(query, Infinity) : [];
  const guessed =
    query && sure.length === 0 ? matcher.guess(query, Infinity) : [];
  return {
    stops: sure.concat(guessed).map(({ item }) => item),
    isGuess: guessed.length > 0,
  };
}
