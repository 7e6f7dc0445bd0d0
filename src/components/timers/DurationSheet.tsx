import {
  formatDuration,
  formatDurationDigits,
  MAX_DURATION_S,
  parseDurationDigits,
} from '../../domain/timers/duration';
import { useCloseSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { DigitInputSheet, type ParsedDigits } from '../keypad/DigitInputSheet';

const MAX_DIGIT_COUNT = 4;
const COMMON_DURATIONS_S = [10, 15, 20, 30, 45, 60, 90, 120, 180, 300];

export type DurationSheetProps = {
  title: string;
  /** In seconds, as are `min`, `max` and the submitted value. */
  initialValue: number | null;
  min?: number;
  max?: number;
  onSubmit: (durationS: number) => void;
  /** Called when the input is submitted empty. Without it, empty input is read as 0:00. */
  onClear?: () => void;
};

function toDigits(durationS: number | null): string {
  return durationS ? String(Math.floor(durationS / 60) * 100 + (durationS % 60)) : '';
}

/** Asks for minutes and seconds with the app's keypad. The first digit replaces `initialValue`. */
export function DurationSheet({
  title,
  initialValue,
  min = 1,
  max = MAX_DURATION_S,
  onSubmit,
  onClear,
}: DurationSheetProps) {
  const closeSheet = useCloseSheet();
  const isInRange = (durationS: number) => durationS >= min && durationS <= max;

  function submitDuration(durationS: number) {
    closeSheet();
    onSubmit(durationS);
  }

  function parseDigits(digits: string): ParsedDigits {
    const durationS = parseDurationDigits(digits);
    if (durationS === null) return { error: t('timers.duration.invalidSeconds') };
    if (isInRange(durationS)) return { value: durationS };
    return {
      error: t('timers.duration.range', { min: formatDuration(min), max: formatDuration(max) }),
    };
  }

  return (
    <DigitInputSheet
      inputTestID="duration-input"
      title={title}
      unit={t('timers.duration.unit')}
      hint={t('timers.duration.hint')}
      initialDigits={toDigits(initialValue)}
      maxDigitCount={MAX_DIGIT_COUNT}
      formatDigits={formatDurationDigits}
      parseDigits={parseDigits}
      onSubmit={onSubmit}
      onClear={onClear}
    >
      <ChipRow>
        {COMMON_DURATIONS_S.filter(isInRange).map((durationS) => (
          <Chip
            key={durationS}
            role="button"
            label={formatDuration(durationS)}
            isSelected={false}
            onPress={() => submitDuration(durationS)}
          />
        ))}
      </ChipRow>
    </DigitInputSheet>
  );
}
