import { t } from '../../i18n';
import { DigitInputSheet, type ParsedDigits } from './DigitInputSheet';

type NumberSheetProps = {
  title: string;
  unit: string;
  hint?: string;
  initialValue: number | null;
  min: number;
  max: number;
  onSubmit: (value: number) => void;
  /** Called when the input is submitted empty. Without it, empty input is an error. */
  onClear?: () => void;
};

/** Asks for an integer with the app's keypad. The first digit replaces `initialValue`. */
export function NumberSheet({ hint, initialValue, min, max, ...sheetProps }: NumberSheetProps) {
  const rangeMessage = t('common.validation.range', { min, max });

  function parseDigits(digits: string): ParsedDigits {
    const value = Number(digits);
    return digits !== '' && value >= min && value <= max ? { value } : { error: rangeMessage };
  }

  return (
    <DigitInputSheet
      {...sheetProps}
      inputTestID="number-input"
      hint={hint || rangeMessage}
      initialDigits={initialValue?.toString() ?? ''}
      maxDigitCount={String(max).length + 1}
      formatDigits={(digits) => digits || '0'}
      parseDigits={parseDigits}
    />
  );
}
