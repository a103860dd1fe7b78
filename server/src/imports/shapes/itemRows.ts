import { columnIndex } from '../files/grid';
import type { Place } from '../importer/questions';
import type { Table, TableRow } from '../importer/table';
import type { ItemColumn } from '../items/layout';
import { flightPlaces } from './flightCell';
import type { PlanColumn } from './layout';

export function placeIn({ number, cells }: TableRow<string>, letter: string | undefined): Place {
  if (!letter) return { row: number, cell: null, value: '' };
  return { row: number, cell: `${letter}${number}`, value: cells[columnIndex(letter)] ?? '' };
}

/** An item's row, made of cells that may lie anywhere. Questions about it still name the real ones. */
export function itemRow(
  row: TableRow<PlanColumn>,
  place: (field: ItemColumn) => Place,
): TableRow<ItemColumn> {
  return { ...row, place, text: (field) => place(field).value };
}

/** The table with these rows. A field that stands in another's cell, as airports do in a route, counts as a column. */
export function itemTable(
  table: Table<PlanColumn>,
  rows = table.rows.map((row) =>
    itemRow(row, row.text('flightIata') || row.text('route') ? flightPlaces(row.place) : row.place),
  ),
): Table<ItemColumn> {
  const within: ItemColumn[] = ['from', 'to', 'terminal', 'bookingRef', 'seat'];
  const written = within.filter((field) => !table.has(field) && rows.some((row) => row.text(field)));
  const has = (field: ItemColumn): boolean =>
    table.has(field) ||
    written.includes(field) ||
    (field === 'people' && (['mark', 'name', 'lastName'] as const).some(table.has));
  return { ...table, rows, has };
}
