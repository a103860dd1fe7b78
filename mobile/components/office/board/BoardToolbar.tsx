import { counted } from '@crew-travel/contract/text/counts';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Chip, Cluster, IconButton, SearchField, Segmented } from '@/components/core';
import type { Board } from '@/hooks/board/useBoard';
import { useBoardKeys } from '@/hooks/board/useBoardKeys';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { filterCount, itemsShown, NO_FILTER } from '@/lib/board/boardRows';
import { peopleDescriber } from '@/lib/office/peopleWords';
import { space } from '@/theme';
import { FilterChips } from './FilterChips';
import { dateText } from '@/lib/time/formats';

const VIEWS = [
  { value: 'days', label: 'By day' },
  { value: 'people', label: 'By person' },
] as const;

export function BoardToolbar({ board }: { board: Board }): ReactElement {
  const { office, view, filter, selection, actions } = board;
  const wide = useIsWide();
  const searchRef = useRef<TextInput>(null);
  useBoardKeys(board, () => searchRef.current?.focus());
  const filters = filterCount(filter);
  const people = peopleDescriber(office.people)(filter.personIds);
  const day = filter.day ? dateText(filter.day) : '';
  const leaveSearch = (): void => {
    // The field's own blur comes a moment later, too late for a quick shortcut.
    searchRef.current?.blur();
    actions.moveCursor(itemsShown(office.plan.items, office.people, filter)[0]?.id ?? null);
  };
  const views = (
    <Segmented
      label="View"
      options={VIEWS}
      value={view}
      onChange={actions.show}
      style={wide ? styles.deskViews : styles.phoneViews}
    />
  );
  const clear = filters > 0 && (
    <Chip
      icon="close"
      label={`Clear ${counted(filters, 'filter')}`}
      onPress={() => actions.filterBy(NO_FILTER)}
    />
  );

  if (wide) {
    return (
      <Cluster style={styles.bar}>
        {views}
        <SearchField
          ref={searchRef}
          label="Search the board"
          value={filter.search}
          style={styles.search}
          onChangeText={(search) => actions.filterBy({ search })}
          onSubmitEditing={leaveSearch}
        />
        <View style={styles.people}>
          <Chip
            icon="people"
            role="button"
            label={people || 'Person or group'}
            accessibilityLabel={`Filter by person or group${people && `: ${people}`}`}
            selected={people !== ''}
            onPress={() => actions.open({ kind: 'filterPeople' })}
          />
        </View>
        <Chip
          icon="calendar-clear"
          role="button"
          label={day || 'Day'}
          accessibilityLabel={`Filter by day${day && `: ${day}`}`}
          selected={day !== ''}
          onPress={() => actions.open({ kind: 'filterDay' })}
        />
        <FilterChips board={board} />
        {clear}
      </Cluster>
    );
  }
  return (
    <View style={styles.bar}>
      <View style={styles.line}>
        {views}
        <IconButton
          icon="search"
          kind={filters > 0 ? 'ink' : 'well'}
          label="Search and filter"
          onPress={() => actions.open({ kind: 'filters' })}
        />
        {view === 'people' ? (
          <IconButton
            icon="person-add"
            label="Add people to the party"
            onPress={() => actions.open({ kind: 'party' })}
          />
        ) : (
          <IconButton
            icon="checkbox"
            kind={selection ? 'ink' : 'well'}
            label={selection ? 'Stop selecting' : 'Select items'}
            onPress={selection ? actions.endSelection : () => actions.select([], true)}
          />
        )}
      </View>
      {clear && <Cluster>{clear}</Cluster>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', marginRight: -space.xs },
  deskViews: { minWidth: 190 },
  phoneViews: { flex: 1, marginRight: space.xs },
  search: { flexGrow: 1, flexBasis: 140, maxWidth: 320 },
  people: { maxWidth: 260 },
});
