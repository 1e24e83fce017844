import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { useIsOnline, useNow } from '@/core/core-context';
import { strings } from '@/core/strings';
import type { TextColor } from '@/core/theme/palettes';
import { formatMoment } from '@/core/time';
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
  /** Adds when the crowd was measured. */
  withCrowdTime?: boolean;
  /** Shown after the codes. */
  children?: ReactNode;
}

/** A station's codes in their line colours, and its crowd level. */
export function StationBadges({
  station,
  withCrowdTime,
  children,
}: StationBadgesProps): ReactElement {
  const { crowds } = useRail();
  const readings = useStore(crowds.store);
  const isOnline = useIsOnline();
  useRefreshInView(crowds.refresh);

  const { level, time } = useNow((now) => {
    const crowd = crowdAt(station, isOnline ? readings : [], now);
    const time = crowd.measuredAt && formatMoment(crowd.measuredAt, now);
    return { level: crowd.level, time };
  });

  return (
    <Row wrap gap={6}>
      {station.codes.map((code) => (
        <CodeBadge key={code} code={code} />
      ))}
      {children}
      <Text
        testID="crowd-badge"
        size="caption"
        bold={level !== 'unknown'}
        color={CROWD_COLORS[level]}
      >
        {strings.rail.crowd[level]}
      </Text>
      {withCrowdTime && time ? (
        <Text size="caption" color="secondary">
          {strings.updated(time)}
        </Text>
      ) : null}
    </Row>
  );
}
