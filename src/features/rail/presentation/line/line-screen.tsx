import type { ReactElement } from 'react';
import { goBack } from '@/core/links';
import { strings } from '@/core/strings';
import { SampleTag } from '@/core/ui/sample-tag';
import { Screen } from '@/core/ui/screen';
import { ScrollPage } from '@/core/ui/scroll-page';
import { TitleSlab } from '@/core/ui/title-slab';
import { stationCodesOf, type RailLine } from '../../domain/network';
import { LineStatusList } from '../alerts/line-status-list';
import { useLineStatuses } from '../alerts/use-line-statuses';
import { CodeBadge } from '../code-badge';
import { useRail } from '../rail-context';
import { Timeline } from './timeline';

/** A line's stations in order, under its alert if it has one. */
export function LineScreen({ line }: { line: RailLine }): ReactElement {
  const { isSample } = useRail();
  const { statuses, problem } = useLineStatuses([line]);
  const isDisrupted = statuses.some(({ status }) => status === 'disrupted');

  return (
    <Screen>
      <TitleSlab
        title={line.name}
        subtitle={strings.rail.stationCount(stationCodesOf(line).length)}
        onBack={goBack}
      >
        <CodeBadge code={line.code} />
      </TitleSlab>
      {isSample && <SampleTag detail={strings.sample.status} />}
      <ScrollPage>
        <LineStatusList
          statuses={isDisrupted ? statuses : []}
          problem={problem}
        />
        {line.segments.map((segment) => (
          <Timeline key={segment.name} line={line} segment={segment} />
        ))}
      </ScrollPage>
    </Screen>
  );
}
