import type { Person } from '@crew-travel/contract/people/people';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { matchesSearch } from '@crew-travel/contract/text/matching';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  ActionButton,
  Checkbox,
  Chip,
  Drawer,
  EmptyState,
  Initials,
  ListRow,
  Note,
  SearchField,
} from '@/components/core';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { isOnTeam, peopleDescriber } from '@/lib/office/peopleWords';
import { space } from '@/theme';
import { AddPersonRow } from './AddPersonRow';
import { GroupChips } from './GroupChips';
import { ItemPicker } from './ItemPicker';

export interface PeopleOnOffer {
  people: readonly Person[];
  /** One tap picks one person. */
  single?: boolean;
  /** Offers to add someone who is not in the team yet. */
  canAdd?: boolean;
  /** A line under a name, in place of the person's groups. */
  detailOf?: (person: Person) => string | undefined;
  /** Offers the weekend's party as one more group or, with `single`, even those of it who have left the team. */
  partyIds?: ReadonlySet<string>;
  /** Offers those on any of these. */
  items?: readonly PlanItem[];
}

interface Props extends PeopleOnOffer {
  title: string;
  selectedIds?: readonly string[];
  /** The owner closes the picker. */
  onDone: (userIds: string[]) => void;
  onClose: () => void;
  doneLabel?: string;
  busy?: boolean;
}

/** Picks people by name, by group or by an item that they are on. Unticking someone after choosing a group makes an exception. */
export function PeoplePicker({
  title,
  people,
  selectedIds = [],
  onDone,
  onClose,
  single = false,
  canAdd = false,
  detailOf,
  partyIds,
  items = [],
  doneLabel = 'Done',
  busy,
}: Props): ReactElement {
  const wide = useIsWide();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<ReadonlySet<string>>(() => new Set(selectedIds));
  const [pickingItem, setPickingItem] = useState(false);
  const found = people.filter(
    (person) =>
      (isOnTeam(person) || selectedIds.includes(person.id) || (single && partyIds?.has(person.id))) &&
      matchesSearch([person.displayName, ...person.groups].join(' '), search),
  );

  const choose = (userIds: string[], on: boolean): void =>
    setChosen((old) => new Set(on ? [...old, ...userIds] : [...old].filter((id) => !userIds.includes(id))));

  const offeredIds = new Set(people.filter(isOnTeam).map(({ id }) => id));
  const thoseOn = (item: PlanItem): string[] => item.assigneeIds.filter((id) => offeredIds.has(id));

  const take = (userId: string): void => {
    if (single) return onDone([userId]);
    choose([userId], !chosen.has(userId));
    setSearch('');
  };
  const newName = canAdd ? search.trim() : '';

  const takeOnlyMatch = (): void => {
    const [only, another] = found;
    if (search === '' && !single) return onDone([...chosen]);
    if (only && !another) take(only.id);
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
            <Note numberOfLines={2} aria-live="polite">
              {chosen.size === 0
                ? 'Nobody chosen'
                : `${chosen.size} chosen: ${peopleDescriber(people, partyIds)([...chosen])}`}
            </Note>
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
            <GroupChips people={people} partyIds={partyIds} chosen={chosen} onChoose={choose}>
              {items.length > 0 && (
                <Chip icon="list" label="Those on…" onPress={() => setPickingItem(true)} />
              )}
            </GroupChips>
          )
        }
        ListEmptyComponent={
          newName ? (
            <AddPersonRow name={newName} onAdded={take} />
          ) : (
            <EmptyState title="Nobody found" message="Check the spelling, or add them under People." />
          )
        }
        ListFooterComponent={
          canAdd && search === '' ? (
            <Note style={[styles.hint, single && styles.inset]}>
              Someone missing? Search for their full name to add them.
            </Note>
          ) : null
        }
      />
      {pickingItem && (
        <ItemPicker
          title="Those on which item?"
          items={items.filter((item) => thoseOn(item).length > 0)}
          onPick={(item) => choose(thoseOn(item), true)}
          onClose={() => setPickingItem(false)}
        />
      )}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  hint: { paddingVertical: space.md },
  inset: { paddingHorizontal: space.lg },
  toEdges: { marginHorizontal: -space.lg },
});
