import type { Trip } from '@crew-travel/contract/trip/trip';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import type { Held } from '@/lib/query/reads';
import { runtime } from '@/lib/runtime';
import { useAppState } from '@/store/hooks';
import type { Scope } from '@/store/scope';
import { useScope } from '@/hooks/session/useScope';
import { travelKeys } from '@/lib/query/travelKeys';
import { useStoredRead, type Read } from './useRead';
import { useWeekendsAhead } from './useWeekends';

/** All of one weekend that concerns the person on screen: items, stays and changes. */
export function useOwnTrip(weekendId: string): Read<Trip> {
  const withDraft = useAppState((state) => state.acting.withDraft);
  return useStoredRead(travelKeys.trip(weekendId, withDraft ? { draft: true } : undefined));
}

function heldTrips(results: UseQueryResult<Held<Trip> | null>[]): Trip[] {
  return results.flatMap(({ data }) => (data ? [data.value] : []));
}

/** The trips of the weekends that are under way or come next, as far as they are at hand. */
export function useTripsAhead(scope?: Scope): Trip[] {
  const onScreen = useScope();
  const queries = useWeekendsAhead(scope).map(({ id }) =>
    runtime.reads.options({ scope: scope ?? onScreen, key: travelKeys.trip(id), stored: true }),
  );
  return useQueries({ queries, combine: heldTrips });
}
