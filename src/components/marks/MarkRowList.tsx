import clamp from 'lodash/clamp';
import { createContext, useContext, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, type View } from 'react-native';
import styled from 'styled-components/native';
import useLatestCallback from 'use-latest-callback';
import { spacing } from '../../theme/tokens';

/** Keeps part of the adjacent rows visible. */
const SCROLL_MARGIN = 48;

const ScrollToRowContext = createContext<((row: View | null) => void) | null>(null);

/** Returns a ref for a row's view. Inside a `MarkRowList`, the row stays visible while `isActive`. */
export function useActiveRowRef(isActive: boolean) {
  const scrollToRow = useContext(ScrollToRowContext);
  const rowRef = useRef<View>(null);
  useEffect(() => {
    if (isActive) scrollToRow?.(rowRef.current);
  }, [isActive, scrollToRow]);
  return rowRef;
}

const Content = styled.View`
  padding-bottom: ${spacing.sm}px;
`;

/** Scrolls the least distance that shows the last activated row, also when the viewport resizes. */
export function MarkRowList({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const activeRowRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollToRow = useLatestCallback((row: View | null, { animated } = { animated: true }) => {
    activeRowRef.current = row;
    const { offset, height } = viewportRef.current;
    if (!contentRef.current || height === 0) return;

    row?.measureLayout(contentRef.current, (_left, rowTop, _width, rowHeight) => {
      const margin = clamp((height - rowHeight) / 2, 0, SCROLL_MARGIN);
      const y = clamp(offset, rowTop + rowHeight + margin - height, rowTop - margin);
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y), animated });
    });
  });

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        scrollToRow(activeRowRef.current, { animated: false });
      }}
      onScroll={({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y)}
      onContentSizeChange={() => scrollToRow(activeRowRef.current)}
      scrollEventThrottle={50}
    >
      <Content ref={contentRef} collapsable={false}>
        <ScrollToRowContext value={scrollToRow}>{children}</ScrollToRowContext>
      </Content>
    </ScrollView>
  );
}
