import { messageKind, type Outgoing } from '@/lib/chat/queueKinds';
import type { UploadFile } from '@/lib/api/multipart';
import { showToast } from '@/lib/feedback/toast';
import { entriesOf } from '@/lib/queue/entriesOf';
import type { QueueEntry, QueueKind } from '@/lib/queue/types';
import { runtime } from '@/lib/runtime';
import { useScope } from '@/hooks/session/useScope';
import { useAppState } from '@/store/hooks';
import { shallowEqual } from 'react-redux';

export interface Outbox {
  /** False when the phone could not store it, and has said so. */
  send(message: Omit<Outgoing, 'weekendId'>, photo?: UploadFile): Promise<boolean>;
  retry(id: string): void;
  discard(id: string): void;
}

export function notStored(): false {
  showToast({ tone: 'error', message: 'This phone could not store that. Free some space and try again.' });
  return false;
}

/** What the person on screen has written or confirmed in a thread, and the server does not have yet. */
export function useWaiting<Payload extends { weekendId: string }, Result>(
  kind: QueueKind<Payload, Result>,
  weekendId: string,
): QueueEntry<Payload>[] {
  const scope = useScope();
  return useAppState(
    ({ queue }) => entriesOf(queue, kind, scope).filter(({ payload }) => payload.weekendId === weekendId),
    shallowEqual,
  );
}

export function useOutbox(weekendId: string): Outbox {
  const scope = useScope();
  return {
    send: (message, photo) =>
      runtime.queue.add(messageKind, scope, { ...message, weekendId }, { photo }).then(() => true, notStored),
    retry: (id) => void runtime.queue.retry(id).catch(notStored),
    discard: (id) => void runtime.queue.discard(id).catch(notStored),
  };
}
