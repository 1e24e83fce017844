import type { ReactElement, ReactNode } from 'react';
import { strings } from '@/core/strings';
import { SampleTag } from '@/core/ui/sample-tag';
import { Screen } from '@/core/ui/screen';
import { ScrollPage } from '@/core/ui/scroll-page';
import { SectionTitle } from '@/core/ui/section-title';
import { TitleSlab } from '@/core/ui/title-slab';
import type { RailStation } from '../../domain/network';
import { timetablesFor } from '../../domain/timetable';
import { Note } from '../note';
import { useRail } from '../rail-context';
import { StationBadges } from '../station-badges';
import { stationKind } from '../station-kind';
import { LineStatusList } from '../status/line-status-list';
import { useLineStatuses } from '../status/use-line-statuses';
import { useToday } from '../use-today';
import { DisruptedLineLink } from './disrupted-line-link';
import { LineTimes } from './line-times';

interface StationScreenProps {
  station: RailStation;
  saveToggle: ReactNode;
  banner: ReactNode;
}

/** A station's first and last trains, and then its lines with their alerts. */
export function StationScreen({
  station,
  saveToggle,
  banner,
}: StationScreenProps): ReactElement {
  const { network, trainServices, isSample } = useRail();
  const timetables = timetablesFor(station, network(), trainServices());
  const statuses = useLineStatuses(network().linesOf(station));
  const { areHolidaysKnown } = useToday();
  const text = strings.rail.times;

  return (
    <Screen>
      <TitleSlab
        title={station.name}
        subtitle={stationKind(network(), station)}
        hasBack
      >
        {saveToggle}
      </TitleSlab>
      {isSample && <SampleTag detail={strings.sample.status} />}
      <ScrollPage testID="station-times">
        <StationBadges station={station} withCrowdTime />
        {statuses
          .filter(({ status }) => status === 'disrupted')
          .map(({ line }) => (
            <DisruptedLineLink key={line.code} line={line} />
          ))}
        <Note>{text.note}</Note>
        {!areHolidaysKnown && <Note>{strings.routes.holidaysUnknown}</Note>}
        {timetables.map((timetable) => (
          <LineTimes key={timetable.line.code} {...timetable} />
        ))}
        <Note>{text.footnote}</Note>
        <SectionTitle>{strings.rail.lines}</SectionTitle>
        <LineStatusList statuses={statuses} />
      </ScrollPage>
      {banner}
    </Screen>
  );
}
