import type { ReactElement } from 'react';
import { AppFrame } from '@/shell/app-frame';
import { AppProvider } from '@/shell/app-provider';
import { ResumeLastTab } from '@/shell/launch';

export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';

export default function RootLayout(): ReactElement {
  return (
    <AppProvider>
      <ResumeLastTab>
        <AppFrame />
      </ResumeLastTab>
    </AppProvider>
  );
}
