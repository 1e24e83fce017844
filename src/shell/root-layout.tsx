import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useSystemTextScale } from '@/core/theme/fonts';
import { SchemeContext, TextScaleContext } from '@/core/theme/theme';
import { AppFrame } from './app-frame';
import { AppProvider } from './app-provider';

/** What every screen sits in: the services, the system's look and the frame. */
export function RootLayout(): ReactElement {
  return (
    <AppProvider>
      <SystemLook>
        <AppFrame />
      </SystemLook>
    </AppProvider>
  );
}

/** One listener for each of the two settings serves every text and icon. */
function SystemLook({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const textScale = useSystemTextScale();
  return (
    <SchemeContext value={scheme}>
      <TextScaleContext value={textScale}>{children}</TextScaleContext>
    </SchemeContext>
  );
}
