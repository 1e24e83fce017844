import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  usePathname,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useCore } from '@/core/core-context';
import {
  COLUMN_WIDTH,
  themedStyles,
  usePalette,
  useScheme,
} from '@/core/theme/theme';
import { NoticeHost } from '@/core/ui/notice-host';

const NO_HEADER = { headerShown: false };

/** The stack of screens, with the sheet and the notices above it. */
export function AppFrame(): ReactElement {
  const styles = useStyles();
  const { sheets } = useCore();
  const sheet = useStore(sheets.store, (state) => state.sheet);
  const scheme = useScheme();
  const { page } = usePalette();
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: page } };
  }, [scheme, page]);

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <View style={styles.window}>
        <View style={styles.column}>
          <View
            aria-hidden={sheet !== null}
            collapsable={false}
            style={styles.screens}
          >
            <Stack screenOptions={NO_HEADER} />
          </View>
          {sheet && <CloseSheetOnLeave />}
          {sheet}
          <NoticeHost />
        </View>
      </View>
    </ThemeProvider>
  );
}

/** Closes the open sheet if a link or the browser's Back leaves its screen. */
function CloseSheetOnLeave(): null {
  const { sheets } = useCore();
  const path = usePathname();
  const [openedOn] = useState(path);
  useEffect(() => {
    if (path !== openedOn) sheets.close();
  }, [path, openedOn, sheets]);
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
  screens: { flex: 1 },
}));
