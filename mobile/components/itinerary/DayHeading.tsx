import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/core';
import { longDateText } from '@/lib/time/formats';
import { space, usePalette } from '@/theme';

export const DAY_HEADING_HEIGHT = 44;
/** It sticks over the list, so it must leave room for the items. */
const MOST_SCALE = 1.4;

export function DayHeading({ date, near }: { date: string; near?: string }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.heading, { backgroundColor: palette.page }]}>
      <AppText variant="card" heading={2} maxFontSizeMultiplier={MOST_SCALE} style={styles.date}>
        {longDateText(date)}
      </AppText>
      {near && (
        <AppText variant="label" maxFontSizeMultiplier={MOST_SCALE}>
          {near}
        </AppText>
      )}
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
