import type { Ticket } from '@crew-travel/contract/plan/plan';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, CodeField } from '@/components/core';
import { space } from '@/theme';

interface Props extends Ticket {
  name: string;
  onChange: (ticket: Ticket) => void;
}

export function TicketRow({ name, userId, seat, bookingRef, onChange }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="note" style={styles.name}>
        {name}
      </AppText>
      <CodeField
        hideLabel
        label={`Seat for ${name}`}
        placeholder="Seat"
        maxLength={10}
        value={seat}
        style={styles.seat}
        onChangeText={(typed) => onChange({ userId, bookingRef, seat: typed })}
      />
      <CodeField
        hideLabel
        label={`Reference for ${name}`}
        placeholder="Reference"
        maxLength={40}
        value={bookingRef}
        style={styles.reference}
        onChangeText={(typed) => onChange({ userId, seat, bookingRef: typed })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 6 },
  seat: { flex: 3.4 },
  reference: { flex: 6 },
});
