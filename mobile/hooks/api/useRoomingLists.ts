import type { RoomingList } from '@crew-travel/contract/sheets';
import type { UseMutationResult } from '@tanstack/react-query';
import { sheetPaths } from '@/lib/api/paths/sheets';
import { useOfficeRead } from './useOfficeRead';
import { useOnlineWrite } from './useOnlineWrite';
import type { Read } from './useRead';

export function useRoomingLists(weekendId: string): Read<RoomingList[]> {
  return useOfficeRead<RoomingList[]>(sheetPaths.roomingLists(weekendId));
}

/** Takes the digest of the list that was sent. */
export function useMarkListSent(
  weekendId: string,
  hotelId: string,
): UseMutationResult<unknown, Error, string> {
  return useOnlineWrite(
    (api, digest: string) => api.post(sheetPaths.listSent(weekendId, hotelId), { digest }),
    {
      refresh: [sheetPaths.roomingLists(weekendId)],
    },
  );
}
