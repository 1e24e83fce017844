import type { ReactElement } from 'react';
import { SavedScreen } from '@/features/saved/presentation/saved-screen';

export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';

export default function SavedRoute(): ReactElement {
  return <SavedScreen />;
}
