import type { PlanRoom } from '@crew-travel/contract/plan/plan';
import { roomName } from '@crew-travel/contract/plan/roomNights';
import { listInWords } from '@crew-travel/contract/text/counts';
import { useState, type ReactElement } from 'react';
import { ActionButton, Notice, CodeField } from '@/components/core';
import { FormDrawer } from '@/components/forms/FormDrawer';
import { FieldPair } from '@/components/office/fields/FieldPair';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { RoomingEditor } from '@/hooks/rooms/useRoomingEditor';
import { askToConfirm } from '@/lib/feedback/confirm';
import { readRoom, roomValues } from '@/lib/rooms/roomForms';
import { OccupantFields } from './OccupantFields';
import { RoomKindFields } from './RoomKindFields';

export function RoomDrawer({
  room: current,
  editor,
}: {
  room: PlanRoom;
  editor: RoomingEditor;
}): ReactElement {
  // As they stood on opening, so that another coordinator's change is noticed and not overwritten.
  const [{ plan, room }] = useState({ plan: editor.office.plan, room: current });
  const form = useCheckedForm(roomValues(room));
  const hotelName = plan.hotels.find(({ id }) => id === room.hotelId)?.name;
  const others = plan.rooms.filter(({ id }) => id !== room.id);

  const saveRooms = async (summary: string, rooms: PlanRoom[]): Promise<void> => {
    if (await editor.save(`${summary} at ${hotelName}`, { ...plan, rooms }, plan)) editor.open(null);
  };
  const save = (): void =>
    void form.submit(
      (values) => readRoom(values, room),
      (next) => saveRooms(`Changed ${roomName(next)}`, [...others, next]),
    );
  const remove = async (): Promise<void> => {
    const message = `${listInWords(room.occupants.map(({ userId }) => editor.office.nameOf(userId)))} will have no bed.`;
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
    <FormDrawer
      label={hotelName}
      title={roomName(room)}
      form={form}
      submitLabel={editor.office.drafting ? 'Add to draft' : 'Save the room'}
      onSubmit={save}
      onClose={() => editor.open(null)}
    >
      {editor.board.findingsByRoom.get(room.id)?.map(({ key, message }) => (
        <Notice key={key} tone="amber" message={message} />
      ))}
      <FieldPair>
        <CodeField
          label="Room number"
          hint={room.numberFromGuest ? 'Entered by a guest.' : undefined}
          onSubmitEditing={save}
          {...form.text('roomNumber')}
        />
        <CodeField label="Confirmation" onSubmitEditing={save} {...form.text('confirmation')} />
      </FieldPair>
      <OccupantFields room={room} form={form} editor={editor} />
      <RoomKindFields form={form} near={room.checkIn} />
      <ActionButton kind="danger" label="Remove the room" disabled={editor.busy} onPress={remove} />
    </FormDrawer>
  );
}
