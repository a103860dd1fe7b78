import type { Handout, PersonalLink } from '@crew-travel/contract/trip/handouts';
import { useState } from 'react';
import { useOwnScope, useScope } from '@/hooks/session/useScope';
import type { Params } from '@/lib/api/client';
import { travelPaths } from '@/lib/api/travelPaths';
import { errorWords } from '@/lib/api/errors';
import { showToast } from '@/lib/feedback/toast';
import { printPage } from '@/lib/print/printPage';
import { travelKeys } from '@/lib/query/travelKeys';
import { runtime } from '@/lib/runtime';
import { useOfficeRead, type Read } from './useRead';
import { useOfficeAction, type Outcome } from './useWrite';

export function useHandout(weekendId: string, userId: string): Read<Handout> {
  return useOfficeRead(travelKeys.handout(weekendId, userId));
}

export function usePersonalLink(
  weekendId: string,
  userId: string,
): { make: () => Outcome<PersonalLink>; revoke: () => Outcome<unknown>; busy: boolean } {
  const { run, busy } = useOfficeAction(travelKeys.handout(weekendId, userId));
  const path = travelPaths.handouts.link(weekendId, userId);
  return { busy, make: () => run((api) => api.post(path)), revoke: () => run((api) => api.delete(path)) };
}

/** The page is fetched like any read, so no address holds a token. `acting` asks as the person on screen. */
export function usePrint({ acting = false } = {}): (path: string, params?: Params) => void {
  const [onScreen, own] = [useScope(), useOwnScope()];
  const scope = acting ? onScreen : own;
  const [busy, setBusy] = useState(false);
  return (path, params) => {
    if (busy) return;
    setBusy(true);
    printPage(
      async () => new TextDecoder().decode(await runtime.api(scope).bytes(path, { params })),
      scope.server,
    )
      .catch((error: unknown) => showToast({ tone: 'error', message: errorWords(error) }))
      .finally(() => setBusy(false));
  };
}
