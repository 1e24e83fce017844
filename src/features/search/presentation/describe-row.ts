import { strings } from '@/core/strings';
import { dotted } from '@/core/strings/format';
import type { RouteGuide } from '@/features/bus/domain/route-guide';
import type { SearchResult } from '../domain/results';
import type { Suggestion } from './use-suggestions';

export type RowItem = SearchResult | Suggestion;

interface RowText {
  name: string;
  detail?: string;
}

export function describeRow(item: RowItem, guide: RouteGuide | null): RowText {
  switch (item.kind) {
    case 'recent':
      return { name: item.query };
    case 'example':
      return { name: item.query, detail: item.detail };
    case 'bus':
      return {
        name: strings.search.bus(item.id),
        detail: strings.routes.ends(item.route),
      };
    case 'line':
      return { name: item.line.name, detail: item.line.code };
    case 'station':
      return { name: item.station.name, detail: dotted(...item.station.codes) };
    case 'stop': {
      const { code, description, roadName } = item.stop;
      const place = guide?.towards(code);
      const towards = place && strings.routes.towards(place);
      return { name: description, detail: dotted(code, roadName, towards) };
    }
  }
}

export function testIdOf(item: RowItem): string {
  if ('query' in item) return `${item.kind}-query`;
  return `search-result-${item.kind === 'bus' ? 'bus-' : ''}${item.id}`;
}
