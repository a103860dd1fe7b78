import { MAX_PAGE } from '@crew-travel/contract/chat/chatRules';
import { useEffect, useState } from 'react';
import { errorWords } from '@/lib/api/errors';
import { firstSeq } from '@/lib/chat/thread';
import type { WeekendChat } from '@/lib/chat/weekendChat';
import { showToast } from '@/lib/feedback/toast';

/** Everything between here and there is loaded, so a jump has a reach. */
const JUMP_REACH = 5 * MAX_PAGE;
const ROWS_ABOVE = 30;
const MARKED_FOR_MS = 2500;

export interface ThreadJumps {
  /** The message that was just jumped to. */
  markedSeq: number | undefined;
  /** Key the list by it: starting afresh at a row is exact, where scrolling over unmeasured rows is not. */
  jumps: number;
  /** The messages between here and there are being fetched. */
  jumping: boolean;
  canReach(seq: number): boolean;
  jumpTo(seq: number): void;
}

export function useThreadJumps(chat: WeekendChat): ThreadJumps {
  const [{ markedSeq, jumps }, setLast] = useState<{ markedSeq?: number; jumps: number }>({ jumps: 0 });
  const [jumping, setJumping] = useState(false);

  useEffect(() => {
    // It can come due between a new jump and its drawing, and must not take that one's target away.
    const fade = setTimeout(
      () => setLast((last) => (last.jumps === jumps ? { jumps } : last)),
      MARKED_FOR_MS,
    );
    return () => clearTimeout(fade);
  }, [jumps]);

  function missingBefore(seq: number): number {
    const { thread } = chat.view;
    return thread ? firstSeq(thread) - Math.max(1, seq) : 0;
  }

  const canReach = (seq: number): boolean => missingBefore(seq) <= JUMP_REACH;

  async function jumpTo(seq: number): Promise<void> {
    if (!canReach(seq)) return showToast('That message is too far back to show here. Search finds it.');
    setJumping(true);
    while (missingBefore(seq - 1) > 0) await chat.loadOlder(missingBefore(seq) + ROWS_ABOVE);
    setLast((last) => ({ markedSeq: seq, jumps: last.jumps + 1 }));
  }

  return {
    markedSeq,
    jumps,
    jumping,
    canReach,
    jumpTo: (seq) =>
      void jumpTo(seq)
        .catch((error: unknown) => showToast({ tone: 'error', message: errorWords(error) }))
        .finally(() => setJumping(false)),
  };
}
