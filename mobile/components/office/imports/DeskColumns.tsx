import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { measure, space } from '@/theme';

/** A narrow column beside the main one on a desk, and above it on a phone. */
export function DeskColumns({ side, children }: { side: ReactNode; children: ReactNode }): ReactElement {
  const wide = useIsWide();
  return (
    <View style={wide ? styles.desk : styles.stack}>
      <View style={[styles.stack, wide && styles.side]}>{side}</View>
      <View style={[styles.stack, wide && styles.main]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xl },
  stack: { gap: space.lg },
  side: { width: '36%', maxWidth: measure.sidePanel },
  main: { flex: 1 },
});
