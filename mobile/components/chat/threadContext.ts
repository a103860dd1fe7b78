import type { Mention, Message } from '@crew-travel/contract/chat/chat';
import { createContext, useContext } from 'react';
import type { Outbox } from '@/hooks/chat/useOutbox';

/** What every row of a thread needs, without passing it through the list. */
export interface ThreadSetting {
  zone: string;
  outbox: Outbox;
  isOffice: boolean;
  readOnly: boolean;
  pinned: Message[];
  markedSeq: number | undefined;
  namesReader(mention: Mention): boolean;
  jumpTo(seq: number): void;
  openActions(message: Message): void;
  openReceipts(announcement: Message): void;
}

export const ThreadContext = createContext<ThreadSetting | null>(null);

export function useThreadSetting(): ThreadSetting {
  const setting = useContext(ThreadContext);
  if (!setting) throw new Error('useThreadSetting works only inside a thread');
  return setting;
}
