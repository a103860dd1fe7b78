import type { HotelFields, PlanHotel } from '@crew-travel/contract/plan/plan';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Drawer, TextField, TimeField } from '@/components/core';
import { FieldPair } from '@/components/office/fields/FieldPair';
import { ZoneField } from '@/components/office/fields/ZoneField';
import { useRoomForm } from '@/hooks/rooms/useRoomForm';
import type { RoomingDesk } from '@/hooks/rooms/useRoomingDesk';
import { hotelValues, readHotel } from '@/lib/rooms/roomForms';
import { HotelRemoval } from './HotelRemoval';
import { SaveFooter } from './SaveFooter';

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
  const form = useRoomForm(hotelValues(hotel ?? start ?? {}, timezone), () => desk.open(null));

  const save = async (): Promise<void> => {
    const fields = form.attempt((values) => readHotel(values, timezone));
    if (!fields) return;
    const hotels = [...plan.hotels.filter((other) => other.id !== id), { ...fields, id }];
    const saved = await desk.save(`${hotel ? 'Changed' : 'Added'} ${fields.name}`, { ...plan, hotels }, plan);
    if (saved) desk.open(hotel ? null : { kind: 'block', hotelId: id });
  };

  return (
    <Drawer
      open
      title={hotel ? 'Edit hotel' : 'New hotel'}
      onClose={form.dismiss}
      footer={<SaveFooter label="Save the hotel" errors={form.errors} desk={desk} onSave={save} />}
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
    </Drawer>
  );
}
