import { MOST_UNREAD } from '@crew-travel/contract/chat/chatRules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StatusChip } from '@/components/core';
import { useChatBadge } from '@/hooks/api/useChat';

export function UnreadBadge({ weekendId }: { weekendId: string }): ReactElement | null {
  const unread = useChatBadge(weekendId);
  if (unread === 0) return null;
  const count = unread >= MOST_UNREAD ? `${MOST_UNREAD - 1}+` : String(unread);
  return (
    <View role="img" accessible aria-label={`${count} unread in chat`}>
      <StatusChip tone="amber" icon="chatbubble" label={count} />
    </View>
  );
}
