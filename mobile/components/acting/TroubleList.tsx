import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/core';
import type { TroubleNote } from '@/lib/trips/troubleNotes';
import { radius, space, usePalette } from '@/theme';

const MOST_SHOWN = 3;

/** The gravest comes first, and gives the colour. */
export function TroubleList({ troubles }: { troubles: TroubleNote[] }): ReactElement | null {
  const palette = usePalette();
  const [gravest] = troubles;
  if (!gravest) return null;
  return (
    <View style={[styles.list, { backgroundColor: palette[`${gravest.tone}Wash`] }]}>
      {troubles.slice(0, MOST_SHOWN).map(({ label, tone }, index) => (
        <AppText key={index} variant="noteStrong" tone={tone === 'red' ? 'red' : 'ink'}>
          {label}
        </AppText>
      ))}
      {troubles.length > MOST_SHOWN && (
        <AppText variant="note">And {troubles.length - MOST_SHOWN} more</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: 2,
    marginVertical: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
  },
});
