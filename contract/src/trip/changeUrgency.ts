import type { Entry, EntryChange } from './trip';

/**
 * The side of a change that is next to matter, unless both are past. A moved item bites at the earlier of its
 * two times: someone either arrives late or waits for nothing.
 */
export function nextToBite({ before, after }: EntryChange, now: string): Entry | undefined {
  const [old, next] = [before, after].map((entry) => (entry && entry.dueAt >= now ? entry : undefined));
  return old && next && old.dueAt < next.dueAt ? old : (next ?? old);
}

/** Cancellations, then changes, then what is new. */
export function gravestFirst(a: EntryChange, b: EntryChange): number {
  const rank = ({ before, after }: EntryChange): number => Number(Boolean(after)) + Number(!before);
  return rank(a) - rank(b);
}
