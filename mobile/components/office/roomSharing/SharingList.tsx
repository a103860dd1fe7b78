import { byDisplayName } from '@crew-travel/contract/people/names';
import type { Person } from '@crew-travel/contract/people/people';
import type { SharingMarks } from '@crew-travel/contract/rooms/sharing';
import { sharingRules } from '@crew-travel/contract/rooms/sharingRules';
import { matchesSearch } from '@crew-travel/contract/text/matching';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, EmptyState, Initials, ListRow, Note, SearchField } from '@/components/core';
import { DESK_LIST } from '@/components/office/tables/deskList';
import { namesOf } from '@/lib/office/officeView';
import { isOnTeam } from '@/lib/office/peopleWords';
import { marksText } from '@/lib/rooms/markWords';
import { space } from '@/theme';

interface Props {
  people: readonly Person[];
  marks: readonly SharingMarks[];
  onOpen: (userId: string) => void;
}

export function SharingList({ people, marks, onOpen }: Props): ReactElement {
  const [search, setSearch] = useState('');
  const { marksOf } = sharingRules(marks);
  const nameOf = namesOf(people);
  const rows = people
    .filter(isOnTeam)
    .sort(byDisplayName)
    .map((person) => ({ person, words: marksText(marksOf(person.id), nameOf) || 'No marks' }));
  const shown = rows.filter(({ person, words }) =>
    matchesSearch([person.displayName, ...person.groups, words].join(' '), search),
  );

  return (
    <View style={styles.list}>
      <Note>
        “Fill the rooms” pairs only people who are in one sharing group, are usual roommates or have shared
        before. Only the office sees these marks.
      </Note>
      <SearchField label="Find a person or group" value={search} onChangeText={setSearch} />
      <Card flush style={styles.card}>
        <FlashList
          {...DESK_LIST}
          data={shown}
          keyExtractor={({ person }) => person.id}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <EmptyState icon="search" title="Nobody matches" message="Try another name or group." />
          }
          renderItem={({ item: { person, words } }) => (
            <ListRow
              leading={<Initials name={person.displayName} />}
              title={person.displayName}
              detail={words}
              onPress={() => onOpen(person.id)}
            />
          )}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: space.md },
  card: { flex: 1 },
});
