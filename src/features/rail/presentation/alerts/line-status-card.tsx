import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openLine } from '@/core/links';
import { strings } from '@/core/strings';
import type { TextColor } from '@/core/theme/palettes';
import { space, themedStyles } from '@/core/theme/theme';
import { Card } from '@/core/ui/card';
import { Row } from '@/core/ui/row';
import { Text } from '@/core/ui/text';
import { Touchable } from '@/core/ui/touchable';
import type { LineStatus } from '../../domain/alerts';
import { CodeBadge } from '../code-badge';
import { Disruption } from './disruption';

const STATUS_COLORS: Record<LineStatus['status'], TextColor> = {
  normal: 'green',
  disrupted: 'red',
  unknown: 'secondary',
};

interface LineStatusCardProps extends LineStatus {
  /** The source has failed since, so "normal" loses its green. */
  isStale: boolean;
}

/** One line's status and disruptions. It opens the line. */
export function LineStatusCard({
  line,
  status,
  disruptions,
  isStale,
}: LineStatusCardProps): ReactElement {
  const styles = useStyles();
  const isDoubtful = isStale && status === 'normal';
  return (
    <Touchable
      testID={`line-status-${line.code}`}
      onPress={() => openLine(line.code)}
    >
      <Card style={status === 'disrupted' && styles.disrupted}>
        <Row gap={space.m}>
          <CodeBadge code={line.code} />
          <View style={styles.names}>
            <Text size="headline" bold>
              {line.name}
            </Text>
            <Text
              bold={status === 'disrupted'}
              color={isDoubtful ? 'secondary' : STATUS_COLORS[status]}
            >
              {strings.rail.alerts[status]}
            </Text>
          </View>
        </Row>
        {disruptions.map((alert) => (
          <Disruption key={alert.id} alert={alert} />
        ))}
      </Card>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  names: { flex: 1 },
  disrupted: { borderWidth: 1.5, borderColor: colors.red },
}));
