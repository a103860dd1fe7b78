import type { ReactElement } from 'react';
import { ListRow, RowGroup, Drawer } from '@/components/core';
import { MarksDrawer } from '@/components/office/roomSharing/MarksDrawer';
import type { RoomingEditor } from '@/hooks/rooms/useRoomingEditor';
import { AddHotelDrawer } from './AddHotelDrawer';
import { BlockDrawer } from './BlockDrawer';
import { FillDrawer } from './FillDrawer';
import { GuestPicker } from './GuestPicker';
import { HotelDrawer } from './HotelDrawer';
import { RoomDrawer } from './RoomDrawer';
import { useRoomingTools } from './useRoomingTools';

/** Whichever drawer is open over the board. */
export function RoomingPanels({ editor }: { editor: RoomingEditor }): ReactElement | null {
  const tools = useRoomingTools(editor);
  const { panel, office, marks } = editor;
  const close = (): void => editor.open(null);
  if (!panel) return null;

  if ('hotelId' in panel) {
    const hotel = office.plan.hotels.find(({ id }) => id === panel.hotelId);
    if (!hotel) return null;
    return panel.kind === 'block' ? (
      <BlockDrawer hotel={hotel} editor={editor} />
    ) : (
      <HotelDrawer hotel={hotel} editor={editor} />
    );
  }
  if ('roomId' in panel) {
    const room = office.plan.rooms.find(({ id }) => id === panel.roomId);
    if (!room) return null;
    if (panel.kind === 'room') return <RoomDrawer key={room.id} room={room} editor={editor} />;
    return (
      <GuestPicker
        room={room}
        editor={editor}
        onClose={close}
        onPick={async (guest) => (await editor.move({ ...guest, roomId: null }, room.id)) && close()}
      />
    );
  }
  if (panel.kind === 'marks') {
    return <MarksDrawer userId={panel.userId} people={office.people} marks={marks} onClose={close} />;
  }
  if (panel.kind === 'fill') return <FillDrawer editor={editor} />;
  if (panel.kind === 'addHotel') return <AddHotelDrawer editor={editor} />;
  return (
    <Drawer open title="Room tools" onClose={close}>
      <RowGroup>
        {tools.map(({ label, ...tool }) => (
          <ListRow key={label} title={label} {...tool} />
        ))}
      </RowGroup>
    </Drawer>
  );
}
