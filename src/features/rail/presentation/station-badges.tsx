import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useIsOnline, useNow } from '@/core/core-context';
import { strings } from '@/core/strings';
import type { TextColor } from '@/core/theme/palettes';
import { formatMoment, MINUTE } from '@/core/time';
import { Chip } from '@/core/ui/chip';
import { Icon } from '@/core/ui/icon';
import { Row } from '@/core/ui/row';
import { Text } from '@/core/ui/text';
import { crowdAt, type CrowdLevel } from '../domain/crowd';
import type { RailStation } from '../domain/network';
import { CodeBadge } from './code-badge';
import { useRail } from './rail-context';
import { useRefreshInView } from './use-refresh-in-view';

const CROWD_COLORS: Record<CrowdLevel, TextColor> = {
  low: 'green',
  moderate: 'amber',
  high: 'red',
  unknown: 'secondary',
};

interface StationBadgesProps {
  station: RailStation;
  /** Adds when the crowd was measured, or why it is unknown. */
  withCrowdNote?: boolean;
}

/** A station's codes in their line colours, and its crowd level. */
export function StationBadges({
  station,
  withCrowdNote,
}: StationBadgesProps): ReactElement {
  const { crowds } = useRail();
  const { readings, isConnected } = useStore(crowds.store);
  const isOnline = useIsOnline();
  useRefreshInView(crowds.refresh, 5 * MINUTE);

  const { level, note } = useNow((now) => {
    const because = strings.rail.crowdUnknownBecause;
    if (!isOnline) return { level: 'unknown' as const, note: because.offline };
    const { level, measuredAt } = crowdAt(station, readings, now);
    return {
      level,
      note: measuredAt
        ? strings.updated(formatMoment(measuredAt, now))
        : because[isConnected ? 'no-reading' : 'not-connected'],
    };
  });

  return (
    <Row wrap gap={6}>
      {station.codes.map((code) => (
        <CodeBadge key={code} code={code} />
      ))}
      <Chip testID="crowd-badge">
        <Icon glyph={Users} size={15} color={CROWD_COLORS[level]} />
        <Text>{strings.rail.crowd[level]}</Text>
      </Chip>
      {withCrowdNote && (
        <Text size="caption" color="secondary">
          {note}
        </Text>
      )}
    </Row>
  );
}
