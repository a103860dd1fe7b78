import type { Message } from '@crew-travel/contract/chat';
import { gotItKind, messageKind, type Outgoing } from '@/lib/chat/queueKinds';
import { showToast } from '@/lib/feedback/toast';
import type { QueueEntry } from '@/lib/queue/types';
import { useQueue } from '../useQueue';

export interface Outbox {
  waiting: QueueEntry<Outgoing>[];
  /** False when the phone could not store it, and has said so. */
  send(message: Omit<Outgoing, 'weekendId'>): Promise<boolean>;
  retry(id: string): void;
  discard(id: string): void;
  confirm(announcement: Message): void;
  /** A "Got it" counts at once, while it still waits in the queue. */
  isConfirming(announcement: Message): boolean;
}

function notStored(): false {
  showToast({ tone: 'error', message: 'This phone could not store that. Free some space and try again.' });
  return false;
}

/** What the person on screen has written or confirmed in a thread, and the server does not have yet. */
export function useOutbox(weekendId: string): Outbox {
  const messages = useQueue(messageKind);
  const gotIts = useQueue(gotItKind);
  return {
    waiting: messages.entries.filter(({ payload }) => payload.weekendId === weekendId),
    send: (message) => messages.add({ ...message, weekendId }).then(() => true, notStored),
    retry: (id) => void messages.retry(id).catch(notStored),
    discard: (id) => void messages.discard(id).catch(notStored),
    confirm: ({ seq }) => void gotIts.add({ weekendId, seq }).catch(notStored),
    isConfirming: ({ seq }) =>
      gotIts.entries.some(({ payload }) => payload.weekendId === weekendId && payload.seq === seq),
  };
}
