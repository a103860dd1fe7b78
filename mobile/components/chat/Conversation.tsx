import type { Message } from '@crew-travel/contract/chat/chat';
import { isMentioned } from '@crew-travel/contract/chat/mentions';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { IconButton } from '@/components/core';
import { TabFrame } from '@/components/shell/TabFrame';
import { useIsOffice, useRoster } from '@/hooks/api/useChat';
import { useChatLink } from '@/hooks/chat/useChatLink';
import { useOutbox, useWaiting } from '@/hooks/chat/useOutbox';
import { usePins } from '@/hooks/chat/usePins';
import { useThread } from '@/hooks/chat/useThread';
import { useThreadJumps } from '@/hooks/chat/useThreadJumps';
import { useActing } from '@/hooks/session/useActing';
import { isRefusal } from '@/lib/api/errors';
import { messageKind } from '@/lib/chat/queueKinds';
import { deletedIn } from '@/lib/chat/thread';
import { threadRows } from '@/lib/chat/threadRows';
import { MessageWriter, type MessageWriterHandle } from './MessageWriter';
import { MessageActions } from './MessageActions';
import { MessageList } from './MessageList';
import { MuteButton } from './MuteButton';
import { NoMessages } from './NoMessages';
import { PinnedBar } from './PinnedBar';
import { PinnedDrawer } from './PinnedDrawer';
import { ReceiptsDrawer } from './ReceiptsDrawer';
import { SearchDrawer } from './SearchDrawer';
import { ThreadContext, type ThreadSetting } from './threadContext';

type Panel = { name: 'search' | 'pinned' } | { name: 'actions' | 'receipts'; message: Message };

/** One person's view of one weekend's thread. Key it by both. */
export function Conversation({ weekendId, zone }: { weekendId: string; zone: string }): ReactElement {
  const { person, readOnly } = useActing();
  const isOffice = useIsOffice();
  const open = useThread(weekendId);
  const { thread, chat, firstNewSeq, focused, copy = 0 } = open;
  const outbox = useOutbox(weekendId);
  const waiting = useWaiting(messageKind, weekendId);
  // Each answer brings a new empty list, which is no reason to draw every row again.
  const pins = usePins(weekendId, thread?.pinned.length ? thread.pinned : undefined);
  const ownGroups = useRoster(weekendId)?.ownGroups;
  const [panel, setPanel] = useState<Panel>();
  const [sent, setSent] = useState(0);
  const composer = useRef<MessageWriterHandle>(null);
  const { markedSeq, jumps, jumping, canReach, jumpTo } = useThreadJumps(chat);
  const closePanel = (): void => setPanel(undefined);
  // A drawer would stay over another tab, such as the one that an item's card opens.
  if (panel && !focused) closePanel();
  if (panel && 'message' in panel && deletedIn(thread).has(panel.message.seq)) closePanel();

  useChatLink(
    'message',
    (seq) => Number(seq) <= (thread?.cursor ?? 0),
    (seq) => jumpTo(Number(seq)),
  );

  const setting = useMemo(
    (): ThreadSetting => ({
      zone,
      outbox,
      isOffice,
      readOnly,
      markedSeq,
      jumpTo,
      pins,
      namesReader: (mention) => isMentioned([mention], person.id, ownGroups ?? []),
      openActions: (message) => setPanel({ name: 'actions', message }),
      openReceipts: (message) => setPanel({ name: 'receipts', message }),
      startReply: (message) => composer.current?.startReply(message),
    }),
    [zone, outbox, isOffice, readOnly, markedSeq, jumpTo, pins, person.id, ownGroups],
  );

  // Reading and catching up change the thread far more often than these parts of it.
  const { entries, muted } = thread ?? {};
  const { accountId } = chat.scope;
  const rows = useMemo(
    () => threadRows(entries && { entries }, waiting, { accountId, zone, firstNewSeq }),
    [entries, waiting, accountId, zone, firstNewSeq],
  );
  const actions = muted !== undefined && (
    <>
      <IconButton icon="search" label="Search the chat" onPress={() => setPanel({ name: 'search' })} />
      {!readOnly && <MuteButton chat={chat} muted={muted} />}
    </>
  );
  const footer = !readOnly && !isRefusal(open.error) && (
    <MessageWriter
      ref={composer}
      weekendId={weekendId}
      thread={thread}
      focused={focused}
      onSent={() => setSent((count) => count + 1)}
    />
  );

  return (
    <ThreadContext value={setting}>
      <TabFrame
        title="Chat"
        scroll={false}
        padded={false}
        updatedAt={thread?.syncedAt}
        actions={actions}
        banner={<PinnedBar onOpen={() => setPanel({ name: 'pinned' })} />}
        footer={footer}
      >
        {rows.length > 0 ? (
          <MessageList
            key={thread ? `${firstNewSeq} ${jumps}` : 'unsent'}
            open={open}
            rows={rows}
            sent={sent}
            jumping={jumping}
          />
        ) : (
          <NoMessages open={open} />
        )}
      </TabFrame>
      {panel?.name === 'actions' && (
        <MessageActions message={panel.message} chat={chat} onClose={closePanel} />
      )}
      {panel?.name === 'receipts' && <ReceiptsDrawer announcement={panel.message} onClose={closePanel} />}
      {panel?.name === 'pinned' && <PinnedDrawer onClose={closePanel} />}
      {panel?.name === 'search' && thread && (
        <SearchDrawer
          weekendId={weekendId}
          thread={thread}
          copy={copy}
          canReach={canReach}
          onClose={closePanel}
        />
      )}
    </ThreadContext>
  );
}
