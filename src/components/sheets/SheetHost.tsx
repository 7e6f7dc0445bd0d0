import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useIsFirstLoadComplete } from '../../hooks/usePersistence';
import { SheetIdContext, useTopSheetId } from '../../hooks/useSheet';
import { useStores } from '../../hooks/useStores';
import { Fill } from '../common/Layout';

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
});

/**
 * Renders the sheet stack above `children`. Sheets are ordinary views, not native modals, because
 * iOS cannot present one modal while another is being dismissed.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const { stack } = useStore(useStores().sheets);
  const topSheetId = useTopSheetId();
  // A sheet can read any collection, also above a screen that opens during the first load.
  const isDataLoaded = useIsFirstLoadComplete();

  // Layout effect cleanup runs before a field of the next top layer takes `autoFocus`.
  useLayoutEffect(() => () => Keyboard.dismiss(), [topSheetId]);

  return (
    <Fill>
      <Fill collapsable={false} aria-hidden={topSheetId !== null}>
        {children}
      </Fill>
      {stack.map((sheet) => (
        <View
          key={sheet.id}
          collapsable={false}
          aria-hidden={sheet.id !== topSheetId}
          style={[styles.layer, !sheet.isOpen && styles.closing]}
        >
          <SheetIdContext value={sheet.id}>{isDataLoaded && sheet.element}</SheetIdContext>
        </View>
      ))}
    </Fill>
  );
}
