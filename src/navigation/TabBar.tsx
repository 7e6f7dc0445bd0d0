import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import styled from 'styled-components/native';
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
const TabButton = styled(Touchable)`
  flex-grow: 1;
  align-items: center;
  gap: 2px;
  min-width: ${MIN_TOUCH_SIZE}px;
  padding: ${spacing.sm}px 0 6px;
`;

type TabProps = Pick<BottomTabNavigationOptions, 'title' | 'tabBarIcon'> & {
  routeName: string;
  isFocused: boolean;
  onSelect: (routeName: string) => void;
};

const Tab = memo(function Tab({ routeName, title, tabBarIcon, isFocused, onSelect }: TabProps) {
  return (
    <TabButton
      testID={`tab-${routeName}`}
      role="tab"
      aria-selected={isFocused}
      onPress={() => onSelect(routeName)}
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
    </TabButton>
  );
});

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  return (
    <Bar role="tablist" $bottomInset={insets.bottom}>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          routeName={name}
          title={descriptors[key]?.options.title}
          tabBarIcon={descriptors[key]?.options.tabBarIcon}
          isFocused={index === state.index}
          onSelect={navigation.navigate}
        />
      ))}
    </Bar>
  );
}
