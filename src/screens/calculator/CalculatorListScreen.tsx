import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { Screen } from '../../components/common/Screen';
import { EventList } from '../../components/events/EventList';
import type { CombinedEvent } from '../../domain/events/types';
import { t } from '../../i18n';

export function CalculatorListScreen() {
  const navigation = useNavigation();

  function openCalculator({ id }: CombinedEvent) {
    Keyboard.dismiss();
    navigation.navigate('Calculator', { eventId: id });
  }

  function openCompetitions() {
    Keyboard.dismiss();
    navigation.navigate('CompetitionList');
  }

  return (
    <Screen
      title={t('events.title')}
      actions={[
        {
          testID: 'open-competitions',
          icon: 'podium-outline',
          label: t('competitions.title'),
          onPress: openCompetitions,
        },
      ]}
      isScrollable={false}
    >
      <EventList onSelect={openCalculator} />
    </Screen>
  );
}
