import { shallowEqual } from 'react-redux';
import { entriesOf } from '@/lib/queue/entriesOf';
import type { AddOptions, QueueEntry, QueueKind } from '@/lib/queue/types';
import { runtime } from '@/lib/runtime';
import { useAppState } from '@/store/hooks';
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
  return {
    entries: useAppState((state) => entriesOf(state.queue, kind, scope), shallowEqual),
    add: (payload, options) => runtime.queue.add(kind, scope, payload, options),
    retry: runtime.queue.retry,
    discard: runtime.queue.discard,
  };
}
