import { strings } from '@/core/strings';
import type { RailNetwork, RailStation } from '../domain/network';

/** Such as "MRT and LRT station". */
export const stationKind = (
  network: RailNetwork,
  station: RailStation,
): string =>
  strings.rail.stationKind([
    ...new Set(network.linesOf(station).map(({ system }) => system)),
  ]);
