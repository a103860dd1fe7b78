import type { HotelFields, PlanHotel } from '@crew-travel/contract/plan/plan';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { TextField, TimeField } from '@/components/core';
import { FormDrawer } from '@/components/forms/FormDrawer';
import { FieldPair } from '@/components/office/fields/FieldPair';
import { ZoneField } from '@/components/office/fields/ZoneField';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { RoomingDesk } from '@/hooks/rooms/useRoomingDesk';
import { hotelValues, readHotel } from '@/lib/rooms/roomForms';
import { HotelRemoval } from './HotelRemoval';

interface Props {
  /** The hotel to edit, or else what a new one starts from. */
  hotel?: PlanHotel;
  start?: Partial<HotelFields>;
  desk: RoomingDesk;
}

export function HotelDrawer({ hotel, start, desk }: Props): ReactElement {
  // The plan as it stood on opening, so that another coordinator's change is noticed and not overwritten.
  const [plan] = useState(desk.office.plan);
  const [id] = useState(() => hotel?.id ?? randomUUID());
  const { timezone, startDate } = plan.weekend;
  const form = useCheckedForm(hotelValues(hotel ?? start ?? {}, timezone));

  const saveHotel = async (fields: HotelFields): Promise<void> => {
    const hotels = [...plan.hotels.filter((other) => other.id !== id), { ...fields, id }];
    const saved = await desk.save(`${hotel ? 'Changed' : 'Added'} ${fields.name}`, { ...plan, hotels }, plan);
    if (saved) desk.open(hotel ? null : { kind: 'block', hotelId: id });
  };
  const save = (): void => void form.submit((values) => readHotel(values, timezone), saveHotel);

  return (
    <FormDrawer
      title={hotel ? 'Edit hotel' : 'New hotel'}
      form={form}
      submitLabel={desk.office.drafting ? 'Add to draft' : 'Save the hotel'}
      onSubmit={save}
      onClose={() => desk.open(null)}
    >
      <TextField label="Name" autoCapitalize="words" {...form.text('name')} />
      <TextField label="Address" multiline {...form.text('address')} />
      <TextField
        label="Address in the local script"
        hint="Optional. Shown large for a taxi driver."
        multiline
        {...form.text('localAddress')}
      />
      <TextField label="Phone" mono inputMode="tel" {...form.text('phone')} />
      <FieldPair>
        <TimeField label="Check-in from" {...form.choice('checkInFrom')} />
        <TimeField label="Check-out by" {...form.choice('checkOutBy')} />
      </FieldPair>
      <TextField label="Breakfast" {...form.text('breakfast')} />
      <TextField label="Parking" {...form.text('parking')} />
      <TextField label="Wi-Fi" autoCapitalize="none" autoCorrect={false} {...form.text('wifi')} />
      <ZoneField
        label="Time zone"
        hint="Change it for a hotel on the way."
        on={startDate}
        {...form.choice('zone')}
      />
      {hotel && <HotelRemoval hotel={hotel} desk={desk} />}
    </FormDrawer>
  );
}
