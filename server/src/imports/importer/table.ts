import { MAX_SHEET_ROWS } from '@crew-travel/contract/imports/sheetLimits';
import type { ImportChoices, ImportPreview } from '@crew-travel/contract/imports/sheets';
import { listInWords, plural } from '@crew-travel/contract/text/counts';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import {
  badFile,
  columnIndex,
  columnLetter,
  tidyText,
  tooManyRows,
  UNCALCULATED,
  type Grid,
  type GridRow,
} from '../files/grid';
import { readText } from '../files/readText';
import { isWorkbook, readWorkbook } from '../files/readWorkbook';
import { chosenColumns } from './chosenColumns';
import { findHeadings, rateHeadings, type Column, type Layout } from './columns';
import { quoted, type Place, type Questions } from './questions';

/** A row that only draws a line. */
const RULE = /^[-=_*`~]+$/;
/** A row that only adds up those above it. */
const TOTAL = /^(grand |sub-?)?totals?:?[\d\s.,]*$/i;
const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!|CALC!|#{2,})$/;
const CALLED_OFF = /^(?:cancell?ed|cxl'?d?|not (?:travell?ing|attending|going))$/i;
const ROWS_NAMED = 10;

export interface TableRow<Field extends string> extends GridRow {
  text(field: Field): string;
  place(field: Field): Place;
}

export interface Table<Field extends string> extends Pick<ImportPreview, 'columns' | 'fields'> {
  /** Empty until the columns are settled. */
  rows: TableRow<Field>[];
  /** The rows that the office chose to leave out. */
  skipped: TableRow<Field>[];
  /** The rows that are hidden, struck through or marked as cancelled. */
  withdrawn: TableRow<Field>[];
  has(field: Field): boolean;
}

/** Most of its cells, since a note such as "cancelled" is often left standing. */
function isStruckThrough({ cells, struck = [] }: GridRow): boolean {
  return struck.length * 2 > cells.filter(Boolean).length;
}

function sayLeftOut(rows: GridRow[], why: string, questions: Questions): void {
  if (rows.length === 0) return;
  const numbers = listInWords(
    rows.map(({ number }) => String(number)),
    ROWS_NAMED,
  );
  questions.notices.add(`Left out, as ${why} in the sheet: ${plural(rows.length, 'row')} ${numbers}.`);
}

function headed<Field extends string>(layout: Layout<Field>, { tab, rows: written }: Grid) {
  const split = written.every(({ cells }) => cells.length === 1) && layout.splitLine;
  const rows = split ? written.map((row) => ({ ...row, cells: row.cells.flatMap(split) })) : written;
  const { index, headings, fields, within = [] } = findHeadings(layout, rows);
  const repeated = headings.join('\t');
  const body = rows
    .slice(index + 1)
    .filter(
      ({ cells }) =>
        cells.join('\t') !== repeated && ![RULE, TOTAL].some((kind) => kind.test(cells.join(''))),
    );
  return { tab, headings, fields, within, body };
}

function unmetNeeds<Field extends string>({ needs }: Layout<Field>, fields: (Field | null)[]): Field[][] {
  return needs.filter((anyOf) => !anyOf.some((field) => fields.includes(field)));
}

function chooseTab<Field extends string>(bytes: Buffer, layout: Layout<Field>, questions: Questions) {
  const grids = isWorkbook(bytes)
    ? readWorkbook(bytes)
    : [readText(bytes, (rows) => rateHeadings(layout, rows).rating)];
  const tabs = grids.filter(({ rows }) => rows.length > 0).map((grid) => headed(layout, grid));
  const fitting = tabs.filter(
    ({ fields, within, body }) => body.length > 0 && unmetNeeds(layout, [...fields, ...within]).length === 0,
  );
  const offered = fitting.length > 0 ? fitting : tabs;
  const [first] = offered;
  if (!first) throw badFile(400, 'This sheet is empty.');
  if (offered.length === 1) return first;
  const answer = questions.ask({
    key: 'tab',
    message: 'This workbook has several tabs. Which one do you want to import now?',
    choices: offered.map(({ tab }) => [tab ?? '', tab ?? '']),
  });
  return offered.find(({ tab }) => tab === answer) ?? first;
}

/** Asks about a cell that is struck through, shows an error, or lies past the last heading. */
function isSound(
  { number, cells, struck = [] }: GridRow,
  { tab, headings }: Pick<Grid, 'tab'> & { headings: string[] },
  fields: (string | null)[],
  questions: Questions,
): boolean {
  const at = (index: number): Place => ({
    row: number,
    cell: `${columnLetter(index)}${number}`,
    value: cells[index] ?? '',
  });
  const doubted = struck.filter((index) => fields[index]).map(at);
  const isMeant = (place: Place): boolean =>
    !!questions.ask({
      key: `struck ${place.cell}`,
      topic: 'struck',
      place,
      message: `${quoted(place.value)} is struck through, wholly or in part, but the rest of its row is not.`,
      choices: [['keep', 'Import it as it is']],
      remedy: 'text',
    });
  if (!doubted.every(isMeant)) return false;
  const broken = cells.findIndex(
    (text, index) => fields[index] && (text === UNCALCULATED || SPREADSHEET_ERROR.test(text)),
  );
  if (broken >= 0) {
    questions.askToMend(
      at(broken),
      cells[broken] === UNCALCULATED
        ? 'This formula was saved without its result. Open the file in a spreadsheet, and save it again.'
        : `The spreadsheet shows ${cells[broken]} here, in place of a value.`,
    );
  }
  const spilt =
    tab === null && headings.length > 0
      ? cells.findIndex((text, index) => text && index >= headings.length)
      : -1;
  if (spilt < 0 || fields[spilt]) return broken < 0;
  const message =
    'This row has more cells than there are headings. A separator inside a cell may have split it.';
  return (
    !!questions.ask({
      key: 'spilt',
      place: at(spilt),
      message,
      choices: [['ignore', 'Ignore the extra cells']],
    }) && broken < 0
  );
}

/** Finds the table in a file, and what each of its columns holds. */
export function readTable<Field extends string>(
  bytes: Buffer,
  layout: Layout<Field>,
  choices: ImportChoices,
  questions: Questions,
): Table<Field> {
  const found = chooseTab(bytes, layout, questions);
  const { headings, body } = found;
  if (body.length > MAX_SHEET_ROWS) throw tooManyRows();
  if (body.length === 0) throw badFile(400, 'This sheet has no rows below its headings.');
  const width = body.reduce((most, { cells }) => Math.max(most, cells.length), headings.length);
  const letters = Array.from({ length: width }, (_, index) => columnLetter(index));
  const indexesOf = new Map<Field, number[]>();
  const fields = chosenColumns(layout, found, letters, choices, questions);
  fields.forEach((field, index) => field && appendTo(indexesOf, field, index));
  const byNumber = new Map(body.map((row) => [row.number, row]));
  for (const [cell, text] of Object.entries(choices.cells ?? {})) {
    const [, letter = 'A', number] = /^([A-Z]{1,2})(\d+)$/.exec(cell) ?? [];
    const row = byNumber.get(Number(number));
    if (!row) continue;
    row.cells[columnIndex(letter)] = tidyText(text);
    row.struck &&= row.struck.filter((index) => index !== columnIndex(letter));
  }

  const labelOf = (field: Field): string => layout.columns[field].label;
  for (const anyOf of unmetNeeds(layout, [...fields, ...found.within])) {
    const message = `No column is headed ${anyOf.map(labelOf).map(quoted).join(' or ')}. Choose the one that holds it.`;
    questions.ask({ key: `column ${anyOf[0]}`, message, remedy: 'columns' });
  }
  const isSettled = questions.openCount === 0;

  const all = body.map((row): TableRow<Field> => {
    const { number, cells } = row;
    const text = (field: Field): string =>
      (indexesOf.get(field) ?? []).flatMap((index) => cells[index] || []).join('; ');
    const place = (field: Field): Place => {
      const indexes = indexesOf.get(field) ?? [];
      const index = indexes.find((at) => cells[at]) ?? indexes[0];
      return {
        row: number,
        cell: index === undefined ? null : `${letters[index]}${number}`,
        value: text(field),
      };
    };
    return { ...row, text, place };
  });
  const skipRows = new Set(choices.skipRows);
  /** A column that is not imported, such as "Status", can still say that a row is off. */
  function isCalledOff({ number, cells }: GridRow): boolean {
    const at = cells.findIndex((text, index) => !fields[index] && CALLED_OFF.test(text));
    if (at < 0 || !isSettled || skipRows.has(number)) return false;
    const key = `called off ${headings[at] || letters[at]}`;
    const answer = questions.ask({
      key,
      rememberAs: headings[at] ? key : undefined,
      place: { row: number, cell: `${letters[at]}${number}`, value: cells[at] ?? '' },
      message: `This row says ${quoted(cells[at] ?? '')}.`,
      choices: [
        ['out', 'Leave such rows out'],
        ['keep', 'Import them anyway'],
      ],
    });
    return answer !== 'keep';
  }
  const withdrawn = new Set(all.filter((row) => row.hidden || isStruckThrough(row) || isCalledOff(row)));
  sayLeftOut(
    all.filter(({ hidden }) => hidden),
    'hidden',
    questions,
  );
  sayLeftOut(
    all.filter((row) => !row.hidden && isStruckThrough(row)),
    'struck through',
    questions,
  );

  return {
    rows: isSettled
      ? all.filter(
          (row) => !skipRows.has(row.number) && !withdrawn.has(row) && isSound(row, found, fields, questions),
        )
      : [],
    skipped: all.filter((row) => skipRows.has(row.number)),
    withdrawn: [...withdrawn],
    has: (field) => indexesOf.has(field),
    fields: Object.entries<Column>(layout.columns).map(([value, { label }]) => ({ value, label })),
    columns: letters
      .map((letter, index) => {
        const samples = [...new Set(body.flatMap(({ cells }) => cells[index]?.slice(0, 60) || []))].slice(
          0,
          3,
        );
        return { letter, heading: headings[index] ?? '', field: fields[index] ?? null, samples };
      })
      .filter(({ heading, samples }) => heading || samples.length > 0),
  };
}
