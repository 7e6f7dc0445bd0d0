import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { SheetContext, useCloseSheet, useTopSheetId } from '../../hooks/useSheet';
import { useStores } from '../../hooks/useStores';
import { t } from '../../i18n';
import { getColor } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';
import { Footer, type FooterProps } from '../common/Footer';
import { IconButton } from '../common/IconButton';
import { Fill, Row } from '../common/Layout';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';
import { ToastView } from '../common/ToastView';

export type SheetProps = FooterProps & {
  title: string;
  subtitle?: string;
  /** Pass false for a full-height sheet whose content scrolls itself. */
  isScrollable?: boolean;
  /** Replaces closing as the response to the close button, the backdrop and Android's back. */
  onDismiss?: () => void;
  children: ReactNode;
};

const ANIMATION_MS = 200;

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});

const Backdrop = styled.Pressable`
  flex: 1;
  background-color: black;
`;

const Panel = styled.View<{ $topInset: number; $isFullHeight: boolean }>`
  flex-shrink: 1;
  ${({ $isFullHeight }) => $isFullHeight && 'flex: 1;'}
  margin-top: ${({ $topInset }) => $topInset + spacing.lg}px;
  border-top-left-radius: ${radii.xl}px;
  border-top-right-radius: ${radii.xl}px;
  background-color: ${getColor('card')};
`;

const Header = styled(Row)`
  padding: ${spacing.md}px ${spacing.sm}px ${spacing.sm}px ${spacing.lg}px;
`;

const ToastAnchor = styled.View<{ $topInset: number }>`
  position: absolute;
  top: ${({ $topInset }) => $topInset}px;
  left: 0;
  right: 0;
`;

/** A bottom sheet. Open the component that renders it with `useOpenSheet`. */
export function Sheet({
  title,
  subtitle,
  isScrollable = true,
  onDismiss,
  footer,
  keypad,
  children,
}: SheetProps) {
  const { id, isOpen } = useRequiredContext(SheetContext, 'SheetContext');
  const { removeSheet } = useStores().sheets;
  const isTopmost = useTopSheetId() === id;
  const closeSheet = useCloseSheet();
  const { top } = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const dismiss = onDismiss ?? closeSheet;

  return (
    <Modal
      isVisible={isOpen}
      coverScreen={false}
      useNativeDriver
      useNativeDriverForBackdrop
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionInTiming={ANIMATION_MS}
      backdropTransitionOutTiming={ANIMATION_MS}
      backdropOpacity={0.6}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      customBackdrop={<Backdrop accessible={false} tabIndex={-1} onPress={dismiss} />}
      onBackButtonPress={dismiss}
      onModalHide={() => removeSheet(id)}
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Panel
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={dismiss}
          $topInset={top}
          $isFullHeight={!isScrollable}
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
          {isScrollable ? <ScrollContent>{children}</ScrollContent> : <Fill>{children}</Fill>}
          <Footer footer={footer} keypad={keypad} />
        </Panel>
        {isTopmost && (
          <ToastAnchor $topInset={top}>
            <ToastView />
          </ToastAnchor>
        )}
      </KeyboardAvoidingView>
    </Modal>
  );
}
