import type { OutsideServices } from '@crew-travel/contract/people';
import type { ListedWeekend, NewWeekend, Weekend } from '@crew-travel/contract/weekends';
import type { UseMutationResult } from '@tanstack/react-query';
import { boardPaths } from '@/lib/api/paths/board';
import { useOfficeRead } from './useOfficeRead';
import { useOnlineWrite } from './useOnlineWrite';
import type { Read } from './useRead';

export function useOfficeWeekends(): Read<ListedWeekend[]> {
  return useOfficeRead(boardPaths.weekends);
}

export function useOutsideServices(): Read<OutsideServices> {
  return useOfficeRead(boardPaths.services);
}

export function useCreateWeekend(): UseMutationResult<Weekend, Error, NewWeekend> {
  return useOnlineWrite((api, fields: NewWeekend) => api.post<Weekend>(boardPaths.weekends, fields), {
    refresh: [boardPaths.weekends],
  });
}

export function useDeleteWeekend(): UseMutationResult<unknown, Error, string> {
  return useOnlineWrite((api, id: string) => api.delete(boardPaths.weekend(id)), {
    refresh: [boardPaths.weekends],
  });
}
