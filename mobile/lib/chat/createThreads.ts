import type { Arrival, ReadElsewhere } from '@crew-travel/contract/chat/chat';
import { CHAT_EVENTS } from '@crew-travel/contract/chat/chatRules';
import { HINT_EVENT, type Hint } from '@crew-travel/contract/common/hints';
import type { ListedWeekend } from '@crew-travel/contract/plan/weekends';
import { watch } from '@/store';
import { scopeId, type Scope } from '@/store/scope';
import { isScopeOpen, selectScope } from '@/store/selectors';
import { isOutdatedBy, travelKeys } from '@/lib/query/travelKeys';
import { removeAllBut } from '@/lib/vault/vault';
import type { Runtime } from '../createRuntime';
import { gotItKind, messageKind } from './queueKinds';
import { unreadIn } from './thread';
import { STORED_THREAD, WeekendChat } from './weekendChat';

export const STORED_DRAFT = 'unsentText ';

export interface Threads {
  /** The same chat for as long as its person is on this phone. It fetches once told to connect. */
  of(scope: Scope, weekendId: string): WeekendChat;
  stop(): void;
}

const ignore = (): undefined => undefined;

/** Routes what the socket, the queue and the session say to the threads that this phone keeps. */
export function createThreads(app: Runtime): Threads {
  const { store, realtime, reads, queue } = app;
  const chats = new Map<string, WeekendChat>();
  const keyOf = (scope: Scope, weekendId: string) => `${scopeId(scope)} ${weekendId}`;
  const chatsOf = (weekendId?: string) => [...chats.values()].filter((chat) => chat.weekendId === weekendId);

  /** A kept thread knows its count before the server does, and offline too. */
  async function publishUnread(chat: WeekendChat): Promise<void> {
    const { scope, weekendId } = chat;
    const counts = await reads.peek(scope, travelKeys.unread);
    const { thread, watched } = chat.view;
    if (!thread || !counts || scope.readOnly) return;
    const unread = unreadIn(thread, scope.accountId).length;
    const shown = counts.find((count) => count.weekendId === weekendId)?.unread ?? 0;
    // On screen a new message is read a moment later, and the badge would only flicker.
    if (unread === shown || (watched && unread > shown)) return;
    await reads.update(scope, travelKeys.unread, (held) => [
      ...held.filter((count) => count.weekendId !== weekendId),
      { ...held.find((count) => count.weekendId === weekendId), weekendId, unread },
    ]);
  }

  function of(scope: Scope, weekendId: string): WeekendChat {
    const kept = chats.get(keyOf(scope, weekendId));
    if (kept) return kept;
    const chat = new WeekendChat(app, scope, weekendId);
    chats.set(keyOf(scope, weekendId), chat);
    chat.subscribe(() => void publishUnread(chat).catch(ignore));
    return chat;
  }

  function drop(isGone: (chat: WeekendChat) => boolean): void {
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
    for (const prefix of [STORED_THREAD, STORED_DRAFT]) {
      const listed = weekends.map(({ id }) => prefix + id);
      await removeAllBut(app.vault(scope), prefix, listed);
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
    else void reads.refresh(travelKeys.unread);
  }

  // The cache fetches a hinted thread by itself, but someone who is new to the party has yet to join.
  function onHint(hint: Hint): void {
    for (const chat of chatsOf(hint.weekendId)) {
      if (isOutdatedBy(travelKeys.thread(chat.weekendId), hint)) chat.join();
    }
  }

  const stops = [
    queue.onDelivered(messageKind, async (message, { scope }) => {
      const chat = of(scope, message.weekendId);
      await chat.receive(message);
      await chat.save();
    }),
    queue.onDelivered(gotItKind, async (_, { scope, payload: { weekendId, seq } }) => {
      const chat = of(scope, weekendId);
      await chat.confirm(seq);
      await chat.save();
    }),
    realtime.on(CHAT_EVENTS.arrived, onArrival),
    realtime.on(CHAT_EVENTS.read, onReadElsewhere),
    realtime.on(HINT_EVENT, onHint),
    realtime.on('connect', () => chats.forEach((chat) => chat.join())),
    watch(store, ({ session }) => session.account, dropClosedScopes),
    watch(store, selectScope, dropClosedScopes),
    reads.onAnswer(({ scope, key: { resource } }, { value }) => {
      if (resource === 'weekends') forgetUnlisted(scope, value as ListedWeekend[]).catch(ignore);
      if (resource === 'unread') chats.forEach((chat) => void publishUnread(chat).catch(ignore));
    }),
  ];

  return {
    of,
    stop() {
      stops.forEach((stop) => stop());
      drop(() => true);
    },
  };
}
