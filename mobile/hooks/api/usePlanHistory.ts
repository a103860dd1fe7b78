import type { HistoryDetail, HistoryEntry } from '@crew-travel/contract/plan/planChanges';
import { boardPaths } from '@/lib/api/paths/board';
import { useOfficeRead } from './useOfficeRead';
import type { Read } from './useRead';

export const HISTORY_PAGE = 50;

/** One page of changes, newest first, from just below the number `before`. */
export function usePlanHistory(weekendId: string, before?: number): Read<HistoryEntry[]> {
  return useOfficeRead(boardPaths.changes(weekendId), { params: { before, limit: HISTORY_PAGE } });
}

export function usePlanChange(weekendId: string, changeId: string): Read<HistoryDetail> {
  return useOfficeRead(boardPaths.change(weekendId, changeId));
}
