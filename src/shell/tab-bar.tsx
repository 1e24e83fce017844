import type { BottomTabBarProps } from 'expo-router/js-tabs';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '@/core/strings';
import { TAB_BAR_HEIGHT, themedStyles } from '@/core/theme/theme';
import { Icon } from '@/core/ui/icon';
import { Text } from '@/core/ui/text';
import { Touchable } from '@/core/ui/touchable';

const TABS = [
  { route: 'index', label: strings.tabs.nearby, glyph: LocateFixed },
  { route: 'search', label: strings.tabs.search, glyph: Search },
  { route: 'saved', label: strings.tabs.saved, glyph: Star },
  { route: 'alerts', label: strings.tabs.alerts, glyph: TriangleAlert },
];

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, label, glyph }) => {
        const isCurrent = state.routes[state.index]?.name === route;
        const color = isCurrent ? 'green' : 'secondary';
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            <Icon glyph={glyph} size={22} color={color} />
            <Text
              size="small"
              color={color}
              bold={isCurrent}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    minHeight: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
