import { isSameGuest, type Guest } from '@crew-travel/contract/rooms/roomMoves';
import { roomName } from '@crew-travel/contract/plan/roomNights';
import type { ReactElement } from 'react';
import { ActionButton, Chip } from '@/components/core';
import { InHand } from '@/components/office/placing/InHand';
import type { RoomingEditor } from '@/hooks/rooms/useRoomingEditor';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { nightsText } from '@/lib/rooms/nightWords';
import { FreeBedsChip } from './FreeBedsChip';

/** Says who is in hand and what a tap will do, with what else can be done for them. */
export function HeldBar({ guest, editor }: { guest: Guest; editor: RoomingEditor }): ReactElement {
  const wide = useIsWide();
  const { office, busy } = editor;
  const { roomId, userId } = guest;
  const besideRoomId = editor.waiting.find((want) => !roomId && isSameGuest(want, guest))?.besideRoomId;
  const beside = office.plan.rooms.find(({ id }) => id === besideRoomId);

  return (
    <InHand
      name={office.nameOf(userId)}
      detail={nightsText(guest)}
      prompt="Choose a room, or a guest to swap with."
      onPutDown={() => editor.hold(null)}
    >
      {beside && (
        <ActionButton
          compact
          busy={busy}
          label={`Keep in ${roomName(beside)}`}
          onPress={() => editor.move(guest, beside.id)}
        />
      )}
      {roomId && <Chip label="Dates" onPress={() => editor.open({ kind: 'room', roomId })} />}
      {roomId && <Chip label="Take out" onPress={() => editor.move(guest, null)} />}
      {!wide && !roomId && !beside && <FreeBedsChip editor={editor} />}
      <Chip label="Sharing" onPress={() => editor.open({ kind: 'marks', userId })} />
    </InHand>
  );
}
