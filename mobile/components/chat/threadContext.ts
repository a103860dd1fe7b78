import type { Mention, Message } from '@crew-travel/contract/chat/chat';
import { createContext, useContext } from 'react';
import type { Outbox } from '@/hooks/chat/useOutbox';
import type { Pins } from '@/hooks/chat/usePins';

/** What every row of a thread needs, without passing it through the list. A change draws every row again. */
export interface ThreadSetting {
  zone: string;
  outbox: Outbox;
  isOffice: boolean;
  readOnly: boolean;
  pins: Pins;
  markedSeq: number | undefined;
  namesReader(mention: Mention): boolean;
  jumpTo(seq: number): void;
  openActions(message: Message): void;
  startReply(message: Message): void;
  openReceipts(announcement: Message): void;
}

export const ThreadContext = createContext<ThreadSetting | null>(null);

export function useThreadSetting(): ThreadSetting {
  const setting = useContext(ThreadContext);
  if (!setting) throw new Error('useThreadSetting works only inside a thread');
  return setting;
}
