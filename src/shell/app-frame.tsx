import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  usePathname,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReportFirstTimes } from '@/core/core-context';
import { asTabPath } from '@/core/last-tab';
import {
  COLUMN_WIDTH,
  themedStyles,
  usePalette,
  useScheme,
} from '@/core/theme/theme';
import { NoticeHost } from '@/core/ui/notice-host';
import { SheetHost } from '@/core/ui/sheet/sheet-host';
import { TapShield } from '@/core/ui/tap-shield';

const NO_HEADER = { headerShown: false };

/** The stack of screens, with the notices and the sheets above it. */
export function AppFrame(): ReactElement {
  const styles = useStyles();
  const scheme = useScheme();
  const { page } = usePalette();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: page } };

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <View style={styles.window}>
        <View style={styles.column}>
          <SheetHost>
            {(isCovered) => (
              <>
                <Stack screenOptions={NO_HEADER} />
                <NoticeHost isCovered={isCovered} />
                <ShieldNewScreens />
                <EndLaunchOnLeaving />
              </>
            )}
          </SheetHost>
        </View>
      </View>
    </ThemeProvider>
  );
}

/** Raises the shield when a page opens or closes. Tabs stay put, and need none. */
function ShieldNewScreens(): ReactElement | null {
  const path = usePathname();
  const page = asTabPath(path) ? 'tabs' : path;
  const [shown, setShown] = useState({ page, changes: 0 });
  if (shown.page !== page) setShown({ page, changes: shown.changes + 1 });
  return shown.changes > 0 ? <TapShield key={shown.changes} /> : null;
}

/** A user who leaves the first screen is no longer waiting for its times. */
function EndLaunchOnLeaving(): null {
  const path = usePathname();
  const [firstPath] = useState(path);
  useReportFirstTimes(path !== firstPath);
  return null;
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    overflow: 'hidden',
  },
}));
