import { distanceBetween } from '@/core/geo';
import type { BusStop } from '@/features/bus/domain/bus-stop';
import type { RoadSegment } from '@/features/bus/domain/route-guide';
import { angleBetween, bearing } from './heading';
import type { Call, Network } from './network';

/** Over a longer hop, a straight line strays too far from the road. */
export const LONGEST_SEGMENT_METRES = 700;

/** How much longer than the line the drive may be, and LTA's rounding. */
const LONGEST_DETOUR = 1.2;
const ROUNDING_METRES = 100;

/** A line at a wider angle to the buses cuts a corner or crosses the road. */
const WIDEST_ANGLE = 45;

function drivenMetres({ route, position }: Call): number {
  const start = route.metresAt(position);
  const end = route.metresAt(position + 1);
  return start === null || end === null ? 0 : end - start;
}

/**
 * The road from a stop to the next on it, where a straight line is true to it.
 * Only the nearest next stop counts, as an express leaps over several.
 */
export function roadFrom(
  network: Network,
  headingOf: (code: string) => number | null,
  from: BusStop,
): RoadSegment | null {
  const [hop] = network
    .callsAt(from.code)
    .flatMap((call) => {
      const to = call.route.stopAt(call.position + 1);
      return to?.roadName === from.roadName
        ? [{ call, to, metres: distanceBetween(from, to) }]
        : [];
    })
    .sort((a, b) => a.metres - b.metres);
  if (!hop || hop.metres > LONGEST_SEGMENT_METRES) return null;

  const isDirect =
    drivenMetres(hop.call) <= hop.metres * LONGEST_DETOUR + ROUNDING_METRES;
  const line = bearing(from, hop.to);
  const followsBuses = [from, hop.to].every(({ code }) => {
    const heading = headingOf(code);
    return heading !== null && angleBetween(heading, line) <= WIDEST_ANGLE;
  });
  return isDirect && followsBuses ? [from, hop.to] : null;
}
