import type { PlanHotel } from '@crew-travel/contract/plan/plan';
import { useState, type ReactElement } from 'react';
import { Drawer, TextField } from '@/components/core';
import { useRoomForm } from '@/hooks/rooms/useRoomForm';
import type { RoomingDesk } from '@/hooks/rooms/useRoomingDesk';
import { useStableIds } from '@/hooks/useStableIds';
import { counted } from '@/lib/office/counted';
import { blockValues, readBlock } from '@/lib/rooms/roomForms';
import { RoomKindFields } from './RoomKindFields';
import { SaveFooter } from './SaveFooter';

export function BlockDrawer({ hotel, desk }: { hotel: PlanHotel; desk: RoomingDesk }): ReactElement {
  // As it stood on opening, so that a second try after a lost answer makes the same rooms.
  const [plan] = useState(desk.office.plan);
  const form = useRoomForm(blockValues(plan, desk.waiting), () => desk.open(null));
  const idFor = useStableIds();

  const save = async (): Promise<void> => {
    const block = form.attempt((values) => readBlock(values, plan, hotel.id));
    if (!block) return;

    const added = block.map((room, index) => ({ ...room, id: idFor(index) }));
    const summary = `Added ${counted(added.length, 'room')} at ${hotel.name}`;
    if (await desk.save(summary, { ...plan, rooms: [...plan.rooms, ...added] }, plan)) desk.open(null);
  };

  return (
    <Drawer
      open
      label={hotel.name}
      title="Add a block of rooms"
      onClose={form.dismiss}
      footer={<SaveFooter label="Add the rooms" errors={form.errors} desk={desk} onSave={save} />}
    >
      <TextField
        mono
        autoFocus
        label="How many rooms"
        hint="Their numbers can follow, from the hotel or from the guests."
        inputMode="numeric"
        onSubmitEditing={save}
        {...form.text('count')}
      />
      <RoomKindFields form={form} near={plan.weekend.startDate} />
    </Drawer>
  );
}
