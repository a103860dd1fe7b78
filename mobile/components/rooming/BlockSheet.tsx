import type { PlanHotel } from '@crew-travel/contract/plan';
import { randomUUID } from 'expo-crypto';
import { useRef, type ReactElement } from 'react';
import { Sheet, TextField } from '@/components/core';
import { useRoomForm } from '@/hooks/rooming/useRoomForm';
import type { RoomingDesk } from '@/hooks/rooming/useRoomingDesk';
import { counted } from '@/lib/office/counted';
import { blockValues, readBlock } from '@/lib/rooms/roomForms';
import { RoomKindFields } from './RoomKindFields';
import { SaveFooter } from './SaveFooter';

export function BlockSheet({ hotel, desk }: { hotel: PlanHotel; desk: RoomingDesk }): ReactElement {
  const { plan } = desk.office;
  const form = useRoomForm(blockValues(plan, desk.waiting), () => desk.open(null));
  // Kept across tries, so that saving again after a lost answer does not add the block twice.
  const ids = useRef<string[]>([]);

  const save = async (): Promise<void> => {
    const block = form.attempt((values) => readBlock(values, plan, hotel.id));
    if (!block) return;
    while (ids.current.length < block.length) ids.current.push(randomUUID());
    const added = block.map((room, index) => ({ ...room, id: ids.current[index] ?? '' }));
    const summary = `Added ${counted(added.length, 'room')} at ${hotel.name}`;
    if (await desk.save(summary, { ...plan, rooms: [...plan.rooms, ...added] })) desk.open(null);
  };

  return (
    <Sheet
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
    </Sheet>
  );
}
