import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/core';
import type { OpenThread } from '@/hooks/chat/useThread';
import type { RowsInView } from '@/lib/chat/drawnSpan';
import { firstSeq, unreadIn } from '@/lib/chat/thread';
import type { DrawnRow } from '@/lib/chat/threadRows';
import { space, usePalette } from '@/theme';
import { OlderMessages } from './OlderMessages';
import { useThreadSetting } from './threadContext';
import { ThreadScroller } from './ThreadScroller';
import type { ThreadScrollerHandle } from './ThreadScroller.types';

/** The last rows can be out of sight for a moment while the list follows a new one. */
const NEAR_THE_END = 2;
/** While the list moves to its first row it does not hold its place, so nothing may be put above. */
const SETTLES_IN_MS = 400;

interface Props {
  open: OpenThread;
  rows: DrawnRow[];
  /** How many messages have been sent from this screen. Each one brings the list to its end. */
  sent: number;
  jumping: boolean;
}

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
  const list = useRef<ThreadScrollerHandle>(null);
  const [sentBefore] = useState(sent);
  const { markedSeq } = useThreadSetting();
  const [startIndex] = useState(() => startOf(rows, markedSeq));
  const [inView, setInView] = useState<RowsInView>();
  const [loading, setLoading] = useState(false);
  const [settled, setSettled] = useState(false);
  const follow = (): void => list.current?.follow();
  const lowestIndex = rows.findLastIndex(({ key }) => key === inView?.lowestKey);
  const next = rows[lowestIndex + 1];
  // Up to just before the next row, so that the numbers that draw nothing are read too.
  const seenSeq =
    lowestIndex < 0 ? 0 : next && 'message' in next ? next.message.seq - 1 : (thread?.cursor ?? 0);
  const unread = thread ? unreadIn(thread, chat.scope.accountId).length : 0;
  const hasOlder = thread !== undefined && firstSeq(thread) > 1;
  const isAtTop = hasOlder && settled && inView?.topKey === rows[0]?.key;
  const isAway = !inView?.following && lowestIndex >= 0 && rows.length - 1 - lowestIndex >= NEAR_THE_END;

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

  return (
    <View role="log" aria-label="Messages" style={styles.fill}>
      <ThreadScroller
        ref={list}
        rows={rows}
        startIndex={startIndex}
        settled={settled}
        onSeen={setInView}
        onStartReached={loadOlder}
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
