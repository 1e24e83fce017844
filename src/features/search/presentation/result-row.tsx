import type { ReactElement } from 'react';
import { openBusRoute, openLine, openStation, openStop } from '@/core/links';
import { strings } from '@/core/strings';
import { dotted } from '@/core/strings/format';
import type { RouteGuide } from '@/features/bus/domain/route-guide';
import { useRouteGuide } from '@/features/bus/presentation/routes-context';
import type { SearchResult } from '../domain/results';
import { SearchRow } from './search-row';

const OPEN = {
  bus: openBusRoute,
  line: openLine,
  station: openStation,
  stop: openStop,
};

function describe(
  result: SearchResult,
  guide: RouteGuide | null,
): [name: string, detail: string] {
  switch (result.kind) {
    case 'bus':
      return [strings.search.bus(result.id), strings.routes.ends(result.route)];
    case 'line':
      return [result.line.name, result.line.code];
    case 'station':
      return [result.station.name, dotted(...result.station.codes)];
    case 'stop': {
      const { code, description, roadName } = result.stop;
      const place = guide?.towards(code);
      const towards = place && strings.routes.towards(place);
      return [description, dotted(code, roadName, towards)];
    }
  }
}

interface ResultRowProps {
  result: SearchResult;
  /** What the user calls the place, if it is saved. */
  label?: string;
  onOpen(): void;
}

export function ResultRow({
  result,
  label,
  onOpen,
}: ResultRowProps): ReactElement {
  const { kind, id } = result;
  const [name, detail] = describe(result, useRouteGuide());
  return (
    <SearchRow
      testID={`search-result-${kind === 'bus' ? `bus-${id}` : id}`}
      name={dotted(label, name)}
      detail={detail}
      onPress={() => {
        onOpen();
        OPEN[kind](id);
      }}
    />
  );
}
