import type { ListedWeekend } from '@crew-travel/contract/plan/weekends';
import { useQueries } from '@tanstack/react-query';
import { shallowEqual } from 'react-redux';
import { useNow } from '@/hooks/ui/useNow';
import { travelKeys } from '@/lib/query/travelKeys';
import { entriesOf } from '@/lib/queue/entriesOf';
import { runtime } from '@/lib/runtime';
import { planNewsOf, type PlanNews } from '@/lib/trips/planNews';
import { receiptKind } from '@/lib/trips/receipts';
import { isStillAhead } from '@/lib/trips/weekendsAhead';
import { useAppState } from '@/store/hooks';
import type { Scope } from '@/store/scope';

export interface WeekendNews {
  weekend: ListedWeekend;
  news: PlanNews;
}

/** These people's weekends in which something waits for "Got it". It only reads what `TripSync` fetches. */
export function usePlanNews(scopes: Scope[], onlyWeekendId?: string): WeekendNews[] {
  const nowMs = useNow();
  const receipts = useAppState(
    ({ queue }) => queue.filter(({ kind }) => kind === receiptKind.name),
    shallowEqual,
  );
  const { options } = runtime.reads;
  const lists = useQueries({
    queries: scopes.map((scope) => ({
      ...options({ scope, key: travelKeys.weekends, stored: true }),
      enabled: false,
    })),
  });
  const unacknowledged = scopes.flatMap((scope, index) =>
    (lists[index]?.data?.value ?? [])
      .filter(
        ({ id, revision, acknowledgedRevision }) =>
          id === (onlyWeekendId ?? id) && revision > acknowledgedRevision,
      )
      .filter((weekend) => isStillAhead(weekend, nowMs))
      .map((weekend) => ({ scope, weekend })),
  );
  const trips = useQueries({
    queries: unacknowledged.map(({ scope, weekend }) => ({
      ...options({ scope, key: travelKeys.trip(weekend.id), stored: true }),
      enabled: false,
    })),
  });
  return unacknowledged.flatMap(({ scope, weekend }, index) => {
    const news = planNewsOf(weekend, trips[index]?.data?.value, entriesOf(receipts, receiptKind, scope));
    return news ? [{ weekend, news }] : [];
  });
}
