import { zoneSchema } from '@crew-travel/contract/common/schemas';
import { TYPE_NAMES } from '@crew-travel/contract/plan/itemFields';
import { flightNumberSchema, itemFieldsSchema, ticketSchema } from '@crew-travel/contract/plan/plan';
import { partyOf } from '@crew-travel/contract/plan/planRecords';
import { airportZone } from '../../flightData/airports';
import { airportNamed } from './airportNames';
import { askIfFarOff } from '../cells/dateColumn';
import { checkedCell, codeCell } from '../cells/fieldCell';
import { joinNamings, namingReader, peopleWriter } from '../cells/peopleCell';
import { tidyText } from '../files/grid';
import { bareWord } from '../importer/columns';
import type { Prints, Values } from '../importer/merge';
import { quoted } from '../importer/questions';
import type { TableRow } from '../importer/table';
import { marksOf } from './itemMemory';
import type { ItemSheet } from './itemSheet';
import {
  idsIn,
  TEXT_FIELDS,
  TICKET_FIELDS,
  ticketsIn,
  ticketsValue,
  type ItemField,
  type ItemValues,
  type TicketField,
} from './itemValues';
import { fieldWords } from './itemWords';
import type { ItemColumn } from './layout';
import { timesReader, type TypedTimes } from './rowTimes';

type Row = TableRow<ItemColumn>;

interface ReadRow {
  row: Row;
  /** Only the fields that the sheet has columns for. */
  said: Values<ItemField>;
  times: TypedTimes;
  /** Its people and groups, as the sheet names them. */
  terms: string[];
}

export interface ItemRow extends ReadRow {
  /** With the rows of its other passengers. */
  rows: Row[];
  marks: Prints;
}

const TYPE_PATTERNS = {
  flight: /^(flights?|fly|air|plane|charter)$/,
  transfer: /^(transfers?|(ground)?transport|shuttle|(mini)?bus|coach|van|car|taxi|train|ferry|pickup)$/,
  hotel: /^(hotel|accommodation|checkin|checkout)$/,
  callTime: /^(call|calltimes?)$/,
  other: /^(other|misc|meeting|briefing|session|meal|event|media)$/,
};
const codeIn = (text: string): string =>
  /^[a-z]{3}$|(?<=\()[a-z]{3}(?=\)$)/i.exec(text)?.[0].toUpperCase() ?? '';

/** Reads each row that raises no question. `exported` gives the values that an exported row was written from. */
export function readItemRows(context: ItemSheet, exported: (row: Row) => ItemValues | undefined): ItemRow[] {
  const { table, plan, team, questions } = context;
  const readTimes = timesReader(context);
  const { inCell } = namingReader(team, partyOf(plan), questions);
  const { namingOf = (row: Row) => inCell(row.place('people')) } = context;
  const nameOf = peopleWriter(team);
  const flownThrough = new Set([
    ...plan.items.flatMap(({ from, to }) => [from, to]),
    ...table.rows.flatMap((row) =>
      row.text('flightIata') ? [codeIn(row.text('from')), codeIn(row.text('to'))] : [],
    ),
  ]);

  function typeOf(row: Row): string | null {
    const word = bareWord(row.text('type'));
    if (!word) return row.text('flightIata') ? 'flight' : 'other';
    const known = Object.entries(TYPE_PATTERNS).find(([, pattern]) => pattern.test(word));
    const message = `Which type is ${quoted(row.text('type'))}?`;
    return (
      known?.[0] ??
      questions.ask({
        key: `type ${word}`,
        rememberAs: `type ${word}`,
        place: row.place('type'),
        message,
        choices: Object.entries(TYPE_NAMES),
      })
    );
  }

  /** Empty for a place that is no airport, such as the hotel that a van leaves from. */
  function airportIn(row: Row, side: 'from' | 'to', type: string | null): string | null {
    const place = row.place(side);
    const code = codeIn(place.value);
    const zone = airportZone(code);
    if (type === 'flight') {
      if (!place.value || zone || (code && row.text(side === 'from' ? 'startZone' : 'endZone'))) return code;
      return airportNamed(place, row.text('flightIata'), questions);
    }
    if (!zone || zone === plan.weekend.timezone || flownThrough.has(code)) return zone ? code : '';
    const message = `Is ${quoted(place.value)} the airport, with its clocks in ${zone}?`;
    const answer = questions.ask({
      key: `airport ${code}`,
      rememberAs: `airport ${code} ${plan.weekend.timezone}`,
      place,
      message,
      choices: [
        ['yes', 'Yes'],
        ['no', 'No, a place here'],
      ],
    });
    return answer && (answer === 'yes' ? code : '');
  }

  /** "Ilka Varga: 12A; Imre Varga: 12B", or one value for the row's people. */
  function ticketsOf(row: Row, field: TicketField, people: string[]): string | null {
    const place = row.place(field);
    const held: [string, string][] = [];
    for (const entry of place.value.split(/[;\n]/).filter((text) => text.trim())) {
      const colon = entry.indexOf(':');
      if (colon < 0 && field === 'seat' && people.length > 1) {
        return questions.askToMend(place, 'Say whose seat each is, as in “Name: 12A; Other name: 12B”.');
      }
      const owners = colon < 0 ? people : inCell({ ...place, value: entry.slice(0, colon) })?.ids;
      const text = codeCell(
        { ...place, value: entry.slice(colon + 1).trim() },
        ticketSchema.shape[field],
        questions,
      );
      if (!owners || text === null) return null;
      for (const userId of owners)
        if (!table.has('people') || people.includes(userId)) held.push([userId, text]);
    }
    return ticketsValue(held);
  }

  function readRow(row: Row): ReadRow | null {
    const times = readTimes(row);
    if (!times && row.cells.filter(Boolean).length === 1) return null;
    const was = exported(row);
    const said: Partial<Record<ItemField, string | null>> = {};
    // A cell that is still as it was exported means what it meant then, even if it names someone who has left.
    const read = (field: ItemField, reader: () => string | null): void => {
      if (!table.has(field)) return;
      said[field] =
        was && tidyText(fieldWords(field, was[field], nameOf)) === row.text(field) ? was[field] : reader();
    };
    const type = typeOf(row);
    read('type', () => type);
    for (const field of TEXT_FIELDS)
      read(field, () => checkedCell(row.place(field), itemFieldsSchema.shape[field], questions));
    read('flightIata', () => checkedCell(row.place('flightIata'), flightNumberSchema, questions));
    for (const side of ['from', 'to'] as const) read(side, () => airportIn(row, side, type));
    for (const field of ['startZone', 'endZone'] as const)
      read(field, () => checkedCell(row.place(field), zoneSchema, questions));
    let terms: string[] | undefined;
    read('people', () => {
      const naming = namingOf(row);
      terms = naming?.terms;
      return naming && naming.ids.join(' ');
    });
    for (const field of TICKET_FIELDS) read(field, () => ticketsOf(row, field, idsIn(said.people ?? '')));
    if (!times || Object.values(said).includes(null)) return null;

    const route = [row.text('from'), row.text('to') && `to ${row.text('to')}`].filter(Boolean).join(' ');
    if ((row.text('from') && !said.from) || (row.text('to') && !said.to)) {
      said.location = said.location ? `${said.location} (${route})` : route;
    }
    if (said.title === '' && said.flightIata) delete said.title;
    if (said.title === '') said.title = route;
    if (said.title === '' || (said.title === undefined && !said.flightIata)) {
      return questions.askToMend(
        row.place('title'),
        table.has('title')
          ? 'This row has no title.'
          : 'No column is headed “Title”, and this row is no flight.',
      );
    }
    return { row, said: said as Values<ItemField>, times, terms: terms ?? idsIn(said.people ?? '') };
  }

  const rows = table.rows.flatMap((row) => (questions.tooMany ? [] : (readRow(row) ?? [])));
  askIfFarOff(
    rows.map(({ times }) => times.start),
    plan.weekend,
    questions,
  );
  const byFlight = new Map<unknown, [ReadRow, ...ReadRow[]]>();
  for (const read of rows) {
    const key = flightKeyOf(read) ?? read;
    if (!byFlight.get(key)?.push(read)) byFlight.set(key, [read]);
  }
  return [...byFlight.values()].map(joined);
}

/** An agent's list gives each passenger a row of their own; they are still on one flight. */
function flightKeyOf({ row, said, times: { start, end } }: ReadRow): string | null {
  if (!said.flightIata || row.text('version')) return null;
  const { people: _people, seat: _seat, bookingRef: _bookingRef, ...shared } = said;
  return JSON.stringify([shared, start.date, start.clock, end?.date, end?.clock]);
}

function joined(passengers: [ReadRow, ...ReadRow[]]): ItemRow {
  const [first] = passengers;
  const said = { ...first.said };
  const { ids = [], terms = [] } =
    joinNamings(passengers.map((own) => ({ ids: idsIn(own.said.people ?? ''), terms: own.terms }))) ?? {};
  if ('people' in said) said.people = ids.join(' ');
  for (const field of TICKET_FIELDS.filter((name) => name in said))
    said[field] = ticketsValue(passengers.flatMap((own) => ticketsIn(own.said[field] ?? '')).sort());
  const { date, clock } = first.times.start;
  const marks = marksOf({ ...said, people: terms.join(' '), start: `${date}T${clock.time}` });
  return { ...first, said, terms, marks, rows: passengers.map(({ row }) => row) };
}
