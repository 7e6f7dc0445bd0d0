import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Discipline } from '../../domain/events/types';
import { previewEntry } from '../../domain/marks/entryState';
import { formatMark } from '../../domain/marks/formatMark';
import { isMeasured, type MeasuredEntry } from '../../domain/marks/types';
import { scoreMark, type ScoringParameters } from '../../domain/scoring/scoreMark';
import { useMarkEntry } from '../../hooks/useMarkEntry';
import { useCloseSheet, useOpenSheet } from '../../hooks/useSheet';
import { formatRangeWarning } from '../../i18n/formatRangeWarning';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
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

/** Asks for one mark with the calculator's entry rules: complete input submits itself. */
export function MarkSheet({
  title,
  discipline,
  parameters,
  isHandTimed,
  initialEntry,
  onSubmit,
}: MarkSheetProps) {
  const { t } = useTranslation();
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
    onCommit: (_index, committedEntry) => {
      const measuredEntry = isMeasured(committedEntry) ? committedEntry : undefined;
      setEntry(measuredEntry);
      if (measuredEntry) submitEntry(measuredEntry);
    },
  });
  const { input } = markEntry;
  const preview = input ? previewEntry(input, discipline) : entry;

  function getMessage(): string {
    if (input?.error) return t(`marks.errors.${input.error}`);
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
          onCharacter={markEntry.typeCharacter}
          onBackspace={markEntry.pressBackspace}
          onEnter={() => markEntry.pressEnter() && closeSheet()}
          enterText={t('common.use')}
          onImperialPress={openImperialSheet}
          sideKeyKind="clear"
          onSideKeyPress={() => markEntry.commitEntry(undefined)}
        />
      }
    >
      <Card $tone={input?.error ? 'negative' : 'accent'} accessible aria-live="polite">
        <Text variant="label" align="center">
          {t(discipline.kind === 'track' ? 'marks.time' : 'marks.distance')}
        </Text>
        <MarkInputText
          testID="mark-input"
          variant="hero"
          align="center"
          discipline={discipline}
          text={input?.text ?? (entry ? formatMark(entry.mark, discipline.kind) : '')}
        />
      </Card>
      <Text
        variant="caption"
        align="center"
        color={input?.error ? 'negative' : 'muted'}
        aria-live="polite"
      >
        {getMessage()}
      </Text>
    </Sheet>
  );
}
