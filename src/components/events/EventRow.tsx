import { getEventDisciplines } from '../../data/events';
import type { CombinedEvent } from '../../domain/events/types';
import { formatEventDivision, joinDetails } from '../../i18n/formatText';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

type EventRowProps = {
  event: CombinedEvent;
  /** Replaces the list of disciplines. */
  detail?: string;
  onPress: () => void;
  testID: string;
};

export function EventRow({ event, detail, onPress, testID }: EventRowProps) {
  const shortNames = getEventDisciplines(event).map(({ shortName }) => shortName);
  return (
    <ListRow
      testID={testID}
      title={event.name}
      subtitle={joinDetails(formatEventDivision(event), detail ?? shortNames.join(', '))}
      subtitleLineCount={1}
      leading={
        <Badge $color="accent">
          <Text weight="extraBold" color="accentText" maxFontSizeMultiplier={1.2}>
            {event.rows.length}
          </Text>
        </Badge>
      }
      onPress={onPress}
    />
  );
}
