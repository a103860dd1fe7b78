import type { ReactElement } from 'react';
import { Chip, Cluster, TextField } from '@/components/core';
import { DateField } from '@/components/core/DateField';
import { FieldPair } from '@/components/office/fields/FieldPair';
import type { CheckedForm } from '@/hooks/useCheckedForm';
import { ROOM_TYPES, type RoomKindValues } from '@/lib/rooms/roomForms';

interface Props {
  form: Pick<CheckedForm<RoomKindValues>, 'values' | 'text' | 'choice'> & {
    change(part: Partial<RoomKindValues>): void;
  };
  near: string;
}

/** The type, the beds and the nights held, which a block and a single room both have. */
export function RoomKindFields({ form, near }: Props): ReactElement {
  return (
    <>
      <Cluster role="radiogroup" aria-label="Usual types">
        {ROOM_TYPES.map((type) => (
          <Chip
            key={type.roomType}
            role="radio"
            label={type.roomType}
            selected={form.values.roomType === type.roomType}
            onPress={() => form.change(type)}
          />
        ))}
      </Cluster>
      <FieldPair ratio={2}>
        <TextField label="Type" {...form.text('roomType')} />
        <TextField label="Beds" mono inputMode="numeric" {...form.text('beds')} />
      </FieldPair>
      <FieldPair>
        <DateField label="Held from" near={near} {...form.choice('checkIn')} />
        <DateField label="Held until" near={near} {...form.choice('checkOut')} />
      </FieldPair>
    </>
  );
}
