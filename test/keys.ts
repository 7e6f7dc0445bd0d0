const KEY_NAMES = { '.': 'decimal', ':': 'colon', '⏎': 'enter', '⌫': 'backspace' };

/** Maps each character of `keys` to a keypad testID: digits, ".", ":", "⏎" and "⌫". Skips spaces. */
export function getKeyTestIds(keys: string): string[] {
  return [...keys.replaceAll(' ', '')].map((key) => `key-${KEY_NAMES[key] ?? key}`);
}

/** Kevin Mayer's 9126 at Talence in 2018. */
export const FIRST_NINE_DECATHLON_KEYS = '1055 780 1600 205 4842 1375 5054 545 7190';
export const DECATHLON_KEYS = `${FIRST_NINE_DECATHLON_KEYS} 43611`;
