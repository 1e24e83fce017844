import type { ReactElement } from 'react';
import { AdSlot } from '@/features/ads/ad-slot';
import { SearchScreen } from '@/features/search/presentation/search-screen';

export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';

export default function SearchRoute(): ReactElement {
  return <SearchScreen banner={<AdSlot />} />;
}
