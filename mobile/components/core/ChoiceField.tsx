import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from './Chip';
import { Cluster } from './Cluster';
import { FieldShell } from './FieldShell';
import type { IconName } from './Icon';

interface Props<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  error?: string | null;
  hint?: string;
}

/** One of a few, as a row of chips under a label. */
export function ChoiceField<Value extends string>({
  label,
  options,
  value,
  onChange,
  error,
  hint,
}: Props<Value>): ReactElement {
  return (
    <FieldShell label={label} error={error} hint={hint}>
      <Cluster role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Cluster>
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
