import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { measure, space, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Note } from './Note';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  /** Keeps the label for screen readers only, as at the start of a table's row. */
  hideLabel?: boolean;
  detail?: string;
  checked: boolean | 'mixed';
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Checkbox({
  label,
  hideLabel = false,
  detail,
  checked,
  onChange,
  disabled,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      aria-label={hideLabel ? label : undefined}
      disabled={disabled}
      onPress={() => onChange(checked !== true)}
      style={[styles.row, hideLabel && styles.alone, style]}
    >
      <View
        style={[
          styles.box,
          checked
            ? { backgroundColor: palette.ink, borderColor: palette.ink }
            : { borderColor: palette.edge },
        ]}
      >
        {checked && <Icon name={checked === true ? 'checkmark' : 'remove'} size={16} tone="onInk" />}
      </View>
      {!hideLabel && (
        <View style={styles.words}>
          <AppText tone={disabled ? 'quiet' : 'ink'}>{label}</AppText>
          <Note>{detail}</Note>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: measure.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  alone: { width: measure.touch, justifyContent: 'center' },
  box: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1,
  },
  words: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
});
