import type { KnownHotel, Pairing, SharingEdit, SharingMarks } from '@crew-travel/contract/sharing';
import type { UseMutationResult } from '@tanstack/react-query';
import { roomPaths } from '@/lib/api/paths/rooms';
import { useOfficeRead } from './useOfficeRead';
import { useOnlineWrite } from './useOnlineWrite';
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

export function useSharingEdit(): UseMutationResult<unknown, Error, SharingEdit> {
  return useOnlineWrite((api, edit: SharingEdit) => api.patch(roomPaths.sharing, edit), {
    refresh: [roomPaths.sharing],
  });
}
