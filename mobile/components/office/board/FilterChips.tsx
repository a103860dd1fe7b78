import type { ReactElement } from 'react';
import { Chip } from '@/components/core';
import { TYPE_CHOICES } from '@/components/office/fields/typeChoices';
import type { Board } from '@/hooks/board/useBoard';

export function FilterChips({ board }: { board: Board }): ReactElement {
  const { view, filter, actions } = board;
  const { types, gapsOnly } = filter;
  return (
    <>
      {TYPE_CHOICES.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          selected={types.includes(value)}
          onPress={() =>
            actions.filterBy({
              types: types.includes(value) ? types.filter((type) => type !== value) : [...types, value],
            })
          }
        />
      ))}
      <Chip
        label={view === 'days' ? 'Office only' : 'Nothing planned'}
        selected={gapsOnly}
        onPress={() => actions.filterBy({ gapsOnly: !gapsOnly })}
      />
    </>
  );
}
