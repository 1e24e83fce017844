import type { ReactElement } from 'react';
import { AdSlot } from '@/features/ads/ad-slot';
import { NearbyScreen } from '@/features/nearby/presentation/nearby-screen';

export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';

export default function NearbyRoute(): ReactElement {
  return <NearbyScreen banner={<AdSlot />} />;
}
