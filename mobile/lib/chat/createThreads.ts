import type { Arrival, ReadElsewhere, UnreadCount } from '@crew-travel/contract/chat/chat';
import { CHAT_EVENTS } from '@crew-travel/contract/chat/chatRules';
import { HINT_EVENT, type Hint } from '@crew-travel/contract/common/hints';
import type { ListedWeekend } from '@crew-travel/contract/plan/weekends';
import { watch } from '@/store';
import { scopeId, type Scope } from '@/store/scope';
import { isScopeOpen, selectScope } from '@/store/selectors';
import { endpoints } from '@/lib/api/endpoints';
import type { Runtime } from '../createRuntime';
import { deliveryListeners } from './queueKinds';
import { unreadIn } from './thread';
import { STORED_THREAD, ChatThread } from './chatThread';

export const STORED_DRAFT = 'unsentText ';

export interface Threads {
  /** The same chat for as long as its person is on this phone. It fetches once told to connect. */
  of(scope: Scope, weekendId: string): ChatThread;
  catchUp(): void;
  stop(): void;
}

const ignore = (): undefined => undefined;

/** Routes what the socket, the queue and the session say to the threads that this phone keeps. */
export function createThreads(app: Runtime): Threads {
  const { store, realtime, reads } = app;
  const chats = new Map<string, ChatThread>();
  const keyOf = (scope: Scope, weekendId: string) => `${scopeId(scope)} ${weekendId}`;
  const chatsOf = (weekendId?: string) => [...chats.values()].filter((chat) => chat.weekendId === weekendId);

  /** A kept thread knows its count before the server does, and offline too. */
  async function publishUnread({ scope, weekendId, read }: ChatThread): Promise<void> {
    const counts = await reads.peek<UnreadCount[]>(scope, endpoints.chat.unread);
    const { thread, watched } = read();
    if (!thread || !counts || scope.readOnly) return;
    const unread = unreadIn(thread, scope.accountId).length;
    const shown = counts.find((count) => count.weekendId === weekendId)?.unread ?? 0;
    // On screen a new message is read a moment later, and the badge would only flicker.
    if (unread === shown || (watched && unread > shown)) return;
    await reads.update<UnreadCount[]>(scope, endpoints.chat.unread, (held) => [
      ...held.filter((count) => count.weekendId !== weekendId),
      { weekendId, unread },
    ]);
  }

  function of(scope: Scope, weekendId: string): ChatThread {
    const kept = chats.get(keyOf(scope, weekendId));
    if (kept) return kept;
    const chat = new ChatThread(app, scope, weekendId);
    chats.set(keyOf(scope, weekendId), chat);
    chat.subscribe(() => void publishUnread(chat).catch(ignore));
    return chat;
  }

  function drop(isGone: (chat: ChatThread) => boolean): void {
    for (const [key, chat] of chats) {
      if (!isGone(chat)) continue;
      chat.close();
      chats.delete(key);
    }
  }

  function dropClosedScopes(): void {
    const state = store.getState();
    const onScreen = scopeId(selectScope(state));
    drop(({ scope }) => !isScopeOpen(state, scope) || (scope.readOnly && scopeId(scope) !== onScreen));
  }

  async function forgetUnlisted(scope: Scope, weekends: ListedWeekend[]): Promise<void> {
    const vault = app.vault(scope);
    for (const prefix of [STORED_THREAD, STORED_DRAFT]) {
      const unlisted = (await vault.keys(prefix)).filter(
        (key) => !weekends.some(({ id }) => key === prefix + id),
      );
      await Promise.all(unlisted.map(vault.remove));
    }
  }

  function onArrival({ actingAs, ...entry }: Arrival): void {
    for (const chat of chatsOf(entry.weekendId)) {
      // "View as" has no events of its own, and must not be shown the coordinator's.
      if (chat.scope.readOnly) void chat.sync();
      else if (chat.scope.actingAs === (actingAs ?? null)) void chat.receive(entry);
    }
  }

  function onReadElsewhere({ weekendId, personId, readSeq }: ReadElsewhere): void {
    const chat = chatsOf(weekendId).find(({ scope }) => (scope.actingAs ?? scope.accountId) === personId);
    if (chat) chat.markRead(readSeq, { report: false });
    else void reads.refresh(endpoints.chat.unread);
  }

  function onHint({ topic, weekendId }: Hint): void {
    // A plan change may have put someone into the party, or taken them out.
    if (topic === 'chat' || topic === 'trip') chatsOf(weekendId).forEach((chat) => void chat.connect());
  }

  const catchUp = () => chats.forEach((chat) => void chat.connect());

  deliveryListeners.set(reads, {
    async sent(scope, message) {
      const chat = of(scope, message.weekendId);
      await chat.receive(message);
      await chat.save();
    },
    async confirmed(scope, { weekendId, seq }) {
      const chat = of(scope, weekendId);
      chat.confirm(seq);
      await chat.save();
    },
  });

  const stops = [
    realtime.on(CHAT_EVENTS.arrived, onArrival),
    realtime.on(CHAT_EVENTS.read, onReadElsewhere),
    realtime.on(HINT_EVENT, onHint),
    realtime.on('connect', catchUp),
    watch(
      store,
      ({ connection }) => connection.online && connection.epoch,
      (reached) => reached && catchUp(),
    ),
    watch(store, ({ session }) => session.account, dropClosedScopes),
    watch(store, selectScope, dropClosedScopes),
    reads.onAnswer(({ scope, path }, { value }) => {
      if (path === endpoints.weekends.all) forgetUnlisted(scope, value as ListedWeekend[]).catch(ignore);
      if (path === endpoints.chat.unread) chats.forEach((chat) => void publishUnread(chat).catch(ignore));
    }),
  ];

  return {
    of,
    catchUp,
    stop() {
      stops.forEach((stop) => stop());
      deliveryListeners.delete(reads);
      drop(() => true);
    },
  };
}
