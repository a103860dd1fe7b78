import { scopeId, type Scope } from '@/store/scope';
import type { QueueEntry, QueueKind } from './types';

export function entriesOf<Payload, Result>(
  queue: QueueEntry[],
  kind: QueueKind<Payload, Result>,
  scope: Scope,
): QueueEntry<Payload>[] {
  return queue.filter(
    (entry): entry is QueueEntry<Payload> =>
      entry.kind === kind.name && scopeId(entry.scope) === scopeId(scope),
  );
}

/** The entries up to the first that does not fit. */
export function takeWhile<Entry>(entries: Entry[], fits: (entry: Entry) => boolean): Entry[] {
  const end = entries.findIndex((entry) => !fits(entry));
  return end < 0 ? entries : entries.slice(0, end);
}
