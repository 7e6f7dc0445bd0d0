import { memo } from 'react';
import { t } from '../../../i18n';
import { Keypad, type KeypadProps } from '../../keypad/Keypad';
import { createSeparatorKey } from '../../keypad/keys';

type SplitKeypadProps = Pick<KeypadProps, 'onCharacter' | 'onBackspace' | 'onEnter'> & {
  onDone: () => void;
};

/** Pass stable callbacks, so that typing does not re-render the keys. */
export const SplitKeypad = memo(function SplitKeypad({ onDone, ...keypadProps }: SplitKeypadProps) {
  return (
    <Keypad
      {...keypadProps}
      enterText={t('training.analysis.next')}
      leftKey={createSeparatorKey('colon', keypadProps.onCharacter)}
      rightKey={createSeparatorKey('decimal', keypadProps.onCharacter)}
      sideKey={{ testID: 'key-done', variant: 'function', text: t('common.done'), onPress: onDone }}
    />
  );
});
