import type { Trip } from '@crew-travel/contract/trip/trip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, RowGroup } from '@/components/core';
import { expectedLanding } from '@/lib/itinerary/flightBadge';
import { dotted, hotelHourText, PLACE_NAMES, routeText } from '@/lib/itinerary/itemWords';
import type { PlanLine } from '@/lib/itinerary/planLines';
import { durationText } from '@/lib/time/formats';
import { space, useTextScale } from '@/theme';

type Fact = [label: string, value: string | null | undefined | false, variant?: 'mono'];

function factsOf(line: PlanLine, names: Trip['names']): Fact[] {
  const { type, startAt, endAt, stay } = line;
  const isJourney = type === 'flight' || type === 'transfer';
  const others = line.companions.map(({ displayName }) => displayName).join(', ');
  return [
    ['Flight', line.flightIata, 'mono'],
    ['Route', routeText(line)],
    ['Terminal', line.terminal],
    ['Expected to land', expectedLanding(line), 'mono'],
    ['Seat', line.seat, 'mono'],
    ['Reference', line.bookingRef, 'mono'],
    [PLACE_NAMES[type], line.location],
    ['Room', stay?.roomNumber, 'mono'],
    ['Sharing with', stay?.roommateIds.flatMap((id) => names[id] ?? []).join(', ')],
    ['When', hotelHourText(line)],
    ['Vehicle', line.vehicle],
    ['Driver', dotted(line.driverName, line.driverPhone)],
    ['Duration', endAt && type !== 'hotel' && durationText(Date.parse(endAt) - Date.parse(startAt))],
    ['Note', line.note],
    [isJourney ? 'Also aboard' : 'With you', !stay && others],
  ];
}

export function ItemFacts({ line, names }: { line: PlanLine; names: Trip['names'] }): ReactElement | null {
  const textScale = useTextScale();
  const facts = factsOf(line, names).filter(([, value]) => value);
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
