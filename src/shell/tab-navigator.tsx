import { usePathname } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, type ReactElement } from 'react';
import { useCore } from '@/core/core-context';
import { asTabPath } from '@/core/last-tab';
import { TabBar } from './tab-bar';

const NO_HEADER = { headerShown: false };
const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

/** The four tabs. Each is built when it is first opened. */
export function TabNavigator(): ReactElement {
  return (
    <>
      {/* By default Back would leave by Nearby, and the next launch open on it. */}
      <Tabs
        backBehavior="history"
        screenOptions={NO_HEADER}
        tabBar={renderTabBar}
      />
      <RememberTab />
    </>
  );
}

/** Stores the tab in view, for the next launch to open on. */
function RememberTab(): null {
  const { lastTab } = useCore();
  const tab = asTabPath(usePathname());
  useEffect(() => {
    if (tab) void lastTab.update(() => tab);
  }, [tab, lastTab]);
  return null;
}
