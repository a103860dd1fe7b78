import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { HOUR_MS } from '@crew-travel/contract/time/time';
import { CLOCKS_DIFFER_MS, type Clock } from './clock';
import { afterCommit, inBatches, type Db, type Trx } from './database';
import type { Log } from './log';
import type { Tables } from './tables';

const POLL_MS = 1000;
const TIME_LIMIT_MS = 30_000;
/** A job whose process died is taken up again after this. */
const LEASE_MS = 2 * TIME_LIMIT_MS;
const MAX_ATTEMPTS = 30;
/** For each kind, so that one hanging service holds up nothing else. */
const RUNNING_AT_ONCE = 8;

/** Throw it from a job when a service says how long to wait. */
export class RetryLater extends Error {
  constructor(readonly afterMs: number) {
    super('retry later');
  }
}

/** A job may run more than once, and must give up when `signal` aborts. */
type Work<Payload> = (payload: Payload, signal: AbortSignal) => Promise<void>;

export interface NewJob {
  kind: string;
  /** Refer to people by id, so that a deletion can be whole. */
  payload: unknown;
  delayMs?: number;
  /** While a job with this key waits for its first run, another is not added. */
  dedupeKey?: string;
}

interface Worker {
  work: Work<never>;
  everyMs: number | undefined;
  /** By job id. */
  running: Map<string, Promise<void>>;
}

/** Background work as rows, written in the transaction that causes it and shared out between processes. */
export class Jobs {
  private readonly workers = new Map<string, Worker>();
  private readonly stopping = new AbortController();
  private timer: NodeJS.Timeout | undefined;
  private polling: Promise<void> = Promise.resolve();
  private pollWaiting = false;
  private runsEnded = 0;

  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {
    setMaxListeners(0, this.stopping.signal);
  }

  handle<Payload>(kind: string, work: Work<Payload>): void {
    this.workers.set(kind, { work, everyMs: undefined, running: new Map() });
  }

  /** Runs at this interval in one process at a time. */
  every(kind: string, everyMs: number, work: (signal: AbortSignal) => Promise<void>): void {
    this.workers.set(kind, { work: (_payload, signal) => work(signal), everyMs, running: new Map() });
  }

  async add(trx: Trx, ...jobs: NewJob[]): Promise<void> {
    const rows = jobs.map(({ kind, payload, delayMs, dedupeKey = null }) => ({
      id: randomUUID(),
      kind,
      payload: JSON.stringify(payload),
      runAt: this.clock.instant(delayMs),
      attempts: 0,
      dedupeKey,
    }));
    for (const batch of inBatches(rows)) await this.insert(trx, batch);
    if (jobs.some(({ delayMs }) => !delayMs)) afterCommit(trx, () => this.wake());
  }

  async start(): Promise<void> {
    for (const [kind, { everyMs }] of this.workers) {
      const first = {
        id: kind,
        kind,
        payload: 'null',
        runAt: this.clock.instant(),
        attempts: 0,
        dedupeKey: null,
      };
      if (everyMs) await this.insert(this.db, [first]);
    }
    this.timer = setInterval(() => this.wake(), POLL_MS);
  }

  /** Runs everything that is due, and waits for it. A job that ends may have added one that the poll missed. */
  async runDue(): Promise<void> {
    let endedBefore: number;
    do {
      endedBefore = this.runsEnded;
      await this.poll();
      await Promise.all(this.inFlight());
    } while (this.runsEnded > endedBefore);
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.timer = undefined;
    this.stopping.abort();
    await this.polling;
    await Promise.all(this.inFlight());
  }

  private async insert(db: Db, rows: Tables['jobs'][]): Promise<void> {
    await db
      .insertInto('jobs')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  private inFlight(): Promise<void>[] {
    return [...this.workers.values()].flatMap(({ running }) => [...running.values()]);
  }

  private wake(): void {
    if (this.timer && !this.pollWaiting) void this.poll();
  }

  private poll(): Promise<void> {
    this.pollWaiting = true;
    this.polling = this.polling
      .then(() => {
        this.pollWaiting = false;
        return this.startDueJobs();
      })
      .catch((err: unknown) => this.log.error({ err }, 'jobs could not be read'));
    return this.polling;
  }

  /** A repeating job that is further off than its interval shows that the clock was put back, and by how much. */
  private async followClockBack(): Promise<void> {
    const repeating = [...this.workers].filter(([, { everyMs }]) => everyMs).map(([kind]) => kind);
    if (repeating.length === 0) return;
    const next = await this.db
      .selectFrom('jobs')
      .select(['kind', 'runAt'])
      .where('id', 'in', repeating)
      .execute();
    const putBackMs = Math.max(
      ...next.map(
        ({ kind, runAt }) =>
          Date.parse(runAt) - this.clock.nowMs() - Math.max(LEASE_MS, this.workers.get(kind)?.everyMs ?? 0),
      ),
    );
    if (putBackMs < CLOCKS_DIFFER_MS) return;
    await this.db
      .updateTable('jobs')
      .set({ runAt: this.clock.instant() })
      .where('runAt', '>', this.clock.instant(putBackMs - LEASE_MS))
      .execute();
    this.log.warn({ putBackMs }, 'the clock was put back; waiting jobs run now');
  }

  private async startDueJobs(): Promise<void> {
    await this.followClockBack();
    const due = this.db.selectFrom('jobs').where('runAt', '<=', this.clock.instant());
    for (const { kind } of await due.select('kind').distinct().execute()) {
      const worker = this.workers.get(kind);
      if (!worker || this.stopping.signal.aborted) continue;
      const free = RUNNING_AT_ONCE - worker.running.size;
      for (const job of await due
        .selectAll()
        .where('kind', '=', kind)
        .orderBy('runAt')
        .limit(free)
        .execute()) {
        // A clock that jumps can end the lease of a job that is still running here.
        if (worker.running.has(job.id) || !(await this.claim(job))) continue;
        const run: Promise<void> = this.run(job, worker)
          .catch((err: unknown) => this.log.error({ err, kind }, 'job could not be settled'))
          .finally(() => {
            worker.running.delete(job.id);
            this.runsEnded += 1;
            this.wake();
          });
        worker.running.set(job.id, run);
      }
    }
  }

  private async claim({ id, runAt, attempts }: Tables['jobs']): Promise<boolean> {
    const { numUpdatedRows } = await this.db
      .updateTable('jobs')
      .set({ runAt: this.clock.instant(LEASE_MS), attempts: attempts + 1, dedupeKey: null })
      .where('id', '=', id)
      .where('runAt', '=', runAt)
      .executeTakeFirst();
    return numUpdatedRows > 0;
  }

  private async run(
    { id, kind, payload, attempts }: Tables['jobs'],
    { work, everyMs }: Worker,
  ): Promise<void> {
    const limit = new AbortController();
    const abort = (): void => limit.abort();
    const timeout = setTimeout(abort, TIME_LIMIT_MS);
    this.stopping.signal.addEventListener('abort', abort);
    let againInMs = everyMs;
    try {
      await Promise.race([
        work(JSON.parse(payload) as never, limit.signal),
        new Promise((_resolve, reject) =>
          limit.signal.addEventListener('abort', () => reject(limit.signal.reason)),
        ),
      ]);
    } catch (err) {
      const backoffMs = err instanceof RetryLater ? err.afterMs : Math.min(HOUR_MS, 5000 * 2 ** attempts);
      if (attempts + 1 < MAX_ATTEMPTS) againInMs ??= backoffMs;
      this.log.warn({ err, kind, attempt: attempts + 1, againInMs }, 'job failed');
    } finally {
      clearTimeout(timeout);
      this.stopping.signal.removeEventListener('abort', abort);
    }
    if (againInMs === undefined) await this.db.deleteFrom('jobs').where('id', '=', id).execute();
    else
      await this.db
        .updateTable('jobs')
        .set({ runAt: this.clock.instant(againInMs) })
        .where('id', '=', id)
        .execute();
  }
}
