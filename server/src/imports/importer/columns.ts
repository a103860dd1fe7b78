import { foldText } from '@crew-travel/contract/text/matching';
import type { GridRow } from '../files/grid';

const ROWS_SEARCHED = 40;
const CLOCK_OR_EMAIL = /^\d\d?:\d\d$|^[^\s@]+@[^\s@]+$/;
const KNOWN_HEADING = 1000;

export interface Column {
  label: string;
  /** The usual headings, best first. One that ends in `?` counts only if the cells below it `fit`. */
  headings: string;
  fits?: (text: string) => boolean;
  /** Takes a heading in the office's own words that no other field has, if the cells below it look right. */
  mentions?: RegExp;
  /** Recognises it by its cells alone, where there are no headings. */
  looksLike?: (text: string) => boolean;
  /** Several columns may hold it, such as "Guest 1" and "Guest 2". */
  repeats?: boolean;
}

/** A kind of sheet. Fields take their columns in the order in which they are listed. */
export interface Layout<Field extends string> {
  columns: Record<Field, Column>;
  /** One field of each list must have a column. */
  needs: Field[][];
  /** Has the last word on the headings, for a shape that usual headings cannot describe. */
  reshape?: (found: Headings<Field>, rows: GridRow[]) => Headings<Field>;
  /** Parts a line of a list that has no columns, such as one pasted from an email. */
  splitLine?: (line: string) => string[];
}

export interface Headings<Field extends string> {
  /** Of the last row of headings; -1 if there is none. */
  index: number;
  headings: string[];
  fields: (Field | null)[];
  /** Fields that stand inside other columns' cells. */
  within?: Field[];
}

/** A word as it is compared: no case, accents, spaces or punctuation. */
export function bareWord(text: string): string {
  return foldText(text).replace(/[^\p{L}\d]/gu, '');
}

export function bareHeading(text: string): string {
  return bareWord(
    text
      .slice(0, 80)
      .replace(/\([^)]*\)|\[[^\]]*\]/g, '')
      .replace(/\d+$/, ''),
  );
}

/** The field of each column, going by its heading. */
export function recogniseColumns<Field extends string>(
  { columns }: Layout<Field>,
  headings: string[],
  below: GridRow[],
): (Field | null)[] {
  const bare = headings.map(bareHeading);
  const fields = headings.map((): Field | null => null);
  const holds = (index: number, test: Column['fits']): boolean => {
    const texts = below.flatMap(({ cells }) => cells[index] || []);
    return 2 * texts.filter((text) => test?.(text)).length > texts.length;
  };
  for (const [field, { headings: usual, fits, repeats }] of Object.entries<Column>(columns)) {
    for (const heading of usual.split(' ')) {
      const word = heading.replace('?', '');
      const found = bare.flatMap((text, index) =>
        text === word && !fields[index] && (word === heading || holds(index, fits)) ? [index] : [],
      );
      for (const index of repeats ? found : found.slice(0, 1)) fields[index] = field as Field;
      if (found.length > 0 && !repeats) break;
    }
  }
  for (const [field, { mentions, fits, looksLike = fits }] of Object.entries<Column>(columns)) {
    if (!mentions || fields.includes(field as Field)) continue;
    const index = bare.findIndex(
      (text, at) => !fields[at] && mentions.test(text) && (!looksLike || holds(at, looksLike)),
    );
    if (index >= 0) fields[index] = field as Field;
  }
  return fields;
}

export function rowsBelow(rows: GridRow[], index: number): GridRow[] {
  return rows.slice(index + 1, index + ROWS_SEARCHED);
}

/** The first row with the most usual headings; failing that, the first of the fullest. */
export function rateHeadings<Field extends string>(
  layout: Layout<Field>,
  rows: GridRow[],
): { index: number; rating: number } {
  const ratings = rows.slice(0, ROWS_SEARCHED).map(({ cells }, index) => {
    const known = new Set(recogniseColumns(layout, cells, rowsBelow(rows, index)).filter(Boolean)).size;
    return known > 1 && !cells.some((text) => CLOCK_OR_EMAIL.test(text))
      ? KNOWN_HEADING * known
      : cells.filter(Boolean).length + known / 2;
  });
  const rating = Math.max(0, ...ratings);
  return { index: ratings.indexOf(rating), rating };
}

function guessColumns<Field extends string>({ columns }: Layout<Field>, rows: GridRow[]): (Field | null)[] {
  const width = Math.max(...rows.map(({ cells }) => cells.length));
  const texts = Array.from({ length: width }, (_, index) => rows.flatMap(({ cells }) => cells[index] || []));
  const fields = texts.map((): Field | null => null);
  for (const [field, { looksLike }] of Object.entries<Column>(columns)) {
    const index = texts.findIndex(
      (own, at) => looksLike && !fields[at] && 2 * own.filter(looksLike).length > own.length,
    );
    if (index >= 0) fields[index] = field as Field;
  }
  return fields;
}

export function findHeadings<Field extends string>(layout: Layout<Field>, rows: GridRow[]): Headings<Field> {
  const { index, rating } = rateHeadings(layout, rows);
  const headings = rows[index]?.cells ?? [];
  const isData =
    rating < KNOWN_HEADING && headings.some((text) => /^(?:[+A-Z]|R(?:oo)?m )?\d|\w@\w/.test(text));
  if (isData) return { index: -1, headings: [], fields: guessColumns(layout, rowsBelow(rows, -1)) };
  const found = { index, headings, fields: recogniseColumns(layout, headings, rowsBelow(rows, index)) };
  return layout.reshape?.(found, rows) ?? found;
}
