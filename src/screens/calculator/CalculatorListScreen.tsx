import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Screen } from '../../components/common/Screen';
import { EventList } from '../../components/events/EventList';
import type { CombinedEvent } from '../../domain/events/types';

export function CalculatorListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openCalculator({ id }: CombinedEvent) {
    Keyboard.dismiss();
    navigation.navigate('Calculator', { eventId: id });
  }

  return (
    <Screen title={t('events.title')} isScrollable={false}>
      <EventList onSelect={openCalculator} />
    </Screen>
  );
}
