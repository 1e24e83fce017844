import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../core-context';
import { strings } from '../strings';
import { space, themedStyles } from '../theme/theme';
import { Icon } from './icon';
import { Row } from './row';
import { Text } from './text';

interface ScreenProps {
  /** Set on a tab's screen, where the tab bar clears the home bar for it. */
  isTab?: boolean;
  /** Keeps the content above the keyboard, which edge-to-edge Android does not. */
  hasField?: boolean;
  children: ReactNode;
}

/** A page clear of the system bars, with the Offline banner on top. */
export function Screen({
  isTab,
  hasField,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const page = (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingBottom: isTab ? 0 : bottom },
      ]}
    >
      {!isOnline && (
        <Row role="alert" style={styles.offline}>
          <Icon glyph={WifiOff} size={14} color="amber" />
          <Text size="caption" color="amber" bold>
            {strings.offline}
          </Text>
        </Row>
      )}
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
  offline: {
    justifyContent: 'center',
    padding: space.xs,
    backgroundColor: colors.amberTint,
  },
}));
