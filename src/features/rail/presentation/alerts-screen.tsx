import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { useIsOnline } from '@/core/core-context';
import { strings } from '@/core/strings';
import { RefreshButton } from '@/core/ui/refresh-button';
import { SampleTag } from '@/core/ui/sample-tag';
import { Screen } from '@/core/ui/screen';
import { ScrollPage } from '@/core/ui/scroll-page';
import { TitleSlab } from '@/core/ui/title-slab';
import { usePullToRefresh } from '@/core/ui/use-pull-to-refresh';
import { useRail } from './rail-context';
import { LineStatusList } from './status/line-status-list';
import { useLineStatuses } from './status/use-line-statuses';

/** Every line's status, disrupted lines first. */
export function AlertsScreen(): ReactElement {
  const { network, alerts, isSample } = useRail();
  const isOnline = useIsOnline();
  const statuses = useLineStatuses(network().lines);
  const pull = usePullToRefresh(async () => isOnline && alerts.refresh());

  return (
    <Screen isTab>
      <TitleSlab title={strings.tabs.alerts}>
        <RefreshButton pull={pull} />
      </TitleSlab>
      {isSample && <SampleTag detail={strings.sample.status} />}
      <ScrollPage
        testID="alerts-list"
        refreshControl={<RefreshControl {...pull} />}
      >
        <LineStatusList statuses={statuses} />
      </ScrollPage>
    </Screen>
  );
}
