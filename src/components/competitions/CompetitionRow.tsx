import { memo } from 'react';
import { useTheme } from 'styled-components/native';
import { getProgress } from '../../data/competitions';
import { getEvent } from '../../data/events';
import type { Competition } from '../../domain/competition/types';
import { t } from '../../i18n';
import { formatDate, formatEventTitle, joinDetails } from '../../i18n/formatText';
import { MAX_FIXED_FONT_SCALE } from '../../theme/tokens';
import { IconBadge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

type CompetitionRowProps = {
  competition: Competition;
  onSelect: (competition: Competition) => void;
};

export const CompetitionRow = memo(function CompetitionRow({
  competition,
  onSelect,
}: CompetitionRowProps) {
  const { id, name, eventId, date, athletes } = competition;
  // With large text, `name` needs the width of the badge.
  const hasBadge = useTheme().fontScale <= MAX_FIXED_FONT_SCALE;
  const event = getEvent(eventId);
  const { latestIndex, nextIndex } = getProgress(competition);
  const isFinal = latestIndex !== null && nextIndex === null;
  const doneCount = latestIndex === null ? 0 : latestIndex + 1;

  const badge = isFinal ? <IconBadge icon="trophy" color="gold" /> : <IconBadge icon="podium" />;
  const details = joinDetails(
    formatDate(date),
    t('competitions.athleteCount', { count: athletes.length }),
  );

  return (
    <ListRow
      testID={`competition-row-${id}`}
      title={name}
      subtitle={`${formatEventTitle(event)}\n${details}`}
      subtitleLineCount={0}
      leading={hasBadge && badge}
      trailing={
        <Text variant="label" color={isFinal ? 'muted' : 'accentText'} isNumeric>
          {isFinal
            ? t('competitions.stages.final')
            : t('calculator.progress', { doneCount, rowCount: event.rows.length })}
        </Text>
      }
      onPress={() => onSelect(competition)}
    />
  );
});
