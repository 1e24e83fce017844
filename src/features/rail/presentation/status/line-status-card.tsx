import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openLine } from '@/core/links';
import { themedStyles } from '@/core/theme/theme';
import { Icon } from '@/core/ui/icon';
import { Row } from '@/core/ui/row';
import { Text } from '@/core/ui/text';
import { Touchable } from '@/core/ui/touchable';
import type { LineStatus } from '../../domain/line-status';
import { CodeBadge } from '../code-badge';
import { StatusCard } from './status-card';
import { StatusText } from './status-text';

interface LineStatusCardProps extends LineStatus {
  /** False where the screen says once that no status is known. */
  saysUnknown: boolean;
}

/** One line's status and disruptions. It opens the line. */
export function LineStatusCard({
  saysUnknown,
  ...lineStatus
}: LineStatusCardProps): ReactElement {
  const styles = useStyles();
  const { line, status } = lineStatus;
  return (
    <Touchable
      testID={`line-status-${line.code}`}
      onPress={() => openLine(line.code)}
    >
      <StatusCard {...lineStatus}>
        <Row>
          <Row wrap style={styles.names}>
            <View style={styles.code}>
              <CodeBadge code={line.code} />
            </View>
            <View style={styles.name}>
              <Text bold>{line.name}</Text>
              {(status !== 'unknown' || saysUnknown) && (
                <StatusText status={status} />
              )}
            </View>
          </Row>
          <Icon glyph={ChevronRight} size={18} color="secondary" />
        </Row>
      </StatusCard>
    </Touchable>
  );
}

const useStyles = themedStyles((_, textScale) => ({
  names: { flex: 1 },
  // As wide as the longest code, so that the names line up.
  code: { minWidth: 54 * textScale },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 130 * textScale },
}));
