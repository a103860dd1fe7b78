import type {
  CalendarLink,
  CalendarState,
  PushSettings,
} from '@crew-travel/contract/notifications/subscriptions';
import { useQuery, type UseMutationResult } from '@tanstack/react-query';
import { travelPaths } from '@/lib/api/travelPaths';
import { runtime } from '@/lib/runtime';
import { useOwnScope } from '@/hooks/session/useScope';
import { cacheKey, travelKeys } from '@/lib/query/travelKeys';
import { useOnlineWrite } from './useWrite';
import { useRead, type Read } from './useRead';

const KEPT_LINK = 'calendar link';

export function usePushSettings(): Read<PushSettings> {
  return useRead({ scope: useOwnScope(), key: travelKeys.pushSettings, stored: true });
}

/** The server gives a link only once, so `url` is known only on the device that made it. */
export function useCalendarLink(): Read<CalendarState> & { url: string | undefined } {
  const scope = useOwnScope();
  const state = useRead({ scope, key: travelKeys.calendar, stored: true });
  const createdAt = state.data?.createdAt;
  const kept = useQuery({
    queryKey: cacheKey(scope, travelKeys.calendar, KEPT_LINK),
    queryFn: async () => (await runtime.vault(scope).read<CalendarLink>(KEPT_LINK)) ?? null,
  }).data;
  return { ...state, url: kept && kept.createdAt === createdAt ? kept.url : undefined };
}

export function usePushSwitch(): UseMutationResult<PushSettings, Error, boolean> {
  return useOnlineWrite(
    (api, enabled: boolean) => api.put<PushSettings>(travelPaths.alerts.notifications, { enabled }),
    {
      refresh: [travelKeys.pushSettings],
    },
  );
}

export function useCalendarWrite(): UseMutationResult<void, Error, 'make' | 'revoke'> {
  const vault = runtime.vault(useOwnScope());
  return useOnlineWrite(
    async (api, action: 'make' | 'revoke') => {
      if (action === 'make')
        return vault.write(KEPT_LINK, await api.post<CalendarLink>(travelPaths.alerts.calendar, {}));
      await api.delete(travelPaths.alerts.calendar);
      return vault.remove(KEPT_LINK);
    },
    { refresh: [travelKeys.calendar] },
  );
}
