import type { ReactElement } from 'react';
import type { RailStation } from '../../domain/network';
import { StationBadges } from '../station-badges';

/** The body of a saved station's card. */
export function StationSummary({
  station,
}: {
  station: RailStation;
}): ReactElement {
  return <StationBadges station={station} />;
}
