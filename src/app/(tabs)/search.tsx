import type { ReactElement } from 'react';
import { AdSlot } from '@/features/ads/ad-slot';
import { useSavedItems } from '@/features/saved/presentation/saved-context';
import { SearchScreen } from '@/features/search/presentation/search-screen';

export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';

export default function SearchRoute(): ReactElement {
  return <SearchScreen saved={useSavedItems()} banner={<AdSlot />} />;
}
