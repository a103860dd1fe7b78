import { useEffect, type ReactNode } from 'react';
import { useTripsAhead } from '@/hooks/api/useTrips';
import { runtime } from '@/lib/runtime';
import { syncTrips } from '@/lib/trips/syncTrips';
import { useAppState } from '@/store/hooks';
import { scopeId, type Scope } from '@/store/scope';
import { selectKeptScopes } from '@/store/selectors';

function TripsAhead({ scope }: { scope: Scope }): null {
  useTripsAhead(scope);
  return null;
}

/** Fetches the current and next weekends ahead, for a manager's drivers too, whichever screen is open. */
export function TripSync(): ReactNode {
  useEffect(() => syncTrips(runtime), []);
  return useAppState(selectKeptScopes).map((scope) => <TripsAhead key={scopeId(scope)} scope={scope} />);
}
