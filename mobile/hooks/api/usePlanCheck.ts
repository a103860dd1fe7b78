import type { ListedFinding } from '@crew-travel/contract/checks/readiness';
import { teamPaths } from '@/lib/api/paths/team';
import { useOfficeAction } from './useOfficeAction';
import { useOfficeRead } from './useOfficeRead';
import type { Read } from './useRead';

export function useFindings(weekendId: string): Read<ListedFinding[]> {
  return useOfficeRead(teamPaths.findings(weekendId));
}

/** Undefined until the check has answered. */
export function useOpenFindings(weekendId: string): ListedFinding[] | undefined {
  return useFindings(weekendId).data?.filter(({ dismissed }) => !dismissed);
}

export function useDismissal(weekendId: string): (findingId: string, dismissed: boolean) => void {
  const path = teamPaths.findings(weekendId);
  const { run } = useOfficeAction(path);
  return (findingId, dismissed) => void run((api) => api.put(`${path}/${findingId}`, { dismissed }));
}
