import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ReferenceGroupProvider } from '../components/reference/ReferenceGroupProvider';
import { t } from '../i18n';
import { EventOrderScreen } from '../screens/reference/EventOrderScreen';
import { HurdlesScreen } from '../screens/reference/HurdlesScreen';
import { ImplementsScreen } from '../screens/reference/ImplementsScreen';
import { RulesScreen } from '../screens/reference/RulesScreen';
import { createTabOptions, tabNavigatorConfig } from './tabs';

export const referenceTabs = createBottomTabNavigator({
  ...tabNavigatorConfig,
  layout: ({ children }) => <ReferenceGroupProvider>{children}</ReferenceGroupProvider>,
  screens: {
    Hurdles: {
      screen: HurdlesScreen,
      options: createTabOptions(t('reference.tabs.hurdles'), 'resize'),
    },
    Implements: {
      screen: ImplementsScreen,
      options: createTabOptions(t('reference.tabs.implements'), 'disc'),
    },
    EventOrder: {
      screen: EventOrderScreen,
      options: createTabOptions(t('reference.tabs.order'), 'list-circle'),
    },
    Rules: { screen: RulesScreen, options: createTabOptions(t('reference.tabs.rules'), 'book') },
  },
});
