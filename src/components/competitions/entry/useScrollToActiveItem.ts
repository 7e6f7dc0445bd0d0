import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { getElement, type Identified } from '../../../domain/lists';

/** How long after a jump newly measured items can still move the active item. */
const MEASUREMENT_TIMEOUT_MS = 1500;

type ItemHeights = Partial<Record<string, number>>;

function calculateLayouts(items: Identified[], heights: ItemHeights, estimatedHeight: number) {
  let endOffset = 0;
  return items.map(({ id }, index) => {
    const length = heights[id] ?? estimatedHeight;
    endOffset += length;
    return { index, length, offset: endOffset - length };
  });
}

/**
 * Centres the item at `activeIndex` in a `FlatList` whose items vary in height. A list can scroll
 * to an unrendered item only through `getItemLayout`, so each item reports to `setItemHeight`.
 */
export function useScrollToActiveItem<T extends Identified>(
  items: T[],
  activeIndex: number | null,
  estimatedHeight: number,
) {
  const listRef = useRef<FlatList<T>>(null);
  const isCenteringRef = useRef(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [heights, setHeights] = useState<ItemHeights>({});
  const layouts = useMemo(
    () => calculateLayouts(items, heights, estimatedHeight),
    [items, heights, estimatedHeight],
  );
  const activeLayout = activeIndex === null ? undefined : layouts[activeIndex];
  const centeredOffset =
    activeLayout && activeLayout.offset + (activeLayout.length - viewportHeight) / 2;

  useEffect(() => {
    isCenteringRef.current = true;
    const timeout = setTimeout(() => (isCenteringRef.current = false), MEASUREMENT_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [activeIndex, items, viewportHeight]);

  useEffect(() => {
    if (!isCenteringRef.current || centeredOffset === undefined || viewportHeight === 0) return;
    // An animation would make the list process scroll events while the next mark is typed.
    listRef.current?.scrollToOffset({ offset: Math.max(0, centeredOffset), animated: false });
  }, [centeredOffset, layouts, viewportHeight]);

  const setItemHeight = useCallback(
    (id: string, height: number) => {
      setHeights((current) =>
        (current[id] ?? estimatedHeight) === height ? current : { ...current, [id]: height },
      );
    },
    [estimatedHeight],
  );

  const listProps = {
    getItemLayout: (_items, index) => getElement(layouts, index),
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    onScrollBeginDrag: () => (isCenteringRef.current = false),
  } satisfies Partial<FlatListProps<T>>;

  return { listProps: { ...listProps, ref: listRef }, setItemHeight };
}
