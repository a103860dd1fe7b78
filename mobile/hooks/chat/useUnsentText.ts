import { useEffect, useState } from 'react';
import { STORED_DRAFT } from '@/lib/chat/createThreads';
import type { ReplyTarget } from '@/lib/chat/messageWords';
import { withCurrentQuote, type Thread } from '@/lib/chat/thread';
import { runtime } from '@/lib/runtime';
import { useScope } from '@/hooks/session/useScope';

export interface UnsentText {
  text: string;
  replyTo?: ReplyTarget;
  toOffice?: boolean;
  about?: string;
}

interface Draft {
  unsent: UnsentText;
  setUnsent(next: UnsentText): void;
  /** Until then, a change would take the place of what is stored. */
  restored: boolean;
}

const NOTHING: UnsentText = { text: '' };

/** What is typed and not yet sent, kept through a restart. Key the caller by person and weekend. */
export function useUnsentText(weekendId: string, thread: Thread | undefined): Draft {
  const scope = useScope();
  const key = STORED_DRAFT + weekendId;
  const [unsent, setUnsent] = useState<UnsentText>();
  const current = unsent && withCurrentQuote(unsent, thread);
  if (current !== unsent) setUnsent(current);

  useEffect(() => {
    void runtime
      .vault(scope)
      .read<UnsentText>(key)
      .catch(() => undefined)
      .then((stored) => setUnsent((typed) => typed ?? stored ?? NOTHING));
  }, [scope, key]);

  useEffect(() => {
    if (!unsent || unsent === NOTHING) return;
    const vault = runtime.vault(scope);
    (unsent.text || unsent.replyTo || unsent.toOffice ? vault.write(key, unsent) : vault.remove(key)).catch(
      () => undefined,
    );
  }, [scope, key, unsent]);

  return { unsent: current ?? NOTHING, setUnsent, restored: unsent !== undefined };
}
