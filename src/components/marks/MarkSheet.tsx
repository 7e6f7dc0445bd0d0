import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Discipline } from '../../domain/events/types';
import { previewEntry } from '../../domain/marks/entryState';
import { formatMark } from '../../domain/marks/formatMark';
import { isMeasured, type MeasuredEntry } from '../../domain/marks/types';
import { scoreMark, type ScoringParameters } from '../../domain/scoring/scoreMark';
import { useRowInput } from '../../hooks/useEntryRow';
import { useMarkEntry } from '../../hooks/useMarkEntry';
import { useCloseSheet, useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { formatRangeWarning } from '../../i18n/formatRangeWarning';
import { InputReadout } from '../keypad/InputReadout';
import { MarkKeypad } from '../keypad/MarkKeypad';
import { Sheet } from '../sheets/Sheet';
import { ImperialSheet } from './ImperialSheet';
import { MarkInputText } from './MarkInputText';

type MarkSheetProps = {
  title: string;
  discipline: Discipline;
  /** Adds a preview of the points. */
  parameters?: ScoringParameters;
  isHandTimed?: boolean;
  initialEntry?: MeasuredEntry;
  onSubmit: (entry: MeasuredEntry) => void;
};

/** Asks for one mark with the calculator's entry rules. */
export function MarkSheet({
  title,
  discipline,
  parameters,
  isHandTimed,
  initialEntry,
  onSubmit,
}: MarkSheetProps) {
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const [entry, setEntry] = useState(initialEntry);

  function submitEntry(nextEntry: MeasuredEntry) {
    closeSheet();
    onSubmit(nextEntry);
  }

  const markEntry = useMarkEntry({
    rows: [{ discipline, entry }],
    initialIndex: 0,
    onCommit: (_index, committed) => setEntry(isMeasured(committed) ? committed : undefined),
  });
  const isActive = markEntry.activeIndex === 0;
  const input = useRowInput(markEntry.entryStore, 0);
  const preview = input ? previewEntry(input, discipline) : entry;

  /** Complete input deactivates the only row, so the next character starts a new mark. */
  const typeCharacter = useLatestCallback((character: string) => {
    if (!isActive) markEntry.selectRow(0);
    markEntry.typeCharacter(character);
  });

  function clearInput() {
    markEntry.selectRow(0);
    markEntry.commitEntry(undefined);
  }

  function submitInput() {
    if (!markEntry.commitInput()) return;
    closeSheet();
    if (preview) onSubmit(preview);
  }

  function getHint(): string {
    if (!preview) return t('marks.digitsHint');
    const points = parameters && scoreMark(preview.mark, parameters, isHandTimed);
    return (
      formatRangeWarning(preview.mark, discipline) ??
      (points === undefined ? t('marks.digitsHint') : t('marks.points', { count: points }))
    );
  }

  function openImperialSheet() {
    openSheet(
      <ImperialSheet
        discipline={discipline}
        parameters={parameters}
        initialEntry={entry}
        onSubmit={submitEntry}
      />,
    );
  }

  return (
    <Sheet
      title={title}
      keypad={
        <MarkKeypad
          isTrack={discipline.kind === 'track'}
          onCharacter={typeCharacter}
          onBackspace={markEntry.pressBackspace}
          onEnter={submitInput}
          enterText={t('common.use')}
          onImperialPress={openImperialSheet}
          sideKeyKind="clear"
          onSideKeyPress={clearInput}
        />
      }
    >
      <InputReadout
        label={t(discipline.kind === 'track' ? 'marks.time' : 'marks.distance')}
        hint={getHint()}
        error={input?.error ? t(`marks.errors.${input.error}`) : null}
      >
        <MarkInputText
          testID="mark-input"
          variant="hero"
          align="center"
          discipline={discipline}
          text={input?.text ?? (entry ? formatMark(entry.mark, discipline.kind) : '')}
        />
      </InputReadout>
    </Sheet>
  );
}
