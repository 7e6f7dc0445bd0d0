import { memo } from 'react';
import { Keypad, type KeypadProps } from './Keypad';
import {
  createClearKey,
  createImperialKey,
  createPointsKey,
  createSeparatorKey,
  createStatusKey,
} from './keys';

const SIDE_KEY_FACTORIES = {
  status: createStatusKey,
  clear: createClearKey,
  points: createPointsKey,
};

type MarkKeypadProps = Omit<KeypadProps, 'leftKey' | 'rightKey' | 'sideKey'> & {
  isTrack: boolean;
  onImperialPress: () => void;
  /** The key below Backspace: `status` is labelled DNF or NM. */
  sideKeyKind: keyof typeof SIDE_KEY_FACTORIES;
  onSideKeyPress: () => void;
};

/** The keypad for marks. Pass stable callbacks, so that typing does not re-render it. */
export const MarkKeypad = memo(function MarkKeypad({
  isTrack,
  onImperialPress,
  sideKeyKind,
  onSideKeyPress,
  ...keypadProps
}: MarkKeypadProps) {
  const { onCharacter } = keypadProps;
  return (
    <Keypad
      {...keypadProps}
      leftKey={
        isTrack ? createSeparatorKey('colon', onCharacter) : createImperialKey(onImperialPress)
      }
      rightKey={createSeparatorKey('decimal', onCharacter)}
      sideKey={SIDE_KEY_FACTORIES[sideKeyKind](onSideKeyPress, isTrack)}
    />
  );
});
