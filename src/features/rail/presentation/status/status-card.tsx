import type { ReactElement, ReactNode } from 'react';
import { themedStyles } from '@/core/theme/theme';
import { Card } from '@/core/ui/card';
import type { LineStatus } from '../../domain/line-status';
import { Disruption } from './disruption';

interface StatusCardProps extends LineStatus {
  /** The card's heading. */
  children: ReactNode;
}

/** A line's disruptions under a heading, outlined in red while they last. */
export function StatusCard({
  status,
  disruptions,
  children,
}: StatusCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={status === 'disrupted' && styles.disrupted}>
      {children}
      {disruptions.map((alert) => (
        <Disruption key={alert.id} alert={alert} />
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  disrupted: { borderWidth: 1.5, borderColor: colors.red },
}));
