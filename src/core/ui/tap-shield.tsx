import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the gap in a double tap, and than a screen takes to slide. */
export const SETTLE_MS = 400;

/**
 * Takes every touch for a moment after it is drawn, so that the second half of
 * a double tap cannot land on whatever the first half brought under the finger.
 *
 * Give it a new `key` to raise it again. The moment counts from the draw, so a
 * slow render does not use it up.
 */
export function TapShield(): ReactElement | null {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp ? <TouchSink /> : null;
}

/** Covers its parent, and lets no touch through. */
export function TouchSink(): ReactElement {
  return (
    <View
      testID="tap-shield"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={StyleSheet.absoluteFill}
    />
  );
}
