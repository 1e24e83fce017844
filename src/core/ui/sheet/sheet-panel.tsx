import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../../strings';
import { space } from '../../theme/theme';
import { IconButton } from '../icon-button';
import { pageStyles } from '../scroll-page';
import { TapShield, TouchSink } from '../tap-shield';
import { TitleSlab } from '../title-slab';
import type { SheetControl } from './control';
import { Backdrop, Background, Handle, StickyBackdrop } from './sheet-parts';

export interface SheetPanelProps {
  control: SheetControl;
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
  isHidden: boolean;
  /** Runs once it has slid into place. */
  onOpened?(): void;
  children: ReactNode;
}

const FULL_HEIGHT = ['100%'];
const SLIDE = { duration: 250 };

/** The sheet as it is drawn: a heading that stays, over content that scrolls. */
export function SheetPanel({
  control,
  title,
  subtitle,
  layout = 'fit',
  isSticky,
  isHidden,
  onOpened,
  children,
}: SheetPanelProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const [isInPlace, setInPlace] = useState(false);
  const isClosing = control.phase === 'closing';

  useEffect(() => {
    if (isClosing) sheet.current?.close();
  }, [isClosing]);

  const heading = (
    <TitleSlab title={title} subtitle={subtitle}>
      <IconButton glyph={X} label={strings.close} onPress={control.close} />
    </TitleSlab>
  );

  return (
    <GestureHandlerRootView
      role="dialog"
      aria-label={title}
      aria-modal={!isHidden}
      aria-hidden={isHidden || isClosing}
      onAccessibilityEscape={control.close}
      style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}
    >
      <BottomSheet
        ref={sheet}
        // By default the sheet is one element, which hides its content on iOS.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SLIDE}
        topInset={top + space.s}
        snapPoints={layout === 'fit' ? undefined : FULL_HEIGHT}
        enableDynamicSizing={layout === 'fit'}
        enableContentPanningGesture={layout === 'fit'}
        enablePanDownToClose={!isSticky}
        onAnimate={(_from, to) => to === -1 && control.close()}
        onChange={(index) => {
          if (index !== 0 || isInPlace) return;
          setInPlace(true);
          onOpened?.();
        }}
        onClose={control.close}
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
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            stickyHeaderIndices={[0]}
          >
            {heading}
            <View style={[pageStyles.content, { marginBottom: bottom }]}>
              {children}
            </View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
      {!isHidden && <TapShield />}
      {(!isInPlace || isClosing) && <TouchSink />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // Moved aside at its full size, so that a map inside keeps its view.
  hidden: { opacity: 0, transform: [{ translateX: 10_000 }] },
  canvas: { flex: 1 },
});
