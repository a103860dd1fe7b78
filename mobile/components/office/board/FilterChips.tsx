import type { ReactElement } from 'react';
import { Chip } from '@/components/core';
import { TYPE_CHOICES } from '@/components/office/fields/typeChoices';
import type { BoardActions, BoardView } from '@/hooks/board/useBoardState';
import type { BoardFilter } from '@/lib/board/boardRows';

interface Props {
  view: BoardView;
  filter: BoardFilter;
  actions: BoardActions;
}

export function FilterChips({ view, filter: { types, gapsOnly }, actions }: Props): ReactElement {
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
