import { paperKind } from '@/lib/paperwork/queueKinds';
import { outstandingOf } from '@/lib/paperwork/outstanding';
import { entriesOf } from '@/lib/queue/entriesOf';
import { gravestNews, type PlanNews } from '@/lib/trips/planNews';
import { useAppState } from '@/store/hooks';
import { useRead } from '@/hooks/api/useRead';
import { useWeekendsAhead } from '@/hooks/api/useWeekends';
import { useOwnScope } from '@/hooks/session/useScope';
import { travelKeys } from '@/lib/query/travelKeys';
import { usePlanNews } from './usePlanNews';

export interface PersonNews {
  nextWeekend: string | undefined;
  planNews: PlanNews | undefined;
  papersNeeded: boolean;
}

/** What a manager has not seen to for a driver or, given null, for themselves, from what the phone keeps anyway. */
export function usePersonNews(actingAs: string | null): PersonNews {
  const scope = { ...useOwnScope(), actingAs };
  const weekends = useWeekendsAhead(scope);
  const requests = useRead({ scope, key: travelKeys.ownPaperRequests, stored: true }).data;
  const queue = useAppState((state) => state.queue);
  const papers = entriesOf(queue, paperKind, scope);
  const waiting = usePlanNews([scope]);
  return {
    nextWeekend: weekends[0]?.name,
    planNews: gravestNews(waiting.map(({ news }) => news)),
    papersNeeded: outstandingOf(requests ?? [], papers).length > 0,
  };
}
