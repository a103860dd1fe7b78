import { fieldsWith, labelOf } from '@crew-travel/contract/plan/fields';
import { ENTRY_FIELDS } from '@crew-travel/contract/trip/entryFields';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, RowGroup } from '@/components/core';
import { hotelHourText } from '@/lib/itinerary/itemWords';
import type { PlanLine } from '@/lib/itinerary/planLines';
import { space, useTextScale } from '@/theme';

type Fact = [label: string, value: string | null | undefined | false, variant?: 'mono'];

const PLACED = ['title', 'flightIata', 'terminal', 'location', 'driverName', 'driverPhone', 'note'];
/** Any other text that crew may see gets a row of its own. */
const OTHER_TEXTS = fieldsWith(ENTRY_FIELDS, 'control').filter((name) => !PLACED.includes(name));

function factsOf(line: PlanLine): Fact[] {
  const { type, stay } = line;
  const text = (name: (typeof OTHER_TEXTS)[number], variant?: 'mono'): Fact => [
    labelOf(ENTRY_FIELDS[name], type),
    line[name],
    variant,
  ];
  return [
    text('flightIata', 'mono'),
    text('terminal'),
    ['Seat', line.seat, 'mono'],
    ['Reference', line.bookingRef, 'mono'],
    text('location'),
    ['Room', stay?.roomNumber, 'mono'],
    ['When', hotelHourText(line)],
    ...OTHER_TEXTS.map((name) => text(name)),
    ['Driver', dotted(line.driverName, line.driverPhone)],
    text('note'),
  ];
}

export function ItemFacts({ line }: { line: PlanLine }): ReactElement | null {
  const textScale = useTextScale();
  const facts = factsOf(line).filter(([, value]) => value);
  if (facts.length === 0) return null;
  return (
    <RowGroup>
      {facts.map(([label, value, variant]) => (
        <View key={label} accessible style={styles.fact}>
          <AppText variant="note" tone="quiet" style={[styles.label, { flexBasis: 64 * textScale }]}>
            {label}
          </AppText>
          <AppText
            selectable
            variant={variant ?? 'body'}
            style={[styles.value, { flexBasis: 150 * textScale }]}
          >
            {value}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  label: { flexGrow: 1 },
  value: { flexGrow: 2, flexShrink: 1 },
});
