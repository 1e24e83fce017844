import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar } from './tab-bar';

const NO_HEADER = { headerShown: false };
const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

/** The four tabs. Each is built when it is first opened. */
export function TabNavigator(): ReactElement {
  return <Tabs screenOptions={NO_HEADER} tabBar={renderTabBar} />;
}
