import { useNavigation } from '@react-navigation/native';
import { countDaysUntil } from '../../domain/dates';
import { t } from '../../i18n';
import { formatCountdown } from '../records/schedule/formatCountdown';
import { useSchedule } from '../records/schedule/useSchedule';
import { HomeTile } from './HomeTile';

export function RecordsTile() {
  const navigation = useNavigation();
  const { upcoming, today } = useSchedule();
  const [next] = upcoming;
  const subtitle = next
    ? t('records.tileNext', {
        countdown: formatCountdown(countDaysUntil(next.date, today)),
        name: next.name,
      })
    : t('records.tileSubtitle');

  return (
    <HomeTile
      testID="home-tile-records"
      icon="medal"
      color="gold"
      title={t('records.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Records')}
    />
  );
}
