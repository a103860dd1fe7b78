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
