import { counted } from '@crew-travel/contract/text/counts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/core';
import type { Progress } from '@/hooks/api/useBookings';
import { radius, space, usePalette } from '@/theme';

export function ReadingProgress({ done, total }: Progress): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Files read"
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.progress}
    >
      <AppText variant="label">{`Reading · ${done} of ${counted(total, 'file')} done`}</AppText>
      <View style={[styles.line, { backgroundColor: palette.rule }]}>
        <View style={[styles.line, { backgroundColor: palette.ink, width: `${(100 * done) / total}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm, paddingVertical: space.xs },
  line: { height: 4, minWidth: space.md, borderRadius: radius.round },
});
