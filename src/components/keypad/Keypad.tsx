import { memo } from 'react';
import styled from 'styled-components/native';
import useLatestCallback from 'use-latest-callback';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { t } from '../../i18n';
import { getColor } from '../../theme/colors';
import { Icon } from '../common/Icon';
import { Fill } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { Key, type KeyProps } from './Key';

export type KeypadProps = {
  onCharacter: (character: string) => void;
  onBackspace: () => void;
  onEnter: () => void;
  enterText?: string;
  /** The keys left and right of 0, and the key below Backspace. */
  leftKey?: KeyProps;
  rightKey?: KeyProps;
  sideKey?: KeyProps;
  /** Adds a handle that hides the keypad. */
  onHide?: () => void;
};

const Container = styled.View`
  padding: 5px;
  border-top-width: 1px;
  border-color: ${getColor('border')};
  background-color: ${getColor('keypad')};
`;

const Columns = styled.View<{ $keyHeight: number }>`
  flex-direction: row;
  height: ${({ $keyHeight }) => $keyHeight * 4}px;
`;

const Handle = styled(Touchable)`
  align-self: center;
  align-items: center;
  justify-content: center;
  width: 120px;
  height: 24px;
  margin-top: -5px;
`;

const HANDLE_HIT_SLOP = { top: 20 };

type DigitKeysProps = { digits: string; onCharacter: (digit: string) => void };

const DigitKeys = memo(function DigitKeys({ digits, onCharacter }: DigitKeysProps) {
  return [...digits].map((digit) => (
    <Key
      key={digit}
      testID={`key-${digit}`}
      variant="character"
      text={digit}
      onPress={() => onCharacter(digit)}
    />
  ));
});

export function Keypad({
  onCharacter,
  onBackspace,
  onEnter,
  enterText,
  leftKey,
  rightKey,
  sideKey,
  onHide,
}: KeypadProps) {
  const isShortScreen = useIsShortScreen();
  const handleCharacter = useLatestCallback(onCharacter);
  const handleBackspace = useLatestCallback(onBackspace);
  const handleEnter = useLatestCallback(onEnter);

  return (
    <Container>
      {onHide && (
        <Handle
          testID="keypad-hide"
          aria-label={t('marks.keypad.hide')}
          hitSlop={HANDLE_HIT_SLOP}
          onPress={onHide}
        >
          <Icon name="chevron-down" size={18} color="muted" />
        </Handle>
      )}
      <Columns $keyHeight={isShortScreen ? 46 : 54}>
        <Fill>
          <DigitKeys digits="147" onCharacter={handleCharacter} />
          {leftKey && <Key {...leftKey} />}
        </Fill>
        <Fill>
          <DigitKeys digits="2580" onCharacter={handleCharacter} />
        </Fill>
        <Fill>
          <DigitKeys digits="369" onCharacter={handleCharacter} />
          {rightKey && <Key {...rightKey} />}
        </Fill>
        <Fill $justify="space-between">
          <Key
            testID="key-backspace"
            variant="function"
            icon="backspace-outline"
            label={t('marks.keypad.backspace')}
            onPress={handleBackspace}
          />
          {sideKey && <Key {...sideKey} />}
          <Key
            testID="key-enter"
            variant="enter"
            icon="return-down-back"
            text={enterText ?? t('marks.keypad.enter')}
            onPress={handleEnter}
          />
        </Fill>
      </Columns>
    </Container>
  );
}
