import {
  BottomSheetBackdrop,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette } from '../../theme/theme';
import { Frosted } from '../frosted';

type BackdropProps = ComponentProps<typeof BottomSheetBackdrop>;

export function Backdrop(props: BackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
    />
  );
}

export function StickyBackdrop(props: BackdropProps): ReactElement {
  return <Backdrop {...props} pressBehavior="none" />;
}

export function Background({
  style,
}: BottomSheetBackgroundProps): ReactElement {
  return <Frosted style={[style, styles.background]} />;
}

export function Handle(): ReactElement {
  const backgroundColor = usePalette().hairline;
  return <View style={[styles.handle, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    margin: space.m,
    borderRadius: 3,
  },
});
