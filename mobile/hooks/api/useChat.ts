import type { Reminded } from '@crew-travel/contract/notifications/reach';
import type { Addressing, AnnouncementReceipts, Message, Roster } from '@crew-travel/contract/chat/chat';
import type { Plan } from '@crew-travel/contract/plan/plan';
import { useInfiniteQuery, type UseInfiniteQueryResult, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '@/hooks/session/useAccount';
import { useScope } from '@/hooks/session/useScope';
import { travelPaths } from '@/lib/api/travelPaths';
import type { WeekendChat } from '@/lib/chat/weekendChat';
import { cacheKey, travelKeys } from '@/lib/query/travelKeys';
import { runtime } from '@/lib/runtime';
import { useOfficeRead, useRead, useStoredRead, type Read } from './useRead';
import { useOnlineWrite } from './useWrite';

const SEARCH_PAGE = 100;

/** A coordinator as themselves, and not viewing as someone else. */
export function useIsOffice(): boolean {
  const { user } = useAccount();
  return useScope().actingAs === null && user.role === 'coordinator';
}

export function useRoster(weekendId: string): Roster | undefined {
  return useStoredRead(travelKeys.roster(weekendId)).data;
}

/** Whom a private message can mention. Only the server knows, so offline nobody is offered. */
export function usePrivateRoster(
  weekendId: string,
  addressing: Addressing,
  enabled: boolean,
): Roster | undefined {
  return useRead({ scope: useScope(), key: travelKeys.roster(weekendId, addressing), stored: false }, enabled)
    .data;
}

/** A new `copy` of the thread, as after an erasure, starts the search afresh. */
export function useThreadSearch(
  weekendId: string,
  text: string,
  copy: number,
): UseInfiniteQueryResult<Message[]> {
  const scope = useScope();
  const key = travelKeys.chatSearch(weekendId, text);
  return useInfiniteQuery({
    queryKey: cacheKey(scope, key, copy),
    // One more than is shown tells whether there are more.
    queryFn: ({ pageParam: before, signal }) =>
      runtime
        .api(scope)
        .get<Message[]>(key.path, { params: { text, before, limit: SEARCH_PAGE + 1 }, signal }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => (page.length > SEARCH_PAGE ? page[SEARCH_PAGE - 1]?.seq : undefined),
    select: ({ pages }) => pages.flatMap((page) => page.slice(0, SEARCH_PAGE)),
    enabled: text !== '',
    gcTime: 0,
  });
}

/** The plan without the coordinator's draft. Crew never ask for it. */
export function usePublishedPlan(weekendId: string): { plan: Plan | undefined; error: Error | null } {
  const { data, error } = useOfficeRead(travelKeys.plan(weekendId), useIsOffice());
  return { plan: data?.plan, error };
}

export function useAnnouncementReceipts({ weekendId, seq }: Message): Read<AnnouncementReceipts> {
  return useOfficeRead(travelKeys.announcementReceipts(weekendId, seq));
}

export function useRemind({ weekendId, seq }: Message): UseMutationResult<Reminded, Error, void> {
  return useOnlineWrite((api) => api.post(travelPaths.chat.remind(weekendId, seq)), { refresh: [] });
}

export function useRetraction(chat: WeekendChat): UseMutationResult<void, Error, number> {
  return useOnlineWrite(
    (api, seq: number) => api.delete(travelPaths.chat.message(chat.weekendId, seq)).then(() => chat.sync()),
    { acting: true, refresh: [] },
  );
}

export function useMarkDone({ weekendId, seq }: Message): UseMutationResult<unknown, Error, void> {
  return useOnlineWrite((api) => api.post(travelPaths.chat.done(weekendId, seq)), {
    refresh: [travelKeys.thread(weekendId)],
  });
}

export function useMute(chat: WeekendChat): UseMutationResult<void, Error, boolean> {
  return useOnlineWrite(
    (api, muted: boolean) =>
      api.put(travelPaths.chat.mute(chat.weekendId), { muted }).then(() => chat.sync()),
    { acting: true, refresh: [] },
  );
}

/** How many of a weekend's messages the person on screen has not read. */
export function useChatBadge(weekendId: string): number {
  const { data } = useStoredRead(travelKeys.unread);
  const { unread = 0, missed = 0 } = data?.find((count) => count.weekendId === weekendId) ?? {};
  return unread + missed;
}
