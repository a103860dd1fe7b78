import { isSameGuest, type Guest } from '@crew-travel/contract/rooms/roomMoves';
import { roomName } from '@crew-travel/contract/plan/roomNights';
import type { ReactElement } from 'react';
import { ActionButton, Chip } from '@/components/core';
import { InHand } from '@/components/office/placing/InHand';
import type { RoomingDesk } from '@/hooks/rooms/useRoomingDesk';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { nightsText } from '@/lib/rooms/nightWords';
import { FreeBedsChip } from './FreeBedsChip';

/** Says who is in hand and what a tap will do, with what else can be done for them. */
export function HeldBar({ guest, desk }: { guest: Guest; desk: RoomingDesk }): ReactElement {
  const wide = useIsWide();
  const { office, busy } = desk;
  const { roomId, userId } = guest;
  const besideRoomId = desk.waiting.find((want) => !roomId && isSameGuest(want, guest))?.besideRoomId;
  const beside = office.plan.rooms.find(({ id }) => id === besideRoomId);

  return (
    <InHand
      name={office.nameOf(userId)}
      detail={nightsText(guest)}
      prompt="Choose a room, or a guest to swap with."
      onPutDown={() => desk.hold(null)}
    >
      {beside && (
        <ActionButton
          compact
          busy={busy}
          label={`Keep in ${roomName(beside)}`}
          onPress={() => desk.move(guest, beside.id)}
        />
      )}
      {roomId && <Chip label="Dates" onPress={() => desk.open({ kind: 'room', roomId })} />}
      {roomId && <Chip label="Take out" onPress={() => desk.move(guest, null)} />}
      {!wide && !roomId && !beside && <FreeBedsChip desk={desk} />}
      <Chip label="Sharing" onPress={() => desk.open({ kind: 'marks', userId })} />
    </InHand>
  );
}
