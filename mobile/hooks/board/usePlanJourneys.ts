import type { OfficePlan } from '@crew-travel/contract/flights/officePlan';
import { neighbourhoodOf, planJourneys, type Travellers } from '@crew-travel/contract/journey/planJourneys';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useOfficeWeekends } from '@/hooks/api/useWeekends';
import { useOwnScope } from '@/hooks/session/useScope';
import { withStatus } from '@/lib/office/linkedPlan';
import type { OfficeView } from '@/lib/office/officeView';
import { travelKeys } from '@/lib/query/travelKeys';
import type { Held } from '@/lib/query/reads';
import { runtime } from '@/lib/runtime';

function heldPlans(results: UseQueryResult<Held<OfficePlan> | null>[]): OfficePlan[] {
  return results.flatMap(({ data }) => (data ? [data.value] : []));
}

/** Everyone's journeys as the plan check sees them: with flight statuses, and the neighbouring weekends. */
export function usePlanJourneys({ plan, flightStatusByItem }: OfficeView): Travellers[] {
  const scope = useOwnScope();
  const { from, to } = neighbourhoodOf(plan.weekend);
  const queries = (useOfficeWeekends().data ?? [])
    .filter(
      ({ id, withdrawn, startDate, endDate }) =>
        id !== plan.weekend.id && !withdrawn && endDate >= from && startDate <= to,
    )
    .map(({ id }) => runtime.reads.options({ scope, key: travelKeys.plan(id), stored: false }));
  const neighbours = useQueries({ queries, combine: heldPlans });
  return useMemo(
    () => planJourneys(withStatus({ plan, flightStatusByItem }), neighbours.map(withStatus)),
    [plan, flightStatusByItem, neighbours],
  );
}
