import type { RoomingList } from '@crew-travel/contract/imports/sheets';
import type { KnownHotel, Pairing, SharingEdit, SharingMarks } from '@crew-travel/contract/rooms/sharing';
import { travelPaths } from '@/lib/api/travelPaths';
import { travelKeys } from '@/lib/query/travelKeys';
import { useOfficeAction, type Outcome } from './useWrite';
import { useOfficeRead, type Read } from './useRead';

export function useKnownHotels(): Read<KnownHotel[]> {
  return useOfficeRead(travelKeys.hotels);
}

export function usePairings(): Read<Pairing[]> {
  return useOfficeRead(travelKeys.pairings);
}

export function useSharingMarks(): Read<SharingMarks[]> {
  return useOfficeRead(travelKeys.sharing);
}

export function useSharingEdit(): (edit: SharingEdit) => Promise<unknown> {
  const { write } = useOfficeAction(travelKeys.sharing);
  return (edit) => write((api) => api.patch(travelPaths.rooms.sharing, edit));
}

export function useRoomingLists(weekendId: string): Read<RoomingList[]> {
  return useOfficeRead(travelKeys.roomingLists(weekendId));
}

/** Takes the digest of the list that was sent. */
export function useMarkListSent(weekendId: string, hotelId: string): (digest: string) => Outcome<unknown> {
  const { run } = useOfficeAction(travelKeys.roomingLists(weekendId));
  return (digest) => run((api) => api.post(travelPaths.rooms.listSent(weekendId, hotelId), { digest }));
}
