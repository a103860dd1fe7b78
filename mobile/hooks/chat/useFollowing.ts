import { useRef } from 'react';
import type { ScrollViewProps } from 'react-native';
import type { ThreadScroll } from './useThreadScroll';

const AT_THE_END = 40;

type Handlers = Pick<ScrollViewProps, 'onScroll' | 'onScrollBeginDrag' | 'onContentSizeChange'>;

/**
 * Keeps a list that is at its end there, until the reader moves it. The list's own following goes by distance,
 * and lets go when a burst of messages outruns it.
 */
export function useFollowing(list: ThreadScroll['list']): Handlers {
  const last = useRef({ following: false, offset: 0, height: 0 });
  return {
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const [offset, height] = [contentOffset.y, contentSize.height];
      // The list also moves up by itself as it measures rows, but then its height changes too.
      const movedUp = offset < last.current.offset && Math.abs(height - last.current.height) < 1;
      const atEnd = height - offset - layoutMeasurement.height < AT_THE_END;
      last.current = { following: atEnd || (last.current.following && !movedUp), offset, height };
    },
    onScrollBeginDrag() {
      last.current.following = false;
    },
    onContentSizeChange(_width, height) {
      last.current.height = height;
      if (last.current.following) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    },
  };
}
