import type { Acknowledgement, CatchUp, ThreadEntry } from '@crew-travel/contract/chat/chat';
import { CHAT_EVENTS, isShown, MAX_PAGE } from '@crew-travel/contract/chat/chatRules';
import { QueryObserver, type QueryObserverResult } from '@tanstack/react-query';
import type { Scope } from '@/store/scope';
import { isRefusal } from '@/lib/api/errors';
import { travelPaths } from '@/lib/api/travelPaths';
import type { Runtime } from '@/lib/createRuntime';
import { keepOnlyFiles } from '@/lib/files/savedFiles';
import { whenIdle } from '@/lib/loading/whenIdle';
import { cacheKey, travelKeys, type CacheKey } from '@/lib/query/travelKeys';
import { gathered } from './gathered';
import {
  firstSeq,
  firstUnread,
  hasGap,
  recentPart,
  withArrivals,
  withCatchUp,
  withEntries,
  type Thread,
} from './thread';

export const STORED_THREAD = 'thread ';
const OLDER_PAGE = 100;
const ARRIVALS_PACE = { quietMs: 30, longestWaitMs: 600 };
const ECHO_WAITS_MS = 2000;
const SAVE_AFTER_MS = 400;
const REPORT_READ_AFTER_MS = 500;
/** A lost last message leaves no gap to notice, so a thread on screen also asks now and then. */
const RECHECK_MS = 30_000;

export interface ThreadView {
  /** Undefined until it is stored or fetched, and after a refusal. */
  thread?: Thread;
  watched: boolean;
  /** The first message that was unread when the thread came on screen. */
  firstNewSeq?: number;
  /** Rises each time that the server replaces what is held. */
  copy?: number;
}

/** One person's copy of one thread. It lives in the query cache; this keeps it stored, joined and without gaps. */
export class WeekendChat {
  private readonly queryKey: CacheKey;
  private readonly observer: QueryObserver<ThreadView>;
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly restored: Promise<void>;
  /** A burst is taken in, counted and drawn in batches. */
  private readonly intake = gathered(() => this.takeArrivals(), ARRIVALS_PACE);
  private readonly arrivals: ThreadEntry[] = [];
  private saving: Promise<void> | undefined;
  private mayHaveLostPhotos = false;
  private closed = false;

  constructor(
    private readonly app: Runtime,
    readonly scope: Scope,
    readonly weekendId: string,
  ) {
    this.queryKey = cacheKey(scope, travelKeys.thread(weekendId));
    this.observer = new QueryObserver<ThreadView>(app.reads.client, {
      queryKey: this.queryKey,
      queryFn: () => this.fetchMissed().catch((error: unknown) => this.fail(error)),
      initialData: { watched: false },
      staleTime: Infinity,
      gcTime: Infinity,
      // Unchanged entries keep their identity already, and comparing them all for each arrival would be slow.
      structuralSharing: false,
      notifyOnChangeProps: ['data', 'error'],
      refetchInterval: ({ state: { data, error } }) => {
        const mayBeBehind = data?.watched || error || (data?.thread && hasGap(data.thread));
        return mayBeBehind && !isRefusal(error) ? RECHECK_MS : false;
      },
    });
    this.restored = app
      .vault(scope)
      .read<Thread>(STORED_THREAD + weekendId)
      .then(
        (thread) => this.show({ thread }),
        () => undefined,
      );
  }

  readonly result = (): QueryObserverResult<ThreadView> => this.observer.getCurrentResult();

  /** Only a thread with a listener is fetched. */
  readonly subscribe = (listener: () => void): (() => void) => this.observer.subscribe(listener);

  get view(): ThreadView {
    return this.result().data ?? { watched: false };
  }

  /** Joins and fetches side by side. */
  connect(): Promise<void> {
    this.join();
    return this.sync();
  }

  /** Has the socket bring new messages. Its answer says whether any fell between the last fetch and the join. */
  join(): void {
    const { weekendId, scope } = this;
    const join = { weekendId, actingAs: scope.actingAs, background: !this.view.watched || scope.readOnly };
    this.app.realtime.ask<Acknowledgement<{ lastSeq: number }>>(CHAT_EVENTS.join, join).then(
      async (answer) => {
        await this.observer.getCurrentQuery().promise?.catch(() => undefined);
        if (answer.ok && answer.lastSeq > (this.view.thread?.cursor ?? 0)) void this.sync();
        if (!answer.ok && answer.status >= 429) this.after('join', RECHECK_MS, () => this.connect());
      },
      () => undefined,
    );
  }

  /** Fetches what was missed. Asked again meanwhile, it fetches once more afterwards. */
  sync(): Promise<void> {
    return this.app.reads.refresh(travelKeys.thread(this.weekendId));
  }

  async receive(entry: ThreadEntry): Promise<void> {
    await this.restored;
    // An erasure stays a gap, so that the next answer is a fresh copy.
    if (!this.view.thread || entry.kind === 'erasure') return this.sync();
    this.arrivals.push(entry);
    // What this phone is sending is drawn when the queue saves it, a backlog all at once.
    const isEcho =
      entry.kind !== 'hidden' && this.app.store.getState().queue.some(({ id }) => id === entry.clientId);
    if (isEcho) this.after('echo', ECHO_WAITS_MS, async () => this.takeArrivals());
    else this.intake.call();
  }

  /** The numbers have no gaps, so the pages of a long stretch can be asked for all at once. */
  async loadOlder(count = OLDER_PAGE): Promise<void> {
    const { view } = this;
    const before = view.thread ? firstSeq(view.thread) : 1;
    if (before <= 1) return;
    const wanted = Math.min(count, before - 1);
    const pages = await Promise.all(
      Array.from({ length: Math.ceil(wanted / MAX_PAGE) }, (_, page) => {
        const params = {
          before: before - page * MAX_PAGE,
          limit: Math.min(MAX_PAGE, count - page * MAX_PAGE),
        };
        return this.app
          .api(this.scope)
          .get<ThreadEntry[]>(travelPaths.chat.messages(this.weekendId), { params });
      }),
    );
    if (this.view.thread && view.copy === this.view.copy)
      this.show({ thread: withEntries(this.view.thread, pages.flat()) });
  }

  /** While a thread is on screen, the server sends this account no pushes for it. */
  async setWatched(watched: boolean): Promise<void> {
    await this.restored;
    const firstNew = (): number | undefined => firstUnread(this.view.thread, this.scope.accountId);
    this.show(watched ? { watched, firstNewSeq: firstNew() } : { watched });
    // What is held is drawn first.
    if (watched && this.view.thread) await new Promise<void>((resolve) => whenIdle(resolve));
    if (this.closed) return;
    await this.connect();
    if (watched && this.view.watched) this.show({ firstNewSeq: this.view.firstNewSeq ?? firstNew() });
  }

  markRead(seq: number, { report = true } = {}): void {
    const { thread } = this.view;
    // Nothing beyond a gap is read here, or what is missing would never count as unread.
    const readSeq = report ? Math.min(seq, thread?.cursor ?? 0) : seq;
    if (!thread || readSeq <= thread.readSeq || this.scope.readOnly) return;
    this.keep({ ...thread, readSeq });
    if (report) this.after('read', REPORT_READ_AFTER_MS, () => this.reportRead());
  }

  async confirm(seq: number): Promise<void> {
    await this.restored;
    const { thread } = this.view;
    if (thread) this.keep(withEntries({ ...thread, confirmed: [...thread.confirmed, seq] }, []));
  }

  /** Those who ask together share one write. */
  save(): Promise<void> {
    return (this.saving ??= this.restored.then(() => {
      this.saving = undefined;
      // A full disk must not stop the conversation.
      return this.store().catch(() => undefined);
    }));
  }

  close(): void {
    this.closed = true;
    this.timers.forEach(clearTimeout);
    this.intake.stop();
    this.observer.destroy();
    this.app.reads.client.removeQueries({ queryKey: this.queryKey });
  }

  private takeArrivals(): void {
    const { thread } = this.view;
    const arrivals = this.arrivals.splice(0);
    if (!thread || arrivals.length === 0) return;
    const next = withArrivals(thread, arrivals);
    this.mayHaveLostPhotos ||= arrivals.some(({ kind }) => kind === 'deletion');
    if (next !== thread) this.keep(next);
    if (hasGap(next) || arrivals.some(({ kind }) => kind === 'announcement')) void this.sync();
  }

  private async store(): Promise<void> {
    if (this.closed) return;
    this.takeArrivals();
    const { app, scope, weekendId } = this;
    const { thread } = this.view;
    const [vault, key] = [app.vault(scope), STORED_THREAD + weekendId];
    await (thread ? vault.write(key, recentPart(thread)) : vault.remove(key));
    if (thread && !this.mayHaveLostPhotos) return;
    this.mayHaveLostPhotos = false;
    const photos = this.view.thread?.entries.filter(isShown).flatMap(({ photoUrl }) => photoUrl ?? []);
    await keepOnlyFiles(app, scope, travelPaths.chat.messages(weekendId), photos ?? []);
  }

  private async fetchMissed(): Promise<ThreadView> {
    await this.restored;
    const params = { after: this.view.thread?.cursor, edition: this.view.thread?.edition };
    const api = this.app.api(this.scope);
    const answer = await api.get<CatchUp>(travelPaths.chat.catchUp(this.weekendId), { params });
    // Read after the answer, so that what arrived over the socket meanwhile is kept.
    const { view } = this;
    const thread = withCatchUp(view.thread, answer, Date.now());
    const firstNewSeq = view.thread ? view.firstNewSeq : firstUnread(thread, this.scope.accountId);
    this.mayHaveLostPhotos ||= answer.fresh || answer.entries.some(({ kind }) => kind === 'deletion');
    if (hasGap(thread)) void this.sync();
    if (thread.readSeq > answer.readSeq) this.after('read', REPORT_READ_AFTER_MS, () => this.reportRead());
    this.after('save', SAVE_AFTER_MS, () => this.save());
    return { ...view, thread, firstNewSeq, copy: answer.fresh ? (view.copy ?? 0) + 1 : view.copy };
  }

  private async fail(error: unknown): Promise<never> {
    if (isRefusal(error)) {
      this.show({ thread: undefined });
      await this.save();
    }
    throw error;
  }

  private async reportRead(): Promise<void> {
    const seq = this.view.thread?.readSeq;
    const api = this.app.api(this.scope);
    // A failure is made good by the next catch-up, which finds the server behind.
    if (seq) await api.post(travelPaths.chat.read(this.weekendId), { seq }).catch(() => undefined);
  }

  private keep(thread: Thread): void {
    this.show({ thread });
    this.after('save', SAVE_AFTER_MS, () => this.save());
  }

  private show(changes: Partial<ThreadView>): void {
    if (this.closed) return;
    const query = this.observer.getCurrentQuery();
    const { error, status } = query.state;
    this.app.reads.client.setQueryData(this.queryKey, { ...this.view, ...changes });
    // Setting data clears a failure, which must stand until the server answers.
    if (error) query.setState({ error, status });
  }

  /** Does the work once after a delay, however often it is asked for meanwhile. */
  private after(name: string, delayMs: number, work: () => Promise<void>): void {
    if (this.closed || this.timers.has(name)) return;
    const run = (): void => {
      this.timers.delete(name);
      void work();
    };
    this.timers.set(name, setTimeout(run, delayMs));
  }
}
