import type { CatchUp, Message, Quote, ThreadEntry } from '@crew-travel/contract/chat/chat';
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
    return {
      ...entry,
      deleted: true,
      body: '',
      mentions: [],
      replyTo: null,
      itemId: null,
      about: null,
      photoUrl: null,
    };
  const { replyTo } = entry;
  return replyTo?.excerpt && deleted.has(replyTo.seq)
    ? { ...entry, replyTo: { ...replyTo, excerpt: '' } }
    : entry;
}

/** A question stands as the office's next word in its conversation leaves it. All that follows it is held. */
function withQuestionStates(entries: ThreadEntry[]): ThreadEntry[] {
  const outcomes = new Map<number | null, Message['question']>();
  return [...entries]
    .reverse()
    .map((entry) => {
      if (entry.kind === 'hidden' || !entry.toOffice || entry.deleted) return entry;
      if (!entry.question) outcomes.set(entry.conversationSeq, entry.kind === 'done' ? 'done' : 'answered');
      const question = entry.question && (outcomes.get(entry.conversationSeq) ?? 'open');
      return question === entry.question ? entry : { ...entry, question };
    })
    .reverse();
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
    // The same list for as long as nothing is added, so that an answer with no news draws nothing.
    entries:
      incoming.length === 0
        ? thread.entries
        : withQuestionStates(merged.map((entry) => afterDeletions(entry, deleted))),
    pinned: thread.pinned.filter(({ seq }) => !deleted.has(seq) && !thread.confirmed.includes(seq)),
  };
}

/** Nearly always they are just the next messages, which need not disturb the rest. */
export function withArrivals(thread: Thread, arrivals: ThreadEntry[]): Thread {
  const unheld = arrivals.filter(({ seq }) => seq > thread.cursor);
  const added = [...new Map(unheld.map((entry) => [entry.seq, entry])).values()];
  if (added.length === 0) return thread;
  const follow = added.every(
    (entry, index) => entry.kind === 'text' && !entry.toOffice && entry.seq === thread.cursor + 1 + index,
  );
  return follow && !hasGap(thread)
    ? { ...thread, cursor: thread.cursor + added.length, entries: thread.entries.concat(added) }
    : withEntries(thread, added);
}

export function withCatchUp(held: Thread | undefined, answer: CatchUp, syncedAt: number): Thread {
  const { edition, fresh, entries, lastSeq, readSeq, muted, pinned } = answer;
  const valid = held?.edition === edition ? held : undefined;
  const thread: Thread = {
    edition,
    muted,
    pinned,
    syncedAt,
    entries: (fresh ? valid?.entries.filter(({ seq }) => seq > lastSeq) : valid?.entries) ?? [],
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

/** Found from the end, since thousands may be held before them. */
function entriesAfter(entries: ThreadEntry[], after: number): ThreadEntry[] {
  return entries.slice(entries.findLastIndex(({ seq }) => seq <= after) + 1);
}

export function unreadIn({ entries, readSeq }: Thread, accountId: string): ThreadEntry[] {
  return entriesAfter(entries, readSeq).filter((entry) => countsAsUnread(entry, accountId));
}

export function recentPart(thread: Thread): Thread {
  return { ...thread, entries: entriesAfter(thread.entries, thread.cursor - RECENT_HISTORY) };
}

/** The messages known to be deleted, whether or not they are held themselves. */
export function deletedIn(thread: Pick<Thread, 'entries'> | undefined): Set<number> {
  const deleted = new Set<number>();
  for (const entry of thread?.entries ?? []) {
    if (entry.kind === 'deletion' && entry.targetSeq !== null) deleted.add(entry.targetSeq);
    if (entry.kind !== 'hidden' && entry.deleted) deleted.add(entry.seq);
  }
  return deleted;
}

/** An unsent reply keeps its readers, but not the words of a message that has been deleted since. */
export function withCurrentQuote<Reply extends { replyTo?: Quote }>(
  reply: Reply,
  thread: Pick<Thread, 'entries'> | undefined,
): Reply {
  const { replyTo } = reply;
  return replyTo?.excerpt && deletedIn(thread).has(replyTo.seq)
    ? { ...reply, replyTo: { ...replyTo, excerpt: '' } }
    : reply;
}

export function firstUnread(thread: Thread | undefined, accountId: string): number | undefined {
  return thread && unreadIn(thread, accountId)[0]?.seq;
}
