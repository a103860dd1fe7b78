import type { RoomingList } from '@crew-travel/contract/imports/sheets';
import type { KnownHotel, Pairing, SharingEdit, SharingMarks } from '@crew-travel/contract/rooms/sharing';
import { endpoints } from '@/lib/api/endpoints';
import { useOfficeAction, type Outcome } from './useWrite';
import { useOfficeRead, type Read } from './useRead';

export function useKnownHotels(): Read<KnownHotel[]> {
  return useOfficeRead(endpoints.rooms.hotels);
}

export function usePairings(): Read<Pairing[]> {
  return useOfficeRead(endpoints.rooms.pairings);
}

export function useSharingMarks(): Read<SharingMarks[]> {
  return useOfficeRead(endpoints.rooms.sharing);
}

export function useSharingEdit(): (edit: SharingEdit) => Promise<unknown> {
  const { write } = useOfficeAction(endpoints.rooms.sharing);
  return (edit) => write((api) => api.patch(endpoints.rooms.sharing, edit));
}

export function useRoomingLists(weekendId: string): Read<RoomingList[]> {
  return useOfficeRead<RoomingList[]>(endpoints.rooms.lists(weekendId));
}

/** Takes the digest of the list that was sent. */
export function useMarkListSent(weekendId: string, hotelId: string): (digest: string) => Outcome<unknown> {
  const { run } = useOfficeAction(endpoints.rooms.lists(weekendId));
  return (digest) => run((api) => api.post(endpoints.rooms.listSent(weekendId, hotelId), { digest }));
}
