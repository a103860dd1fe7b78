import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';
import type { ScrollViewProps } from 'react-native';

const AT_THE_END = 40;

interface Following extends Pick<
  ScrollViewProps,
  'onScroll' | 'onScrollBeginDrag' | 'onContentSizeChange' | 'onLayout'
> {
  follow(): void;
}

interface ListState {
  startsAtEnd: boolean;
  /** Until then, the list may pass its end on the way to its first row. */
  settled: boolean;
}

/**
 * Keeps a list that is at its end there, until the reader moves it. The list's own following goes by distance,
 * and lets go when a burst of messages outruns it.
 */
export function useFollowing<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  { startsAtEnd, settled }: ListState,
): Following {
  const last = useRef({ following: startsAtEnd, offset: 0, height: 0 });
  const toEnd = (): void => list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  const keepAtEnd = (): void => void (last.current.following && toEnd());
  return {
    follow() {
      last.current.following = true;
      toEnd();
    },
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const [offset, height] = [contentOffset.y, contentSize.height];
      // The list also moves up by itself as it measures rows, but then its height changes too.
      const movedUp = offset < last.current.offset && Math.abs(height - last.current.height) < 1;
      const atEnd = height - offset - layoutMeasurement.height < AT_THE_END;
      const following = last.current.following ? atEnd || !movedUp : atEnd && settled;
      last.current = { following, offset, height };
    },
    onScrollBeginDrag() {
      last.current.following = false;
    },
    onContentSizeChange: keepAtEnd,
    // The keyboard, a notice or a growing composer takes its room from the list's foot.
    onLayout: keepAtEnd,
  };
}
