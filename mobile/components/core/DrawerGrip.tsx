import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, usePalette } from '@/theme';

export const GRIP_HEIGHT = 24;

export function DrawerGrip(): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.grip}>
      <View style={[styles.bar, { backgroundColor: palette.edge }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  grip: { height: GRIP_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  bar: { width: 36, height: 4, borderRadius: radius.round },
});
