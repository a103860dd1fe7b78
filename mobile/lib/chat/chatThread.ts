import type { Acknowledgement, CatchUp, ThreadEntry } from '@crew-travel/contract/chat/chat';
import { CHAT_EVENTS, MAX_PAGE } from '@crew-travel/contract/chat/chatRules';
import type { Scope } from '@/store/scope';
import { isRefusal } from '@/lib/api/errors';
import { endpoints } from '@/lib/api/endpoints';
import { backoffMs } from '@/lib/backoff';
import type { Runtime } from '@/lib/createRuntime';
import {
  firstSeq,
  hasGap,
  recentPart,
  unreadIn,
  withCatchUp,
  withEntries,
  withEntry,
  type Thread,
} from './thread';

export const STORED_THREAD = 'thread ';
const OLDER_PAGE = 100;
const SAVE_AFTER_MS = 400;
const REPORT_READ_AFTER_MS = 500;
/** A lost last message leaves no gap to notice, so a thread on screen also asks now and then. */
const RECHECK_MS = 30_000;

export interface ThreadView {
  thread: Thread | undefined;
  /** The last attempt's failure. After a refusal there is no `thread`. */
  error: unknown;
  watched: boolean;
  /** The first message that was unread when the thread came on screen. */
  firstNewSeq: number | undefined;
}

/** Keeps one person's copy of one thread: stored, joined, and without gaps. */
export class ChatThread {
  private view: ThreadView = { thread: undefined, error: undefined, watched: false, firstNewSeq: undefined };
  private readonly listeners = new Set<() => void>();
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly restored: Promise<void>;
  private syncing: Promise<void> | undefined;
  private syncAgain = false;
  private failures = 0;
  private freshCopies = 0;
  private closed = false;

  constructor(
    private readonly app: Runtime,
    readonly scope: Scope,
    readonly weekendId: string,
  ) {
    this.restored = app
      .vault(scope)
      .read<Thread>(STORED_THREAD + weekendId)
      .then(
        (thread) => this.show({ thread }),
        () => undefined,
      );
  }

  readonly read = (): ThreadView => this.view;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Joins and fetches side by side; the join's answer says whether anything fell between the two. */
  async connect(): Promise<void> {
    const { weekendId, scope } = this;
    const join = { weekendId, actingAs: scope.actingAs, background: !this.view.watched || scope.readOnly };
    const joining = this.app.realtime.ask<Acknowledgement<{ lastSeq: number }>>(CHAT_EVENTS.join, join);
    void Promise.all([joining, this.sync()]).then(
      ([answer]) => {
        if (answer.ok && answer.lastSeq > (this.view.thread?.cursor ?? 0)) void this.sync();
        if (!answer.ok && answer.status >= 429) this.after('join', RECHECK_MS, () => this.connect());
      },
      () => undefined,
    );
    await this.syncing;
  }

  /** Fetches what was missed. Asked again meanwhile, it fetches once more afterwards. */
  sync(): Promise<void> {
    this.syncAgain = true;
    this.syncing ??= (async () => {
      await this.restored;
      while (this.syncAgain && !this.closed) {
        this.syncAgain = false;
        await this.fetchMissed().catch((error: unknown) => this.fail(error));
      }
      this.syncing = undefined;
    })();
    return this.syncing;
  }

  async receive(entry: ThreadEntry): Promise<void> {
    await this.restored;
    const { thread } = this.view;
    // An erasure stays a gap, so that the next answer is a fresh copy.
    if (!thread || entry.kind === 'erasure') return this.sync();
    if (entry.seq < firstSeq(thread)) return;
    const next = withEntry(thread, entry);
    this.keep(next);
    if (hasGap(next) || entry.kind === 'announcement') void this.sync();
  }

  /** The numbers have no gaps, so the pages of a long stretch can be asked for all at once. */
  async loadOlder(count = OLDER_PAGE): Promise<void> {
    const { freshCopies, view } = this;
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
          .get<ThreadEntry[]>(endpoints.chat.messages(this.weekendId), { params });
      }),
    );
    if (this.view.thread && freshCopies === this.freshCopies)
      this.show({ thread: withEntries(this.view.thread, pages.flat()) });
  }

  /** While a thread is on screen, the server sends this account no pushes for it. */
  async setWatched(watched: boolean): Promise<void> {
    await this.restored;
    this.show(watched ? { watched, firstNewSeq: this.firstUnread() } : { watched });
    await this.connect();
    if (watched && this.view.watched) this.show({ firstNewSeq: this.view.firstNewSeq ?? this.firstUnread() });
  }

  markRead(seq: number, { report = true } = {}): void {
    const { thread } = this.view;
    // Nothing beyond a gap is read here, or what is missing would never count as unread.
    const readSeq = report ? Math.min(seq, thread?.cursor ?? 0) : seq;
    if (!thread || readSeq <= thread.readSeq || this.scope.readOnly) return;
    this.keep({ ...thread, readSeq });
    if (report) this.after('read', REPORT_READ_AFTER_MS, () => this.reportRead());
  }

  confirm(seq: number): void {
    const { thread } = this.view;
    if (thread) this.keep(withEntries({ ...thread, confirmed: [...thread.confirmed, seq] }, []));
  }

  async save(): Promise<void> {
    const { thread } = this.view;
    if (this.closed) return;
    const [vault, key] = [this.app.vault(this.scope), STORED_THREAD + this.weekendId];
    // A full disk must not stop the conversation.
    await (thread ? vault.write(key, recentPart(thread)) : vault.remove(key)).catch(() => undefined);
  }

  close(): void {
    this.closed = true;
    this.timers.forEach(clearTimeout);
  }

  private firstUnread(): number | undefined {
    return this.view.thread && unreadIn(this.view.thread, this.scope.accountId)[0]?.seq;
  }

  private async fetchMissed(): Promise<void> {
    const params = { after: this.view.thread?.cursor, edition: this.view.thread?.edition };
    const answer = await this.app
      .api(this.scope)
      .get<CatchUp>(endpoints.chat.catchUp(this.weekendId), { params });
    const isFirst = !this.view.thread;
    const thread = withCatchUp(this.view.thread, answer, Date.now());
    const firstNewSeq = isFirst ? unreadIn(thread, this.scope.accountId)[0]?.seq : this.view.firstNewSeq;
    this.failures = 0;
    if (answer.fresh) this.freshCopies += 1;
    this.keep(thread, { error: undefined, firstNewSeq });
    if (hasGap(thread)) this.syncAgain = true;
    if (thread.readSeq > answer.readSeq) this.after('read', REPORT_READ_AFTER_MS, () => this.reportRead());
    if (this.view.watched) this.after('recheck', RECHECK_MS, () => this.sync());
  }

  private async fail(error: unknown): Promise<void> {
    if (isRefusal(error)) {
      this.show({ thread: undefined, error });
      return this.save();
    }
    this.show({ error });
    // Offline, the return of the connection is what asks again.
    if (this.app.store.getState().connection.online)
      this.after('retry', backoffMs(this.failures++, 1000, 60_000), () => this.sync());
  }

  private async reportRead(): Promise<void> {
    const seq = this.view.thread?.readSeq;
    const api = this.app.api(this.scope);
    // A failure is made good by the next catch-up, which finds the server behind.
    if (seq) await api.post(endpoints.chat.read(this.weekendId), { seq }).catch(() => undefined);
  }

  private keep(thread: Thread, more: Partial<ThreadView> = {}): void {
    this.show({ thread, ...more });
    this.after('save', SAVE_AFTER_MS, () => this.save());
  }

  private show(changes: Partial<ThreadView>): void {
    if (this.closed) return;
    this.view = { ...this.view, ...changes };
    this.listeners.forEach((listener) => listener());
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
