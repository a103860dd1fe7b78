import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { useMemo } from 'react';
import { dayOf } from '@/lib/board/boardDays';
import { itemsShown, type BoardFilter } from '@/lib/board/boardRows';
import type { OfficeView } from '@/lib/office/officeView';
import { useSettled } from '../ui/useSettled';
import { useBoardState, type BoardActions, type BoardState } from './useBoardState';
import { useBulkEdits, type BulkEdits } from './useBulkEdits';

/** The weekend board's state, and every edit that is made on it. */
export interface Board extends BoardState, BulkEdits {
  office: OfficeView;
  actions: BoardActions;
  /** The filter that the lists follow, once typing has paused. */
  settledFilter: BoardFilter;
  /** The items that pass it, with those that the draft deletes. */
  listed: PlanItem[];
  deleted: ReadonlySet<PlanItem>;
  shown: PlanItem[];
  selected: PlanItem[];
  addItem: () => void;
  selectAll: () => void;
  close: () => void;
}

export function useBoard(office: OfficeView): Board {
  const { people, deletedItems } = office;
  const { weekend, items } = office.plan;
  const [state, actions] = useBoardState();
  const search = useSettled(state.filter.search);
  const { types, day, personIds, gapsOnly } = state.filter;
  const settledFilter = useMemo(
    () => ({ types, day, personIds, gapsOnly, search }),
    [types, day, personIds, gapsOnly, search],
  );
  const listed = useMemo(
    () => itemsShown([...items, ...deletedItems], people, settledFilter),
    [items, deletedItems, people, settledFilter],
  );
  const deleted = useMemo(() => new Set(deletedItems), [deletedItems]);
  const shown = listed.filter((item) => !deleted.has(item));
  const shownIds = shown.map(({ id }) => id);
  return {
    ...state,
    ...useBulkEdits(office, actions),
    office,
    actions,
    settledFilter,
    listed,
    deleted,
    shown,
    // An edit reaches only what can be seen, never an item that a filter has since hidden.
    selected: shown.filter(({ id }) => state.selection?.has(id)),
    addItem() {
      const current = shown.find(({ id }) => id === state.cursorId);
      actions.create({ assigneeIds: personIds }, current ? dayOf(current) : (day ?? weekend.startDate));
    },
    selectAll: () => actions.select(shownIds, true),
    close: () => actions.open(null),
  };
}
