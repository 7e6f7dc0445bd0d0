import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { t } from '../i18n';
import { CircuitTimerScreen } from '../screens/timers/CircuitTimerScreen';
import { RepeatTimerScreen } from '../screens/timers/RepeatTimerScreen';
import { createTabOptions, tabNavigatorConfig } from './tabs';

const timerTabs = createBottomTabNavigator({
  ...tabNavigatorConfig,
  screens: {
    RepeatTimer: {
      screen: RepeatTimerScreen,
      options: createTabOptions(t('timers.repeat.tab'), 'repeat'),
    },
    CircuitTimer: {
      screen: CircuitTimerScreen,
      options: createTabOptions(t('timers.circuit.tab'), 'barbell'),
    },
  },
});

export const timerRoutes = { Timers: timerTabs };
