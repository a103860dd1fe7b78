import type { ReactElement } from 'react';
import { ActionButton, Cluster, FieldShell, SearchField, Drawer } from '@/components/core';
import { PeopleField } from '@/components/office/fields/PeopleField';
import type { Board } from '@/hooks/board/useBoard';
import { DayChoice } from './DayChoice';
import { FilterChips } from './FilterChips';

export function BoardFilters({ board }: { board: Board }): ReactElement {
  const { office, filter, actions, close } = board;
  return (
    <Drawer
      open
      title="Search and filter"
      onClose={close}
      footer={<ActionButton label="Show" onPress={close} />}
    >
      <SearchField
        label="Search the board"
        value={filter.search}
        onChangeText={(search) => actions.filterBy({ search })}
        onSubmitEditing={close}
      />
      <PeopleField
        label="Person or group"
        people={office.people}
        partyIds={office.partyIds}
        items={office.plan.items}
        value={filter.personIds}
        onChange={(personIds) => actions.filterBy({ personIds })}
      />
      <DayChoice board={board} />
      <FieldShell label="Only">
        <Cluster>
          <FilterChips board={board} />
        </Cluster>
      </FieldShell>
    </Drawer>
  );
}
