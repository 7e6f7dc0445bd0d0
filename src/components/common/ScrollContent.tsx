import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { spacing } from '../../theme/tokens';

/** The height of a field's label and the gap above it. */
const FIELD_LABEL_OFFSET = 40;

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});

/** The padded, scrolling body of a screen or sheet. It keeps a focused field above the keyboard. */
export function ScrollContent({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // The callback runs only if the focused input is a descendant of the content.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FIELD_LABEL_OFFSET) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}
