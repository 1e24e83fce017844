import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../theme/theme';
import { OfflineBanner } from './offline-banner';

interface ScreenProps {
  /** Set on a tab's screen, where the tab bar clears the home bar for it. */
  isTab?: boolean;
  /** Keeps the content above the keyboard, which edge-to-edge Android does not. */
  hasField?: boolean;
  /** The screen draws `OfflineBanner` itself, where it moves nothing. */
  placesOfflineBanner?: boolean;
  children: ReactNode;
}

/** A page clear of the system bars, with the Offline banner on top. */
export function Screen({
  isTab,
  hasField,
  placesOfflineBanner,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const page = (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingBottom: isTab ? 0 : bottom },
      ]}
    >
      {!placesOfflineBanner && <OfflineBanner />}
      {children}
    </View>
  );
  if (!hasField) return page;
  return (
    <KeyboardAvoidingView
      testID="above-keyboard"
      behavior="padding"
      style={styles.screen}
    >
      {page}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
