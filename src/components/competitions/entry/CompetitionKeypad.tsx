import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { resolveAthleteParameters } from '../../../data/competitions';
import type { Competition } from '../../../domain/competition/types';
import { isMeasured } from '../../../domain/marks/types';
import { useOpenSheet } from '../../../hooks/useSheet';
import { joinDetails } from '../../../i18n/formatText';
import { MarkKeypad } from '../../keypad/MarkKeypad';
import { ImperialSheet } from '../../marks/ImperialSheet';
import { MarkStatusSheet } from '../../marks/MarkStatusSheet';
import type { CompetitionEntry } from './useCompetitionEntry';

type CompetitionKeypadProps = { competition: Competition; competitionEntry: CompetitionEntry };

/** The mark keypad, and the sheets that its function keys open for the active cell. */
export function CompetitionKeypad({ competition, competitionEntry }: CompetitionKeypadProps) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { markEntry, activeCell, selectCell } = competitionEntry;

  const openStatusSheet = useLatestCallback(() => {
    if (!activeCell) return;
    const { athlete, discipline, entry } = activeCell;
    openSheet(
      <MarkStatusSheet
        title={joinDetails(athlete.name, discipline.name)}
        hasEntry={entry !== undefined}
        onSelect={markEntry.commitEntry}
      />,
    );
  });

  const openImperialSheet = useLatestCallback(() => {
    if (!activeCell) return;
    const { athlete, discipline, entry, rowIndex } = activeCell;
    openSheet(
      <ImperialSheet
        discipline={discipline}
        parameters={resolveAthleteParameters(competition, athlete.age)[rowIndex]}
        initialEntry={isMeasured(entry) ? entry : undefined}
        onSubmit={markEntry.commitEntry}
      />,
    );
  });

  const hideKeypad = useLatestCallback(() => selectCell(null));

  return (
    <MarkKeypad
      isTrack={!activeCell || activeCell.discipline.kind === 'track'}
      onCharacter={markEntry.typeCharacter}
      onBackspace={markEntry.pressBackspace}
      onEnter={activeCell ? markEntry.pressEnter : hideKeypad}
      enterText={activeCell ? undefined : t('common.done')}
      onImperialPress={openImperialSheet}
      sideKeyKind="status"
      onSideKeyPress={openStatusSheet}
      onHide={hideKeypad}
    />
  );
}
