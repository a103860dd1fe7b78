import type { ImportPreview } from '@crew-travel/contract/imports/sheets';
import { foldText } from '@crew-travel/contract/text/matching';
import { isDate } from '../cells/dateColumn';
import type { GridRow } from '../files/grid';
import { recogniseColumns, rowsBelow, type Column, type Headings } from '../importer/columns';
import { UNKNOWN } from './flightCell';
import { DITTO, LEG_COLUMNS, namesFlight, PERSON_COLUMNS, type LegColumn, type PlanColumn } from './layout';

const OUT = /\b(?:out|outbound|outward|outgoing|ob|hin|hinflug|aller)\b/;
const INBOUND = /\b(?:inbound|in|ib)\b/;
const BACK = new RegExp(
  `\\b(?:ret|rtn|return|returning|back|home|homebound|homeward|retour|ruckflug)\\b|${INBOUND.source}`,
);
const WHICH_LEG = new RegExp(
  `${OUT.source}|${BACK.source}|\\b(?:leg|connecting|onward|\\d(?:st|nd|rd|th)?)\\b`,
  'g',
);
const OF_THE_STAY = /^(?:hotel|accommodation|accom|rooms?|rooming)\b/;
const STAY_FIELDS: (PlanColumn | null)[] = [
  'hotel',
  'roomType',
  'roomNumber',
  'sharing',
  'checkIn',
  'checkOut',
];
/** Beside a hotel's columns, these two are its dates. */
const STAY_DATES = /^(?:(?:date )?in|from|arr\w*(?: date)?),(?:(?:date )?out|to|dep\w*(?: date)?)$/;

const plainWords = (heading: string): string =>
  foldText(heading.slice(0, 80).replace(/(?<=[a-z])(?=[A-Z])/g, ' '))
    .replace(/[_.\s]+/g, ' ')
    .trim();

/** Even in a cell that will be a question. */
const mentionsFlight = (text: string): boolean => /\b[A-Z]{2} ?\d{2,4}\b/.test(text) || namesFlight(text);

/** What a column holds, by its own heading and the one that stands over it and its neighbours. */
function fieldOf(section: string, heading: string, texts: string[]): PlanColumn | null {
  const below = texts.map((text, number) => ({ number, cells: [text] }));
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
  if (!bare && !hasDirection) return null;
  if (!bare) return texts.some(mentionsFlight) ? 'flightIata' : among(LEG_COLUMNS, 'departure', 'route');
  const field = among(PERSON_COLUMNS, own) ?? among(LEG_COLUMNS, bare, bare.replace(/^(?:flight|flt)\b/, ''));
  const isFlown = (text: string): boolean => mentionsFlight(text) || /^\d{2,4}$/.test(text);
  const holdsNoFlights = field === 'flightIata' && !hasDirection && texts.length > 0 && !texts.some(isFlown);
  return holdsNoFlights ? null : field;
}

/** Some headings take their meaning from the columns beside them. */
function byNeighbours(fields: (PlanColumn | null)[], words: string[], texts: string[][]): void {
  const isOfDates = (at: number): boolean => !!texts[at]?.length && texts[at].every(isDate);
  const isDay = (at: number): boolean => /\bday\b/.test(words[at] ?? '');
  for (const [at, word] of words.entries()) {
    if (isDay(at) && [at - 1, at + 1].some((beside) => fields[beside] === 'date' && !isDay(beside)))
      fields[at] = null;
    if (!STAY_FIELDS.includes(fields.slice(0, at).findLast(Boolean) ?? null)) continue;
    const others = fields.toSpliced(at, 2);
    const areSpare = /\bin$/.test(word) || others.includes('date');
    if (STAY_DATES.test(`${word},${words[at + 1]}`) && isOfDates(at) && isOfDates(at + 1) && areSpare)
      fields.splice(at, 2, 'checkIn', 'checkOut');
    const isSecondReference = /^(?:ref|booking)/.test(word) && fields.toSpliced(at, 1).includes('bookingRef');
    if (!fields.includes('confirmation') && (/^conf(?:irmation)?\b/.test(word) || isSecondReference))
      fields[at] = 'confirmation';
  }
}

type IsOfNames = (texts: string[]) => boolean;

function headingsAt(
  index: number,
  rows: GridRow[],
  isOfNames: IsOfNames,
  upper: string[] = [],
): Headings<PlanColumn> {
  const lower = rows[index]?.cells ?? [];
  const below = rowsBelow(rows, index);
  const owns = Array.from(
    { length: Math.max(lower.length, upper.length) },
    (_, at) => lower[at] || upper[at] || '',
  );
  const texts = owns.map((own, at) =>
    below
      .flatMap(({ cells }) => cells[at] || [])
      .filter((text) => text !== own && !DITTO.test(text) && !UNKNOWN.test(text)),
  );
  const { headings, fields }: Omit<Headings<PlanColumn>, 'index'> = { headings: [], fields: [] };
  let [section, hasStart] = ['', false];
  for (const [at, own] of owns.entries()) {
    if (upper[at]) section = upper[at] === own && !OF_THE_STAY.test(plainWords(own)) ? '' : (upper[at] ?? '');
    const field = own ? fieldOf(section, own, texts[at] ?? []) : null;
    // A flight's second "Time" is its landing.
    fields.push(field === 'start' && hasStart && plainWords(own) === 'time' ? 'end' : field);
    headings.push(own && section && section !== own ? `${section} ${own}` : own);
    hasStart = field === 'start' || (hasStart && field !== 'date' && field !== 'flightIata');
  }
  byNeighbours(fields, owns.map(plainWords), texts);
  if (!fields.includes('name') && !fields.includes('lastName')) {
    // Further to the right, names may be those of who booked.
    const at = texts.slice(0, 2).findIndex((own, column) => !fields[column] && isOfNames(own));
    if (at >= 0) fields[at] = 'name';
  }
  return { index, headings, fields };
}

/** The headings near this row, read as those of a sheet with a row for each person. They may take two rows. */
export function masterHeadings(index: number, rows: GridRow[], isOfNames: IsOfNames): Headings<PlanColumn> {
  const rating = ({ fields, headings }: Headings<PlanColumn>): number =>
    new Set(fields).size +
    fields.filter(Boolean).length +
    Number(headings.some((heading) => BACK.test(plainWords(heading)))) / 2;
  const isOfHeadings = (at: number): boolean =>
    new Set(rows[at]?.cells.filter(Boolean)).size > 1 &&
    !rows[at]?.cells.some((text) => namesFlight(text) || /^\d\d/.test(text));
  const inTwoRows = [index, index + 1]
    .filter((at) => isOfHeadings(at - 1) && isOfHeadings(at))
    .map((at) => headingsAt(at, rows, isOfNames, rows[at - 1]?.cells));
  return inTwoRows.reduce(
    (best, other) => (rating(other) > rating(best) ? other : best),
    headingsAt(index, rows, isOfNames),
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
    if (seen.has(field) || (field === 'date' && seen.has('endDate'))) [block, seen] = [block + 1, new Set()];
    seen.add(field);
    const alike = holding(field);
    const nearest = BACK.test(words) && named >= 0 ? Math.max(block, firstReturn) : block;
    const at = alike.length === legs.length ? alike.indexOf(column) : nearest;
    const isForAll = field === 'bookingRef' && alike.length === 1;
    for (const { letters } of isForAll ? legs : legs.slice(at, at + 1)) letters[field] ??= letter;
  }
  // "Arrival date" may be the only date of the way out.
  for (const { letters } of legs) letters.date ??= letters.endDate;
  return legs;
}
