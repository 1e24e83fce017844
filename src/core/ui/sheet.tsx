import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCore } from '../core-context';
import { strings } from '../strings';
import { radius, space, usePalette } from '../theme/theme';
import { Frosted } from './frosted';
import { IconButton } from './icon-button';
import { pageStyles } from './scroll-page';
import { TitleSlab } from './title-slab';

interface SheetProps {
  title: string;
  subtitle?: string;
  /**
   * `fit` is as tall as its content. `tall` fills the screen, which keeps a
   * field at its top clear of any keyboard. `canvas` does too, and leaves drags
   * to its content.
   */
  layout?: 'fit' | 'tall' | 'canvas';
  /** Only Close and Back dismiss it, not a swipe or a tap outside. */
  isSticky?: boolean;
  /** Runs once it has slid into place. */
  onOpened?(): void;
  children: ReactNode;
}

const FULL_HEIGHT = ['100%'];

/** A frosted bottom sheet. Show it with `sheets.open`. */
export function Sheet({
  title,
  subtitle,
  layout = 'fit',
  isSticky,
  onOpened,
  children,
}: SheetProps): ReactElement {
  const { sheets } = useCore();
  const { top, bottom } = useSafeAreaInsets();
  const dismiss = sheets.close;

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => back.remove();
  }, [dismiss]);

  const heading = (
    <TitleSlab title={title} subtitle={subtitle}>
      <IconButton glyph={X} label={strings.close} onPress={dismiss} />
    </TitleSlab>
  );

  return (
    <GestureHandlerRootView
      role="dialog"
      aria-label={title}
      aria-modal
      onAccessibilityEscape={dismiss}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        // By default the sheet is one element, which hides its content on iOS.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={top + space.s}
        snapPoints={layout === 'fit' ? undefined : FULL_HEIGHT}
        enableDynamicSizing={layout === 'fit'}
        enableContentPanningGesture={layout === 'fit'}
        enablePanDownToClose={!isSticky}
        onChange={(index) => index === 0 && onOpened?.()}
        onClose={dismiss}
        backdropComponent={isSticky ? StickyBackdrop : Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
      >
        {layout === 'canvas' ? (
          <View style={[styles.canvas, { paddingBottom: bottom }]}>
            {heading}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {heading}
            <View style={[pageStyles.content, { marginBottom: bottom }]}>
              {children}
            </View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

function Backdrop(
  props: ComponentProps<typeof BottomSheetBackdrop>,
): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
    />
  );
}

const StickyBackdrop: typeof Backdrop = (props) => (
  <Backdrop {...props} pressBehavior="none" />
);

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <Frosted style={[style, styles.background]} />;
}

function Handle(): ReactElement {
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
  canvas: { flex: 1 },
});
