import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { Icon, type IconName } from '../components/common/Icon';
import { TabBar } from './TabBar';

/** Spread into `createBottomTabNavigator`. Back leaves the tab group instead of changing tab. */
export const tabNavigatorConfig = {
  backBehavior: 'none',
  screenOptions: { headerShown: false },
  tabBar: (props: BottomTabBarProps) => <TabBar {...props} />,
} as const;

type RemoveOutline<Name> = Name extends `${infer Base}-outline` ? Base : never;

/** `icon` is drawn filled while its tab is focused, and outlined otherwise. */
export function createTabOptions(
  title: string,
  icon: RemoveOutline<IconName>,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={size}
        color={focused ? 'text' : 'muted'}
      />
    ),
  };
}
