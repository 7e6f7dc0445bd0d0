import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { useSheetId } from '../../hooks/useSheet';
import { useStores } from '../../hooks/useStores';

const ANIMATION_MS = 200;

const styles = StyleSheet.create({ modal: { margin: 0 } });

const Backdrop = styled.Pressable`
  flex: 1;
  background-color: black;
`;

type SheetModalProps = { onDismiss: () => void; children: ReactNode };

/** Animates a sheet in and out, and removes it from the stack afterwards. */
export function SheetModal({ onDismiss, children }: SheetModalProps) {
  const { sheets } = useStores();
  const id = useSheetId();
  const isOpen = useStore(sheets, ({ stack }) =>
    stack.some((sheet) => sheet.id === id && sheet.isOpen),
  );
  const frame = useSafeAreaFrame();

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
      customBackdrop={<Backdrop accessible={false} tabIndex={-1} onPress={onDismiss} />}
      onBackButtonPress={onDismiss}
      onModalHide={() => sheets.removeSheet(id)}
      style={styles.modal}
    >
      {children}
    </Modal>
  );
}
