import type { CombinedEvent } from '../../domain/events/types';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { findDistinctLocalName, formatDisciplineList, formatEventSubtitle } from './describeEvent';

type EventRowProps = {
  event: CombinedEvent;
  /** Replaces the default subtitle, and is never truncated. */
  subtitle?: string;
  onSelect: (event: CombinedEvent) => void;
  testID?: string;
};

export function EventRow({
  event,
  subtitle,
  onSelect,
  testID = `event-${event.id}`,
}: EventRowProps) {
  const detail = findDistinctLocalName(event) ?? formatDisciplineList(event);
  const isSingleLine = subtitle === undefined && event.category !== 'national';
  return (
    <ListRow
      testID={testID}
      title={event.name}
      subtitle={subtitle ?? formatEventSubtitle(event, detail)}
      subtitleLineCount={isSingleLine ? 1 : 0}
      leading={
        <Badge $color="accent">
          <Text weight="extraBold" color="accentText" maxFontSizeMultiplier={1.2}>
            {event.rows.length}
          </Text>
        </Badge>
      }
      onPress={() => onSelect(event)}
    />
  );
}
