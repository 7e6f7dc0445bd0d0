import { scoreScorecard } from '../../data/scorecards';
import type { CombinedEvent } from '../../domain/events/types';
import { hasEntries } from '../../domain/scorecard/editScorecard';
import type { Draft } from '../../domain/scorecard/types';
import { useCollectionWhileFocused } from '../../hooks/useCollectionWhileFocused';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/formatText';
import { formatEventSubtitle } from './describeEvent';
import { EventRow } from './EventRow';

type RecentEventRowProps = { event: CombinedEvent; onSelect: (event: CombinedEvent) => void };

function formatProgress(draft: Draft): string {
  const { remainingRows, total } = scoreScorecard(draft);
  const status = t(remainingRows.length > 0 ? 'events.inProgress' : 'events.finished');
  return joinDetails(status, String(total));
}

export function RecentEventRow({ event, onSelect }: RecentEventRowProps) {
  const draft = useCollectionWhileFocused('drafts')[event.id];

  return (
    <EventRow
      testID={`recent-event-${event.id}`}
      event={event}
      subtitle={
        draft && hasEntries(draft) ? formatEventSubtitle(event, formatProgress(draft)) : undefined
      }
      onSelect={onSelect}
    />
  );
}
