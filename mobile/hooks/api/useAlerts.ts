import type {
  CalendarLink,
  CalendarState,
  PushSettings,
} from '@crew-travel/contract/notifications/subscriptions';
import { useQuery, type UseMutationResult } from '@tanstack/react-query';
import { endpoints } from '@/lib/api/endpoints';
import { runtime } from '@/lib/runtime';
import { useOwnScope } from '@/hooks/session/useScope';
import { cacheKey, queryKeys } from '@/lib/query/queryKeys';
import { useOnlineWrite } from './useWrite';
import { useRead, type Read } from './useRead';

const KEPT_LINK = 'calendar link';

export function usePushSettings(): Read<PushSettings> {
  return useRead({ scope: useOwnScope(), key: queryKeys.pushSettings, stored: true });
}

/** The server gives a link only once, so `url` is known only on the device that made it. */
export function useCalendarLink(): Read<CalendarState> & { url: string | undefined } {
  const scope = useOwnScope();
  const state = useRead({ scope, key: queryKeys.calendar, stored: true });
  const createdAt = state.data?.createdAt;
  const kept = useQuery({
    queryKey: cacheKey(scope, queryKeys.calendar, KEPT_LINK),
    queryFn: async () => (await runtime.vault(scope).read<CalendarLink>(KEPT_LINK)) ?? null,
  }).data;
  return { ...state, url: kept && kept.createdAt === createdAt ? kept.url : undefined };
}

export function usePushSwitch(): UseMutationResult<PushSettings, Error, boolean> {
  return useOnlineWrite(
    (api, enabled: boolean) => api.put<PushSettings>(endpoints.alerts.notifications, { enabled }),
    {
      refresh: [queryKeys.pushSettings],
    },
  );
}

export function useCalendarWrite(): UseMutationResult<void, Error, 'make' | 'revoke'> {
  const vault = runtime.vault(useOwnScope());
  return useOnlineWrite(
    async (api, action: 'make' | 'revoke') => {
      if (action === 'make')
        return vault.write(KEPT_LINK, await api.post<CalendarLink>(endpoints.alerts.calendar, {}));
      await api.delete(endpoints.alerts.calendar);
      return vault.remove(KEPT_LINK);
    },
    { refresh: [queryKeys.calendar] },
  );
}
