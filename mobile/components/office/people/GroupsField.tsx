import { foldText } from '@crew-travel/contract/text/matching';
import { useState, type ReactElement } from 'react';
import { Chip, Cluster, FieldShell, IconButton, TextField } from '@/components/core';

interface Props {
  /** The groups that the team has already. */
  known: string[];
  value: string[];
  onChange: (groups: string[]) => void;
  error?: string;
}

export function GroupsField({ known, value, onChange, error }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const offered = [...new Set([...known, ...value])];
  const addTyped = (): void => {
    const name = typed.trim();
    const group = offered.find((existing) => foldText(existing) === foldText(name)) ?? name;
    if (group && !value.includes(group)) onChange([...value, group]);
    setTyped('');
  };
  return (
    <FieldShell
      label="Groups"
      error={error}
      hint="A way to pick people. Changing a group moves nobody in any plan."
    >
      {offered.length > 0 && (
        <Cluster>
          {offered.map((group) => (
            <Chip
              key={group}
              label={group}
              selected={value.includes(group)}
              onPress={() =>
                onChange(value.includes(group) ? value.filter((other) => other !== group) : [...value, group])
              }
            />
          ))}
        </Cluster>
      )}
      <TextField
        hideLabel
        label="New group"
        placeholder="New group, such as Mechanics"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={addTyped}
        onBlur={addTyped}
        trailing={<IconButton kind="bare" icon="add" label="Add group" onPress={addTyped} />}
      />
    </FieldShell>
  );
}
