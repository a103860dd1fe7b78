import type { UnreadCount } from '@crew-travel/contract/chat/chat';
import { chatPaths } from '@/lib/api/paths/chat';
import { useStoredRead } from './api/useStoredRead';

/** How many of a weekend's messages the person on screen has not read. */
export function useChatBadge(weekendId: string): number {
  const { data } = useStoredRead<UnreadCount[]>(chatPaths.unread);
  return data?.find((count) => count.weekendId === weekendId)?.unread ?? 0;
}
