import { controlOf, fieldsWith } from '@crew-travel/contract/plan/fields';
import type { HotelFields, PlanHotel } from '@crew-travel/contract/plan/plan';
import { HOTEL_FIELDS } from '@crew-travel/contract/plan/roomFields';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { TextField, TimeField } from '@/components/core';
import { FormDrawer } from '@/components/forms/FormDrawer';
import { FieldPair } from '@/components/office/fields/FieldPair';
import { ZoneField } from '@/components/office/fields/ZoneField';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { RoomingEditor } from '@/hooks/rooms/useRoomingEditor';
import { hotelValues, readHotel } from '@/lib/rooms/roomForms';
import { HotelRemoval } from './HotelRemoval';

const TEXTS = fieldsWith(HOTEL_FIELDS, 'control');
const ABOVE_HOURS = TEXTS.indexOf('phone') + 1;

interface Props {
  /** The hotel to edit, or else what a new one starts from. */
  hotel?: PlanHotel;
  start?: Partial<HotelFields>;
  editor: RoomingEditor;
}

export function HotelDrawer({ hotel, start, editor }: Props): ReactElement {
  // The plan as it stood on opening, so that another coordinator's change is noticed and not overwritten.
  const [plan] = useState(editor.office.plan);
  const [id] = useState(() => hotel?.id ?? randomUUID());
  const { timezone, startDate } = plan.weekend;
  const form = useCheckedForm(hotelValues(hotel ?? start ?? {}, timezone));

  const saveHotel = async (fields: HotelFields): Promise<void> => {
    const hotels = [...plan.hotels.filter((other) => other.id !== id), { ...fields, id }];
    const saved = await editor.save(
      `${hotel ? 'Changed' : 'Added'} ${fields.name}`,
      { ...plan, hotels },
      plan,
    );
    if (saved) editor.open(hotel ? null : { kind: 'block', hotelId: id });
  };
  const save = (): void => void form.submit((values) => readHotel(values, timezone), saveHotel);
  const text = (name: (typeof TEXTS)[number]): ReactElement => (
    <TextField key={name} {...controlOf(HOTEL_FIELDS[name])} {...form.text(name)} />
  );

  return (
    <FormDrawer
      title={hotel ? 'Edit hotel' : 'New hotel'}
      form={form}
      submitLabel={editor.office.drafting ? 'Add to draft' : 'Save the hotel'}
      onSubmit={save}
      onClose={() => editor.open(null)}
    >
      {TEXTS.slice(0, ABOVE_HOURS).map(text)}
      <FieldPair>
        <TimeField label={HOTEL_FIELDS.checkInFrom.label} {...form.choice('checkInFrom')} />
        <TimeField label={HOTEL_FIELDS.checkOutBy.label} {...form.choice('checkOutBy')} />
      </FieldPair>
      {TEXTS.slice(ABOVE_HOURS).map(text)}
      <ZoneField
        label="Time zone"
        hint="Change it for a hotel on the way."
        on={startDate}
        {...form.choice('zone')}
      />
      {hotel && <HotelRemoval hotel={hotel} editor={editor} />}
    </FormDrawer>
  );
}
