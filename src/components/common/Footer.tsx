import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { spacing } from '../../theme/tokens';
import { Inset } from './Layout';

export type FooterProps = {
  /** The main actions, fixed below the content. */
  footer?: ReactNode;
  /** A keypad, fixed at the bottom edge. */
  keypad?: ReactNode;
};

const Actions = styled(Inset)`
  padding-top: ${spacing.sm}px;
  padding-bottom: ${spacing.md}px;
`;

const BottomInset = styled.View<{ $height: number; $hasKeypad: boolean }>`
  height: ${({ $height }) => $height}px;
  background-color: ${({ theme, $hasKeypad }) =>
    theme.colors[$hasKeypad ? 'keypad' : 'transparent']};
`;

/** The bottom of a screen or sheet. It clears the home indicator unless a tab bar does. */
export function Footer({ footer, keypad }: FooterProps) {
  const { bottom } = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <>
      {footer ? <Actions $gap="sm">{footer}</Actions> : null}
      {keypad}
      {!hasTabBar && <BottomInset $height={bottom} $hasKeypad={Boolean(keypad)} />}
    </>
  );
}
