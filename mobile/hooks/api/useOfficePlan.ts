import type { Person } from '@crew-travel/contract/people/people';
import type { OfficePlan } from '@crew-travel/contract/flights/officePlan';
import { useMemo, useSyncExternalStore } from 'react';
import { boardPaths } from '@/lib/api/paths/board';
import { chooseDrafting, draftingChosen } from '@/lib/office/draftMode';
import { officeViewOf, type OfficeView } from '@/lib/office/officeView';
import { useOfficeRead } from './useOfficeRead';

export interface OfficePlanRead {
  office: OfficeView | undefined;
  /** The last attempt's failure. What was read before it stays in `office`. */
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** A weekend's whole plan, with this coordinator's draft applied, and the team's people. */
export function useOfficePlan(weekendId: string): OfficePlanRead {
  const plan = useOfficeRead<OfficePlan>(boardPaths.plan(weekendId));
  const people = useOfficeRead<Person[]>(boardPaths.people);
  const chosen = useSyncExternalStore(draftingChosen.watch, draftingChosen.read).includes(weekendId);
  const office = useMemo(
    () => plan.data && people.data && officeViewOf(plan.data, people.data, chosen),
    [plan.data, people.data, chosen],
  );
  return {
    office,
    error: plan.error ?? people.error,
    refetch: () => Promise.all([plan.refetch(), people.refetch()]),
  };
}

export function useStartDraft(weekendId: string): () => void {
  return () => chooseDrafting(weekendId, true);
}
