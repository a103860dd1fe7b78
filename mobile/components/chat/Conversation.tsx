import type { Announcement, Message } from '@crew-travel/contract/chat/chat';
import { isMentioned } from '@crew-travel/contract/chat/mentions';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from '@/components/core';
import { TabFrame } from '@/components/shell/TabFrame';
import { useIsOffice, useRoster } from '@/hooks/api/useChat';
import { useOutbox } from '@/hooks/chat/useOutbox';
import { useThread } from '@/hooks/chat/useThread';
import { useThreadJumps } from '@/hooks/chat/useThreadJumps';
import { useUnsentText } from '@/hooks/chat/useUnsentText';
import { useActing } from '@/hooks/session/useActing';
import { isRefusal } from '@/lib/api/errors';
import { quoteOf } from '@/lib/chat/messageWords';
import { threadRows } from '@/lib/chat/threadRows';
import AnnounceDrawer from './AnnounceDrawer';
import { WritingBar } from './WritingBar';
import { MessageActions } from './MessageActions';
import { MessageList } from './MessageList';
import { MuteButton } from './MuteButton';
import { NoMessages } from './NoMessages';
import { PinnedBar } from './PinnedBar';
import { PinnedDrawer } from './PinnedDrawer';
import { ReceiptsDrawer } from './ReceiptsDrawer';
import { SearchDrawer } from './SearchDrawer';
import { ThreadContext, type ThreadSetting } from './threadContext';

/** A drawer holds the focus until it has gone. */
const DRAWER_GONE_MS = 150;

type Panel = { name: 'search' | 'pinned' | 'announce' } | { name: 'actions' | 'receipts'; message: Message };

/** One person's view of one weekend's thread. Key it by both. */
export function Conversation({ weekendId, zone }: { weekendId: string; zone: string }): ReactElement {
  const { person, readOnly } = useActing();
  const isOffice = useIsOffice();
  const open = useThread(weekendId);
  const { thread, chat, firstNewSeq } = open;
  const outbox = useOutbox(weekendId);
  const roster = useRoster(weekendId);
  const [unsent, setUnsent] = useUnsentText(weekendId);
  const [panel, setPanel] = useState<Panel>();
  const [sent, setSent] = useState(0);
  const field = useRef<TextInput>(null);
  const rows = threadRows(thread, outbox.waiting, { accountId: chat.scope.accountId, zone, firstNewSeq });
  const { markedSeq, jumps, jumping, canReach, jumpTo } = useThreadJumps(chat);
  const closePanel = (): void => setPanel(undefined);
  // A drawer would stay over another tab, such as the one that an item's card opens.
  if (panel && !open.focused) closePanel();

  const setting: ThreadSetting = {
    zone,
    outbox,
    isOffice,
    readOnly,
    markedSeq,
    jumpTo,
    pinned: thread?.pinned.filter((message) => !outbox.isConfirming(message)) ?? [],
    namesReader: (mention) => isMentioned([mention], person.id, roster?.ownGroups ?? []),
    openActions: (message) => setPanel({ name: 'actions', message }),
    openReceipts: (message) => setPanel({ name: 'receipts', message }),
  };

  async function send(announcement?: Announcement): Promise<void> {
    closePanel();
    setUnsent({ text: '' });
    const message = {
      body: unsent.text.trim(),
      ...(announcement ? { announcement } : { replyTo: unsent.replyTo }),
    };
    if (await outbox.send(message)) setSent((count) => count + 1);
    else setUnsent(unsent);
  }

  function startReply(message: Message): void {
    setUnsent({ ...unsent, replyTo: { ...quoteOf(message), audienceName: message.audienceName } });
    setTimeout(() => field.current?.focus(), DRAWER_GONE_MS);
  }

  const actions = thread && (
    <>
      <IconButton icon="search" label="Search the chat" onPress={() => setPanel({ name: 'search' })} />
      {!readOnly && <MuteButton chat={chat} muted={thread.muted} />}
    </>
  );
  const composer = !readOnly && !isRefusal(open.error) && (
    <WritingBar
      unsent={unsent}
      roster={roster}
      field={field}
      onChange={setUnsent}
      onSend={() => void send()}
      onAnnounce={isOffice ? () => setPanel({ name: 'announce' }) : undefined}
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
        footer={composer}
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
        <MessageActions message={panel.message} chat={chat} onReply={startReply} onClose={closePanel} />
      )}
      {panel?.name === 'receipts' && <ReceiptsDrawer announcement={panel.message} onClose={closePanel} />}
      {panel?.name === 'pinned' && <PinnedDrawer onClose={closePanel} />}
      {panel?.name === 'search' && thread && (
        <SearchDrawer weekendId={weekendId} thread={thread} canReach={canReach} onClose={closePanel} />
      )}
      {panel?.name === 'announce' && (
        <AnnounceDrawer
          weekendId={weekendId}
          text={unsent.text}
          onChangeText={(text) => setUnsent({ ...unsent, text })}
          onSend={(announcement) => void send(announcement)}
          onClose={closePanel}
        />
      )}
    </ThreadContext>
  );
}
