import type { KnownHotel, Pairing, SharingEdit, SharingMarks } from '@crew-travel/contract/rooms/sharing';
import { roomPaths } from '@/lib/api/paths/rooms';
import { useOfficeAction } from './useOfficeAction';
import { useOfficeRead } from './useOfficeRead';
import type { Read } from './useRead';

export function useKnownHotels(): Read<KnownHotel[]> {
  return useOfficeRead(roomPaths.hotels);
}

export function usePairings(): Read<Pairing[]> {
  return useOfficeRead(roomPaths.pairings);
}

export function useSharingMarks(): Read<SharingMarks[]> {
  return useOfficeRead(roomPaths.sharing);
}

export function useSharingEdit(): (edit: SharingEdit) => Promise<unknown> {
  const { write } = useOfficeAction(roomPaths.sharing);
  return (edit) => write((api) => api.patch(roomPaths.sharing, edit));
}
