import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { DESK_FRAME } from '@/components/office/tables/deskFrame';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { useBoardKeys } from '@/hooks/board/useBoardKeys';
import { useBoardLink, type BoardLink } from '@/hooks/board/useBoardLink';
import { useBoardState } from '@/hooks/board/useBoardState';
import { useBulkEdits } from '@/hooks/board/useBulkEdits';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useSettled } from '@/hooks/ui/useSettled';
import { dayOf } from '@/lib/board/boardDays';
import { itemsShown } from '@/lib/board/boardRows';
import type { OfficeView } from '@/lib/office/officeView';
import { radius, space, usePalette } from '@/theme';
import { BoardButtons } from './BoardButtons';
import { BoardEmpty } from './BoardEmpty';
import { BoardOverview } from './BoardOverview';
import { BoardPanels } from './BoardPanels';
import { BoardToolbar } from './BoardToolbar';
import { DayList } from './DayList';
import { PeopleGrid } from './PeopleGrid';
import { SelectionBar } from './SelectionBar';
import { dateText } from '@/lib/time/formats';

export function WeekendBoard({ office, link }: { office: OfficeView; link: BoardLink }): ReactElement {
  const palette = usePalette();
  const wide = useIsWide();
  const { weekend, items } = office.plan;
  const [state, actions] = useBoardState();
  const bulk = useBulkEdits(office, actions);
  const search = useRef<TextInput>(null);
  const { selection, cursorId } = state;
  const typed = useSettled(state.filter.search);
  const { types, day, personIds, gapsOnly } = state.filter;
  const filter = useMemo(
    () => ({ types, day, personIds, gapsOnly, search: typed }),
    [types, day, personIds, gapsOnly, typed],
  );
  const { people, deletedItems } = office;
  const listed = useMemo(
    () => itemsShown([...items, ...deletedItems], people, filter),
    [items, deletedItems, people, filter],
  );
  const deleted = useMemo(() => new Set(deletedItems), [deletedItems]);
  const shown = listed.filter((item) => !deleted.has(item));
  // An edit reaches only what can be seen, never an item that a filter has since hidden.
  const selected = shown.filter(({ id }) => selection?.has(id));

  const addItem = (): void => {
    const current = shown.find(({ id }) => id === cursorId);
    actions.create(
      { assigneeIds: filter.personIds },
      current ? dayOf(current) : (filter.day ?? weekend.startDate),
    );
  };
  const leaveSearch = (): void => {
    // The field's own blur comes a moment later, too late for a quick shortcut.
    search.current?.blur();
    actions.moveCursor(itemsShown(items, people, state.filter)[0]?.id ?? null);
  };
  useBoardLink(link, items, actions);
  useBoardKeys({
    state,
    actions,
    shown,
    selected,
    addItem,
    remove: bulk.remove,
    focusSearch: () => search.current?.focus(),
  });

  const overview = <BoardOverview office={office} actions={actions} />;
  const empty = <BoardEmpty weekendId={weekend.id} state={state} actions={actions} onAddItem={addItem} />;
  const dates = `${dateText(weekend.startDate)} – ${dateText(weekend.endDate)}`;

  return (
    <PlanFrame
      weekendId={weekend.id}
      {...DESK_FRAME}
      title={weekend.name}
      label={wide ? ['Board', weekend.venue, dates, weekend.timezone].filter(Boolean).join(' · ') : 'Board'}
      actions={<BoardButtons office={office} actions={actions} onAddItem={addItem} />}
      footer={
        selected.length > 0 && (
          <SelectionBar
            selected={selected}
            shown={shown}
            actions={actions}
            onDelete={() => bulk.remove(selected)}
          />
        )
      }
    >
      {() => (
        <>
          {wide && overview}
          <BoardToolbar
            office={office}
            state={state}
            actions={actions}
            searchRef={search}
            onSearchDone={leaveSearch}
          />
          <View style={[styles.table, wide && [styles.boxed, { borderColor: palette.rule }]]}>
            {state.view === 'days' ? (
              <DayList
                // The list does not move its pinned day when it gains a header.
                key={String(wide)}
                office={office}
                items={listed}
                deleted={deleted}
                selection={selection}
                cursorId={cursorId}
                actions={actions}
                header={wide ? null : overview}
                empty={empty}
              />
            ) : (
              <PeopleGrid office={office} filter={filter} actions={actions} empty={empty} />
            )}
          </View>
          <BoardPanels office={office} state={state} actions={actions} bulk={bulk} />
        </>
      )}
    </PlanFrame>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, overflow: 'hidden' },
  boxed: {
    marginHorizontal: space.gutter,
    marginBottom: space.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
