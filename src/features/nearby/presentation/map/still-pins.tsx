import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { openStop } from '@/core/links';
import type { Disc, PlacedPin } from '../../domain/map/pins';
import { PinMark, UserMark } from './marks';

/** A pin is small on purpose, since a tap beside it opens the full map. */
const REACH_BEYOND_PIN = 3;

function boxAround({ x, y, radius }: Disc): ViewStyle {
  const reach = radius + REACH_BEYOND_PIN;
  return {
    left: x - reach,
    top: y - reach,
    width: 2 * reach,
    height: 2 * reach,
  };
}

interface StillPinsProps {
  dot: Disc;
  pins: readonly PlacedPin[];
}

/**
 * The user's dot and the pins over a map that does not move, or has failed.
 * Screen readers skip them, as the cards open the same boards.
 */
export function StillPins({ dot, pins }: StillPinsProps): ReactElement {
  return (
    <>
      <View style={[styles.spot, styles.inert, boxAround(dot)]}>
        <UserMark />
      </View>
      {[...pins].reverse().map((pin) => (
        <Pressable
          key={pin.stop.code}
          accessible={false}
          tabIndex={-1}
          onPress={() => openStop(pin.stop.code)}
          style={({ pressed }) => [
            styles.spot,
            boxAround(pin),
            pressed && styles.pressed,
          ]}
        >
          <PinMark pin={pin} />
        </Pressable>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  spot: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  inert: { pointerEvents: 'none' },
  pressed: { opacity: 0.6 },
});
