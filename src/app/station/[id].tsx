import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { strings } from '@/core/strings';
import { NotFound } from '@/core/ui/not-found';
import { AdSlot } from '@/features/ads/ad-slot';
import { useRail } from '@/features/rail/presentation/rail-context';
import { StationScreen } from '@/features/rail/presentation/station/station-screen';
import { SaveToggle } from '@/features/saved/presentation/save-toggle';

export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';

export default function StationRoute(): ReactElement {
  const { id } = useLocalSearchParams();
  const station = useRail().network().findStation(String(id));
  if (!station) return <NotFound message={strings.rail.noStation} />;
  return (
    <StationScreen
      station={station}
      saveToggle={<SaveToggle kind="station" refId={station.id} />}
      banner={<AdSlot />}
    />
  );
}
