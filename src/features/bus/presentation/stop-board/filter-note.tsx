import type { ReactElement } from 'react';
import { openStop } from '@/core/links';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { Message } from '@/core/ui/message';
import type { FilteredRows } from './use-board-filter';

interface FilterNoteProps {
  query: string;
  filtered: FilteredRows;
}

/** Says why the filter left no rows, or why it may have missed some. */
export function FilterNote({
  query,
  filtered: { rows, obstacle, betterStop },
}: FilterNoteProps): ReactElement | null {
  const text = strings.bus.filter;
  if (obstacle) return <Message title={obstacle} detail={text.withoutRoutes} />;
  if (rows.length > 0) return null;
  return (
    <Message
      title={text.none(query)}
      detail={betterStop ? text.across : text.hint}
    >
      {betterStop && (
        <Button
          label={text.open(betterStop.description)}
          onPress={() => openStop(betterStop.code)}
        />
      )}
    </Message>
  );
}
