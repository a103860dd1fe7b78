import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/core';
import { ListCell } from '@/components/core/ListCell';
import { useFollowing } from '@/hooks/chat/useFollowing';
import type { OpenThread } from '@/hooks/chat/useThread';
import { firstSeq, unreadIn } from '@/lib/chat/thread';
import type { DrawnRow } from '@/lib/chat/threadRows';
import { space, usePalette } from '@/theme';
import { OlderMessages } from './OlderMessages';
import { useThreadSetting } from './threadContext';
import { ThreadLine } from './ThreadLine';

const HOLD_PLACE = { startRenderingFromBottom: true };
const FOLLOW = { ...HOLD_PLACE, autoscrollToBottomThreshold: 0.15, animateAutoScrollToBottom: false };
const SEEN = { minimumViewTime: 150, itemVisiblePercentThreshold: 10 };
/** The last rows can be out of sight for a moment while the list follows a new one. */
const NEAR_THE_END = 2;
/** While the list moves to its first row it does not hold its place, so nothing may be put above. */
const SETTLES_IN_MS = 400;
/** Opening draws only what is in view. */
const DRAWN_AHEAD = 200;

interface Props {
  open: OpenThread;
  rows: DrawnRow[];
  /** How many messages have been sent from this screen. Each one brings the list to its end. */
  sent: number;
  jumping: boolean;
}

const keyOf = ({ key }: DrawnRow): string => key;
const typeOf = (row: DrawnRow): string => ('message' in row ? row.message.kind : 'waiting');
const renderRow = ({ item }: { item: DrawnRow }): ReactElement => <ThreadLine row={item} />;

function startOf(rows: DrawnRow[], markedSeq: number | undefined): number | undefined {
  const marked = rows.findIndex((row) => 'message' in row && row.message.seq === markedSeq);
  // One row before it, to show what was being talked about.
  if (marked >= 0) return Math.max(0, marked - 1);
  const firstNew = rows.findIndex((row) => 'message' in row && row.firstNew);
  return firstNew < 0 ? undefined : firstNew;
}

/** Opens at the first unread message, or else at the latest, and marks as read what has been in view. */
export function MessageList({ open: { thread, chat, watched }, rows, sent, jumping }: Props): ReactElement {
  const palette = usePalette();
  const list = useRef<FlashListRef<DrawnRow>>(null);
  const [sentBefore] = useState(sent);
  const { markedSeq } = useThreadSetting();
  const [startIndex] = useState(() => startOf(rows, markedSeq));
  const [inView, setInView] = useState<{ topKey: string; lowestKey: string }>();
  const [loading, setLoading] = useState(false);
  const [settled, setSettled] = useState(false);
  const startsAtEnd = startIndex === undefined;
  const { follow, onLayout, ...following } = useFollowing(list, { startsAtEnd, settled });
  const lowestIndex = rows.findLastIndex(({ key }) => key === inView?.lowestKey);
  const next = rows[lowestIndex + 1];
  // Up to just before the next row, so that the numbers that draw nothing are read too.
  const seenSeq =
    lowestIndex < 0 ? 0 : next && 'message' in next ? next.message.seq - 1 : (thread?.cursor ?? 0);
  const unread = thread ? unreadIn(thread, chat.scope.accountId).length : 0;
  const hasOlder = thread !== undefined && firstSeq(thread) > 1;
  const isAtTop = hasOlder && settled && inView?.topKey === rows[0]?.key;
  const isAway = lowestIndex >= 0 && rows.length - 1 - lowestIndex >= NEAR_THE_END;

  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLES_IN_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (watched) chat.markRead(seenSeq);
  }, [chat, watched, seenSeq]);

  const showSent = useEffectEvent(follow);
  useEffect(() => {
    if (sent > sentBefore) showSent();
  }, [sent, sentBefore]);

  function loadOlder(): void {
    if (loading || !hasOlder) return;
    setLoading(true);
    // After a failure the button at the top is still there to try again.
    void chat
      .loadOlder()
      .catch(() => undefined)
      .then(() => setLoading(false));
  }

  function noteInView({ viewableItems }: { viewableItems: ViewToken<DrawnRow>[] }): void {
    const ordered = [...viewableItems].sort((a, b) => (a.index ?? 0) - (b.index ?? 0));
    const [top, lowest] = [ordered[0]?.item, ordered.at(-1)?.item];
    if (top && lowest) setInView({ topKey: top.key, lowestKey: lowest.key });
  }

  return (
    <View role="log" aria-label="Messages" onLayout={onLayout} style={styles.fill}>
      <FlashList
        ref={list}
        {...following}
        data={rows}
        CellRendererComponent={ListCell}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderRow}
        drawDistance={settled ? DRAWN_AHEAD : 0}
        initialScrollIndex={startIndex}
        maintainVisibleContentPosition={settled || startsAtEnd ? FOLLOW : HOLD_PLACE}
        onStartReached={settled ? loadOlder : undefined}
        onStartReachedThreshold={1}
        viewabilityConfig={SEEN}
        onViewableItemsChanged={noteInView}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {(jumping || isAtTop) && <OlderMessages loading={loading || jumping} onLoad={loadOlder} />}
      {isAway && (
        <ActionButton
          compact
          kind={unread > 0 ? 'primary' : 'secondary'}
          icon="arrow-down"
          label={unread > 0 ? `${unread} new` : 'Latest'}
          accessibilityLabel={unread > 0 ? `Jump to the latest, ${unread} new` : 'Jump to the latest'}
          onPress={follow}
          style={[styles.latest, unread > 0 && { borderColor: palette.page, borderWidth: 2 }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  latest: { position: 'absolute', right: space.gutter, bottom: space.xs },
});
