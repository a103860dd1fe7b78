import type { ReactElement } from 'react';
import { Chip } from './Chip';
import { Cluster } from './Cluster';
import { FieldShell, type FieldWords } from './FieldShell';
import type { IconName } from './Icon';

interface Props<Value extends string> extends FieldWords {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One of a few, as a row of chips under a label. */
export function ChoiceField<Value extends string>({
  options,
  value,
  onChange,
  ...words
}: Props<Value>): ReactElement {
  return (
    <FieldShell {...words}>
      <Cluster tight role="radiogroup" aria-label={words.label}>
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
