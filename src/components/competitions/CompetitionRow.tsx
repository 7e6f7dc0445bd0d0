import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getProgress } from '../../data/competitions';
import { getEvent } from '../../data/events';
import type { Competition } from '../../domain/competition/types';
import { formatDate, formatEventTitle, joinDetails } from '../../i18n/formatText';
import { IconBadge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { formatStage } from './formatCompetition';

type CompetitionRowProps = {
  competition: Competition;
  onSelect: (competition: Competition) => void;
};

export const CompetitionRow = memo(function CompetitionRow({
  competition,
  onSelect,
}: CompetitionRowProps) {
  const { t } = useTranslation();
  const { id, name, eventId, date, athletes } = competition;
  const event = getEvent(eventId);
  const progress = getProgress(competition);
  const isFinal = progress.latestIndex !== null && progress.nextIndex === null;

  const subtitleLines = [
    joinDetails(formatEventTitle(event), formatDate(date)),
    joinDetails(
      t('competitions.athleteCount', { count: athletes.length }),
      athletes.length > 0 && formatStage(event, progress),
    ),
  ];

  return (
    <ListRow
      testID={`competition-row-${id}`}
      title={name}
      subtitle={subtitleLines.join('\n')}
      subtitleLineCount={0}
      leading={isFinal ? <IconBadge icon="trophy" color="gold" /> : <IconBadge icon="podium" />}
      onPress={() => onSelect(competition)}
    />
  );
});
