import type { PlanHotel, RoomFields } from '@crew-travel/contract/plan/plan';
import { counted } from '@crew-travel/contract/text/counts';
import { useState, type ReactElement } from 'react';
import { TextField } from '@/components/core';
import { FormDrawer } from '@/components/forms/FormDrawer';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { RoomingEditor } from '@/hooks/rooms/useRoomingEditor';
import { useStableIds } from '@/hooks/useStableIds';
import { blockValues, readBlock } from '@/lib/rooms/roomForms';
import { RoomKindFields } from './RoomKindFields';

export function BlockDrawer({ hotel, editor }: { hotel: PlanHotel; editor: RoomingEditor }): ReactElement {
  // As it stood on opening, so that a second try after a lost answer makes the same rooms.
  const [plan] = useState(editor.office.plan);
  const form = useCheckedForm(blockValues(plan, editor.waiting));
  const idFor = useStableIds();

  const add = async (block: RoomFields[]): Promise<void> => {
    const added = block.map((room, index) => ({ ...room, id: idFor(index) }));
    const summary = `Added ${counted(added.length, 'room')} at ${hotel.name}`;
    if (await editor.save(summary, { ...plan, rooms: [...plan.rooms, ...added] }, plan)) editor.open(null);
  };
  const save = (): void => void form.submit((values) => readBlock(values, plan, hotel.id), add);

  return (
    <FormDrawer
      label={hotel.name}
      title="Add a block of rooms"
      form={form}
      submitLabel={editor.office.drafting ? 'Add to draft' : 'Add the rooms'}
      onSubmit={save}
      onClose={() => editor.open(null)}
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
    </FormDrawer>
  );
}
