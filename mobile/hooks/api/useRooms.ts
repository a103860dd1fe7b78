import type { RoomingList } from '@crew-travel/contract/imports/sheets';
import type { KnownHotel, Pairing, SharingEdit, SharingMarks } from '@crew-travel/contract/rooms/sharing';
import { endpoints } from '@/lib/api/endpoints';
import { queryKeys } from '@/lib/query/queryKeys';
import { useOfficeAction, type Outcome } from './useWrite';
import { useOfficeRead, type Read } from './useRead';

export function useKnownHotels(): Read<KnownHotel[]> {
  return useOfficeRead(queryKeys.hotels);
}

export function usePairings(): Read<Pairing[]> {
  return useOfficeRead(queryKeys.pairings);
}

export function useSharingMarks(): Read<SharingMarks[]> {
  return useOfficeRead(queryKeys.sharing);
}

export function useSharingEdit(): (edit: SharingEdit) => Promise<unknown> {
  const { write } = useOfficeAction(queryKeys.sharing);
  return (edit) => write((api) => api.patch(endpoints.rooms.sharing, edit));
}

export function useRoomingLists(weekendId: string): Read<RoomingList[]> {
  return useOfficeRead(queryKeys.roomingLists(weekendId));
}

/** Takes the digest of the list that was sent. */
export function useMarkListSent(weekendId: string, hotelId: string): (digest: string) => Outcome<unknown> {
  const { run } = useOfficeAction(queryKeys.roomingLists(weekendId));
  return (digest) => run((api) => api.post(endpoints.rooms.listSent(weekendId, hotelId), { digest }));
}
