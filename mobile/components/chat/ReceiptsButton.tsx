import type { Message } from '@crew-travel/contract/chat/chat';
import type { ReactElement } from 'react';
import { ToolButton } from '@/components/core';
import { useAnnouncementReceipts } from '@/hooks/api/useChat';
import { useThreadSetting } from './threadContext';

export function ReceiptsButton({ announcement }: { announcement: Message }): ReactElement {
  const { openReceipts } = useThreadSetting();
  const { data } = useAnnouncementReceipts(announcement);
  const label = data
    ? `${data.confirmed.length} of ${data.confirmed.length + data.waiting.length} confirmed`
    : 'Who has confirmed';
  return <ToolButton icon="checkmark-done" label={label} onPress={() => openReceipts(announcement)} />;
}
