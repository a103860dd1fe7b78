import { absencesOf } from '@crew-travel/contract/journey/absences';
import type { ItineraryItem, Trip } from '@crew-travel/contract/trip/trip';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, StatusChip, Tappable } from '@/components/core';
import { useJourney } from '@/hooks/itinerary/useItinerary';
import { awayText } from '@/lib/trips/absenceWords';
import { summaryLines } from '@/lib/trips/summaryLines';
import { measure, radius, space, usePalette, useTextScale } from '@/theme';

interface Props {
  trip: Trip;
  /** At the card's foot. */
  children: ReactNode;
  onOpen(item: ItineraryItem): void;
}

/** Stands where Next up would, on a weekend whose turn has not come. */
export function WeekendSummary({ trip, children, onOpen }: Props): ReactElement {
  const palette = usePalette();
  const textScale = useTextScale();
  const { journey } = useJourney(trip);
  const absence = absencesOf(journey).find(({ weekends }) => weekends.includes(trip.weekend));
  const lines = summaryLines(trip, journey);

  return (
    <View testID="weekend-summary" style={[styles.card, { backgroundColor: palette.hero }]}>
      <AppText variant="card" tone="onHero" style={styles.dates}>
        {absence ? awayText(absence) : trip.weekend.name}
      </AppText>
      {lines.map(({ label, title, detail, trouble, item }) => {
        const content = (
          <>
            <AppText variant="label" tone="onHeroQuiet" style={{ width: 48 * textScale }}>
              {label}
            </AppText>
            <View style={[styles.words, { flexBasis: 140 * textScale }]}>
              <AppText variant="strong" tone="onHero">
                {title}
              </AppText>
              {detail && (
                <AppText variant="note" tone="onHeroQuiet">
                  {detail}
                </AppText>
              )}
              {trouble && <StatusChip {...trouble} />}
            </View>
          </>
        );
        return item ? (
          <Tappable key={label} style={[styles.line, styles.target]} onPress={() => onOpen(item)}>
            {content}
          </Tappable>
        ) : (
          <View key={label} style={styles.line}>
            {content}
          </View>
        );
      })}
      <View style={styles.foot}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero, paddingHorizontal: space.lg, paddingTop: space.md },
  foot: { marginTop: space.sm, marginHorizontal: -space.lg },
  dates: { paddingVertical: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
    paddingVertical: space.xs,
  },
  target: { minHeight: measure.touch },
  words: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
});
