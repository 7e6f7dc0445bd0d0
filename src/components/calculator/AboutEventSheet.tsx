import type { CombinedEvent } from '../../domain/events/types';
import { t } from '../../i18n';
import { formatEventDivision, joinDetails } from '../../i18n/formatText';
import { IconBadge } from '../common/Badge';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { EventOrderCard } from '../events/EventOrderCard';
import { Sheet } from '../sheets/Sheet';

const STATUS_BADGES = {
  verified: { icon: 'shield-checkmark', color: 'positive' },
  unconfirmed: { icon: 'help-circle', color: 'gold' },
  estimated: { icon: 'warning', color: 'accentText' },
} as const;

export function AboutEventSheet({ event }: { event: CombinedEvent }) {
  const { scoringStatus } = event;
  return (
    <Sheet
      title={event.name}
      subtitle={joinDetails(
        formatEventDivision(event),
        t(`events.venues.${event.venue}`),
        event.localName,
      )}
    >
      <ListCard>
        <ListRow
          leading={<IconBadge {...STATUS_BADGES[scoringStatus]} />}
          title={t(`calculator.about.${scoringStatus}.title`)}
          subtitle={t(`calculator.about.${scoringStatus}.message`)}
          subtitleLineCount={0}
        />
        <ListRow
          leading={<IconBadge icon="keypad" />}
          title={t('calculator.about.entry.title')}
          subtitle={t('calculator.about.entry.message')}
          subtitleLineCount={0}
        />
      </ListCard>
      <EventOrderCard event={event} />
    </Sheet>
  );
}
