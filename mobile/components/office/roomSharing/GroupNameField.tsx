import type { SharingMarks } from '@crew-travel/contract/rooms/sharing';
import type { ReactElement } from 'react';
import { Chip, Cluster, TextField } from '@/components/core';

interface Props {
  marks: readonly SharingMarks[];
  value: string;
  error?: string;
  onChangeText: (name: string) => void;
}

/** A sharing group's name, with the groups in use one tap away. */
export function GroupNameField({ marks, ...field }: Props): ReactElement {
  const names = [...new Set(marks.map(({ sharingGroup }) => sharingGroup).filter(Boolean))].sort();
  return (
    <>
      <TextField label="Sharing group" hint="Any two people in a group may be put in one room." {...field} />
      {names.length > 0 && (
        <Cluster>
          {names.map((name) => (
            <Chip
              key={name}
              label={name}
              selected={name === field.value}
              onPress={() => field.onChangeText(name === field.value ? '' : name)}
            />
          ))}
        </Cluster>
      )}
    </>
  );
}
