import type { ReactElement } from 'react';
import { AdSlot } from '@/features/ads/ad-slot';
import { NearbyScreen } from '@/features/nearby/presentation/nearby-screen';
import { useIsLaunching } from '@/shell/launch';

export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';

export default function NearbyRoute(): ReactElement | null {
  return useIsLaunching() ? null : <NearbyScreen banner={<AdSlot />} />;
}
