import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/core';
import { space, usePalette } from '@/theme';
import { DAY_HEADING_HEIGHT } from './DayHeading';

/** What lies between two items of a day: the time between them, or the line where the past ends. */
export function GapLine({ gap, isNow }: { gap: string; isNow: boolean }): ReactElement {
  const palette = usePalette();
  if (isNow) {
    return (
      <View style={styles.now}>
        <AppText variant="label" tone="ink">
          Now
        </AppText>
        <View style={[styles.rule, { backgroundColor: palette.ink }]} />
      </View>
    );
  }
  return (
    <View style={styles.gap}>
      <View style={[styles.thread, { backgroundColor: palette.rule }]} />
      {gap ? (
        <AppText variant="monoNote" tone="quiet" style={styles.words}>
          {gap}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as the sticky heading, which covers exactly this when the list opens here.
  now: { minHeight: DAY_HEADING_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  rule: { flex: 1, height: 1 },
  gap: { minHeight: 10, flexDirection: 'row', gap: space.md, paddingLeft: 48 },
  thread: { width: 2 },
  words: { flex: 1, paddingVertical: 6 },
});
