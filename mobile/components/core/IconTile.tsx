import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, usePalette } from '@/theme';
import { Icon, type IconName } from './Icon';

export function IconTile({ name, size = 40 }: { name: IconName; size?: number }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: palette.well }]}>
      <Icon name={name} size={Math.round(size * 0.48)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
});
