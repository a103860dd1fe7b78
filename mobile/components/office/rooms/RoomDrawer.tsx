import type { PlanRoom } from '@crew-travel/contract/plan/plan';
import { roomName } from '@crew-travel/contract/plan/roomNights';
import { useState, type ReactElement } from 'react';
import { ActionButton, Notice, Drawer, TextField } from '@/components/core';
import { FieldPair } from '@/components/office/fields/FieldPair';
import { useRoomForm } from '@/hooks/rooms/useRoomForm';
import type { RoomingDesk } from '@/hooks/rooms/useRoomingDesk';
import { askToConfirm } from '@/lib/feedback/confirm';
import { readRoom, roomValues } from '@/lib/rooms/roomForms';
import { OccupantFields } from './OccupantFields';
import { RoomKindFields } from './RoomKindFields';
import { SaveFooter } from './SaveFooter';

const CODE = { mono: true, autoCapitalize: 'characters', autoCorrect: false } as const;

export function RoomDrawer({ room: current, desk }: { room: PlanRoom; desk: RoomingDesk }): ReactElement {
  // As they stood on opening, so that another coordinator's change is noticed and not overwritten.
  const [{ plan, room }] = useState({ plan: desk.office.plan, room: current });
  const form = useRoomForm(roomValues(room), () => desk.open(null));
  const hotelName = plan.hotels.find(({ id }) => id === room.hotelId)?.name;
  const others = plan.rooms.filter(({ id }) => id !== room.id);

  const saveRooms = async (summary: string, rooms: PlanRoom[]): Promise<void> => {
    if (await desk.save(`${summary} at ${hotelName}`, { ...plan, rooms }, plan)) desk.open(null);
  };
  const save = async (): Promise<void> => {
    const next = form.attempt((values) => readRoom(values, room));
    if (next) await saveRooms(`Changed ${roomName(next)}`, [...others, next]);
  };
  const remove = async (): Promise<void> => {
    const message = `${room.occupants.map(({ userId }) => desk.office.nameOf(userId)).join(' and ')} will have no bed.`;
    const question = {
      title: `Remove ${roomName(room)}?`,
      message,
      confirmLabel: 'Remove',
      destructive: true,
    };
    if (room.occupants.length === 0 || (await askToConfirm(question)))
      await saveRooms(`Removed ${roomName(room)}`, others);
  };

  return (
    <Drawer
      open
      label={hotelName}
      title={roomName(room)}
      onClose={form.dismiss}
      footer={<SaveFooter label="Save the room" errors={form.errors} desk={desk} onSave={save} />}
    >
      {desk.board.findingsByRoom.get(room.id)?.map(({ key, message }) => (
        <Notice key={key} tone="amber" message={message} />
      ))}
      <FieldPair>
        <TextField
          {...CODE}
          label="Room number"
          hint={room.numberFromGuest ? 'Entered by a guest.' : undefined}
          onSubmitEditing={save}
          {...form.text('roomNumber')}
        />
        <TextField {...CODE} label="Confirmation" onSubmitEditing={save} {...form.text('confirmation')} />
      </FieldPair>
      <OccupantFields room={room} form={form} desk={desk} />
      <RoomKindFields form={form} near={room.checkIn} />
      <ActionButton kind="danger" label="Remove the room" disabled={desk.busy} onPress={remove} />
    </Drawer>
  );
}
