import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { measure, radius, space, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** Defaults to a checkbox where `selected` is given, and to a button elsewhere. */
  role?: 'button' | 'checkbox' | 'radio';
  accessibilityLabel?: string;
}

/** A chip that can be tapped. For one that only tells, see StatusChip. */
export function Chip({
  label,
  onPress,
  selected,
  icon,
  role = selected === undefined ? 'button' : 'checkbox',
  accessibilityLabel,
}: Props): ReactElement {
  const palette = usePalette();
  const tone = selected ? 'onInk' : 'ink';
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : selected === true}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          selected
            ? { backgroundColor: palette.ink, borderColor: palette.ink }
            : { backgroundColor: palette.card, borderColor: palette.rule },
        ]}
      >
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <AppText variant="noteStrong" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: measure.touch,
    minWidth: measure.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
