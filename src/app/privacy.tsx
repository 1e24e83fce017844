import type { ReactElement } from 'react';
import { PrivacyScreen } from '@/features/about/privacy-screen';
import { eraseAllData } from '@/shell/running-app';

export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';

export default function PrivacyRoute(): ReactElement {
  return <PrivacyScreen onErase={eraseAllData} />;
}
