import { UNLINKED } from '@crew-travel/contract/plan/links';
import type { ItemFields, PlanItem } from '@crew-travel/contract/plan/plan';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { NO_FILTER, type BoardFilter } from '@/lib/board/boardRows';
import { formOf, type EditorSubject } from '@/lib/board/itemForm';

export type BoardView = 'days' | 'people';

/** The drawer that is open over the board. */
export type BoardPanel =
  | ({ kind: 'editor' } & EditorSubject)
  | { kind: 'addPeople' | 'removePeople' | 'move' | 'repeat'; items: PlanItem[] }
  | { kind: 'person'; personId: string }
  | { kind: 'filters' | 'filterPeople' | 'filterDay' | 'viewAs' | 'party' | 'tools' | 'keys' };

export interface BoardState {
  view: BoardView;
  filter: BoardFilter;
  panel: BoardPanel | null;
  /** Null until selecting begins; on a phone, that is a mode. */
  selection: ReadonlySet<string> | null;
  /** The item that the arrow keys have reached. */
  cursorId: string | null;
}

export interface BoardActions {
  show: (view: BoardView, filter?: Partial<BoardFilter>) => void;
  filterBy: (part: Partial<BoardFilter>) => void;
  open: (panel: BoardPanel | null) => void;
  edit: (item: PlanItem) => void;
  create: (fields: Partial<ItemFields>, date: string) => void;
  duplicate: (item: PlanItem) => void;
  select: (itemIds: string[], on: boolean) => void;
  endSelection: () => void;
  moveCursor: (itemId: string | null) => void;
}

const OPENING: BoardState = { view: 'days', filter: NO_FILTER, panel: null, selection: null, cursorId: null };

function actionsOver(update: (change: (old: BoardState) => BoardState) => void): BoardActions {
  const set = (part: Partial<BoardState>): void => update((old) => ({ ...old, ...part }));
  const create: BoardActions['create'] = (fields, date) =>
    set({ panel: { kind: 'editor', id: randomUUID(), initial: formOf(fields, date) } });
  return {
    show: (view, filter) =>
      set({ view, selection: null, ...(filter && { filter: { ...NO_FILTER, ...filter } }) }),
    filterBy: (part) => update((old) => ({ ...old, filter: { ...old.filter, ...part } })),
    open: (panel) => set({ panel }),
    edit: (item) => set({ panel: { kind: 'editor', id: item.id, initial: formOf(item), original: item } }),
    create,
    duplicate: (item) => create({ ...item, ...UNLINKED, tickets: [] }, ''),
    select: (itemIds, on) =>
      update((old) => {
        const selection = new Set(old.selection);
        for (const id of itemIds) selection[on ? 'add' : 'delete'](id);
        return { ...old, selection };
      }),
    endSelection: () => set({ selection: null }),
    moveCursor: (cursorId) => set({ cursorId }),
  };
}

/** The actions never change, so rows that are handed them need not draw again. */
export function useBoardState(): [BoardState, BoardActions] {
  const [state, update] = useState(OPENING);
  const [actions] = useState(() => actionsOver(update));
  return [state, actions];
}
