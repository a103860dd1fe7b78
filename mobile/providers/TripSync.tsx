import { useEffect, type ReactNode } from 'react';
import { useParty } from '@/hooks/api/useParty';
import { useTripsAhead } from '@/hooks/api/useTrips';
import { runtime } from '@/lib/runtime';
import { syncTrips } from '@/lib/trips/syncTrips';
import { useAppState } from '@/store/hooks';
import { scopeId, type Scope } from '@/store/scope';
import { selectKeptScopes } from '@/store/selectors';

function Party({ scope, weekendId }: { scope: Scope; weekendId: string }): null {
  useParty(weekendId, scope);
  return null;
}

function TripsAhead({ scope }: { scope: Scope }): ReactNode {
  return useTripsAhead(scope).map(({ weekend }) => (
    <Party key={weekend.id} scope={scope} weekendId={weekend.id} />
  ));
}

/** Fetches the current and next weekends with their parties, for a manager's drivers too, whichever screen is open. */
export function TripSync(): ReactNode {
  useEffect(() => syncTrips(runtime), []);
  return useAppState(selectKeptScopes).map((scope) => <TripsAhead key={scopeId(scope)} scope={scope} />);
}
