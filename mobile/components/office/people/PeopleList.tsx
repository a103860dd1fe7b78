import type { Person } from '@crew-travel/contract/people/people';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Chip, StatusChip } from '@/components/core';
import { ChipStrip } from '@/components/office/tables/ChipStrip';
import type { Column } from '@/components/office/tables/DeskRow';
import { DeskTable } from '@/components/office/tables/DeskTable';
import { DeskTools } from '@/components/office/tables/DeskTools';
import { useSearch } from '@/hooks/ui/useSearch';
import { groupsOf, isOnTeam } from '@/lib/office/peopleWords';
import { PersonRow } from './PersonRow';
import { chipOf, isNotYetIn, personLabel, positionOf } from './personWords';

interface Props {
  people: Person[];
  tools: ReactNode;
  onOpen: (userId: string) => void;
}

function filtersOf(people: Person[]): { key: string; label: string; members: Person[] }[] {
  return [
    { key: 'team', label: 'Everyone', members: people.filter(isOnTeam) },
    { key: 'notIn', label: 'Not in yet', members: people.filter(isNotYetIn) },
    ...[...groupsOf(people)].map(([label, members]) => ({ key: `group ${label}`, label, members })),
    { key: 'left', label: 'Left', members: people.filter((person) => !isOnTeam(person)) },
  ].filter(({ members }) => members.length > 0);
}

const COLUMNS: Column<Person>[] = [
  { title: 'Name', look: 'name', cell: ({ displayName }) => displayName },
  { title: 'Role and groups', cell: positionOf },
  { title: 'Email', look: 'quiet', cell: ({ email }) => email },
  { title: 'Phone', look: 'code', width: 150, cell: ({ phone }) => phone },
  { title: 'Account', width: 120, cell: (person) => <StatusChip {...chipOf(person)} /> },
];

export function PeopleList({ people, tools, onOpen }: Props): ReactElement {
  const [filterKey, setFilterKey] = useState('team');
  const filters = filtersOf(people);
  const filter = filters.find(({ key }) => key === filterKey) ?? filters[0];
  const search = useSearch(filter?.members ?? [], ({ displayName, email, groups }) => [
    displayName,
    email,
    ...groups,
  ]);

  return (
    <DeskTable
      search={search}
      keyOf={({ id }) => id}
      columns={COLUMNS}
      onOpen={({ id }) => onOpen(id)}
      labelOf={personLabel}
      phoneRow={(person) => <PersonRow person={person} onPress={() => onOpen(person.id)} />}
      tools={
        <>
          <DeskTools search={search} searchLabel="Search people">
            {tools}
          </DeskTools>
          <ChipStrip>
            {filters.map(({ key, label, members }) => (
              <Chip
                key={key}
                label={`${label} · ${members.length}`}
                selected={key === filter?.key}
                onPress={() => setFilterKey(key)}
              />
            ))}
          </ChipStrip>
        </>
      }
      empty={{ icon: 'people', title: 'Nobody is in the team yet' }}
    />
  );
}
