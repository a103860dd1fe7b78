import type { Entry, EntryChange, ToldEntry } from './trip';

/** A late flight still matters after its planned time, and a cancelled one until it would have landed. */
function stillAhead(entry: ToldEntry | null, now: string): Entry | undefined {
  if (!entry?.flightNews) return entry && entry.dueAt >= now ? entry : undefined;
  const times = [entry.dueAt, entry.flightNews.departsAt ?? entry.endAt ?? entry.dueAt];
  const dueAt = times.sort().find((time) => time >= now);
  return dueAt ? { ...entry, dueAt } : undefined;
}

/**
 * The side of a change that is next to matter, unless both are past. A moved item bites at the earlier of its
 * two times: someone either arrives late or waits for nothing.
 */
export function nextToBite({ before, after }: EntryChange, now: string): Entry | undefined {
  const [old, next] = [before, after].map((entry) => stillAhead(entry, now));
  return old && next && old.dueAt < next.dueAt ? old : (next ?? old);
}

/** Cancellations, the airline's too, then changes, then what is new. */
export function gravestFirst(a: EntryChange, b: EntryChange): number {
  const rank = ({ before, after }: EntryChange): number =>
    !after || after.flightNews?.status === 'cancelled' ? 0 : 1 + Number(!before);
  return rank(a) - rank(b);
}
