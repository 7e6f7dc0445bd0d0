import { memo, useState, type ReactNode } from 'react';
import { TouchableWithoutFeedback } from 'react-native';
import styled from 'styled-components/native';
import { useServices } from '../../hooks/useServices';
import type { ColorName } from '../../theme/colors';
import { PRESSED_OPACITY, radii } from '../../theme/tokens';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';

const VARIANT_STYLES = {
  character: { background: 'key', color: 'text', textVariant: 'large', rowSpan: 1 },
  separator: { background: 'functionKey', color: 'text', textVariant: 'large', rowSpan: 1 },
  function: { background: 'functionKey', color: 'text', textVariant: 'body', rowSpan: 1 },
  enter: { background: 'accent', color: 'onAccent', textVariant: 'body', rowSpan: 2 },
} as const;

export type KeyProps = {
  text?: string;
  icon?: IconName;
  /** Read by screen readers instead of `text`. */
  label?: string;
  variant: keyof typeof VARIANT_STYLES;
  onPress: () => void;
  testID: string;
};

// The gap between keys is padding inside each key, so that no touch falls between two keys.
const TouchTarget = styled.View<{ $rowSpan: number; $isPressed: boolean }>`
  height: ${({ $rowSpan }) => $rowSpan * 25}%;
  padding: 3px;
  opacity: ${({ $isPressed }) => ($isPressed ? PRESSED_OPACITY : 1)};
`;

const Face = styled.View<{ $background: ColorName }>`
  flex: 1;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.sm}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

type KeyButtonProps = Pick<KeyProps, 'label' | 'onPress' | 'testID'> & {
  rowSpan: number;
  children: ReactNode;
};

/** `Pressable` stays pressed for at least 130 ms, which would add a third commit to each tap. */
function KeyButton({ label, onPress, testID, rowSpan, children }: KeyButtonProps) {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <TouchableWithoutFeedback
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      onPress={onPress}
    >
      <TouchTarget
        testID={testID}
        role="button"
        aria-label={label}
        $rowSpan={rowSpan}
        $isPressed={isPressed}
      >
        {children}
      </TouchTarget>
    </TouchableWithoutFeedback>
  );
}

export const Key = memo(function Key({ text, icon, label, variant, onPress, testID }: KeyProps) {
  const { haptics } = useServices();
  const { background, color, textVariant, rowSpan } = VARIANT_STYLES[variant];

  function handlePress() {
    haptics.vibrate('key');
    onPress();
  }

  return (
    <KeyButton testID={testID} label={label} onPress={handlePress} rowSpan={rowSpan}>
      <Face $background={background}>
        {icon && <Icon name={icon} size={22} color={color} />}
        {text ? (
          <Text variant={textVariant} weight="semiBold" color={color} maxFontSizeMultiplier={1.2}>
            {text}
          </Text>
        ) : null}
      </Face>
    </KeyButton>
  );
});
