import { useState, type ReactNode } from 'react';
import { useCloseSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { Text } from '../common/Text';
import { Sheet } from '../sheets/Sheet';
import { InputReadout } from './InputReadout';
import { Keypad } from './Keypad';
import { createClearKey } from './keys';
import { useDigitInput } from './useDigitInput';

export type ParsedDigits = { value: number } | { error: string };

type DigitInputSheetProps = {
  title: string;
  unit: string;
  hint: string;
  inputTestID: string;
  initialDigits: string;
  maxDigitCount: number;
  formatDigits: (digits: string) => string;
  parseDigits: (digits: string) => ParsedDigits;
  onSubmit: (value: number) => void;
  /** Called when the input is submitted empty. Without it, `parseDigits` receives empty input. */
  onClear?: () => void;
  /** Rendered below the readout. */
  children?: ReactNode;
};

/** Asks for digits with the app's keypad. The first digit replaces initial or rejected input. */
export function DigitInputSheet({
  title,
  unit,
  hint,
  inputTestID,
  initialDigits,
  maxDigitCount,
  formatDigits,
  parseDigits,
  onSubmit,
  onClear,
  children,
}: DigitInputSheetProps) {
  const closeSheet = useCloseSheet();
  const { text, ...input } = useDigitInput(initialDigits, maxDigitCount);
  const [rejection, setRejection] = useState<{ text: string; error: string } | null>(null);
  const error = rejection?.text === text ? rejection.error : null;

  function submitInput() {
    if (text === '' && onClear) {
      closeSheet();
      onClear();
      return;
    }
    const parsed = parseDigits(text);
    if ('error' in parsed) {
      setRejection({ text, error: parsed.error });
      input.selectText();
      return;
    }
    closeSheet();
    onSubmit(parsed.value);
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
      <InputReadout label={unit} hint={hint} error={error}>
        <Text
          testID={inputTestID}
          variant="hero"
          align="center"
          color={text ? 'text' : 'muted'}
          isNumeric
        >
          {formatDigits(text)}
        </Text>
      </InputReadout>
      {children}
    </Sheet>
  );
}
