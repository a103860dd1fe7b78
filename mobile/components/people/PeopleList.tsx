import { matchesSearch } from '@crew-travel/contract/names';
import type { Person } from '@crew-travel/contract/people';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Cluster, EmptyState, SearchField } from '@/components/core';
import { useIsWide } from '@/hooks/useIsWide';
import { groupsOf, isOnTeam } from '@/lib/office/peopleWords';
import { space } from '@/theme';
import { PersonRow } from './PersonRow';
import { isNotYetIn } from './personWords';

interface Props {
  people: Person[];
  tools: ReactNode;
  onOpen: (userId: string) => void;
}

function shelvesOf(people: Person[]): { key: string; label: string; members: Person[] }[] {
  return [
    { key: 'team', label: 'Everyone', members: people.filter(isOnTeam) },
    { key: 'notIn', label: 'Not in yet', members: people.filter(isNotYetIn) },
    ...[...groupsOf(people)].map(([label, members]) => ({ key: `group ${label}`, label, members })),
    { key: 'left', label: 'Left', members: people.filter((person) => !isOnTeam(person)) },
  ].filter(({ members }) => members.length > 0);
}

export function PeopleList({ people, tools, onOpen }: Props): ReactElement {
  const wide = useIsWide();
  const [search, setSearch] = useState('');
  const [shelfKey, setShelfKey] = useState('team');
  const shelves = shelvesOf(people);
  const shelf = shelves.find(({ key }) => key === shelfKey) ?? shelves[0];
  const shown = (shelf?.members ?? []).filter(({ displayName, email, groups }) =>
    matchesSearch([displayName, email, ...groups].join(' '), search),
  );

  return (
    <FlashList
      data={shown}
      extraData={wide}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PersonRow person={item} wide={wide} onPress={onOpen} />}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.head}>
          {tools}
          <SearchField label="Search people" value={search} onChangeText={setSearch} />
          <Cluster>
            {shelves.map(({ key, label, members }) => (
              <Chip
                key={key}
                label={`${label} ${members.length}`}
                selected={key === shelf?.key}
                onPress={() => setShelfKey(key)}
              />
            ))}
          </Cluster>
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon="search" title="Nobody matches" message="Try part of a name, an email or a group." />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.xl },
  head: { gap: space.md, paddingBottom: space.md },
});
