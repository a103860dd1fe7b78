import type { AnnouncementReceipts, Message, Roster } from '@crew-travel/contract/chat/chat';
import type { Plan } from '@crew-travel/contract/plan/plan';
import type { OfficePlan } from '@crew-travel/contract/flights/officePlan';
import type { UseMutationResult } from '@tanstack/react-query';
import { boardPaths } from '@/lib/api/paths/board';
import { chatPaths } from '@/lib/api/paths/chat';
import type { ThreadKeeper } from '@/lib/chat/threadKeeper';
import { useAccount } from '../useAccount';
import { useScope } from '../useScope';
import { useOfficeRead } from './useOfficeRead';
import { useOnlineWrite } from './useOnlineWrite';
import { useRead, type Read } from './useRead';
import { useStoredRead } from './useStoredRead';

/** A coordinator as themselves, and not viewing as someone else. */
export function useIsOffice(): boolean {
  const { user } = useAccount();
  return useScope().actingAs === null && user.role === 'coordinator';
}

export function useRoster(weekendId: string): Roster | undefined {
  return useStoredRead<Roster>(chatPaths.roster(weekendId)).data;
}

export function useThreadSearch(weekendId: string, text: string): Read<Message[]> {
  return useRead(
    { scope: useScope(), path: chatPaths.search(weekendId), params: { text }, stored: false },
    text !== '',
  );
}

/** The plan without the coordinator's draft. Crew never ask for it. */
export function usePublishedPlan(weekendId: string): { plan: Plan | undefined; error: Error | null } {
  const { data, error } = useOfficeRead<OfficePlan>(boardPaths.plan(weekendId), { enabled: useIsOffice() });
  return { plan: data?.plan, error };
}

export function useAnnouncementReceipts({ weekendId, seq }: Message): Read<AnnouncementReceipts> {
  return useOfficeRead(chatPaths.receipts(weekendId, seq));
}

export function useRemind({ weekendId, seq }: Message): UseMutationResult<{ reminded: number }, Error, void> {
  return useOnlineWrite((api) => api.post(chatPaths.remind(weekendId, seq)), { refresh: [] });
}

export function useRetraction(keeper: ThreadKeeper): UseMutationResult<void, Error, number> {
  return useOnlineWrite(
    (api, seq: number) => api.delete(chatPaths.message(keeper.weekendId, seq)).then(() => keeper.sync()),
    { acting: true, refresh: [] },
  );
}

export function useMute(keeper: ThreadKeeper): UseMutationResult<void, Error, boolean> {
  return useOnlineWrite(
    (api, muted: boolean) => api.put(chatPaths.mute(keeper.weekendId), { muted }).then(() => keeper.sync()),
    { acting: true, refresh: [] },
  );
}
