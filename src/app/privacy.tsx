import type { ReactElement } from 'react';
import { PrivacyScreen } from '@/features/about/privacy-screen';
import { useShell } from '@/shell/app-provider';

export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';

export default function PrivacyRoute(): ReactElement {
  return <PrivacyScreen onErase={useShell().eraseAllData} />;
}
