import { shallowEqual } from 'react-redux';
import type { AddOptions, QueueEntry, QueueKind } from '@/lib/queue/types';
import { runtime } from '@/lib/runtime';
import { useAppState } from '@/store/hooks';
import { scopeId } from '@/store/scope';
import { useScope } from './useScope';

export interface Queued<Payload> {
  /** Pending and refused entries of the person on screen, oldest first. */
  entries: QueueEntry<Payload>[];
  add(payload: Payload, options?: AddOptions): Promise<QueueEntry<Payload>>;
  retry(id: string): Promise<void>;
  discard(id: string): Promise<void>;
}

export function useQueue<Payload, Result>(kind: QueueKind<Payload, Result>): Queued<Payload> {
  const scope = useScope();
  const isOurs = (entry: QueueEntry): entry is QueueEntry<Payload> =>
    entry.kind === kind.name && scopeId(entry.scope) === scopeId(scope);
  return {
    entries: useAppState((state) => state.queue.filter(isOurs), shallowEqual),
    add: (payload, options) => runtime.queue.add(kind, scope, payload, options),
    retry: runtime.queue.retry,
    discard: runtime.queue.discard,
  };
}
