import { dateAt, daysBetween, toInstant } from '@crew-travel/contract/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/core';
import type { DayRow } from '@/lib/itinerary/timeline';
import { longDateText } from '@/lib/time/formats';
import { space, usePalette } from '@/theme';

export const DAY_HEADING_HEIGHT = 44;

const NEAR_DAYS = ['Today', 'Tomorrow'];

export function DayHeading({ day, nowMs }: { day: DayRow; nowMs: number }): ReactElement {
  const palette = usePalette();
  const near = NEAR_DAYS[daysBetween(dateAt(toInstant(nowMs), day.zone), day.date)];
  return (
    <View style={[styles.heading, { backgroundColor: palette.page }]}>
      <AppText variant="card" heading={2} style={styles.date}>
        {longDateText(day.date)}
      </AppText>
      {near && <AppText variant="label">{near}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: DAY_HEADING_HEIGHT,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: 14,
    paddingBottom: space.sm,
  },
  date: { flex: 1 },
});
