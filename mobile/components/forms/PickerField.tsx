import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, FieldShell, Icon, Tappable, type FieldWords, type IconName } from '@/components/core';
import { radius, space, usePalette } from '@/theme';

interface Props extends FieldWords {
  /** What is chosen, in words; empty shows the placeholder. */
  shown: string;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({ label, shown, placeholder, icon, onPress, error, hint }: Props): ReactElement {
  const palette = usePalette();
  return (
    <FieldShell label={label} error={error} hint={hint}>
      <Tappable
        feedback="wash"
        aria-label={`${label}: ${shown || placeholder}`}
        onPress={onPress}
        style={[
          styles.box,
          { backgroundColor: palette.card, borderColor: error ? palette.red : palette.edge },
        ]}
      >
        <Icon name={icon} tone="quiet" />
        <AppText tone={shown ? 'ink' : 'quiet'} style={styles.words}>
          {shown || placeholder}
        </AppText>
        <Icon name="chevron-down" size={16} tone="quiet" />
      </Tappable>
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
  words: { flex: 1 },
});
