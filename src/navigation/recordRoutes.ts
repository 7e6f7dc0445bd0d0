import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { RECORD_TAB_ICONS, type RecordTab } from '../components/records/RecordListScreen';
import { t } from '../i18n';
import { BestsScreen } from '../screens/records/BestsScreen';
import { CuesScreen } from '../screens/records/CuesScreen';
import { HistoryScreen } from '../screens/records/HistoryScreen';
import { MedicationsScreen } from '../screens/records/MedicationsScreen';
import { ProgressionScreen } from '../screens/records/ProgressionScreen';
import { ScheduleScreen } from '../screens/records/ScheduleScreen';
import { SetupsScreen } from '../screens/records/SetupsScreen';
import { createTabOptions, tabNavigatorConfig } from './tabs';

function createOptions(tab: RecordTab) {
  return createTabOptions(t(`records.${tab}.tab`), RECORD_TAB_ICONS[tab]);
}

export const recordRoutes = {
  Records: createBottomTabNavigator({
    ...tabNavigatorConfig,
    screens: {
      Bests: { screen: BestsScreen, options: createOptions('bests') },
      Setups: { screen: SetupsScreen, options: createOptions('setups') },
      Cues: { screen: CuesScreen, options: createOptions('cues') },
      Medications: { screen: MedicationsScreen, options: createOptions('medications') },
      Schedule: { screen: ScheduleScreen, options: createOptions('schedule') },
      History: { screen: HistoryScreen, options: createOptions('history') },
      Progression: { screen: ProgressionScreen, options: createOptions('progression') },
    },
  }),
};
