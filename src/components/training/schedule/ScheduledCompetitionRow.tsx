import { useNavigation } from '@react-navigation/native';
import { getEvent } from '../../../data/events';
import type { ScheduledCompetition } from '../../../domain/records/types';
import { t } from '../../../i18n';
import { joinDetails } from '../../../i18n/formatText';
import { ListRow } from '../../common/ListRow';
import { ActivityBadge } from '../ActivityBadge';

export function ScheduledCompetitionRow({ competition }: { competition: ScheduledCompetition }) {
  const navigation = useNavigation();
  const { name, eventId, location } = competition;
  return (
    <ListRow
      testID="day-competition"
      title={name}
      subtitle={joinDetails(
        eventId ? getEvent(eventId).name : t('training.types.competition'),
        location,
      )}
      leading={<ActivityBadge type="competition" />}
      onPress={() => navigation.navigate('Records', { screen: 'Schedule' })}
    />
  );
}
