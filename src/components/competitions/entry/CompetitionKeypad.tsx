import { resolveAthleteParameters } from '../../../data/competitions';
import type { Competition } from '../../../domain/competition/types';
import type { KeypadEntry } from '../../../hooks/useKeypadEntry';
import { joinDetails } from '../../../i18n/formatText';
import { MarkStatusSheet } from '../../marks/MarkStatusSheet';
import { RowKeypad } from '../../marks/RowKeypad';
import type { MarkCell } from './useCompetitionEntry';

type CompetitionKeypadProps = { competition: Competition; keypadEntry: KeypadEntry<MarkCell> };

export function CompetitionKeypad({ competition, keypadEntry }: CompetitionKeypadProps) {
  const { activeRow: cell, commitEntry } = keypadEntry;
  return (
    <RowKeypad
      keypadEntry={keypadEntry}
      parameters={cell && resolveAthleteParameters(competition, cell.athlete.age)[cell.rowIndex]}
      sideKeyKind="status"
      sideKeySheet={
        cell && (
          <MarkStatusSheet
            title={joinDetails(cell.athlete.name, cell.discipline.name)}
            hasEntry={cell.entry !== undefined}
            onSelect={commitEntry}
          />
        )
      }
    />
  );
}
