import { strings } from '@/core/strings';
import type { NextBus } from '../domain/bus-arrival';
import type { BusStop } from '../domain/bus-stop';
import { destinationCodeOf, type ServiceRow } from '../domain/service-rows';

type StopsByCode = ReadonlyMap<string, BusStop> | null;

export interface Destination {
  /** As a row prints it: "Bedok Int". */
  name: string;
  /** As it follows a bus's number in a sentence: "to Bedok Int". */
  phrase: string;
}

/** A block number and nothing else, such as "Opp Blk 471A". */
const BARE_BLOCK = /^(\w+ )?Blks? \d[\w/]*( CP)?$/;

/** A last stop's name, with its road if the name alone could be anywhere. */
function placeName(code: string, stops: StopsByCode): string {
  const stop = stops?.get(code);
  if (!stop) return strings.bus.stop(code);
  return stop.roadName && BARE_BLOCK.test(stop.description)
    ? strings.bus.onRoad(stop.description, stop.roadName)
    : stop.description;
}

const loop = (name: string): Destination => ({ name, phrase: name });

/** Where a row's buses go. It is `null` while that could only be a stop code. */
export function destinationOf(
  row: ServiceRow,
  stopCode: string,
  stops: StopsByCode,
): Destination | null {
  const code = destinationCodeOf(row);
  if (!code || (!stops && !row.hasTwin)) return null;
  const place = placeName(code, stops);
  const direct = { name: place, phrase: strings.bus.to(place) };
  if (row.leadBus?.isSecondVisit) return direct;

  if (row.timetabled?.destinationCode === code) {
    const { loopVia } = row.timetabled;
    return loopVia ? loop(strings.routes.loopVia(loopVia)) : direct;
  }
  // A bus that joins a loop midway is not marked as one, so any bus may tell.
  if (row.nextBuses.some((bus) => bus.isLoop && bus.destinationCode === code)) {
    return loop(
      code === stopCode ? strings.bus.loop : strings.bus.loopTo(place),
    );
  }
  return direct;
}

/** "to Bedok Int", for a bus that ends somewhere other than its row says. */
export const ownDestinationOf = (
  { destinationCode }: NextBus,
  row: ServiceRow,
  stops: StopsByCode,
): string | null =>
  destinationCode && destinationCode !== destinationCodeOf(row)
    ? strings.bus.to(placeName(destinationCode, stops))
    : null;
