import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { spacing } from '../../theme/tokens';

export const CHIP_GAP = 6;

const styles = StyleSheet.create({
  // The negative margin lets chips scroll to the screen's edges from inside its padding.
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { alignItems: 'center', gap: CHIP_GAP, paddingHorizontal: spacing.lg },
});

/** A horizontally scrolling row of chips. */
export function ChipRow(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}
