import type {
  CalendarLink,
  CalendarState,
  PushSettings,
} from '@crew-travel/contract/notifications/subscriptions';
import { useQuery, type UseMutationResult } from '@tanstack/react-query';
import { alertPaths } from '@/lib/api/paths/alerts';
import { scopedKey } from '@/lib/query/keys';
import { runtime } from '@/lib/runtime';
import { useOwnScope } from '../useScope';
import { useOnlineWrite } from './useOnlineWrite';
import { useRead, type Read } from './useRead';

const KEPT_LINK = 'calendar link';

export function usePushSettings(): Read<PushSettings> {
  return useRead({ scope: useOwnScope(), path: alertPaths.notifications, stored: true });
}

/** The server gives a link only once, so `url` is known only on the device that made it. */
export function useCalendarLink(): Read<CalendarState> & { url: string | undefined } {
  const scope = useOwnScope();
  const state = useRead<CalendarState>({ scope, path: alertPaths.calendar, stored: true });
  const createdAt = state.data?.createdAt;
  const kept = useQuery({
    queryKey: scopedKey(scope, alertPaths.calendar, KEPT_LINK),
    queryFn: async () => (await runtime.vault(scope).read<CalendarLink>(KEPT_LINK)) ?? null,
  }).data;
  return { ...state, url: kept && kept.createdAt === createdAt ? kept.url : undefined };
}

export function usePushSwitch(): UseMutationResult<PushSettings, Error, boolean> {
  return useOnlineWrite(
    (api, enabled: boolean) => api.put<PushSettings>(alertPaths.notifications, { enabled }),
    {
      refresh: [alertPaths.notifications],
    },
  );
}

export function useCalendarWrite(): UseMutationResult<void, Error, 'make' | 'revoke'> {
  const vault = runtime.vault(useOwnScope());
  return useOnlineWrite(
    async (api, action: 'make' | 'revoke') => {
      if (action === 'make')
        return vault.write(KEPT_LINK, await api.post<CalendarLink>(alertPaths.calendar, {}));
      await api.delete(alertPaths.calendar);
      return vault.remove(KEPT_LINK);
    },
    { refresh: [alertPaths.calendar] },
  );
}
