import type { ReactElement } from 'react';
import { strings } from '@/core/strings';
import { formatDate } from '@/core/time';
import type { LineTimetable } from '../../domain/timetable';
import { Note } from '../note';
import { DirectionCard } from './direction-card';

/** A station's first and last trains on one line, and how old they are. */
export function LineTimes({
  line,
  directions,
  asOf,
  predates,
}: LineTimetable): ReactElement {
  const text = strings.rail.times;
  return (
    <>
      {directions.map((direction) => (
        <DirectionCard key={direction.name} direction={direction} />
      ))}
      {asOf && (
        <Note>
          {text.asOf(line.name, formatDate(asOf))}
          {predates && ` ${text.predates(formatDate(predates))}`}
        </Note>
      )}
    </>
  );
}
