import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import styled from 'styled-components/native';
import { Icon, type IconName } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { getColor } from '../theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';

const Bar = styled.View<{ $bottomInset: number }>`
  flex-direction: row;
  padding: 0 ${spacing.xs}px ${({ $bottomInset }) => $bottomInset}px;
  border-top-width: 1px;
  border-color: ${getColor('border')};
  background-color: ${getColor('background')};
`;

// Tabs grow from their label's width: seven equal tabs would truncate labels on a small phone.
const Tab = styled(Touchable)`
  flex-grow: 1;
  align-items: center;
  gap: 2px;
  min-width: ${MIN_TOUCH_SIZE}px;
  padding: ${spacing.sm}px 0 6px;
`;

function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  return (
    <Bar role="tablist" $bottomInset={insets.bottom}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const isFocused = index === state.index;
        return (
          <Tab
            key={route.key}
            testID={`tab-${route.name}`}
            role="tab"
            aria-selected={isFocused}
            onPress={() => navigation.navigate(route.name)}
          >
            {tabBarIcon?.({ focused: isFocused, color: '', size: 22 })}
            <Text
              variant="micro"
              weight="semiBold"
              color={isFocused ? 'text' : 'muted'}
              allowFontScaling={false}
            >
              {title}
            </Text>
          </Tab>
        );
      })}
    </Bar>
  );
}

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
