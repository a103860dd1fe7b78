import type { PlanHotel } from '@crew-travel/contract/plan/plan';
import { peopleNamedIn } from '@crew-travel/contract/plan/planRecords';
import { counted, countedPeople } from '@crew-travel/contract/text/counts';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/core';
import type { RoomingEditor } from '@/hooks/rooms/useRoomingEditor';
import { askToConfirm } from '@/lib/feedback/confirm';

export function HotelRemoval({ hotel, editor }: { hotel: PlanHotel; editor: RoomingEditor }): ReactElement {
  const { plan } = editor.office;
  const own = plan.rooms.filter(({ hotelId }) => hotelId === hotel.id);
  const empty = new Set(own.filter(({ occupants }) => occupants.length === 0));
  const emptyRooms = counted(empty.size, 'empty room');

  const release = (): Promise<boolean> =>
    editor.save(`Released ${emptyRooms} at ${hotel.name}`, {
      ...plan,
      rooms: plan.rooms.filter((room) => !empty.has(room)),
    });

  const remove = async (): Promise<void> => {
    const guests = countedPeople(new Set(own.flatMap(peopleNamedIn)).size);
    const message = `This removes ${counted(own.length, 'room')}, with the beds of ${guests}.`;
    const question = { title: `Remove ${hotel.name}?`, message, confirmLabel: 'Remove', destructive: true };
    if (own.length > 0 && !(await askToConfirm(question))) return;
    const hotels = plan.hotels.filter(({ id }) => id !== hotel.id);
    const rooms = plan.rooms.filter(({ hotelId }) => hotelId !== hotel.id);
    if (await editor.save(`Removed ${hotel.name}`, { ...plan, hotels, rooms })) editor.open(null);
  };

  return (
    <>
      {empty.size > 0 && (
        <ActionButton
          kind="secondary"
          label={`Release ${emptyRooms}`}
          disabled={editor.busy}
          onPress={release}
        />
      )}
      <ActionButton kind="danger" label="Remove the hotel" disabled={editor.busy} onPress={remove} />
    </>
  );
}
