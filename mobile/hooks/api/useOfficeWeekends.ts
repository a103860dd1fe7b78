import type { OutsideServices } from '@crew-travel/contract/people/people';
import type { ListedWeekend, NewWeekend, Weekend, WeekendCopy } from '@crew-travel/contract/plan/weekends';
import { boardPaths } from '@/lib/api/paths/board';
import { teamPaths } from '@/lib/api/paths/team';
import { sendOnce } from '@/lib/office/planWrites';
import { runtime } from '@/lib/runtime';
import { useOfficeAction, type Outcome } from './useOfficeAction';
import { useOfficeRead } from './useOfficeRead';
import type { Read } from './useRead';

export function useOfficeWeekends(): Read<ListedWeekend[]> {
  return useOfficeRead(boardPaths.weekends);
}

export function useOutsideServices(): Read<OutsideServices> {
  return useOfficeRead(boardPaths.services);
}

export interface WeekendWrites {
  create: (fields: NewWeekend) => Promise<Weekend>;
  copy: (sourceId: string, details: WeekendCopy) => Promise<Weekend>;
  remove: (weekendId: string) => Outcome<unknown>;
  busy: boolean;
}

export function useWeekendWrites(): WeekendWrites {
  const { write, run, busy } = useOfficeAction();
  const refreshed = <Result>(result: Result): Result => {
    void runtime.reads.refreshWhere((path) => path === boardPaths.weekends);
    return result;
  };
  const make = (path: string, fields: object): Promise<Weekend> =>
    write((api) =>
      sendOnce([path, fields], (clientId) => api.post<Weekend>(path, { ...fields, clientId })),
    ).then(refreshed);
  return {
    busy,
    create: (fields) => make(boardPaths.weekends, fields),
    copy: (sourceId, details) => make(teamPaths.copy(sourceId), details),
    remove: (weekendId) => run((api) => api.delete(boardPaths.weekend(weekendId))).then(refreshed),
  };
}
