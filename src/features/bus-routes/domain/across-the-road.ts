import { distanceBetween } from '@/core/geo';
import type { BusStop } from '@/features/bus/domain/bus-stop';
import { angleBetween } from './heading';
import type { Network } from './network';

/** How far apart two stops may be when their codes or names pair them. */
const PAIRED_METRES = 200;

/** The same, when only their road does. */
const UNPAIRED_METRES = 80;

/** Headings come from straight hops, so on a bend they are not quite opposite. */
const PAIRED_LEAST_ANGLE = 90;
const UNPAIRED_LEAST_ANGLE = 135;

/** By habit, facing stops' codes end in 1 and 9, 2 and 8, or 3 and 7. */
export const areCodesPaired = (a: string, b: string): boolean =>
  a.slice(0, 4) === b.slice(0, 4) && Number(a[4]) + Number(b[4]) === 10;

const areNamesPaired = (a: string, b: string): boolean =>
  a === `Opp ${b}` || b === `Opp ${a}`;

/**
 * The stop facing this one. Codes and names are only hints: its buses must
 * also pass the other way.
 */
export function stopAcross(
  network: Network,
  headingOf: (code: string) => number | null,
  code: string,
): BusStop | null {
  const stop = network.stops.get(code);
  const heading = headingOf(code);
  if (!stop || heading === null) return null;

  const facing = network.grid.within(stop, PAIRED_METRES).flatMap((other) => {
    const metres = distanceBetween(stop, other);
    const hints =
      Number(areCodesPaired(code, other.code)) +
      Number(areNamesPaired(stop.description, other.description));
    const isBeside =
      other.roadName === stop.roadName && metres <= UNPAIRED_METRES;
    if (hints === 0 && !isBeside) return [];

    const angle = angleBetween(heading, headingOf(other.code) ?? heading);
    const least = hints > 0 ? PAIRED_LEAST_ANGLE : UNPAIRED_LEAST_ANGLE;
    return angle > least ? [{ other, hints, metres }] : [];
  });
  facing.sort((a, b) => b.hints - a.hints || a.metres - b.metres);
  return facing[0]?.other ?? null;
}
