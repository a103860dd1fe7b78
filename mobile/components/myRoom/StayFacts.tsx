import { offsetLabel } from '@crew-travel/contract/time/time';
import type { Stay } from '@crew-travel/contract/trip/trip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, RowGroup } from '@/components/core';
import { dateText, hourText } from '@/lib/time/formats';
import { space } from '@/theme';

type Fact = [label: string, value: string, variant?: 'mono'];

function factsOf(stay: Stay): Fact[] {
  const hour = (date: string, word: string, clock: string): string =>
    `${dateText(date)}, ${word} ${hourText(clock)} (${offsetLabel(`${date}T12:00:00Z`, stay.zone)})`;
  return [
    ['Confirmation', stay.confirmation, 'mono'],
    ['Check-in', hour(stay.checkIn, 'from', stay.checkInFrom)],
    ['Check-out', hour(stay.checkOut, 'by', stay.checkOutBy)],
    ['Breakfast', stay.breakfast],
    ['Parking', stay.parking],
    ['Wi-Fi', stay.wifi],
    ['Phone', stay.hotelPhone, 'mono'],
  ];
}

export function StayFacts({ stay }: { stay: Stay }): ReactElement {
  return (
    <RowGroup>
      {factsOf(stay)
        .filter(([, value]) => value)
        .map(([label, value, variant]) => (
          <View key={label} accessible style={styles.fact}>
            <AppText variant="label">{label}</AppText>
            <AppText selectable variant={variant ?? 'body'}>
              {value}
            </AppText>
          </View>
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  fact: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },
});
