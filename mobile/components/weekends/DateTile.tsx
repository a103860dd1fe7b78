import { monthInWords } from '@crew-travel/contract/time/dateWords';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/core';
import { radius, space, usePalette } from '@/theme';

/** Hidden from screen readers, since the row beside it gives the dates in full. */
export function DateTile({ date, quiet = false }: { date: string; quiet?: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: palette.well }]}>
      <AppText variant="label">{monthInWords(date)}</AppText>
      <AppText variant="figure" tone={quiet ? 'quiet' : 'ink'}>
        {date.slice(8)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 54,
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.tile,
  },
});
