import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/core';
import { radius, space, usePalette } from '@/theme';

/** A line across the thread: a new day or, in amber, where the unread messages begin. */
export function ThreadMark({ label, amber = false }: { label: string; amber?: boolean }): ReactElement {
  const palette = usePalette();
  const line = [styles.line, { backgroundColor: amber ? palette.amber : palette.rule }];
  return (
    <View style={styles.mark}>
      <View style={line} />
      <View style={[styles.label, amber && { backgroundColor: palette.amber }]}>
        <AppText variant="label" tone={amber ? 'onAmber' : 'quiet'}>
          {label}
        </AppText>
      </View>
      <View style={line} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', paddingBottom: space.md },
  line: { flex: 1, height: 1 },
  label: { flexShrink: 1, paddingHorizontal: space.md, paddingVertical: 3, borderRadius: radius.round },
});
