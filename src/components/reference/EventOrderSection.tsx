import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { CombinedEvent } from '../../domain/events/types';
import { t } from '../../i18n';
import { formatEventDivision } from '../../i18n/formatText';
import { Button } from '../common/Button';
import { Fill, Row, Stack } from '../common/Layout';
import { Text } from '../common/Text';
import { EventOrderCard } from '../events/EventOrderCard';

export const EventOrderSection = memo(function EventOrderSection({
  event,
}: {
  event: CombinedEvent;
}) {
  const navigation = useNavigation();
  return (
    <Stack testID={`order-${event.id}`} $gap="sm">
      <Row>
        <Fill>
          <Text variant="heading" role="heading">
            {event.name}
          </Text>
          <Text variant="caption" color="muted">
            {formatEventDivision(event)}
          </Text>
        </Fill>
        <Button
          testID={`score-${event.id}`}
          variant="link"
          isCompact
          icon="calculator-outline"
          label={t('reference.order.score')}
          aria-label={t('reference.order.scoreLabel', { name: event.name })}
          onPress={() => navigation.navigate('Calculator', { eventId: event.id })}
        />
      </Row>
      <EventOrderCard event={event} />
    </Stack>
  );
});
