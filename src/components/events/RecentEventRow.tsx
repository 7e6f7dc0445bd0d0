import { useTranslation } from 'react-i18next';
import type { CombinedEvent } from '../../domain/events/types';
import { useDraft } from '../../hooks/useDraft';
import { joinDetails } from '../../i18n/formatText';
import { EventRow } from './EventRow';

export function RecentEventRow({ event, onPress }: { event: CombinedEvent; onPress: () => void }) {
  const { t } = useTranslation();
  const { doneCount, remainingRows, total } = useDraft(event).summary;
  const status = t(remainingRows.length > 0 ? 'events.inProgress' : 'events.finished');

  return (
    <EventRow
      testID={`recent-event-${event.id}`}
      event={event}
      detail={doneCount > 0 ? joinDetails(status, String(total)) : undefined}
      onPress={onPress}
    />
  );
}
