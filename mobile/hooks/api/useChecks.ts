import type { ListedFinding, PlanHolder } from '@crew-travel/contract/checks/readiness';
import { countedPeople } from '@crew-travel/contract/text/counts';
import { endpoints } from '@/lib/api/endpoints';
import { showToast } from '@/lib/feedback/toast';
import { queryKeys } from '@/lib/query/queryKeys';
import { useOfficeAction } from './useWrite';
import { useOfficeRead, type Read } from './useRead';

export function useFindings(weekendId: string): Read<ListedFinding[]> {
  return useOfficeRead(queryKeys.findings(weekendId));
}

/** Undefined until the check has answered. */
export function useOpenFindings(weekendId: string): ListedFinding[] | undefined {
  return useFindings(weekendId).data?.filter(({ dismissed }) => !dismissed);
}

export function useDismissal(weekendId: string): (findingId: string, dismissed: boolean) => void {
  const { run } = useOfficeAction(queryKeys.findings(weekendId));
  return (findingId, dismissed) =>
    void run((api) => api.put(endpoints.plan.finding(weekendId, findingId), { dismissed }));
}

export function usePlanHolders(weekendId: string): Read<PlanHolder[]> {
  return useOfficeRead(queryKeys.holders(weekendId));
}

export function useRemind(weekendId: string): {
  remind: (holders: PlanHolder[]) => Promise<void>;
  busy: boolean;
} {
  const { run, busy } = useOfficeAction();
  const remind = async (holders: PlanHolder[]): Promise<void> => {
    const userIds = holders.map(({ userId }) => userId);
    const sent = await run((api) => api.post(endpoints.weekends.remind(weekendId), { userIds }));
    if (sent) showToast(`A reminder is on its way to ${countedPeople(userIds.length)}.`);
  };
  return { remind, busy };
}
