import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getEventDisciplines } from '../../data/events';
import type { CombinedEvent } from '../../domain/events/types';
import { hasEntries, setSprintsHandTimed } from '../../domain/scorecard/editScorecard';
import { useDraft } from '../../hooks/useDraft';
import { useOpenSheet } from '../../hooks/useSheet';
import { useToday } from '../../hooks/useToday';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { SegmentedControl } from '../common/SegmentedControl';
import { AgeGradingChip } from '../grading/AgeGradingChip';
import { FillTargetsSheet } from '../targets/FillTargetsSheet';
import { TargetTotalSheet } from '../targets/TargetTotalSheet';
import { ENTRY_MODES, type EntryMode } from './useScorecardEntry';

function ResultChips({ event }: { event: CombinedEvent }) {
  const { t } = useTranslation();
  const { draft, updateDraft } = useDraft(event);
  const today = useToday();
  const date = hasEntries(draft) ? draft.date : today;
  const disciplines = getEventDisciplines(event);

  return (
    <>
      <AgeGradingChip
        event={event}
        date={date}
        value={draft.ageGrading}
        onChange={(ageGrading) => updateDraft(() => ({ ageGrading, date }))}
      />
      {disciplines.some(({ group }) => group === 'sprints') && (
        <Chip
          testID="hand-time"
          role="switch"
          label={t('calculator.timing.chip')}
          isSelected={draft.areSprintsHandTimed}
          onPress={() =>
            updateDraft((current) =>
              setSprintsHandTimed(current, disciplines, !current.areSprintsHandTimed),
            )
          }
        />
      )}
    </>
  );
}

function TargetChips({ event }: { event: CombinedEvent }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { summary, updateDraft } = useDraft(event);
  const { targetTotal } = summary;
  const setTargetTotal = (value: number | null) => updateDraft(() => ({ targetTotal: value }));

  return (
    <>
      <Chip
        testID="target-total"
        role="button"
        label={
          targetTotal === null
            ? t('calculator.targets.total')
            : t('calculator.targets.chip', { targetTotal })
        }
        isSelected={targetTotal !== null}
        onPress={() =>
          openSheet(
            <TargetTotalSheet
              event={event}
              hint={t('calculator.targets.totalHint')}
              onSubmit={setTargetTotal}
              onClear={() => setTargetTotal(null)}
            />,
          )
        }
      />
      <Chip
        testID="fill-targets"
        role="button"
        label={t('calculator.targets.fill')}
        isSelected={false}
        onPress={() => openSheet(<FillTargetsSheet event={event} />)}
      />
    </>
  );
}

type ScorecardControlsProps = {
  event: CombinedEvent;
  mode: EntryMode;
  onModeChange: (mode: EntryMode) => void;
};

export const ScorecardControls = memo(function ScorecardControls({
  event,
  mode,
  onModeChange,
}: ScorecardControlsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <SegmentedControl
        isCompact
        label={t('calculator.mode')}
        options={ENTRY_MODES.map((value) => ({
          value,
          label: t(`calculator.modes.${value}`),
          testID: `mode-${value}`,
        }))}
        value={mode}
        onChange={onModeChange}
      />
      {mode === 'results' ? <ResultChips event={event} /> : <TargetChips event={event} />}
    </ChipRow>
  );
});
