import { useEffect, useImperativeHandle, type RefObject } from 'react';
import type { View } from 'react-native';
import {
  setNativeProps,
  useAnimatedRef,
  useDerivedValue,
  useFrameCallback,
  withTiming,
  type AnimatedRef,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { SLIDE, type Hold } from './hold';

interface CardMotionProps {
  id: string;
  card: RefObject<View | null>;
  hold: Hold;
}

function place(card: AnimatedRef<View>, x: number, y: number): void {
  'worklet';
  setNativeProps(card, { transform: [{ translateX: x }, { translateY: y }] });
}

/**
 * Moves a plain view with a swipe or aside for a drag, and puts it back when
 * it is unmounted. It exists only during a gesture, so scrolling never pays.
 */
export function CardMotion({ id, card, hold }: CardMotionProps): null {
  const x = hold.gesture === 'swipe' ? hold.x : null;
  const shifts = hold.gesture === 'drag' ? hold.shifts : null;
  const y = useDerivedValue(() => withTiming(shifts?.get()[id] ?? 0, SLIDE));
  const target = useAnimatedRef<View>();
  useImperativeHandle<View | null, View | null>(target, () => card.current);

  // On every frame, because Reanimated forgets a plain view's resting style.
  useFrameCallback(() => {
    'worklet';
    place(target, x?.get() ?? 0, y.get());
  });
  useEffect(() => () => scheduleOnUI(place, target, 0, 0), [target]);
  return null;
}
