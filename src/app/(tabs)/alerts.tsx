import type { ReactElement } from 'react';
import { AlertsScreen } from '@/features/rail/presentation/alerts-screen';

export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';

export default function AlertsRoute(): ReactElement {
  return <AlertsScreen />;
}
