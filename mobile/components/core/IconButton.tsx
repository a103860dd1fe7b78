import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { measure, radius, usePalette } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  kind?: 'well' | 'ink' | 'bare';
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, kind = 'well', disabled = false }: Props): ReactElement {
  const palette = usePalette();
  const filled = kind === 'ink' && !disabled;
  return (
    <Tappable aria-label={label} onPress={onPress} disabled={disabled} style={styles.target}>
      <View
        style={[styles.circle, kind !== 'bare' && { backgroundColor: filled ? palette.ink : palette.well }]}
      >
        <Icon name={icon} tone={disabled ? 'edge' : filled ? 'onInk' : 'ink'} />
      </View>
    </Tappable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  target: { ...centred, width: measure.touch, height: measure.touch, borderRadius: radius.round },
  circle: { ...centred, width: 36, height: 36, borderRadius: radius.round },
});
