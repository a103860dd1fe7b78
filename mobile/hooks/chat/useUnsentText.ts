import type { Quote } from '@crew-travel/contract/chat/chat';
import { useEffect, useState } from 'react';
import { STORED_DRAFT } from '@/lib/chat/createThreads';
import { runtime } from '@/lib/runtime';
import { useScope } from '@/hooks/session/useScope';

export interface UnsentText {
  text: string;
  replyTo?: Quote & { audienceName: string | null };
}

const NOTHING: UnsentText = { text: '' };

/** What is typed and not yet sent, kept through a restart. Key the caller by person and weekend. */
export function useUnsentText(weekendId: string): [UnsentText, (next: UnsentText) => void] {
  const scope = useScope();
  const key = STORED_DRAFT + weekendId;
  const [unsent, setUnsent] = useState<UnsentText>();

  useEffect(() => {
    runtime
      .vault(scope)
      .read<UnsentText>(key)
      .then((stored) => setUnsent((typed) => typed ?? stored))
      .catch(() => undefined);
  }, [scope, key]);

  function change(next: UnsentText): void {
    setUnsent(next);
    const vault = runtime.vault(scope);
    (next.text || next.replyTo ? vault.write(key, next) : vault.remove(key)).catch(() => undefined);
  }

  return [unsent ?? NOTHING, change];
}
