import type { PartyMember, PhoneSharing } from '@crew-travel/contract/people/party';
import { useOwnScope, useScope } from '@/hooks/session/useScope';
import { travelPaths } from '@/lib/api/travelPaths';
import { travelKeys } from '@/lib/query/travelKeys';
import type { Scope } from '@/store/scope';
import { useRead, type Read } from './useRead';
import { useWeekendsAhead } from './useWeekends';
import { useOnlineWrite } from './useWrite';

/** Stored only for the weekends that are kept in sync, so that a withdrawn number stays in no forgotten copy. */
export function useParty(weekendId: string, other?: Scope): Read<PartyMember[]> {
  const onScreen = useScope();
  const stored = useWeekendsAhead(other).some(({ id }) => id === weekendId);
  return useRead({ scope: other ?? onScreen, key: travelKeys.party(weekendId), stored });
}

export function usePhoneSharing(): Read<PhoneSharing> {
  return useRead({ scope: useOwnScope(), key: travelKeys.phoneSharing, stored: true });
}

/** An empty number withdraws it. */
export function useSharePhone(): (choice: { sharedPhone: string }) => Promise<unknown> {
  return useOnlineWrite(
    (api, choice: { sharedPhone: string }) => api.put(travelPaths.account.sharedPhone, choice),
    {
      refresh: [travelKeys.phoneSharing],
    },
  ).mutateAsync;
}
