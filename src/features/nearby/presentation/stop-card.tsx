import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openStop } from '@/core/links';
import { strings } from '@/core/strings';
import { dotted } from '@/core/strings/format';
import { radius, space, themedStyles } from '@/core/theme/theme';
import { Icon } from '@/core/ui/icon';
import { Row } from '@/core/ui/row';
import { Text } from '@/core/ui/text';
import { Touchable } from '@/core/ui/touchable';
import { ArrivalChips } from '@/features/bus/presentation/arrival-chips';
import { hasPin, type NearbyStop } from '../domain/nearest-stops';
import { NumberBadge } from './number-badge';
import type { SavedStop } from './saved-stop';
import { StopDetails } from './stop-details';
import { useContentWidth } from './use-content-width';

/** Between the map and the cards, and between cards. */
export const CARD_GAP = 6;

interface StopCardProps {
  nearby: NearbyStop;
  saved: SavedStop | undefined;
}

/** A stop, how far away it is, and its soonest buses. */
export function StopCard({ nearby, saved }: StopCardProps): ReactElement {
  const styles = useStyles();
  const width = useContentWidth() - 2 * space.m;
  const { stop, metres, number } = nearby;
  return (
    <Touchable
      testID={`stop-card-${stop.code}`}
      onPress={() => openStop(stop.code)}
      style={styles.card}
    >
      <Row gap={6}>
        <NumberBadge
          number={number}
          isSaved={!!saved}
          hasPin={hasPin(nearby)}
        />
        <Text size="headline" bold maxFontSizeMultiplier={1.6}>
          {dotted(saved?.label, stop.description)}
        </Text>
        {saved && (
          <View accessible role="img" aria-label={strings.nearby.saved}>
            <Icon glyph={Star} size={14} color="amber" filled />
          </View>
        )}
        <Text
          size="caption"
          color="secondary"
          maxFontSizeMultiplier={1.4}
          style={styles.distance}
        >
          {strings.nearby.metres(metres)}
        </Text>
      </Row>
      <StopDetails stop={stop} width={width} />
      <ArrivalChips code={stop.code} picked={saved?.services} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    marginBottom: CARD_GAP,
    paddingHorizontal: space.m,
    paddingTop: 5,
    paddingBottom: space.s,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  distance: { flexShrink: 0, marginLeft: 'auto' },
}));
