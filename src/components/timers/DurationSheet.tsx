import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatDuration,
  formatDurationDigits,
  MAX_DURATION_S,
  parseDurationDigits,
} from '../../domain/timers/duration';
import { useCloseSheet } from '../../hooks/useSheet';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { Text } from '../common/Text';
import { Keypad } from '../keypad/Keypad';
import { createClearKey } from '../keypad/keys';
import { useDigitInput } from '../keypad/useDigitInput';
import { Sheet } from '../sheets/Sheet';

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
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const input = useDigitInput(toDigits(initialValue), MAX_DIGIT_COUNT);
  const [rejection, setRejection] = useState<{ text: string; message: string } | null>(null);
  const error = rejection?.text === input.text ? rejection.message : null;
  const isInRange = (durationS: number) => durationS >= min && durationS <= max;

  function submitDuration(durationS: number) {
    closeSheet();
    onSubmit(durationS);
  }

  function rejectInput(message: string) {
    setRejection({ text: input.text, message });
    input.selectText();
  }

  function submitInput() {
    const durationS = parseDurationDigits(input.text);
    if (input.text === '' && onClear) {
      closeSheet();
      onClear();
    } else if (durationS === null) {
      rejectInput(t('timers.duration.invalidSeconds'));
    } else if (isInRange(durationS)) {
      submitDuration(durationS);
    } else {
      rejectInput(
        t('timers.duration.range', { min: formatDuration(min), max: formatDuration(max) }),
      );
    }
  }

  return (
    <Sheet
      title={title}
      keypad={
        <Keypad
          onCharacter={input.typeDigit}
          onBackspace={input.deleteDigit}
          onEnter={submitInput}
          enterText={t('common.use')}
          sideKey={createClearKey(input.clearText)}
        />
      }
    >
      <Card $tone={error ? 'negative' : 'accent'} accessible aria-live="polite">
        <Text variant="label" align="center">
          {t('timers.duration.unit')}
        </Text>
        <Text
          testID="duration-input"
          variant="hero"
          align="center"
          color={input.text ? 'text' : 'muted'}
          isNumeric
        >
          {formatDurationDigits(input.text)}
        </Text>
      </Card>
      <Text
        variant="caption"
        align="center"
        color={error ? 'negative' : 'muted'}
        aria-live="polite"
      >
        {error ?? t('timers.duration.hint')}
      </Text>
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
    </Sheet>
  );
}
