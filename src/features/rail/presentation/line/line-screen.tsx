import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '@/core/strings';
import { space } from '@/core/theme/theme';
import { SampleTag } from '@/core/ui/sample-tag';
import { Screen } from '@/core/ui/screen';
import { ScrollPage } from '@/core/ui/scroll-page';
import { TitleSlab } from '@/core/ui/title-slab';
import { affectedCodes } from '../../domain/line-status';
import { stationCodesOf, type RailLine } from '../../domain/network';
import { CodeBadge } from '../code-badge';
import { useRail } from '../rail-context';
import { StatusCard } from '../status/status-card';
import { StatusNote } from '../status/status-note';
import { StatusText } from '../status/status-text';
import { useLineStatuses } from '../status/use-line-statuses';
import { SegmentStations } from './segment-stations';

/** A line's stations in order, under its status. */
export function LineScreen({ line }: { line: RailLine }): ReactElement {
  const { isSample } = useRail();
  const statuses = useLineStatuses([line]);
  const affected = statuses.flatMap(affectedCodes);

  return (
    <Screen>
      <TitleSlab
        title={line.name}
        subtitle={strings.rail.stationCount(stationCodesOf(line).length)}
        hasBack
      >
        <View style={styles.code}>
          <CodeBadge code={line.code} />
        </View>
      </TitleSlab>
      {isSample && <SampleTag detail={strings.sample.status} />}
      <ScrollPage>
        <StatusNote statuses={statuses} />
        {statuses
          .filter(({ status }) => status !== 'unknown')
          .map((status) => (
            <StatusCard key={line.code} {...status}>
              <StatusText status={status.status} size="body" />
            </StatusCard>
          ))}
        {line.segments.map((segment) => (
          <SegmentStations
            key={segment.name}
            line={line}
            segment={segment}
            affected={affected}
          />
        ))}
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { paddingRight: space.s } });
