import type { CatchUp, Message, ThreadEntry } from '@crew-travel/contract/chat/chat';
import { countsAsUnread, isShown, RECENT_HISTORY } from '@crew-travel/contract/chat/chatRules';

/** What a phone holds of a thread: an unbroken run of numbers up to `cursor`, and any that came early. */
export interface Thread {
  edition: string;
  entries: ThreadEntry[];
  cursor: number;
  readSeq: number;
  muted: boolean;
  pinned: Message[];
  /** Announcements confirmed from this phone, which an answer already on its way may still list as pinned. */
  confirmed: number[];
  syncedAt: number;
}

function afterDeletions(entry: ThreadEntry, deleted: Set<number | null>): ThreadEntry {
  if (!isShown(entry) || entry.deleted) return entry;
  if (deleted.has(entry.seq))
    return { ...entry, deleted: true, body: '', mentions: [], replyTo: null, itemId: null };
  const { replyTo } = entry;
  return replyTo?.excerpt && deleted.has(replyTo.seq)
    ? { ...entry, replyTo: { ...replyTo, excerpt: '' } }
    : entry;
}

/** Entries may come twice, late or out of order; the result is the same. */
export function withEntries(thread: Thread, incoming: ThreadEntry[]): Thread {
  const bySeq = new Map([...incoming, ...thread.entries].map((entry) => [entry.seq, entry]));
  const merged = [...bySeq.values()].sort((a, b) => a.seq - b.seq);
  const deleted = new Set(merged.map((entry) => (entry.kind === 'deletion' ? entry.targetSeq : null)));
  let { cursor } = thread;
  while (bySeq.has(cursor + 1)) cursor += 1;
  return {
    ...thread,
    cursor,
    entries: merged.map((entry) => afterDeletions(entry, deleted)),
    pinned: thread.pinned.filter(({ seq }) => !deleted.has(seq) && !thread.confirmed.includes(seq)),
  };
}

/** Nearly always it is just the next message, which need not disturb the rest. */
export function withEntry(thread: Thread, entry: ThreadEntry): Thread {
  const follows = entry.kind === 'text' && entry.seq === thread.cursor + 1 && !hasGap(thread);
  return follows
    ? { ...thread, cursor: entry.seq, entries: [...thread.entries, entry] }
    : withEntries(thread, [entry]);
}

export function withCatchUp(held: Thread | undefined, answer: CatchUp, syncedAt: number): Thread {
  const { edition, fresh, entries, lastSeq, readSeq, muted, pinned } = answer;
  const valid = held?.edition === edition ? held : undefined;
  const thread: Thread = {
    edition,
    muted,
    pinned,
    syncedAt,
    entries: valid?.entries.filter(({ seq }) => !fresh || seq > lastSeq) ?? [],
    cursor: Math.max(lastSeq, valid?.cursor ?? 0),
    readSeq: Math.max(readSeq, valid?.readSeq ?? 0),
    confirmed: valid?.confirmed.filter((seq) => pinned.some((pin) => pin.seq === seq)) ?? [],
  };
  return withEntries(thread, entries);
}

export function firstSeq({ entries, cursor }: Thread): number {
  return Math.min(entries[0]?.seq ?? Infinity, cursor + 1);
}

export function hasGap({ entries, cursor }: Thread): boolean {
  return (entries.at(-1)?.seq ?? 0) > cursor;
}

export function unreadIn({ entries, readSeq }: Thread, accountId: string): ThreadEntry[] {
  return entries.filter((entry) => entry.seq > readSeq && countsAsUnread(entry, accountId));
}

export function recentPart(thread: Thread): Thread {
  return { ...thread, entries: thread.entries.filter(({ seq }) => seq > thread.cursor - RECENT_HISTORY) };
}
