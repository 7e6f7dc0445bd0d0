import type { ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { isMeasured } from '../../domain/marks/types';
import type { ScoringParameters } from '../../domain/scoring/scoreMark';
import type { KeypadEntry } from '../../hooks/useKeypadEntry';
import { useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { MarkKeypad } from '../keypad/MarkKeypad';
import { ImperialSheet } from './ImperialSheet';

/** `parameters` and `sideKeySheet` are those of the active row, and undefined without one. */
type RowKeypadProps = {
  keypadEntry: KeypadEntry;
  parameters: ScoringParameters | undefined;
  sideKeyKind: 'status' | 'points';
  sideKeySheet: ReactElement | undefined;
};

/** The keypad below a list of `MarkRow`s. After the last row, Enter hides it. */
export function RowKeypad({ keypadEntry, parameters, sideKeyKind, sideKeySheet }: RowKeypadProps) {
  const openSheet = useOpenSheet();
  const { activeRow } = keypadEntry;

  const openSideKeySheet = useLatestCallback(() => sideKeySheet && openSheet(sideKeySheet));
  const hideKeypad = useLatestCallback(() => keypadEntry.selectRow(null));

  const openImperialSheet = useLatestCallback(() => {
    if (!activeRow) return;
    openSheet(
      <ImperialSheet
        discipline={activeRow.discipline}
        parameters={parameters}
        initialEntry={isMeasured(activeRow.entry) ? activeRow.entry : undefined}
        onSubmit={keypadEntry.commitEntry}
      />,
    );
  });

  return (
    <MarkKeypad
      isTrack={!activeRow || activeRow.discipline.kind === 'track'}
      onCharacter={keypadEntry.typeCharacter}
      onBackspace={keypadEntry.pressBackspace}
      onEnter={activeRow ? keypadEntry.pressEnter : hideKeypad}
      enterText={activeRow ? undefined : t('common.done')}
      onImperialPress={openImperialSheet}
      sideKeyKind={sideKeyKind}
      onSideKeyPress={openSideKeySheet}
      onHide={hideKeypad}
    />
  );
}

export function ShowKeypadButton({ onPress }: { onPress: () => void }) {
  return (
    <Button
      testID="keypad-show"
      variant="secondary"
      icon="keypad"
      isCompact
      label={t('marks.keypad.show')}
      onPress={onPress}
    />
  );
}
