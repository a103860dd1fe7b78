import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFollowing } from '@/hooks/chat/useFollowing';
import { SEEN_AFTER_MS } from '@/lib/chat/drawnSpan';
import type { DrawnRow } from '@/lib/chat/threadRows';
import { ThreadLine } from './ThreadLine';
import type { ThreadScrollerProps } from './ThreadScroller.types';

const HOLD_PLACE = { startRenderingFromBottom: true };
const FOLLOW = { ...HOLD_PLACE, autoscrollToBottomThreshold: 0.15, animateAutoScrollToBottom: false };
const SEEN = { minimumViewTime: SEEN_AFTER_MS, itemVisiblePercentThreshold: 10 };
/** Opening draws only what is in view. */
const DRAWN_AHEAD = 200;

const keyOf = ({ key }: DrawnRow): string => key;
const typeOf = (row: DrawnRow): string => ('message' in row ? row.message.kind : 'waiting');
const renderRow = ({ item }: { item: DrawnRow }): ReactElement => <ThreadLine row={item} />;

export function ThreadScroller({
  ref,
  rows,
  startIndex,
  settled,
  onSeen,
  onStartReached,
}: ThreadScrollerProps): ReactElement {
  const list = useRef<FlashListRef<DrawnRow>>(null);
  const startsAtEnd = startIndex === undefined;
  const { follow, onLayout, ...following } = useFollowing(list, { startsAtEnd, settled });
  useImperativeHandle(ref, () => ({ follow }));

  function noteInView({ viewableItems }: { viewableItems: ViewToken<DrawnRow>[] }): void {
    const ordered = [...viewableItems].sort((a, b) => (a.index ?? 0) - (b.index ?? 0));
    const [top, lowest] = [ordered[0]?.item, ordered.at(-1)?.item];
    if (top && lowest) onSeen({ topKey: top.key, lowestKey: lowest.key });
  }

  return (
    <View onLayout={onLayout} style={styles.fill}>
      <FlashList
        ref={list}
        {...following}
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderRow}
        drawDistance={settled ? DRAWN_AHEAD : 0}
        initialScrollIndex={startIndex}
        maintainVisibleContentPosition={settled || startsAtEnd ? FOLLOW : HOLD_PLACE}
        onStartReached={settled ? onStartReached : undefined}
        onStartReachedThreshold={1}
        viewabilityConfig={SEEN}
        onViewableItemsChanged={noteInView}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
