import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { RoomingDesk } from './useRoomingDesk';

/** What the plan check asks the board to open: a room, or a person. */
export type RoomingLink = { roomId?: string; personId?: string };

export function useRoomingLink({ roomId, personId }: RoomingLink, desk: RoomingDesk): void {
  const navigation = useNavigation<NavigationProp<{ OfficeRooms: RoomingLink }, 'OfficeRooms'>>();

  const follow = useEffectEvent(() => {
    const want = desk.waiting.find(({ userId }) => userId === personId);
    if (roomId) desk.open({ kind: 'room', roomId });
    else if (want) desk.hold({ ...want, roomId: null });
    else if (personId) {
      desk.setSearch(desk.office.nameOf(personId));
      desk.setFreeOnly(false);
    }
    navigation.setParams({ roomId: undefined, personId: undefined });
  });

  useEffect(() => {
    if (roomId || personId) follow();
  }, [roomId, personId]);
}
