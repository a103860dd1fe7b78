import { paperKind } from '@/lib/paperwork/queueKinds';
import { outstandingOf } from '@/lib/paperwork/outstanding';
import { entriesOf } from '@/lib/queue/entriesOf';
import { acknowledgedRevision, receiptKind } from '@/lib/trips/receipts';
import { useAppState } from '@/store/hooks';
import { useRead } from '@/hooks/api/useRead';
import { useWeekendsAhead } from '@/hooks/api/useWeekends';
import { useOwnScope } from '@/hooks/session/useScope';
import { queryKeys } from '@/lib/query/queryKeys';

export interface PersonNews {
  nextWeekend: string | undefined;
  planNews: 'Plan changed' | 'New plan' | undefined;
  papersNeeded: boolean;
}

/** What a manager has not seen to for a driver or, given null, for themselves, from what the phone keeps anyway. */
export function usePersonNews(actingAs: string | null): PersonNews {
  const scope = { ...useOwnScope(), actingAs };
  const weekends = useWeekendsAhead(scope);
  const requests = useRead({ scope, key: queryKeys.ownPaperRequests, stored: true }).data;
  const queue = useAppState((state) => state.queue);
  const receipts = entriesOf(queue, receiptKind, scope);
  const papers = entriesOf(queue, paperKind, scope);
  const seenOfNewer = weekends.flatMap(({ id, revision, acknowledgedRevision: onServer }) => {
    const seen = acknowledgedRevision(id, onServer, receipts);
    return revision > seen ? [seen] : [];
  });
  const isChange = seenOfNewer.some((seen) => seen > 0);
  return {
    nextWeekend: weekends[0]?.name,
    planNews: isChange ? 'Plan changed' : seenOfNewer.length > 0 ? 'New plan' : undefined,
    papersNeeded: outstandingOf(requests ?? [], papers).length > 0,
  };
}
