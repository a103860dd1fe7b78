import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

/** Chips or compact buttons side by side, wrapping when they run out of room. */
export function Cluster({ tight, style, ...rest }: ViewProps & { tight?: boolean }): ReactElement {
  return <View {...rest} style={[styles.cluster, tight && styles.tight, style]} />;
}

const styles = StyleSheet.create({
  cluster: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  // A chip's target is taller than the chip, which parts the lines enough.
  tight: { rowGap: 0 },
});
