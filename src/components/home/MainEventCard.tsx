import { useNavigation } from '@react-navigation/native';
import { getEvent, getEventDisciplines } from '../../data/events';
import { getMainEventId } from '../../domain/profile';
import { useProfile } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatEventDivision, joinDetails } from '../../i18n/formatText';
import { TouchableCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { SegmentBar } from '../common/SegmentBar';
import { Text } from '../common/Text';

/** The longest event name that fits on one line at the larger size. */
const MAX_DISPLAY_LENGTH = 14;

/** Opens the calculator of the profile's main event. */
export function MainEventCard() {
  const navigation = useNavigation();
  const event = getEvent(useProfile(getMainEventId));

  return (
    <TouchableCard
      testID="home-main-event"
      $tone="accent"
      $gap="sm"
      onPress={() => navigation.navigate('Calculator', { eventId: event.id })}
    >
      <Text variant="label" color="accentText">
        {joinDetails(t('profile.mainEvent'), formatEventDivision(event))}
      </Text>
      <Text variant={event.name.length > MAX_DISPLAY_LENGTH ? 'large' : 'display'}>
        {event.name}
      </Text>
      <SegmentBar colors={getEventDisciplines(event).map(({ group }) => group)} />
      <Row $justify="space-between">
        <Text weight="bold" color="accentText">
          {t('calculator.enterMarks')}
        </Text>
        <Icon name="arrow-forward" color="accentText" />
      </Row>
    </TouchableCard>
  );
}
