import type { Person } from '@crew-travel/contract/people/people';
import { matchesSearch } from '@crew-travel/contract/text/matching';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  ActionButton,
  AppText,
  Checkbox,
  EmptyState,
  Initials,
  ListRow,
  SearchField,
  Drawer,
} from '@/components/core';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { isOnTeam, peopleDescriber } from '@/lib/office/peopleWords';
import { space } from '@/theme';
import { GroupChips } from './GroupChips';

interface Props {
  title: string;
  people: readonly Person[];
  selectedIds?: readonly string[];
  /** The owner closes the picker. */
  onDone: (userIds: string[]) => void;
  onClose: () => void;
  /** One tap picks one person. */
  single?: boolean;
  /** A line under a name, in place of the person's groups. */
  detailOf?: (person: Person) => string | undefined;
  /** Offers the weekend's party as one more group or, with `single`, even those of it who have left the team. */
  partyIds?: ReadonlySet<string>;
  doneLabel?: string;
  busy?: boolean;
}

/** Picks people by name or by group. Unticking someone after choosing a group makes an exception. */
export function PeoplePicker({
  title,
  people,
  selectedIds = [],
  onDone,
  onClose,
  single = false,
  detailOf,
  partyIds,
  doneLabel = 'Done',
  busy,
}: Props): ReactElement {
  const wide = useIsWide();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<ReadonlySet<string>>(() => new Set(selectedIds));
  const found = people.filter(
    (person) =>
      (isOnTeam(person) || selectedIds.includes(person.id) || (single && partyIds?.has(person.id))) &&
      matchesSearch([person.displayName, ...person.groups].join(' '), search),
  );

  const choose = (userIds: string[], on: boolean): void =>
    setChosen((old) => new Set(on ? [...old, ...userIds] : [...old].filter((id) => !userIds.includes(id))));

  const takeOnlyMatch = (): void => {
    const [only, another] = found;
    if (search === '' && !single) return onDone([...chosen]);
    if (!only || another) return;
    if (single) return onDone([only.id]);
    choose([only.id], !chosen.has(only.id));
    setSearch('');
  };

  const renderPerson = ({ item: person }: { item: Person }): ReactElement => {
    const detail = detailOf?.(person) ?? (isOnTeam(person) ? person.groups.join(', ') : 'Deactivated');
    return single ? (
      <ListRow
        title={person.displayName}
        detail={detail}
        leading={<Initials name={person.displayName} />}
        onPress={() => onDone([person.id])}
      />
    ) : (
      <Checkbox
        label={person.displayName}
        detail={detail}
        checked={chosen.has(person.id)}
        onChange={(on) => choose([person.id], on)}
      />
    );
  };

  return (
    <Drawer
      open
      scroll={false}
      title={title}
      onClose={onClose}
      footer={
        !single && (
          <>
            <AppText variant="note" tone="quiet" numberOfLines={2} aria-live="polite">
              {chosen.size === 0
                ? 'Nobody chosen'
                : `${chosen.size} chosen: ${peopleDescriber(people, partyIds)([...chosen])}`}
            </AppText>
            <ActionButton label={doneLabel} busy={busy} onPress={() => onDone([...chosen])} />
          </>
        )
      }
    >
      <SearchField
        label="Search people"
        autoFocus={wide}
        value={search}
        onChangeText={setSearch}
        onSubmitEditing={takeOnlyMatch}
        blurOnSubmit={false}
      />
      <FlatList
        data={found}
        extraData={chosen}
        initialNumToRender={20}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        renderItem={renderPerson}
        style={single && styles.toEdges}
        ListHeaderComponent={
          single || search !== '' ? null : (
            <GroupChips people={people} partyIds={partyIds} chosen={chosen} onChoose={choose} />
          )
        }
        ListEmptyComponent={
          <EmptyState title="Nobody found" message="Check the spelling, or add them under People." />
        }
      />
    </Drawer>
  );
}

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -space.lg },
});
