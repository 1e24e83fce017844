import {
  nextOnLoop,
  type RailLine,
  type RailNetwork,
  type RailStation,
} from './network';
import { trainRows, type TrainRows } from './train-rows';
import type { TrainService } from './train-service';

/** The trains that leave one platform one way. */
export interface Direction extends TrainRows {
  /** The station's code on this line. */
  at: string;
  /** As published: a terminus, or a way round a loop such as "Clockwise". */
  name: string;
  /** The station that it leads to, or `null` on a loop. */
  terminus: string | null;
  /** On a loop, where its trains stop next. */
  nextStations: string[];
  isApproximate: boolean;
}

export interface LineTimetable {
  line: RailLine;
  directions: Direction[];
  /** The date of the oldest time shown; missing if there is no time at all. */
  asOf: string | undefined;
  /** The date of an extension that some of the times are older than. */
  predates: string | null;
}

function directionsOf(
  services: TrainService[],
  line: RailLine,
  network: RailNetwork,
): Direction[] {
  const asStation = (name: string): string | null =>
    network.stations.some((station) => station.name === name) ? name : null;

  return services
    .filter(({ kind }) => kind === 'main')
    .map((main) => {
      const { at, direction, towards } = main;
      const extras = services.filter(
        (other) => other !== main && other.direction === direction,
      );
      return {
        at,
        name: direction,
        terminus: asStation(direction) ?? asStation(towards),
        nextStations: nextOnLoop(line, at, direction).flatMap(
          (code) => network.stationAt(code)?.name ?? [],
        ),
        isApproximate: !!main.isApproximate,
        ...trainRows(main, extras, asStation(towards)),
      };
    });
}

/** A station's times on each of its lines, by direction. */
export function timetablesFor(
  station: RailStation,
  network: RailNetwork,
  allServices: readonly TrainService[],
): LineTimetable[] {
  const here = allServices.filter(({ at }) => station.codes.includes(at));
  return network.linesOf(station).map((line) => {
    const services = here.filter((service) => service.line === line.code);
    const [asOf] = services.flatMap((service) => service.asOf ?? []).sort();
    const { extendedOn } = line;
    return {
      line,
      directions: directionsOf(services, line, network),
      asOf,
      predates: asOf && extendedOn && asOf < extendedOn ? extendedOn : null,
    };
  });
}
