import type { ReachedHolder, Reminded } from '@crew-travel/contract/notifications/reach';
import type { ListedFinding } from '@crew-travel/contract/checks/listedFindings';
import { travelPaths } from '@/lib/api/travelPaths';
import { travelKeys } from '@/lib/query/travelKeys';
import { useOfficeAction } from './useWrite';
import { useOfficeRead, type Read } from './useRead';

export function useFindings(weekendId: string): Read<ListedFinding[]> {
  return useOfficeRead(travelKeys.findings(weekendId));
}

/** Undefined until the check has answered. */
export function useOpenFindings(weekendId: string): ListedFinding[] | undefined {
  return useFindings(weekendId).data?.filter(({ dismissed }) => !dismissed);
}

export function useDismissal(weekendId: string): (findingId: string, dismissed: boolean) => void {
  const { run } = useOfficeAction(travelKeys.findings(weekendId));
  return (findingId, dismissed) =>
    void run((api) => api.put(travelPaths.plan.finding(weekendId, findingId), { dismissed }));
}

export function usePlanHolders(weekendId: string): Read<ReachedHolder[]> {
  return useOfficeRead(travelKeys.holders(weekendId));
}

/** `remind` gives what came of it, or undefined after showing a failure. */
export function useRemind(weekendId: string): {
  remind: (holders: ReachedHolder[]) => Promise<Reminded | undefined>;
  busy: boolean;
} {
  const { run, busy } = useOfficeAction(travelKeys.holders(weekendId));
  const remind = async (holders: ReachedHolder[]): Promise<Reminded | undefined> => {
    const userIds = holders.map(({ userId }) => userId);
    return (await run((api) => api.post<Reminded>(travelPaths.weekends.remind(weekendId), { userIds })))
      ?.result;
  };
  return { remind, busy };
}
