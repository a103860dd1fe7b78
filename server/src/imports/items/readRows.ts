import { zoneSchema } from '@crew-travel/contract/common/schemas';
import { TYPE_NAMES } from '@crew-travel/contract/plan/itemFields';
import { flightNumberSchema, itemFieldsSchema, ticketSchema } from '@crew-travel/contract/plan/plan';
import { partyOf } from '@crew-travel/contract/plan/planRecords';
import { airportZone } from '../../flightData/airports';
import { checkedCell, codeCell } from '../cells/fieldCell';
import { peopleReader, peopleWriter } from '../cells/peopleCell';
import { tidyText } from '../files/grid';
import { bareWord } from '../importer/columns';
import type { Values } from '../importer/merge';
import type { ImportContext } from '../importer/planImport';
import { quoted } from '../importer/questions';
import type { TableRow } from '../importer/table';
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

export interface ItemRow {
  row: Row;
  /** Only the fields that the sheet has columns for. */
  said: Values<ItemField>;
  times: TypedTimes;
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
export function readItemRows(
  context: ImportContext<ItemColumn>,
  exported: (row: Row) => ItemValues | undefined,
): ItemRow[] {
  const { table, plan, team, questions } = context;
  const readTimes = timesReader(context);
  const readPeople = peopleReader(team, partyOf(plan), questions);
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
      return questions.askToMend(place, `${quoted(place.value)} is not a known airport code, such as LHR.`);
    }
    if (!zone || zone === plan.weekend.timezone || flownThrough.has(code)) return zone ? code : '';
    const message = `Is ${quoted(place.value)} the airport, with its clocks in ${zone}?`;
    const answer = questions.ask({
      key: `airport ${code}`,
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
      const owners = colon < 0 ? people : readPeople({ ...place, value: entry.slice(0, colon) });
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

  function readRow(row: Row): ItemRow | null {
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
    read('people', () => readPeople(row.place('people'))?.join(' ') ?? null);
    for (const field of TICKET_FIELDS) read(field, () => ticketsOf(row, field, idsIn(said.people ?? '')));
    if (!times || Object.values(said).includes(null)) return null;

    const route = [row.text('from'), row.text('to') && `to ${row.text('to')}`].filter(Boolean).join(' ');
    if ((row.text('from') && !said.from) || (row.text('to') && !said.to)) {
      said.location = said.location ? `${said.location} (${route})` : route;
    }
    if (said.title === '') said.title = said.flightIata ? flightTitle(said as Values<ItemField>) : route;
    if (said.title === '' || (said.title === undefined && !said.flightIata)) {
      return questions.askToMend(
        row.place('title'),
        table.has('title')
          ? 'This row has no title.'
          : 'No column is headed “Title”, and this row is no flight.',
      );
    }
    return { row, said: said as Values<ItemField>, times };
  }

  const rows = table.rows.flatMap((row) => (questions.tooMany ? [] : (readRow(row) ?? [])));
  return TICKET_FIELDS.some(table.has) ? withPassengersJoined(rows) : rows;
}

export function flightTitle({ from, to, flightIata }: Values<ItemField>): string {
  return from && to ? `${from} to ${to}` : `Flight ${flightIata}`;
}

/** An agent's list gives each passenger a row of their own; they are still on one flight. */
function withPassengersJoined(rows: ItemRow[]): ItemRow[] {
  const firstOf = new Map<string, Values<ItemField>>();
  return rows.filter(({ row, said, times: { start, end } }) => {
    if (!said.flightIata || row.text('version')) return true;
    const { people = '', seat: _seat, bookingRef: _bookingRef, ...shared } = said;
    const key = JSON.stringify([shared, start.date, start.clock, end?.date, end?.clock]);
    const first = firstOf.get(key);
    if (!first) return firstOf.set(key, said);
    if (people) first.people = [...new Set(idsIn(`${first.people} ${people}`))].sort().join(' ');
    for (const field of TICKET_FIELDS) {
      if (said[field])
        first[field] = ticketsValue([...ticketsIn(first[field] ?? ''), ...ticketsIn(said[field])]);
    }
    return false;
  });
}
