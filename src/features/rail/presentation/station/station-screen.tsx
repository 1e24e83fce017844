import type { ReactElement, ReactNode } from 'react';
import { goBack } from '@/core/links';
import { strings } from '@/core/strings';
import { SampleTag } from '@/core/ui/sample-tag';
import { Screen } from '@/core/ui/screen';
import { ScrollPage } from '@/core/ui/scroll-page';
import { SectionTitle } from '@/core/ui/section-title';
import { Text } from '@/core/ui/text';
import { TitleSlab } from '@/core/ui/title-slab';
import type { RailStation } from '../../domain/network';
import { LineStatusList } from '../alerts/line-status-list';
import { useLineStatuses } from '../alerts/use-line-statuses';
import { useRail } from '../rail-context';
import { StationBadges } from '../station-badges';
import { stationKind } from '../station-kind';
import { LineTimes } from './line-times';

interface StationScreenProps {
  station: RailStation;
  saveToggle: ReactNode;
  banner: ReactNode;
}

/** A station's codes, crowd, lines and alerts, and its first and last trains. */
export function StationScreen({
  station,
  saveToggle,
  banner,
}: StationScreenProps): ReactElement {
  const { network, isSample } = useRail();
  const lines = network().linesOf(station);
  const text = strings.rail.times;

  return (
    <Screen>
      <TitleSlab
        title={station.name}
        subtitle={stationKind(network(), station)}
        onBack={goBack}
      >
        {saveToggle}
      </TitleSlab>
      {isSample && <SampleTag detail={strings.sample.status} />}
      <ScrollPage testID="station-times">
        <StationBadges station={station} withCrowdNote />
        <LineStatusList {...useLineStatuses(lines)} />
        <SectionTitle>{text.title}</SectionTitle>
        <Text>{text.note}</Text>
        <Text size="caption" color="secondary">
          {text.afterMidnight}
        </Text>
        {lines.map((line) => (
          <LineTimes key={line.code} station={station} line={line} />
        ))}
      </ScrollPage>
      {banner}
    </Screen>
  );
}
