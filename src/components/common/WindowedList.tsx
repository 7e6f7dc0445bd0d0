import { useState, type Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** The mounted height, in viewports, centred on the visible one. */
const INITIAL_WINDOW_SIZE = 1.5;
const SCROLLING_WINDOW_SIZE = 4;

type WindowedListProps<T> = Omit<FlatListProps<T>, 'windowSize' | 'onScroll'> & {
  ref?: Ref<FlatList<T>>;
};

/** A `FlatList` that mounts little more than its visible items until the user scrolls it. */
export function WindowedList<T>({ onScrollBeginDrag, ...listProps }: WindowedListProps<T>) {
  const [windowSize, setWindowSize] = useState(INITIAL_WINDOW_SIZE);
  const widenWindow = () => setWindowSize(SCROLLING_WINDOW_SIZE);
  // Code scrolls only lists with `getItemLayout`. Elsewhere, a scroll without a drag is the user's.
  const isScrolledByCode = listProps.getItemLayout !== undefined;

  return (
    <FlatList
      {...listProps}
      windowSize={windowSize}
      onScroll={isScrolledByCode ? undefined : widenWindow}
      onScrollBeginDrag={(event) => {
        widenWindow();
        onScrollBeginDrag?.(event);
      }}
    />
  );
}
