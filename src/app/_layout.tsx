import type { ReactElement } from 'react';
import { AppFrame } from '@/shell/app-frame';
import { ResumeLastTab } from '@/shell/launch';

export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';

export default function RootLayout(): ReactElement {
  return (
    <ResumeLastTab>
      <AppFrame />
    </ResumeLastTab>
  );
}
