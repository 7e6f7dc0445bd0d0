import lowerFirst from 'lodash/lowerFirst';
import { useState } from 'react';
import { getProgress } from '../../../data/competitions';
import { getEvent, getEventDisciplines } from '../../../data/events';
import { getElement } from '../../../domain/lists';
import { useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { Fill } from '../../common/Layout';
import { ScrollContent } from '../../common/ScrollContent';
import { CompetitionLayout, type CompetitionTabProps } from '../CompetitionLayout';
import { DisciplineChips } from '../DisciplineChips';
import { ShareResultsSheet } from './ShareResultsSheet';
import { StandingsList } from './StandingsList';

export function StandingsTab({ competition, onTabChange }: CompetitionTabProps) {
  const openSheet = useOpenSheet();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { latestIndex, nextIndex } = getProgress(competition);
  const rowIndex = Math.min(selectedIndex ?? Infinity, latestIndex ?? 0);
  const disciplines = getEventDisciplines(getEvent(competition.eventId));
  const nextDiscipline = nextIndex === null ? undefined : disciplines[nextIndex];

  const footer = nextDiscipline ? (
    <Button
      testID="enter-next-marks"
      label={t(`competitions.marks.enter.${nextDiscipline.kind}`, {
        discipline: lowerFirst(nextDiscipline.name),
      })}
      onPress={() => onTabChange('marks')}
    />
  ) : (
    <Button
      icon="share-outline"
      label={t('competitions.share.title')}
      onPress={() => openSheet(<ShareResultsSheet competition={competition} rowIndex={rowIndex} />)}
    />
  );

  return (
    <CompetitionLayout
      tab="standings"
      competition={competition}
      onTabChange={onTabChange}
      standingsIndex={rowIndex}
      footer={footer}
    >
      {latestIndex === null ? (
        <ScrollContent>
          <EmptyState
            icon="podium"
            title={t('competitions.standings.empty.title')}
            message={t('competitions.standings.empty.message')}
          />
        </ScrollContent>
      ) : (
        <Fill $gap="xs">
          <DisciplineChips
            label={t('competitions.standings.after')}
            eventId={competition.eventId}
            rowCount={latestIndex + 1}
            selectedLabel={t('competitions.standings.afterDiscipline', {
              discipline: lowerFirst(getElement(disciplines, rowIndex).name),
            })}
            rowIndex={rowIndex}
            onChange={(index) => setSelectedIndex(index === latestIndex ? null : index)}
          />
          <StandingsList competition={competition} rowIndex={rowIndex} />
        </Fill>
      )}
    </CompetitionLayout>
  );
}
