import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { getProgress, resolveAthleteParameters } from '../../../data/competitions';
import { getStarters } from '../../../domain/competition/progress';
import type { Competition } from '../../../domain/competition/types';
import { getElement } from '../../../domain/lists';
import { findFirstBlankIndex } from '../../../domain/marks/entryState';
import { useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { Button } from '../../common/Button';
import { Fill, Row } from '../../common/Layout';
import { CompetitionLayout, type CompetitionTabProps } from '../CompetitionLayout';
import { DisciplineChips } from '../DisciplineChips';
import { AthleteMarkList } from './AthleteMarkList';
import { BibSearchSheet } from './BibSearchSheet';
import { CompetitionKeypad } from './CompetitionKeypad';
import { MarksToolbar } from './MarksToolbar';
import { createMarkCell, useCompetitionEntry } from './useCompetitionEntry';

function getInitialRowIndex(competition: Competition): number {
  const { nextIndex, latestIndex } = getProgress(competition);
  return nextIndex ?? latestIndex ?? 0;
}

function getStartList(competition: Competition, rowIndex: number) {
  const rowParameters = resolveAthleteParameters(competition, null);
  const { discipline } = getElement(rowParameters, rowIndex);
  const starters = getStarters(competition.athletes, rowParameters, rowIndex);
  const cells = starters.map((athlete) => createMarkCell(athlete, discipline, rowIndex));
  return { discipline, starters, cells };
}

/** Enters one discipline down the list of athletes. */
export function MarksTab({ competition, onTabChange }: CompetitionTabProps) {
  const openSheet = useOpenSheet();
  const [rowIndex, setRowIndex] = useState(() => getInitialRowIndex(competition));
  const { discipline, starters, cells } = useMemo(
    () => getStartList(competition, rowIndex),
    [competition, rowIndex],
  );
  const keypadEntry = useCompetitionEntry(competition.id, cells);
  const { entryStore, isKeypadVisible, selectRow, showKeypad } = keypadEntry;

  const selectDiscipline = useLatestCallback((nextRowIndex: number) => {
    const nextCells = getStartList(competition, nextRowIndex).cells;
    if (selectRow(findFirstBlankIndex(nextCells))) setRowIndex(nextRowIndex);
  });

  const openBibSearch = useLatestCallback(() => {
    // Invalid input would refuse the jump, and the next mark would go to the wrong athlete.
    if (keypadEntry.commitInput())
      openSheet(<BibSearchSheet athletes={starters} onSelect={selectRow} />);
  });

  const footer = (
    <Row $gap="sm">
      <Button
        testID="keypad-show"
        variant="secondary"
        icon="keypad"
        label={t('competitions.marks.keypad')}
        onPress={showKeypad}
      />
      <Fill>
        <Button
          testID="show-standings"
          label={t('competitions.marks.showStandings')}
          onPress={() => onTabChange('standings')}
        />
      </Fill>
    </Row>
  );

  return (
    <CompetitionLayout
      tab="marks"
      competition={competition}
      onTabChange={onTabChange}
      onHeaderAction={keypadEntry.commitInput}
      keypad={
        isKeypadVisible && <CompetitionKeypad competition={competition} keypadEntry={keypadEntry} />
      }
      footer={!isKeypadVisible && footer}
    >
      <DisciplineChips
        label={t('competitions.marks.discipline')}
        eventId={competition.eventId}
        rowIndex={rowIndex}
        onChange={selectDiscipline}
      />
      <MarksToolbar
        competition={competition}
        discipline={discipline}
        cells={cells}
        onBibSearch={openBibSearch}
      />
      <AthleteMarkList
        eventId={competition.eventId}
        editionId={competition.editionId}
        handTimedDisciplineIds={competition.handTimedDisciplineIds}
        rowIndex={rowIndex}
        starters={starters}
        withdrawnCount={competition.athletes.length - starters.length}
        activeIndex={keypadEntry.activeIndex}
        entryStore={entryStore}
        onSelect={selectRow}
      />
    </CompetitionLayout>
  );
}
