import { memo } from 'react';
import { getEventDisciplines } from '../../data/events';
import type { CombinedEvent } from '../../domain/events/types';
import { setSprintsHandTimed } from '../../domain/scorecard/editScorecard';
import type { Draft } from '../../domain/scorecard/types';
import type { UpdateDraft } from '../../hooks/useDraft';
import { t } from '../../i18n';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { SegmentedControl } from '../common/SegmentedControl';
import { AgeGradingChip } from '../grading/AgeGradingChip';
import { TargetChips } from '../targets/TargetChips';
import { ENTRY_MODES, type EntryMode } from './useScorecardEntry';

type ScorecardControlsProps = Pick<Draft, 'date' | 'ageGrading' | 'areSprintsHandTimed'> & {
  event: CombinedEvent;
  mode: EntryMode;
  onModeChange: (mode: EntryMode) => void;
  updateDraft: UpdateDraft;
};

function ResultChips({
  event,
  date,
  ageGrading,
  areSprintsHandTimed,
  updateDraft,
}: ScorecardControlsProps) {
  const disciplines = getEventDisciplines(event);
  return (
    <>
      <AgeGradingChip
        event={event}
        date={date}
        value={ageGrading}
        onChange={(value) => updateDraft(() => ({ ageGrading: value }))}
      />
      {disciplines.some(({ group }) => group === 'sprints') && (
        <Chip
          testID="hand-time"
          role="switch"
          label={t('calculator.timing.chip')}
          isSelected={areSprintsHandTimed}
          onPress={() =>
            updateDraft((draft) => setSprintsHandTimed(draft, disciplines, !areSprintsHandTimed))
          }
        />
      )}
    </>
  );
}

export const ScorecardControls = memo(function ScorecardControls(props: ScorecardControlsProps) {
  const { event, mode, onModeChange } = props;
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
      {mode === 'results' ? <ResultChips {...props} /> : <TargetChips event={event} />}
    </ChipRow>
  );
});
