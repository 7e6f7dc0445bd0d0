import { useNavigation } from '@react-navigation/native';
import { countDaysUntil, type CalendarDate } from '../../../domain/dates';
import type { ScheduledCompetition } from '../../../domain/records/types';
import { t } from '../../../i18n';
import { formatDate, joinDetails } from '../../../i18n/formatText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Stack } from '../../common/Layout';
import { Text } from '../../common/Text';
import { Headline } from '../Headline';
import { formatCountdown } from './formatCountdown';

type NextCompetitionCardProps = { competition: ScheduledCompetition; today: CalendarDate };

export function NextCompetitionCard({ competition, today }: NextCompetitionCardProps) {
  const navigation = useNavigation();
  const { name, date, eventId, location } = competition;
  const dayCount = countDaysUntil(date, today);
  const countdown =
    dayCount > 1
      ? { value: String(dayCount), unit: t('records.schedule.daysToGo') }
      : { value: formatCountdown(dayCount) };

  return (
    <Card $tone="accent" $gap="md">
      <Stack>
        <Headline testID="schedule-countdown" label={t('records.schedule.next')} {...countdown} />
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {joinDetails(formatDate(date), location)}
        </Text>
      </Stack>
      {eventId !== null && (
        <Button
          testID="schedule-open-calculator"
          icon="calculator"
          isCompact
          label={t('records.schedule.openCalculator')}
          onPress={() => navigation.navigate('Calculator', { eventId })}
        />
      )}
    </Card>
  );
}
