import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { RoomingEditor } from './useRoomingEditor';

/** What the plan check asks the board to open: a room, or a person. */
export type RoomingLink = { roomId?: string; personId?: string };

export function useRoomingLink({ roomId, personId }: RoomingLink, editor: RoomingEditor): void {
  const navigation = useNavigation<NavigationProp<{ OfficeRooms: RoomingLink }, 'OfficeRooms'>>();

  const follow = useEffectEvent(() => {
    const want = editor.waiting.find(({ userId }) => userId === personId);
    if (roomId) editor.open({ kind: 'room', roomId });
    else if (want) editor.hold({ ...want, roomId: null });
    else if (personId) {
      editor.setSearch(editor.office.nameOf(personId));
      editor.setFreeOnly(false);
    }
    navigation.setParams({ roomId: undefined, personId: undefined });
  });

  useEffect(() => {
    if (roomId || personId) follow();
  }, [roomId, personId]);
}
