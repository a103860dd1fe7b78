import type { Hint } from '@crew-travel/contract/common/hints';
import { scopeId, type Scope } from '@/store/scope';
import { travelPaths } from '../api/travelPaths';
import { ApiError, isOffline, isRefusal } from '../api/errors';
import { backoffMs } from '../backoff';
import { takeWhile } from './entriesOf';
import type { EntryStore } from './entryStore';
import type { AddOptions, QueueEntry, QueueKind, SendContext } from './types';

type DeliveryListener<P = unknown, R = unknown> = (result: R, entry: QueueEntry<P>) => Promise<unknown>;

export interface Queue {
  /** Resolves once the entry is stored, and only then shows it as pending. */
  add<P>(kind: QueueKind<P>, scope: Scope, payload: P, options?: AddOptions): Promise<QueueEntry<P>>;
  /** Sends a refused entry again. */
  retry(id: string): Promise<void>;
  /** Drops an entry and those that wait for it. One that is being sent may still arrive. */
  discard(id: string): Promise<void>;
  photo: EntryStore['photo'];
  /** Like a kind's own `delivered`, for a part of the app that starts later than the queue. */
  onDelivered<P, R>(kind: QueueKind<P, R>, listener: DeliveryListener<P, R>): () => void;
  /** Takes a hint that the writes now being sent cause too, and acts on it when they end. False for any other. */
  defers(hint: Hint): boolean;
  /** Tries every kind now, without waiting out its backoff. */
  wake(): void;
  start(): () => void;
}

interface Parts {
  entries: EntryStore;
  kinds: QueueKind[];
  contextFor(scope: Scope): SendContext;
  refreshAfter(hint: Hint): Promise<void>;
  newId(): string;
}

interface Lane {
  kind: QueueKind;
  busy: boolean;
  /** Its topic's reads are to be fetched when it stops being busy. */
  outdated?: boolean;
  failures: number;
  /** Those that `settling` has yet to show and take off the list. The next are sent meanwhile. */
  unsettled: Sent[];
  settling: Promise<void>;
  timer?: ReturnType<typeof setTimeout>;
}

/** The server has it, though it is still listed. */
interface Sent {
  entry: QueueEntry;
  result: unknown;
}

export function createQueue({ entries, kinds, contextFor, refreshAfter, newId }: Parts): Queue {
  const lanes = kinds.map((kind): Lane => ({
    kind,
    busy: false,
    failures: 0,
    unsettled: [],
    settling: Promise.resolve(),
  }));
  // By the id of each entry that the server has, which may still be listed.
  const answers = new Map<string, unknown>();
  const listeners = new Map<string, DeliveryListener>();
  const uploads = new Map<string, Promise<string | undefined>>();
  let adding: Promise<unknown> = Promise.resolve();
  let running = false;

  const isQueued = (id: string) => entries.all().some((entry) => entry.id === id);
  const waitingFor = (id: string) => entries.all().filter((entry) => entry.after === id);
  const isUnsent = (id?: string) => id !== undefined && !answers.has(id) && isQueued(id);
  const dueIn = ({ kind }: Lane) =>
    entries
      .all()
      .filter(
        ({ id, kind: name, refusal, after }) =>
          name === kind.name && !refusal && !answers.has(id) && !isUnsent(after),
      );

  async function uploadPhoto(entry: QueueEntry, { api }: SendContext): Promise<string | undefined> {
    if (!entry.photo || entry.fileUrl) return entry.fileUrl;
    const bytes = await entries.photo(entry);
    if (!bytes) throw new ApiError(400, 'photoLost', 'The photo is no longer on this phone. Take it again.');
    const { fileUrl } = await api.upload<{ fileUrl: string }>(travelPaths.uploads, { ...entry.photo, bytes });
    // Not waited for: if it is never stored, the photo only goes up again.
    entries.change(entry.id, { fileUrl }).catch(() => undefined);
    return fileUrl;
  }

  /** Shares an upload that is under way. One that has failed is tried again in its entry's own turn. */
  function fileUrlOf(entry: QueueEntry): Promise<string | undefined> {
    const upload =
      uploads.get(entry.id) ??
      uploadPhoto(entry, contextFor(entry.scope)).finally(() => uploads.delete(entry.id));
    uploads.set(entry.id, upload);
    return upload;
  }

  async function deliver(kind: QueueKind, queued: QueueEntry, nextId?: string): Promise<Sent[]> {
    const context = contextFor(queued.scope);
    try {
      const fileUrl = await fileUrlOf(queued);
      if (!isQueued(queued.id)) return [];
      // Uploads have no order to keep, so the next goes up meanwhile.
      const next = entries.all().find(({ id }) => id === nextId);
      if (next?.photo && running) fileUrlOf(next).catch(() => undefined);
      const entry = { ...queued, fileUrl, earlier: queued.earlier ?? answers.get(queued.after ?? '') };
      return [{ entry, result: await kind.send(entry, context) }];
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const { code, message, fields } = error;
      await entries.change(queued.id, { refusal: { code, message, fields } });
      return [];
    }
  }

  /** Each request waits for the answer to the one before, which is what keeps their order. */
  async function deliverFirstOf(kind: QueueKind, due: QueueEntry[]): Promise<Sent[]> {
    const [first] = due;
    if (!first) return [];
    const run = takeWhile(
      due,
      ({ photo, after, scope }) => !photo && !after && scopeId(scope) === scopeId(first.scope),
    );
    if (!kind.sendTogether || run.length < 2) return deliver(kind, first, due[1]?.id);
    try {
      const results = await kind.sendTogether(run, contextFor(first.scope));
      return results.map((result, index) => ({ entry: run[index]!, result }));
    } catch (error) {
      if (isOffline(error) || !running) throw error;
      // Halving lets those before the one at fault through, and ends with that one sent alone.
      return deliverFirstOf(
        kind,
        run.slice(0, run.length / 2).filter(({ id }) => isQueued(id)),
      );
    }
  }

  async function settle(kind: QueueKind, run: Sent[]): Promise<void> {
    for (const { entry, result } of run)
      await Promise.all(waitingFor(entry.id).map(({ id }) => entries.change(id, { earlier: result })));
    // The server has them, so a failure to show one must not send it again or call it refused.
    await Promise.allSettled(
      run.flatMap(({ entry, result }) => [
        (async () => kind.delivered?.(result, entry, contextFor(entry.scope)))(),
        listeners.get(kind.name)?.(result, entry),
      ]),
    );
    await entries.remove(...run.map(({ entry }) => entry));
  }

  function settleInTurn(lane: Lane, sent: Sent[]): void {
    for (const { entry, result } of sent) answers.set(entry.id, result);
    lane.unsettled.push(...sent);
    lane.settling = lane.settling.then(async () => {
      const run = lane.unsettled.splice(0);
      // What a full disk leaves on the list is sent again, and the server drops the repeat.
      if (run.length > 0)
        await settle(lane.kind, run).catch(() => run.forEach(({ entry }) => answers.delete(entry.id)));
    });
  }

  async function drain(lane: Lane): Promise<void> {
    if (lane.busy) return;
    lane.busy = true;
    clearTimeout(lane.timer);
    try {
      for (let due = dueIn(lane); due.length > 0 && running; due = dueIn(lane)) {
        const sent = await deliverFirstOf(lane.kind, due);
        lane.failures = 0;
        lane.outdated = true;
        settleInTurn(lane, sent);
        lanes.filter((other) => other.failures === 0).forEach((other) => void drain(other));
      }
    } catch {
      if (running) lane.timer = setTimeout(() => void drain(lane), backoffMs(lane.failures++, 1000, 60_000));
    } finally {
      const { topic } = lane.kind;
      if (topic && lane.outdated) void lane.settling.then(() => refreshAfter({ topic }));
      lane.outdated = false;
      lane.busy = false;
    }
  }

  const wake = () => lanes.forEach((lane) => void drain(lane));

  async function store<P>(kind: QueueKind<P>, scope: Scope, payload: P, { photo, after }: AddOptions) {
    if (scope.readOnly) throw new ApiError(403, 'readOnly', 'View as is read-only.');
    const entry: QueueEntry<P> = {
      id: newId(),
      kind: kind.name,
      scope,
      payload,
      position: (entries.all().at(-1)?.position ?? 0) + 1,
      createdAt: new Date().toISOString(),
      photo: photo && { name: photo.name, mime: photo.mime },
      after,
    };
    await entries.add(entry, photo?.bytes);
    if (after && answers.has(after)) await entries.change(entry.id, { earlier: answers.get(after) });
    wake();
    return entry;
  }

  async function discard(id: string): Promise<void> {
    await Promise.all(waitingFor(id).map((waiting) => discard(waiting.id)));
    const entry = entries.all().find((queued) => queued.id === id);
    if (entry) await entries.remove(entry);
  }

  return {
    add(kind, scope, payload, options = {}) {
      // One at a time, so that a slow photo is not overtaken by what was added after it.
      const added = adding.then(() => store(kind, scope, payload, options));
      adding = added.catch(() => undefined);
      return added;
    },
    async retry(id) {
      // The server clears away uploads that nothing refers to, so the photo goes up again.
      await entries.change(id, { refusal: undefined, fileUrl: undefined });
      wake();
    },
    discard,
    photo: entries.photo,
    onDelivered({ name }, listener) {
      listeners.set(name, listener as DeliveryListener);
      return () => void listeners.delete(name);
    },
    defers({ topic }) {
      const lane = lanes.find(({ kind, busy }) => busy && kind.topic === topic);
      if (lane) lane.outdated = true;
      return lane !== undefined;
    },
    wake,
    start() {
      running = true;
      wake();
      return () => {
        running = false;
        answers.clear();
        lanes.forEach((lane) => clearTimeout(lane.timer));
      };
    },
  };
}
