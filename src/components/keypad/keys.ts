import { t } from '../../i18n';
import type { KeyProps } from './Key';

const SEPARATORS = { decimal: '.', colon: ':' };

export function createSeparatorKey(
  name: keyof typeof SEPARATORS,
  onCharacter: (character: string) => void,
): KeyProps {
  return {
    testID: `key-${name}`,
    variant: 'separator',
    text: SEPARATORS[name],
    label: t(`marks.keypad.${name}`),
    onPress: () => onCharacter(SEPARATORS[name]),
  };
}

export function createClearKey(onPress: () => void): KeyProps {
  return { testID: 'key-clear', variant: 'function', text: t('common.clear'), onPress };
}

export function createPointsKey(onPress: () => void): KeyProps {
  return { testID: 'key-points', variant: 'function', text: t('marks.keypad.points'), onPress };
}

export function createImperialKey(onPress: () => void): KeyProps {
  return {
    testID: 'key-imperial',
    variant: 'function',
    text: t('marks.keypad.imperial'),
    label: t('marks.keypad.imperialLabel'),
    onPress,
  };
}

export function createStatusKey(onPress: () => void, isTrack: boolean): KeyProps {
  return {
    testID: 'key-status',
    variant: 'function',
    text: isTrack ? 'DNF' : 'NM',
    label: t('marks.keypad.statusLabel'),
    onPress,
  };
}
