import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { isMeasured } from '../../domain/marks/types';
import { setRowHandTimed } from '../../domain/scorecard/editScorecard';
import { useOpenSheet } from '../../hooks/useSheet';
import { formatRowName } from '../../i18n/formatEquipment';
import { MarkKeypad } from '../keypad/MarkKeypad';
import { ImperialSheet } from '../marks/ImperialSheet';
import { MarkStatusSheet } from '../marks/MarkStatusSheet';
import type { MenuItem } from '../sheets/MenuSheet';
import { TargetPointsSheet } from '../targets/TargetPointsSheet';
import type { ScorecardEntry } from './useScorecardEntry';

/** The calculator's keypad, and the sheets that its function keys open for the active row. */
export function ScorecardKeypad({ scorecardEntry }: { scorecardEntry: ScorecardEntry }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { summary, entryRows, markEntry, mode, selectRow, updateDraft } = scorecardEntry;
  const { activeIndex, commitEntry } = markEntry;

  const parameters = activeIndex === null ? undefined : summary.rows[activeIndex]?.parameters;
  const entry = activeIndex === null ? undefined : entryRows[activeIndex]?.entry;
  const isTrack = !parameters || parameters.discipline.kind === 'track';

  function findTimingItem(): MenuItem | undefined {
    if (!parameters || !isTrack || !isMeasured(entry)) return undefined;
    return {
      testID: 'row-hand-time',
      icon: 'stopwatch-outline',
      title: t(entry.isHandTimed ? 'calculator.timing.useElectronic' : 'calculator.timing.useHand'),
      onPress: () =>
        updateDraft((draft) =>
          setRowHandTimed(draft, parameters.discipline.id, !entry.isHandTimed),
        ),
    };
  }

  const openSideKeySheet = useLatestCallback(() => {
    if (!parameters) return;
    openSheet(
      mode === 'targets' ? (
        <TargetPointsSheet parameters={parameters} onSubmit={(mark) => commitEntry({ mark })} />
      ) : (
        <MarkStatusSheet
          title={formatRowName(parameters)}
          hasEntry={entry !== undefined}
          extraItem={findTimingItem()}
          onSelect={commitEntry}
        />
      ),
    );
  });

  const openImperialSheet = useLatestCallback(() => {
    if (!parameters) return;
    openSheet(
      <ImperialSheet
        discipline={parameters.discipline}
        parameters={parameters}
        initialEntry={isMeasured(entry) ? entry : undefined}
        onSubmit={commitEntry}
      />,
    );
  });

  const hideKeypad = useLatestCallback(() => selectRow(null));

  return (
    <MarkKeypad
      isTrack={isTrack}
      onCharacter={markEntry.typeCharacter}
      onBackspace={markEntry.pressBackspace}
      onEnter={parameters ? markEntry.pressEnter : hideKeypad}
      enterText={parameters ? undefined : t('common.done')}
      onImperialPress={openImperialSheet}
      sideKeyKind={mode === 'targets' ? 'points' : 'status'}
      onSideKeyPress={openSideKeySheet}
      onHide={hideKeypad}
    />
  );
}
