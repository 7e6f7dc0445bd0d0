import clamp from 'lodash/clamp';
import { useEffect, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

/** Keeps part of the adjacent rows visible. */
const SCROLL_MARGIN = 48;

/**
 * Keeps the view that has `activeRowRef` visible, as `activeIndex` or the viewport changes.
 * Spread `scrollViewProps` on the scroll view, and put `contentRef` on its only child.
 */
export function useScrollToActiveRow(activeIndex: number | null) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const activeRowRef = useRef<View>(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => {
    if (!contentRef.current || viewportHeight === 0) return;
    activeRowRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const margin = clamp((viewportHeight - height) / 2, 0, SCROLL_MARGIN);
      const offset = clamp(offsetRef.current, top + height + margin - viewportHeight, top - margin);
      scrollViewRef.current?.scrollTo({ y: Math.max(0, offset) });
    });
  }, [activeIndex, viewportHeight]);

  const scrollViewProps = {
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    onScroll: ({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y),
    scrollEventThrottle: 50,
  } satisfies ScrollViewProps;

  return { scrollViewProps: { ...scrollViewProps, ref: scrollViewRef }, contentRef, activeRowRef };
}
