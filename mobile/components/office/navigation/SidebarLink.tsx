import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, StatusChip, Tappable } from '@/components/core';
import { measure, radius, space, usePalette } from '@/theme';
import type { Place } from './places';
import { tooltip } from './tooltip';
import { labelWithCount } from './useWaiting';

interface Props {
  place: Place;
  look: 'tile' | 'row' | 'icon';
  count?: number;
  isCurrent: boolean;
  onPress: () => void;
}

export function SidebarLink({ place, look, count = 0, isCurrent, onPress }: Props): ReactElement {
  const palette = usePalette();
  const tone = isCurrent ? 'onInk' : 'ink';
  return (
    <Tappable
      feedback={isCurrent ? 'dim' : 'wash'}
      aria-label={labelWithCount(place, count)}
      aria-current={isCurrent ? 'page' : undefined}
      onPress={onPress}
      {...tooltip(look === 'icon' ? place.label : '')}
      style={[styles.link, styles[look], isCurrent && { backgroundColor: palette.ink }]}
    >
      <Icon name={place.icon} size={look === 'row' ? 17 : 20} tone={tone} />
      {look !== 'icon' && (
        <AppText variant="noteStrong" tone={tone} style={look === 'row' ? styles.rowLabel : styles.tileLabel}>
          {place.label}
        </AppText>
      )}
      {count > 0 && (
        <View style={look !== 'row' && styles.corner}>
          <StatusChip tone="amber" label={count > 99 ? '99+' : String(count)} />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: measure.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  tile: { gap: 2, paddingVertical: 10 },
  row: { flexDirection: 'row', gap: 10, paddingHorizontal: 10 },
  icon: { width: measure.touch },
  rowLabel: { flex: 1 },
  tileLabel: { fontSize: 12 },
  corner: { position: 'absolute', top: -2, right: -space.xs },
});
