import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { strings } from '@/core/strings';
import { Card } from '@/core/ui/card';
import { Row } from '@/core/ui/row';
import { Text } from '@/core/ui/text';
import type { Direction } from '../../domain/timetable';
import { CodeBadge } from '../code-badge';
import { DirectionName } from '../direction-name';
import { TimesTable } from './times-table';

/** The first and last trains in one direction. */
export function DirectionCard({
  direction,
}: {
  direction: Direction;
}): ReactElement {
  const { at, terminus, rows, firstRunsOnTo, isApproximate } = direction;
  const text = strings.rail.times;
  const hasTimes = rows.some(({ times }) => Object.values(times).some(Boolean));
  const notes = [
    !hasTimes && text.unpublished,
    isApproximate && text.approximate,
    firstRunsOnTo && text.runsOn(firstRunsOnTo),
  ].filter(Boolean);

  return (
    <Card testID="train-direction" style={styles.card}>
      <Row wrap>
        <CodeBadge code={at} />
        <DirectionName
          role="heading"
          size="headline"
          bold
          direction={direction}
          to={terminus}
          style={styles.name}
        />
      </Row>
      {hasTimes && <TimesTable direction={direction} />}
      {notes.length > 0 && (
        <Text size="caption" color="secondary">
          {notes.join(' ')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  // With large text the name drops below the code.
  name: { flexGrow: 1, flexBasis: '70%' },
});
