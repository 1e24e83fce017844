import Route from 'lucide-react-native/icons/route';
import TrainFront from 'lucide-react-native/icons/train-front';
import { memo } from 'react';
import { openLine, openStation, openStop } from '@/core/links';
import { dotted } from '@/core/strings/format';
import { ListRow } from '@/core/ui/list-row';
import { Bus } from '@/core/ui/row-glyphs';
import type { SearchResult } from '../domain/search';

const KINDS = {
  stop: { glyph: Bus, iconColor: 'green', open: openStop },
  station: { glyph: TrainFront, iconColor: 'blue', open: openStation },
  line: { glyph: Route, iconColor: 'blue', open: openLine },
} as const;

export interface ResultText {
  kind: SearchResult['kind'];
  id: string;
  name: string;
  detail: string;
}

/** A result as plain values, so that a row that stays is not drawn again. */
export function describeResult(result: SearchResult): ResultText {
  const { kind } = result;
  switch (kind) {
    case 'stop': {
      const { code, description, roadName } = result.stop;
      return {
        kind,
        id: code,
        name: description,
        detail: dotted(code, roadName),
      };
    }
    case 'station': {
      const { id, name, codes } = result.station;
      return { kind, id, name, detail: codes.join(' ') };
    }
    case 'line': {
      const { code, name } = result.line;
      return { kind, id: code, name, detail: code };
    }
  }
}

interface ResultRowProps extends ResultText {
  onOpen(): void;
}

export const ResultRow = memo(function ResultRow({
  kind,
  id,
  onOpen,
  ...texts
}: ResultRowProps) {
  const { open, ...icon } = KINDS[kind];
  return (
    <ListRow
      testID={`search-result-${id}`}
      {...icon}
      {...texts}
      onPress={() => {
        onOpen();
        open(id);
      }}
    />
  );
});
