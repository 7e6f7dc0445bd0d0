import type { CombinedEvent } from '../../domain/events/types';
import { useDraft } from '../../hooks/useDraft';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/formatText';
import { formatEventSubtitle } from './describeEvent';
import { EventRow } from './EventRow';

type RecentEventRowProps = { event: CombinedEvent; onSelect: (event: CombinedEvent) => void };

export function RecentEventRow({ event, onSelect }: RecentEventRowProps) {
  const { doneCount, remainingRows, total } = useDraft(event).summary;
  const status = t(remainingRows.length > 0 ? 'events.inProgress' : 'events.finished');
  const progress = joinDetails(status, String(total));

  return (
    <EventRow
      testID={`recent-event-${event.id}`}
      event={event}
      subtitle={doneCount > 0 ? formatEventSubtitle(event, progress) : undefined}
      onSelect={onSelect}
    />
  );
}
