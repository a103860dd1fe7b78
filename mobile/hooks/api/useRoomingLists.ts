import type { RoomingList } from '@crew-travel/contract/imports/sheets';
import { sheetPaths } from '@/lib/api/paths/sheets';
import { useOfficeAction, type Outcome } from './useOfficeAction';
import { useOfficeRead } from './useOfficeRead';
import type { Read } from './useRead';

export function useRoomingLists(weekendId: string): Read<RoomingList[]> {
  return useOfficeRead<RoomingList[]>(sheetPaths.roomingLists(weekendId));
}

/** Takes the digest of the list that was sent. */
export function useMarkListSent(weekendId: string, hotelId: string): (digest: string) => Outcome<unknown> {
  const { run } = useOfficeAction(sheetPaths.roomingLists(weekendId));
  return (digest) => run((api) => api.post(sheetPaths.listSent(weekendId, hotelId), { digest }));
}
