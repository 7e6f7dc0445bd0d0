import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useCloseSheet, useSheetId, useTopSheetId } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { getColor } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';
import { Footer, type FooterProps } from '../common/Footer';
import { IconButton } from '../common/IconButton';
import { Fill, Row } from '../common/Layout';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';
import { ToastView } from '../common/ToastView';
import { SheetModal } from './SheetModal';

export type SheetProps = FooterProps & {
  title: string;
  subtitle?: string;
  /** Pass false if the content scrolls itself. */
  isScrollable?: boolean;
  /** Defaults to true if the content scrolls itself. */
  isFullHeight?: boolean;
  /** Replaces closing as the response to the close button, the backdrop and Android's back. */
  onDismiss?: () => void;
  children: ReactNode;
};

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});

const Panel = styled.View<{ $topInset: number; $isFullHeight: boolean }>`
  flex-shrink: 1;
  ${({ $isFullHeight }) => $isFullHeight && 'flex: 1;'}
  margin-top: ${({ $topInset }) => $topInset + spacing.lg}px;
  border-top-left-radius: ${radii.xl}px;
  border-top-right-radius: ${radii.xl}px;
  background-color: ${getColor('card')};
`;

const Header = styled(Row)`
  padding: ${spacing.md}px ${spacing.sm}px ${spacing.md}px ${spacing.lg}px;
`;

const Body = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
`;

const ToastAnchor = styled.View<{ $topInset: number }>`
  position: absolute;
  top: ${({ $topInset }) => $topInset}px;
  left: 0;
  right: 0;
`;

function SheetToast({ topInset }: { topInset: number }) {
  const isTopmost = useTopSheetId() === useSheetId();
  if (!isTopmost) return null;
  return (
    <ToastAnchor $topInset={topInset}>
      <ToastView />
    </ToastAnchor>
  );
}

/** A bottom sheet. Open the component that renders it with `useOpenSheet`. */
export function Sheet({
  title,
  subtitle,
  isScrollable = true,
  isFullHeight = !isScrollable,
  onDismiss,
  footer,
  keypad,
  children,
}: SheetProps) {
  const closeSheet = useCloseSheet();
  const { top } = useSafeAreaInsets();
  const dismiss = onDismiss ?? closeSheet;

  return (
    <SheetModal onDismiss={dismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Panel
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={dismiss}
          $topInset={top}
          $isFullHeight={isFullHeight}
        >
          <Header>
            <Fill>
              <Text variant="title" role="heading" numberOfLines={3}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="muted" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </Fill>
            <IconButton
              testID="sheet-close"
              icon="close"
              color="muted"
              label={t('common.close')}
              onPress={dismiss}
            />
          </Header>
          {isScrollable ? <ScrollContent>{children}</ScrollContent> : <Body>{children}</Body>}
          <Footer footer={footer} keypad={keypad} />
        </Panel>
        <SheetToast topInset={top} />
      </KeyboardAvoidingView>
    </SheetModal>
  );
}
