import type { Message } from '@crew-travel/contract/chat/chat';
import { gotItKind, messageKind, type Outgoing } from '@/lib/chat/queueKinds';
import { showToast } from '@/lib/feedback/toast';
import { entriesOf } from '@/lib/queue/entriesOf';
import type { QueueEntry } from '@/lib/queue/types';
import { runtime } from '@/lib/runtime';
import { watch } from '@/store';
import { useScope } from '@/hooks/session/useScope';
import { usePacedStore } from './usePacedStore';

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

const readQueue = (): QueueEntry[] => runtime.store.getState().queue;
const watchQueue = (onChange: () => void): (() => void) => watch(runtime.store, readQueue, onChange);

/** What the person on screen has written or confirmed in a thread, and the server does not have yet. */
export function useOutbox(weekendId: string): Outbox {
  const scope = useScope();
  // Entries go one by one, and a redraw between each two would hold up the sending.
  const queue = usePacedStore(watchQueue, readQueue);
  return {
    waiting: entriesOf(queue, messageKind, scope).filter(({ payload }) => payload.weekendId === weekendId),
    send: (message) =>
      runtime.queue.add(messageKind, scope, { ...message, weekendId }).then(() => true, notStored),
    retry: (id) => void runtime.queue.retry(id).catch(notStored),
    discard: (id) => void runtime.queue.discard(id).catch(notStored),
    confirm: ({ seq }) => void runtime.queue.add(gotItKind, scope, { weekendId, seq }).catch(notStored),
    isConfirming: ({ seq }) =>
      entriesOf(queue, gotItKind, scope).some(
        ({ payload }) => payload.weekendId === weekendId && payload.seq === seq,
      ),
  };
}
