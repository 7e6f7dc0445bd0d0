import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useTopSheetId } from '../../hooks/useSheet';
import { getColor } from '../../theme/colors';
import { Footer, type FooterProps } from './Footer';
import { Fill } from './Layout';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';
import { StorageNotice } from './StorageNotice';
import { ToastView } from './ToastView';

type ScreenProps = Partial<ScreenHeaderProps> &
  FooterProps & {
    /** Pass false for unpadded content that fills the screen or scrolls itself. */
    isScrollable?: boolean;
    children: ReactNode;
  };

const Container = styled.KeyboardAvoidingView<{ $topInset: number }>`
  flex: 1;
  padding-top: ${({ $topInset }) => $topInset}px;
  background-color: ${getColor('background')};
`;

// Above a keypad the toast shortens the content, because an overlay could hide the active row.
const ToastAnchor = styled.View<{ $hasKeypad: boolean }>`
  position: ${({ $hasKeypad }) => ($hasKeypad ? 'relative' : 'absolute')};
  bottom: 0;
  width: 100%;
`;

function ScreenToast({ hasKeypad }: { hasKeypad: boolean }) {
  const isFocused = useIsFocused();
  const isCovered = useTopSheetId() !== null;
  if (!isFocused || isCovered) return null;
  return (
    <ToastAnchor $hasKeypad={hasKeypad}>
      <ToastView />
    </ToastAnchor>
  );
}

/** Owns the safe areas, the keyboard, the header (if `title` is set), notices and toasts. */
export function Screen({
  title,
  subtitle,
  actions,
  footer,
  keypad,
  isScrollable = true,
  children,
}: ScreenProps) {
  const { top } = useSafeAreaInsets();
  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
    <Container behavior="padding" $topInset={top}>
      {title !== undefined && <ScreenHeader title={title} subtitle={subtitle} actions={actions} />}
      <StorageNotice />
      <Fill>
        {isScrollable ? <ScrollContent>{children}</ScrollContent> : children}
        <ScreenToast hasKeypad={Boolean(keypad)} />
      </Fill>
      <Footer footer={footer} keypad={keypad} />
    </Container>
  );
}
