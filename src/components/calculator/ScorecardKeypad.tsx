import { isMeasured } from '../../domain/marks/types';
import { setRowHandTimed } from '../../domain/scorecard/editScorecard';
import { t } from '../../i18n';
import { formatRowName } from '../../i18n/formatEquipment';
import { MarkStatusSheet } from '../marks/MarkStatusSheet';
import { RowKeypad } from '../marks/RowKeypad';
import type { MenuItem } from '../sheets/MenuSheet';
import { TargetPointsSheet } from '../targets/TargetPointsSheet';
import type { ScorecardEntry, ScorecardEntryRow } from './useScorecardEntry';

export function ScorecardKeypad({ scorecardEntry }: { scorecardEntry: ScorecardEntry }) {
  const { keypadEntry, mode, updateDraft } = scorecardEntry;
  const { activeRow, commitEntry } = keypadEntry;

  function findTimingItem({ discipline, entry }: ScorecardEntryRow): MenuItem | undefined {
    if (discipline.kind !== 'track' || !isMeasured(entry)) return undefined;
    return {
      testID: 'row-hand-time',
      icon: 'stopwatch-outline',
      title: t(entry.isHandTimed ? 'calculator.timing.useElectronic' : 'calculator.timing.useHand'),
      onPress: () =>
        updateDraft((draft) => setRowHandTimed(draft, discipline.id, !entry.isHandTimed)),
    };
  }

  function renderSideKeySheet(row: ScorecardEntryRow) {
    return mode === 'targets' ? (
      <TargetPointsSheet parameters={row.parameters} onSubmit={(mark) => commitEntry({ mark })} />
    ) : (
      <MarkStatusSheet
        title={formatRowName(row.parameters)}
        hasEntry={row.entry !== undefined}
        extraItem={findTimingItem(row)}
        onSelect={commitEntry}
      />
    );
  }

  return (
    <RowKeypad
      keypadEntry={keypadEntry}
      parameters={activeRow?.parameters}
      sideKeyKind={mode === 'targets' ? 'points' : 'status'}
      sideKeySheet={activeRow && renderSideKeySheet(activeRow)}
    />
  );
}
