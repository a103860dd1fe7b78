import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '@/components/core';
import type { Gap } from '@/lib/itinerary/timeline';
import { space, usePalette } from '@/theme';

const ICONS = { connection: 'walk', rest: 'moon' } as const;

/** A band across a day's card: the time to connect, or a night's rest. */
export function GapLine({ gap: { kind, text, isTight } }: { gap: Gap }): ReactElement {
  const palette = usePalette();
  const tone = isTight ? 'ink' : 'quiet';
  return (
    <View style={[styles.gap, { backgroundColor: isTight ? palette.amberWash : palette.well }]}>
      <Icon name={ICONS[kind]} size={14} tone={tone} />
      <AppText variant={isTight ? 'noteStrong' : 'note'} tone={tone} style={styles.words}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  gap: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: 5,
  },
  words: { flex: 1 },
});
