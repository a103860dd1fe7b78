import type { PlanHolder } from '@crew-travel/contract/checks/readiness';
import { teamPaths } from '@/lib/api/paths/team';
import { showToast } from '@/lib/feedback/toast';
import { countedPeople } from '@/lib/office/counted';
import { useOfficeAction } from './useOfficeAction';
import { useOfficeRead } from './useOfficeRead';
import type { Read } from './useRead';

export function usePlanHolders(weekendId: string): Read<PlanHolder[]> {
  return useOfficeRead(teamPaths.holders(weekendId));
}

export function useRemind(weekendId: string): {
  remind: (holders: PlanHolder[]) => Promise<void>;
  busy: boolean;
} {
  const { run, busy } = useOfficeAction();
  const remind = async (holders: PlanHolder[]): Promise<void> => {
    const userIds = holders.map(({ userId }) => userId);
    const sent = await run((api) => api.post(`${teamPaths.holders(weekendId)}/remind`, { userIds }));
    if (sent) showToast(`A reminder is on its way to ${countedPeople(userIds.length)}.`);
  };
  return { remind, busy };
}
