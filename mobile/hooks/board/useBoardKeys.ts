import { NO_FILTER } from '@/lib/board/boardRows';
import { useHotkeys } from '@/hooks/ui/useHotkeys';
import type { Board } from './useBoard';

export const KEY_GUIDE = [
  ['N', 'New item'],
  ['/', 'Search'],
  ['↓ ↑  J K', 'Next and previous item'],
  ['Enter', 'Edit the item'],
  ['X', 'Select the item'],
  ['Ctrl A', 'Select all that is shown'],
  ['A', 'Add people'],
  ['M', 'Move'],
  ['R', 'Repeat on other days'],
  ['D', 'Duplicate'],
  ['Delete', 'Delete'],
  ['G', 'Switch between days and people'],
  ['V', 'View as'],
  ['Esc', 'Clear the selection, then the filters'],
  ['Ctrl Enter', 'Save, in the editor'],
] as const;

/** Each key acts on the selection, or else on the item under the cursor. */
export function useBoardKeys(board: Board, focusSearch: () => void): void {
  const { view, cursorId, actions, shown, selected, addItem, selectAll, remove } = board;
  const index = shown.findIndex(({ id }) => id === cursorId);
  const current = shown[index];
  const targets = selected.length > 0 ? selected : current ? [current] : [];
  const step = (by: number) => () =>
    actions.moveCursor((shown[Math.max(0, index + by)] ?? current)?.id ?? null);
  const openFor = (kind: 'addPeople' | 'move' | 'repeat') => () =>
    targets.length > 0 && actions.open({ kind, items: targets });

  useHotkeys({
    n: addItem,
    '/': focusSearch,
    '?': () => actions.open({ kind: 'keys' }),
    v: () => actions.open({ kind: 'viewAs' }),
    g: () => actions.show(view === 'days' ? 'people' : 'days'),
    Escape: () => (selected.length > 0 ? actions.endSelection() : actions.filterBy(NO_FILTER)),
    ...(view === 'days' && {
      ArrowDown: step(1),
      j: step(1),
      ArrowUp: step(-1),
      k: step(-1),
      Enter: () => current && actions.edit(current),
      x: () => current && actions.select([current.id], !selected.includes(current)),
      'mod+a': selectAll,
      a: openFor('addPeople'),
      m: openFor('move'),
      r: openFor('repeat'),
      d: () => targets.length === 1 && targets[0] && actions.duplicate(targets[0]),
      Delete: () => remove(targets),
      Backspace: () => remove(targets),
    }),
  });
}
