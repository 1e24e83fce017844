import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useIsOnline } from '../core-context';
import { strings } from '../strings';
import { space, themedStyles } from '../theme/theme';
import { Icon } from './icon';
import { Row } from './row';
import { Text } from './text';

/** Says "Offline", and takes no room while the phone is online. */
export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <Row role="alert" style={styles.banner}>
      <Icon glyph={WifiOff} size={14} color="amber" />
      <Text size="caption" color="amber" bold>
        {strings.offline}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    justifyContent: 'center',
    padding: space.xs,
    backgroundColor: colors.amberTint,
  },
}));
