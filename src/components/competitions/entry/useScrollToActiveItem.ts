import { useEffect, useRef, useState } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

const RETRY_DELAY_MS = 100;

/**
 * Centres the item at `activeIndex`, as it or the viewport changes. Spread the result on a
 * `FlatList` whose items vary in height but are at least `minItemHeight`.
 */
export function useScrollToActiveItem<T>(
  activeIndex: number | null,
  itemCount: number,
  minItemHeight: number,
) {
  const listRef = useRef<FlatList<T>>(null);
  const retryTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => {
    if (activeIndex === null || activeIndex >= itemCount || viewportHeight === 0) return;
    listRef.current?.scrollToIndex({ index: activeIndex, viewPosition: 0.5 });
    return () => clearTimeout(retryTimeoutRef.current);
  }, [activeIndex, itemCount, viewportHeight]);

  const listProps = {
    // Without a minimum, the content ends at the last measured item and a long jump stops there.
    contentContainerStyle: { minHeight: itemCount * minItemHeight },
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    // The item is not measured yet: scrolling to its estimated offset renders it.
    onScrollToIndexFailed: ({ index, averageItemLength }) => {
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      retryTimeoutRef.current = setTimeout(
        () => listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false }),
        RETRY_DELAY_MS,
      );
    },
  } satisfies Partial<FlatListProps<T>>;

  return { ...listProps, ref: listRef };
}
