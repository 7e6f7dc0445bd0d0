import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { t } from '../i18n';
import { CircuitTimerScreen } from '../screens/timers/CircuitTimerScreen';
import { ReactionTrainerScreen } from '../screens/timers/ReactionTrainerScreen';
import { RepeatTimerScreen } from '../screens/timers/RepeatTimerScreen';
import { SprintStartScreen } from '../screens/timers/SprintStartScreen';
import { StopwatchHistoryScreen } from '../screens/timers/StopwatchHistoryScreen';
import { StopwatchScreen } from '../screens/timers/StopwatchScreen';
import { createTabOptions, tabNavigatorConfig } from './tabs';

const timerTabs = createBottomTabNavigator({
  ...tabNavigatorConfig,
  screens: {
    Stopwatch: {
      screen: StopwatchScreen,
      options: createTabOptions(t('timers.stopwatch.title'), 'stopwatch'),
    },
    RepeatTimer: {
      screen: RepeatTimerScreen,
      options: createTabOptions(t('timers.repeat.tab'), 'repeat'),
    },
    CircuitTimer: {
      screen: CircuitTimerScreen,
      options: createTabOptions(t('timers.circuit.tab'), 'barbell'),
    },
    SprintStart: {
      screen: SprintStartScreen,
      options: createTabOptions(t('timers.sprintStart.tab'), 'flag'),
    },
    ReactionTrainer: {
      screen: ReactionTrainerScreen,
      options: createTabOptions(t('timers.reaction.tab'), 'flash'),
    },
  },
});

export const timerRoutes = { Timers: timerTabs, StopwatchHistory: StopwatchHistoryScreen };
