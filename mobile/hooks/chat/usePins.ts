import type { Message } from '@crew-travel/contract/chat/chat';
import { useEffect, useState } from 'react';
import { useScope } from '@/hooks/session/useScope';
import { gotItKind } from '@/lib/chat/queueKinds';
import { runtime } from '@/lib/runtime';
import { notStored, useWaiting } from './useOutbox';

const LINGERS_MS = 1200;

export interface Pins {
  /** Oldest first. A "Got it" counts at once, while it still waits in the queue. */
  pinned: Message[];
  /** It keeps its place for a moment, so that the next one does not slide under a second tap. */
  justConfirmedSeq: number | undefined;
  confirm(announcement: Message): void;
}

export function usePins(weekendId: string, unconfirmed: Message[] | undefined): Pins {
  const scope = useScope();
  const confirming = useWaiting(gotItKind, weekendId);
  const [lingering, setLingering] = useState<Message>();
  const others = (unconfirmed ?? []).filter(
    ({ seq }) => seq !== lingering?.seq && !confirming.some(({ payload }) => payload.seq === seq),
  );

  useEffect(() => {
    if (!lingering) return undefined;
    const timer = setTimeout(() => setLingering(undefined), LINGERS_MS);
    return () => clearTimeout(timer);
  }, [lingering]);

  return {
    pinned: lingering && others.length > 0 ? [...others, lingering].sort((a, b) => a.seq - b.seq) : others,
    justConfirmedSeq: lingering?.seq,
    confirm(announcement) {
      setLingering(announcement);
      runtime.queue.add(gotItKind, scope, { weekendId, seq: announcement.seq }).catch(notStored);
    },
  };
}
