import { useState } from 'react';

/** The text of an integer typed on the keypad. While it is selected, a digit replaces it. */
export function useDigitInput(initialText: string, maxLength: number) {
  const [{ text, isSelected }, setState] = useState({ text: initialText, isSelected: true });
  const setText = (nextText: string) =>
    setState({ text: nextText.slice(0, maxLength), isSelected: false });

  return {
    text,
    typeDigit: (digit: string) => setText(isSelected || text === '0' ? digit : text + digit),
    deleteDigit: () => setText(text.slice(0, -1)),
    clearText: () => setText(''),
    selectText: (nextText = text) => setState({ text: nextText, isSelected: true }),
  };
}
