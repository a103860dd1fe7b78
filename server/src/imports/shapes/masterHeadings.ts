import type { ImportPreview } from '@crew-travel/contract/imports/sheets';
import { foldText } from '@crew-travel/contract/text/matching';
import type { GridRow } from '../files/grid';
import { recogniseColumns, rowsBelow, type Column, type Headings } from '../importer/columns';
import { isFlightNumber, LEG_COLUMNS, PERSON_COLUMNS, type LegColumn, type PlanColumn } from './layout';

const OUT = /\b(?:out|outbound|outward|outgoing|ob|hin|aller)\b/;
const INBOUND = /\b(?:inbound|in|ib)\b/;
const BACK = new RegExp(`\\b(?:ret|rtn|return|returning|back|home|homebound|retour)\\b|${INBOUND.source}`);
const WHICH_LEG = new RegExp(
  `${OUT.source}|${BACK.source}|\\b(?:leg|connecting|onward|\\d(?:st|nd|rd|th)?)\\b`,
  'g',
);
const OF_THE_STAY = /^(?:hotel|accommodation|rooms?|rooming)\b/;

const plainWords = (heading: string): string =>
  foldText(heading.slice(0, 80).replace(/(?<=[a-z])(?=[A-Z])/g, ' ')).replace(/[_.\s]+/g, ' ');

/** What a column holds, by its own heading and the one that stands over it and its neighbours. */
function fieldOf(section: string, heading: string, below: GridRow[]): PlanColumn | null {
  const among = <Field extends string>(columns: Record<Field, Column>, ...wordings: string[]) =>
    wordings.flatMap((words) => recogniseColumns({ columns, needs: [] }, [words], below)).find(Boolean) ??
    null;
  const [over, own] = [plainWords(section), plainWords(heading)];
  const stripped = own.replace(OF_THE_STAY, '');
  if (OF_THE_STAY.test(over))
    return among(PERSON_COLUMNS, `hotel ${own}`, own) ?? (own === 'pnr' ? 'bookingRef' : null);
  if (OF_THE_STAY.test(own)) return among(PERSON_COLUMNS, own, stripped);

  const bare = own.replace(WHICH_LEG, '').trim();
  const hasDirection = [OUT, BACK].some((word) => word.test(`${over} ${own}`));
  const texts = below.flatMap(({ cells }) => cells[0] || []);
  if (!bare && !hasDirection) return null;
  if (!bare) return texts.some(isFlightNumber) ? 'flightIata' : among(LEG_COLUMNS, 'departure', 'route');
  const field = among(PERSON_COLUMNS, own) ?? among(LEG_COLUMNS, bare, bare.replace(/^(?:flight|flt)\b/, ''));
  const holdsNoFlights =
    field === 'flightIata' && !hasDirection && texts.length > 0 && !texts.some(isFlightNumber);
  return holdsNoFlights ? null : field;
}

function headingsAt(index: number, rows: GridRow[], upper: string[] = []): Headings<PlanColumn> {
  const lower = rows[index]?.cells ?? [];
  const below = rowsBelow(rows, index);
  const found: Headings<PlanColumn> = { index, headings: [], fields: [] };
  let [section, hasStart] = ['', false];
  for (let at = 0; at < Math.max(lower.length, upper.length); at++) {
    const own = lower[at] || upper[at] || '';
    if (upper[at]) section = upper[at] === own && !OF_THE_STAY.test(plainWords(own)) ? '' : (upper[at] ?? '');
    const column = below.map((row) => ({ ...row, cells: [row.cells[at] ?? ''] }));
    const field = own ? fieldOf(section, own, column) : null;
    // A flight's second "Time" is its landing.
    found.fields.push(field === 'start' && hasStart && plainWords(own) === 'time' ? 'end' : field);
    found.headings.push(own && section && section !== own ? `${section} ${own}` : own);
    hasStart = field === 'start' || (hasStart && field !== 'date' && field !== 'flightIata');
  }
  return found;
}

/** The headings near this row, read as those of a sheet with a row for each person. They may take two rows. */
export function masterHeadings(index: number, rows: GridRow[]): Headings<PlanColumn> {
  const rating = ({ fields, headings }: Headings<PlanColumn>): number =>
    new Set(fields).size +
    fields.filter(Boolean).length +
    Number(headings.some((heading) => BACK.test(plainWords(heading)))) / 2;
  const isOfHeadings = (at: number): boolean =>
    new Set(rows[at]?.cells.filter(Boolean)).size > 1 &&
    !rows[at]?.cells.some((text) => isFlightNumber(text) || /^\d\d/.test(text));
  const inTwoRows = [index, index + 1]
    .filter((at) => isOfHeadings(at - 1) && isOfHeadings(at))
    .map((at) => headingsAt(at, rows, rows[at - 1]?.cells));
  return inTwoRows.reduce(
    (best, other) => (rating(other) > rating(best) ? other : best),
    headingsAt(index, rows),
  );
}

/** The columns of one of each person's flights, by letter. */
export interface Leg {
  letters: Partial<Record<PlanColumn, string>>;
  isReturn: boolean;
}

export function legsOf(allColumns: ImportPreview['columns']): Leg[] {
  const columns = allColumns.flatMap(({ letter, heading, field }) =>
    field && field in LEG_COLUMNS ? { letter, field: field as LegColumn, words: plainWords(heading) } : [],
  );
  const holding = (field: LegColumn) => columns.filter((column) => column.field === field);
  const flights = holding('flightIata');
  // "Inbound" before any other flight is the way to the race.
  const named = flights.findIndex(({ words }, at) => BACK.test(words) && (at > 0 || !INBOUND.test(words)));
  const firstReturn = named < 0 ? Math.ceil(flights.length / 2) : named;
  const legs = flights.map(({ words }, at): Leg => ({
    letters: {},
    isReturn: at >= firstReturn && !(named === 0 && OUT.test(words)),
  }));

  // A field that every flight has goes to them in order. Any other goes with the columns that it stands among.
  let [block, seen] = [0, new Set<LegColumn>()];
  for (const column of columns) {
    const { letter, field, words } = column;
    if (seen.has(field)) [block, seen] = [block + 1, new Set()];
    seen.add(field);
    const alike = holding(field);
    const nearest = BACK.test(words) && named >= 0 ? Math.max(block, firstReturn) : block;
    const at = alike.length === legs.length ? alike.indexOf(column) : nearest;
    const isForAll = field === 'bookingRef' && alike.length === 1;
    for (const { letters } of isForAll ? legs : legs.slice(at, at + 1)) letters[field] ??= letter;
  }
  return legs;
}
