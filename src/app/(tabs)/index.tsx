import type { ReactElement } from 'react';
import { AdSlot } from '@/features/ads/ad-slot';
import { NearbyScreen } from '@/features/nearby/presentation/nearby-screen';
import { useSavedStops } from '@/features/saved/presentation/saved-context';

export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';

export default function NearbyRoute(): ReactElement {
  const saved = useSavedStops();
  return <NearbyScreen saved={saved} banner={<AdSlot />} />;
}
