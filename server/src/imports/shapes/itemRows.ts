import { columnIndex } from '../files/grid';
import type { Place } from '../importer/questions';
import type { Table, TableRow } from '../importer/table';
import type { ItemColumn } from '../items/layout';
import { endsOfRoute, type PlanColumn } from './layout';

export function placeIn({ number, cells }: TableRow<string>, letter: string | undefined): Place {
  if (!letter) return { row: number, cell: null, value: '' };
  return { row: number, cell: `${letter}${number}`, value: cells[columnIndex(letter)] ?? '' };
}

/** An item's row, made of cells that may lie anywhere. Questions about it still name the real ones. */
export function itemRow(
  row: TableRow<PlanColumn>,
  placeOf: (field: PlanColumn) => Place,
): TableRow<ItemColumn> {
  function place(field: ItemColumn): Place {
    const own = placeOf(field);
    if (own.value || (field !== 'from' && field !== 'to')) return own;
    const route = placeOf('route');
    return route.cell ? { ...route, value: endsOfRoute(route.value)[field === 'from' ? 0 : 1] ?? '' } : own;
  }
  return { ...row, place, text: (field) => place(field).value };
}

/** The table with these rows. A route counts as its two airports. */
export function itemTable(
  table: Table<PlanColumn>,
  rows = table.has('route') ? table.rows.map((row) => itemRow(row, row.place)) : table.rows,
): Table<ItemColumn> {
  const has = (field: ItemColumn): boolean =>
    table.has(field) ||
    ((field === 'from' || field === 'to') && table.has('route')) ||
    (field === 'people' && (['mark', 'name', 'lastName'] as const).some(table.has));
  return { ...table, rows, has };
}
