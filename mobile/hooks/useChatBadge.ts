/** The number on the Chat tab. */
export function useChatBadge(_weekendId: string): number {
  return 0;
}
