import type { ReactElement } from 'react';
import { ListRow, RowGroup, Sheet } from '@/components/core';
import { MarksSheet } from '@/components/sharing/MarksSheet';
import type { RoomingDesk } from '@/hooks/rooming/useRoomingDesk';
import { AddHotelSheet } from './AddHotelSheet';
import { BlockSheet } from './BlockSheet';
import { FillSheet } from './FillSheet';
import { GuestPicker } from './GuestPicker';
import { HotelSheet } from './HotelSheet';
import { RoomSheet } from './RoomSheet';
import { useRoomingTools } from './useRoomingTools';

/** Whichever sheet is open over the board. */
export function RoomingPanels({ desk }: { desk: RoomingDesk }): ReactElement | null {
  const tools = useRoomingTools(desk);
  const { panel, office, marks } = desk;
  const close = (): void => desk.open(null);
  if (!panel) return null;

  if ('hotelId' in panel) {
    const hotel = office.plan.hotels.find(({ id }) => id === panel.hotelId);
    if (!hotel) return null;
    return panel.kind === 'block' ? (
      <BlockSheet hotel={hotel} desk={desk} />
    ) : (
      <HotelSheet hotel={hotel} desk={desk} />
    );
  }
  if ('roomId' in panel) {
    const room = office.plan.rooms.find(({ id }) => id === panel.roomId);
    if (!room) return null;
    if (panel.kind === 'room') return <RoomSheet key={room.id} room={room} desk={desk} />;
    return (
      <GuestPicker
        room={room}
        desk={desk}
        onClose={close}
        onPick={async (guest) => (await desk.move({ ...guest, roomId: null }, room.id)) && close()}
      />
    );
  }
  if (panel.kind === 'marks') {
    return <MarksSheet userId={panel.userId} people={office.people} marks={marks} onClose={close} />;
  }
  if (panel.kind === 'fill') return <FillSheet desk={desk} />;
  if (panel.kind === 'addHotel') return <AddHotelSheet desk={desk} />;
  return (
    <Sheet open title="Room tools" onClose={close}>
      <RowGroup>
        {tools.map(({ label, ...tool }) => (
          <ListRow key={label} title={label} {...tool} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
