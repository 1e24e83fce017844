import type { ReactElement } from 'react';
import { View } from 'react-native';
import { strings } from '@/core/strings';
import { dotted } from '@/core/strings/format';
import { space, themedStyles } from '@/core/theme/theme';
import { Card } from '@/core/ui/card';
import { Text } from '@/core/ui/text';
import { ArrivalChips } from '@/features/bus/presentation/arrival-chips';
import { useStopsByCode } from '@/features/bus/presentation/bus-context';
import { PickedRows } from '@/features/bus/presentation/picked-rows';
import { useRouteGuide } from '@/features/bus/presentation/routes-context';
import { useRail } from '@/features/rail/presentation/rail-context';
import { StationSummary } from '@/features/rail/presentation/summary/station-summary';
import type { SavedItem } from '../../domain/saved-item';
import { useAbsence, useItemNames } from '../use-place-name';

/** What a card shows. It leaves room for the buttons that `SavedCard` lays on it. */
export function CardFace({ item }: { item: SavedItem }): ReactElement {
  const styles = useStyles();
  const { name, title } = useItemNames(item);
  const absence = useAbsence(item);
  const isStop = item.kind === 'bus_stop';
  const hasRows = isStop && !absence && item.services.length > 0;

  return (
    <Card style={[styles.card, hasRows && styles.endsInRow]}>
      <Text size="headline" bold style={styles.title}>
        {title}
      </Text>
      {isStop && <StopDetail item={item} name={name} />}
      {!isStop && item.label !== null && (
        <Text size="caption" color="secondary">
          {name}
        </Text>
      )}
      {absence !== null ? (
        <Text color="amber" bold style={styles.absence}>
          {absence}
        </Text>
      ) : hasRows ? (
        <PickedRows code={item.refId} picked={item.services} />
      ) : (
        <View style={styles.body}>
          {isStop ? (
            <ArrivalChips
              code={item.refId}
              trailing={<View style={styles.roomForPick} />}
            />
          ) : (
            <StationBody id={item.refId} />
          )}
        </View>
      )}
    </Card>
  );
}

interface StopDetailProps {
  item: SavedItem;
  name: string;
}

function StopDetail({ item, name }: StopDetailProps): ReactElement {
  const { refId, label } = item;
  const road = useStopsByCode()?.get(refId)?.roadName;
  const towards = useRouteGuide()?.towards(refId);
  return (
    <Text size="caption" color="secondary">
      {dotted(
        label ? dotted(name, refId) : dotted(refId, road),
        towards && strings.routes.towards(towards),
      )}
    </Text>
  );
}

function StationBody({ id }: { id: string }): ReactElement | undefined {
  const station = useRail().network().station(id);
  return station && <StationSummary station={station} />;
}

const useStyles = themedStyles((_colors, textScale) => ({
  card: { gap: 0, paddingVertical: 10 },
  endsInRow: { paddingBottom: space.xs },
  title: { marginRight: 32 },
  body: { marginTop: 6 },
  roomForPick: { width: 32 * textScale },
  absence: {
    marginTop: 6,
    paddingVertical: space.xs,
    marginRight: 56 * textScale,
  },
}));
