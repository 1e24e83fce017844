// What is drawn over the map. Each view holds all of itself within its own
// box, since Android cuts off whatever overflows a marker.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/core/theme/theme';
import { Text } from '@/core/ui/text';
import { TAG, type PlacedName } from '../../domain/map/names';
import { RADIUS, type PlacedPin } from '../../domain/map/pins';

const ARROW_LENGTH = 5;
const HALO_RADIUS = 16;
const RIM = 1.5;

/** Names are the first thing to crowd a map, so they grow less than other text. */
export const MAX_NAME_SCALE = 1.4;

const square = (radius: number) => ({ width: 2 * radius, height: 2 * radius });
const circle = (radius: number) => ({
  ...square(radius),
  borderRadius: radius,
});

/** A stop's disc, with its card's number and an arrow the way its buses go. */
export function PinMark({ pin }: { pin: PlacedPin }): ReactElement {
  const styles = useStyles();
  const { number, heading, radius, isSaved } = pin;
  const box = square(radius + ARROW_LENGTH);
  return (
    <View
      aria-hidden
      testID={`pin-${pin.stop.code}`}
      style={[styles.mark, box]}
    >
      {heading !== null && (
        <View
          testID="arrow"
          style={[
            styles.dial,
            box,
            { transform: [{ rotate: `${heading}deg` }] },
          ]}
        >
          <View style={[styles.arrow, isSaved && styles.savedArrow]} />
        </View>
      )}
      <View
        testID="disc"
        style={[styles.disc, circle(radius), isSaved && styles.saved]}
      >
        {number !== null && (
          <Text
            size="small"
            bold
            color="onAccent"
            maxFontSizeMultiplier={1}
            style={styles.number}
          >
            {number}
          </Text>
        )}
      </View>
    </View>
  );
}

export function UserMark(): ReactElement {
  const styles = useStyles();
  return (
    <View testID="user-dot" style={[styles.mark, styles.halo]}>
      <View style={[styles.disc, styles.user]} />
    </View>
  );
}

export function NameMark({
  name: { pin, lines },
}: {
  name: PlacedName;
}): ReactElement {
  const styles = useStyles();
  const text = lines.join('\n');
  const number = String(pin.number ?? '');
  const type = {
    size: 'small',
    maxFontSizeMultiplier: MAX_NAME_SCALE,
  } as const;
  return (
    <View aria-hidden testID={`name-${pin.stop.code}`} style={styles.tag}>
      <Text {...type} color={pin.isSaved ? 'amber' : 'text'}>
        <Text {...type} bold color={pin.isSaved ? 'amber' : 'green'}>
          {number}
        </Text>
        {text.slice(number.length)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: RIM,
    borderColor: colors.card,
    backgroundColor: colors.green,
  },
  saved: { backgroundColor: colors.amber },
  number: { flexShrink: 0, fontSize: 11 },
  dial: { position: 'absolute', alignItems: 'center' },
  // A box with no size and only a lower border is a triangle.
  arrow: {
    borderWidth: 4,
    borderTopWidth: 0,
    borderBottomWidth: ARROW_LENGTH + RIM,
    borderColor: 'transparent',
    borderBottomColor: colors.green,
  },
  savedArrow: { borderBottomColor: colors.amber },
  halo: { ...circle(HALO_RADIUS), backgroundColor: colors.blueTint },
  user: {
    ...circle(RADIUS.user),
    borderWidth: 2,
    backgroundColor: colors.blue,
  },
  tag: {
    paddingHorizontal: TAG.padding.x,
    paddingVertical: TAG.padding.y,
    borderRadius: 6,
    backgroundColor: colors.frost,
  },
}));
