import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { strings } from '@/core/strings';
import { NotFound } from '@/core/ui/not-found';
import { AdSlot } from '@/features/ads/ad-slot';
import { parseStopCode } from '@/features/bus/domain/bus-stop';
import { StopBoardScreen } from '@/features/bus/presentation/stop-board/stop-board-screen';
import { SaveToggle } from '@/features/saved/presentation/save-toggle';
import { useServicePicks } from '@/features/saved/presentation/use-service-picks';

export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';

export default function StopRoute(): ReactElement {
  const code = parseStopCode(String(useLocalSearchParams().code));
  const picks = useServicePicks(code ?? '');
  if (!code) return <NotFound message={strings.bus.badCode} />;
  return (
    <StopBoardScreen
      key={code}
      code={code}
      picks={picks}
      saveToggle={<SaveToggle kind="bus_stop" refId={code} />}
      banner={<AdSlot />}
    />
  );
}
