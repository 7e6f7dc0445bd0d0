import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseSheet } from '../../hooks/useSheet';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Sheet } from '../sheets/Sheet';
import { Keypad } from './Keypad';
import { createClearKey } from './keys';
import { useDigitInput } from './useDigitInput';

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
export function NumberSheet({
  title,
  unit,
  hint,
  initialValue,
  min,
  max,
  onSubmit,
  onClear,
}: NumberSheetProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { text, ...input } = useDigitInput(initialValue?.toString() ?? '', String(max).length + 1);
  const [rejectedText, setRejectedText] = useState<string | null>(null);
  const hasError = text === rejectedText;

  function submitText() {
    const value = Number(text);
    if (text === '' && onClear) {
      closeSheet();
      onClear();
    } else if (text !== '' && value >= min && value <= max) {
      closeSheet();
      onSubmit(value);
    } else {
      setRejectedText(text);
      input.selectText();
    }
  }

  return (
    <Sheet
      title={title}
      keypad={
        <Keypad
          onCharacter={input.typeDigit}
          onBackspace={input.deleteDigit}
          onEnter={submitText}
          enterText={t('common.use')}
          sideKey={createClearKey(input.clearText)}
        />
      }
    >
      <Card $tone={hasError ? 'negative' : 'accent'} accessible aria-live="polite">
        <Text variant="label" align="center">
          {unit}
        </Text>
        <Text
          testID="number-input"
          variant="hero"
          align="center"
          color={text ? 'text' : 'muted'}
          isNumeric
        >
          {text || '0'}
        </Text>
      </Card>
      <Text
        variant="caption"
        align="center"
        color={hasError ? 'negative' : 'muted'}
        aria-live="polite"
      >
        {hasError || !hint ? t('common.validation.range', { min, max }) : hint}
      </Text>
    </Sheet>
  );
}
