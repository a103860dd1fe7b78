import type { ReactElement } from 'react';
import { ActionButton, Cluster, FieldShell, SearchField, Drawer } from '@/components/core';
import { PeopleField } from '@/components/office/fields/PeopleField';
import type { BoardActions, BoardState } from '@/hooks/board/useBoardState';
import type { OfficeView } from '@/lib/office/officeView';
import { DayChoice } from './DayChoice';
import { FilterChips } from './FilterChips';

interface Props {
  office: OfficeView;
  state: BoardState;
  actions: BoardActions;
}

export function BoardFilters({ office, state: { view, filter }, actions }: Props): ReactElement {
  const close = (): void => actions.open(null);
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
      <DayChoice plan={office.plan} day={filter.day} onChange={(day) => actions.filterBy({ day })} />
      <FieldShell label="Only">
        <Cluster>
          <FilterChips view={view} filter={filter} actions={actions} />
        </Cluster>
      </FieldShell>
    </Drawer>
  );
}
