import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { strings } from '@/core/strings';
import { NotFound } from '@/core/ui/not-found';
import { AdSlot } from '@/features/ads/ad-slot';
import { parseStopCode } from '@/features/bus/domain/bus-stop';
import { StopBoardScreen } from '@/features/bus/presentation/stop-board/stop-board-screen';
import { MyBusesButton } from '@/features/saved/presentation/my-buses-button';
import { SaveToggle } from '@/features/saved/presentation/save-toggle';
import { useSavedItem } from '@/features/saved/presentation/saved-context';
import { useStopFinder } from '@/features/search/presentation/use-stop-finder';

export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';

export default function StopRoute(): ReactElement {
  const code = parseStopCode(String(useLocalSearchParams().code));
  const saved = useSavedItem({ kind: 'bus_stop', refId: code ?? '' });
  const stopFinder = useStopFinder();
  if (!code) return <NotFound message={strings.bus.badCode} />;
  return (
    <StopBoardScreen
      key={code}
      code={code}
      saved={saved}
      saveToggle={<SaveToggle kind="bus_stop" refId={code} />}
      myBuses={<MyBusesButton code={code} />}
      stopFinder={stopFinder}
      banner={<AdSlot />}
    />
  );
}
