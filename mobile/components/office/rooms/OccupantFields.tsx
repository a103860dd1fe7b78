import type { Occupancy, PlanRoom } from '@crew-travel/contract/plan/plan';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Divider, IconButton, Initials, ToolButton } from '@/components/core';
import { DateField } from '@/components/core/DateField';
import { FieldPair } from '@/components/office/fields/FieldPair';
import type { CheckedForm } from '@/hooks/useCheckedForm';
import type { RoomingEditor } from '@/hooks/rooms/useRoomingEditor';
import type { RoomValues } from '@/lib/rooms/roomForms';
import { space } from '@/theme';
import { GuestPicker } from './GuestPicker';

interface Props {
  room: PlanRoom;
  form: CheckedForm<RoomValues>;
  editor: RoomingEditor;
}

/** A room's guests, each with dates of their own. */
export function OccupantFields({ room, form, editor }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const { occupants } = form.values;
  const replace = (index: number, ...next: Occupancy[]): void =>
    form.change({ occupants: occupants.flatMap((own, at) => (at === index ? next : [own])) });

  return (
    <>
      <Divider />
      {occupants.map((own, index) => {
        const name = editor.office.nameOf(own.userId);
        const date = (edge: 'checkIn' | 'checkOut') => ({
          near: room.checkIn,
          value: own[edge],
          error: form.errors[`occupants.${index}.${edge}`],
          onChange: (value: string) => replace(index, { ...own, [edge]: value }),
        });
        return (
          <View key={`${own.userId} ${index}`} role="group" aria-label={name} style={styles.guest}>
            <View style={styles.name}>
              <Initials name={name} size={30} />
              <AppText variant="strong" style={styles.words}>
                {name}
              </AppText>
              <IconButton
                kind="bare"
                icon="person-remove"
                label={`Take ${name} out`}
                onPress={() => replace(index)}
              />
            </View>
            <FieldPair>
              <DateField label="Check-in" {...date('checkIn')} />
              <DateField label="Check-out" {...date('checkOut')} />
            </FieldPair>
          </View>
        );
      })}
      <ToolButton icon="person-add" label="Add a guest" onPress={() => setPicking(true)} />
      <Divider />
      {picking && (
        <GuestPicker
          room={{ ...room, occupants }}
          editor={editor}
          onClose={() => setPicking(false)}
          onPick={(guest) => {
            form.change({ occupants: [...occupants, guest] });
            setPicking(false);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  guest: { gap: space.sm },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
