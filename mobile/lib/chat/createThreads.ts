import type { Arrival, ReadElsewhere, UnreadCount } from '@crew-travel/contract/chat/chat';
import { CHAT_EVENTS } from '@crew-travel/contract/chat/chatRules';
import { HINT_EVENT, type Hint } from '@crew-travel/contract/common/hints';
import type { ListedWeekend } from '@crew-travel/contract/plan/weekends';
import { watch } from '@/store';
import { scopeId, type Scope } from '@/store/scope';
import { isScopeOpen, selectScope } from '@/store/selectors';
import { chatPaths } from '../api/paths/chat';
import { tripPaths } from '../api/paths/trips';
import type { Runtime } from '../createRuntime';
import { deliveryListeners } from './queueKinds';
import { unreadIn } from './thread';
import { STORED_THREAD, ThreadKeeper } from './threadKeeper';

export const STORED_DRAFT = 'unsentText ';

export interface Threads {
  /** The same keeper for as long as its person is on this phone. It fetches once told to connect. */
  of(scope: Scope, weekendId: string): ThreadKeeper;
  catchUp(): void;
  stop(): void;
}

const ignore = (): undefined => undefined;

/** Routes what the socket, the queue and the session say to the threads that this phone keeps. */
export function createThreads(app: Runtime): Threads {
  const { store, realtime, reads } = app;
  const keepers = new Map<string, ThreadKeeper>();
  const keyOf = (scope: Scope, weekendId: string) => `${scopeId(scope)} ${weekendId}`;
  const keepersOf = (weekendId?: string) =>
    [...keepers.values()].filter((keeper) => keeper.weekendId === weekendId);

  /** A kept thread knows its count before the server does, and offline too. */
  async function publishUnread({ scope, weekendId, read }: ThreadKeeper): Promise<void> {
    const counts = await reads.peek<UnreadCount[]>(scope, chatPaths.unread);
    const { thread, watched } = read();
    if (!thread || !counts || scope.readOnly) return;
    const unread = unreadIn(thread, scope.accountId).length;
    const shown = counts.find((count) => count.weekendId === weekendId)?.unread ?? 0;
    // On screen a new message is read a moment later, and the badge would only flicker.
    if (unread === shown || (watched && unread > shown)) return;
    await reads.update<UnreadCount[]>(scope, chatPaths.unread, (held) => [
      ...held.filter((count) => count.weekendId !== weekendId),
      { weekendId, unread },
    ]);
  }

  function of(scope: Scope, weekendId: string): ThreadKeeper {
    const kept = keepers.get(keyOf(scope, weekendId));
    if (kept) return kept;
    const keeper = new ThreadKeeper(app, scope, weekendId);
    keepers.set(keyOf(scope, weekendId), keeper);
    keeper.subscribe(() => void publishUnread(keeper).catch(ignore));
    return keeper;
  }

  function drop(isGone: (keeper: ThreadKeeper) => boolean): void {
    for (const [key, keeper] of keepers) {
      if (!isGone(keeper)) continue;
      keeper.close();
      keepers.delete(key);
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
    for (const keeper of keepersOf(entry.weekendId)) {
      // "View as" has no events of its own, and must not be shown the coordinator's.
      if (keeper.scope.readOnly) void keeper.sync();
      else if (keeper.scope.actingAs === (actingAs ?? null)) void keeper.receive(entry);
    }
  }

  function onReadElsewhere({ weekendId, personId, readSeq }: ReadElsewhere): void {
    const keeper = keepersOf(weekendId).find(({ scope }) => (scope.actingAs ?? scope.accountId) === personId);
    if (keeper) keeper.markRead(readSeq, { report: false });
    else void reads.refresh(chatPaths.unread);
  }

  function onHint({ topic, weekendId }: Hint): void {
    // A plan change may have put someone into the party, or taken them out.
    if (topic === 'chat' || topic === 'trip') keepersOf(weekendId).forEach((keeper) => void keeper.connect());
  }

  const catchUp = () => keepers.forEach((keeper) => void keeper.connect());

  deliveryListeners.set(reads, {
    async sent(scope, message) {
      const keeper = of(scope, message.weekendId);
      await keeper.receive(message);
      await keeper.save();
    },
    async confirmed(scope, { weekendId, seq }) {
      const keeper = of(scope, weekendId);
      keeper.confirm(seq);
      await keeper.save();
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
      if (path === tripPaths.weekends) forgetUnlisted(scope, value as ListedWeekend[]).catch(ignore);
      if (path === chatPaths.unread) keepers.forEach((keeper) => void publishUnread(keeper).catch(ignore));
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
