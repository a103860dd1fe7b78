import type { Reminded } from '@crew-travel/contract/notifications/reach';
import type { AnnouncementReceipts, Message, Roster } from '@crew-travel/contract/chat/chat';
import type { Plan } from '@crew-travel/contract/plan/plan';
import type { UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '@/hooks/session/useAccount';
import { useScope } from '@/hooks/session/useScope';
import { endpoints } from '@/lib/api/endpoints';
import type { ChatThread } from '@/lib/chat/chatThread';
import { queryKeys } from '@/lib/query/queryKeys';
import { useOfficeRead, useRead, useStoredRead, type Read } from './useRead';
import { useOnlineWrite } from './useWrite';

/** A coordinator as themselves, and not viewing as someone else. */
export function useIsOffice(): boolean {
  const { user } = useAccount();
  return useScope().actingAs === null && user.role === 'coordinator';
}

export function useRoster(weekendId: string): Roster | undefined {
  return useStoredRead(queryKeys.roster(weekendId)).data;
}

export function useThreadSearch(weekendId: string, text: string): Read<Message[]> {
  return useRead(
    { scope: useScope(), key: queryKeys.chatSearch(weekendId, text), stored: false },
    text !== '',
  );
}

/** The plan without the coordinator's draft. Crew never ask for it. */
export function usePublishedPlan(weekendId: string): { plan: Plan | undefined; error: Error | null } {
  const { data, error } = useOfficeRead(queryKeys.plan(weekendId), useIsOffice());
  return { plan: data?.plan, error };
}

export function useAnnouncementReceipts({ weekendId, seq }: Message): Read<AnnouncementReceipts> {
  return useOfficeRead(queryKeys.announcementReceipts(weekendId, seq));
}

export function useRemind({ weekendId, seq }: Message): UseMutationResult<Reminded, Error, void> {
  return useOnlineWrite((api) => api.post(endpoints.chat.remind(weekendId, seq)), { refresh: [] });
}

export function useRetraction(chat: ChatThread): UseMutationResult<void, Error, number> {
  return useOnlineWrite(
    (api, seq: number) => api.delete(endpoints.chat.message(chat.weekendId, seq)).then(() => chat.sync()),
    { acting: true, refresh: [] },
  );
}

export function useMute(chat: ChatThread): UseMutationResult<void, Error, boolean> {
  return useOnlineWrite(
    (api, muted: boolean) => api.put(endpoints.chat.mute(chat.weekendId), { muted }).then(() => chat.sync()),
    { acting: true, refresh: [] },
  );
}

/** How many of a weekend's messages the person on screen has not read. */
export function useChatBadge(weekendId: string): number {
  const { data } = useStoredRead(queryKeys.unread);
  return data?.find((count) => count.weekendId === weekendId)?.unread ?? 0;
}
