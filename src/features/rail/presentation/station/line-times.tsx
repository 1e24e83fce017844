import { memo } from 'react';
import { strings } from '@/core/strings';
import { formatDate } from '@/core/time';
import { Callout } from '@/core/ui/callout';
import { SectionTitle } from '@/core/ui/section-title';
import { Text } from '@/core/ui/text';
import type { RailLine, RailStation } from '../../domain/network';
import { timetableFor } from '../../domain/timetable';
import { useRail } from '../rail-context';
import { DirectionCard } from './direction-card';

interface LineTimesProps {
  station: RailStation;
  line: RailLine;
}

/** A station's first and last trains on one line, and how far to trust them. */
export const LineTimes = memo(function LineTimes({
  station,
  line,
}: LineTimesProps) {
  const { directions, isApproximate, asOf, predates } = timetableFor(
    useRail().trainServices(),
    station,
    line,
  );
  const text = strings.rail.times;
  return (
    <>
      <SectionTitle>{line.name}</SectionTitle>
      {isApproximate && <Callout title={text.approximate} />}
      {predates && <Callout title={text.predates(formatDate(predates))} />}
      {directions.map((direction) => (
        <DirectionCard key={direction.main.direction} {...direction} />
      ))}
      <Text size="caption" color="secondary">
        {asOf ? text.asOf(formatDate(asOf)) : text.unpublished}
      </Text>
    </>
  );
});
