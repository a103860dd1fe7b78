import { nameMatcher } from '@crew-travel/contract/people/names';
import { normaliseFlightNumber } from '@crew-travel/contract/plan/flightNumber';
import { partyOf } from '@crew-travel/contract/plan/planRecords';
import { listInWords } from '@crew-travel/contract/text/counts';
import { readClock } from '@crew-travel/contract/time/typedClock';
import { splitDateAndTime } from '@crew-travel/contract/time/typedDate';
import { readSheetDate } from '../cells/dateColumn';
import { nameIn } from '../cells/nameColumns';
import { namingReader, type Naming } from '../cells/peopleCell';
import type { ImportContext } from '../importer/planImport';
import { quoted, type Place } from '../importer/questions';
import type { Table, TableRow } from '../importer/table';
import type { ItemColumn } from '../items/layout';
import { flightPlaces, flightWordsIn } from './flightCell';
import { itemRow, placeIn } from './itemRows';
import { DITTO, type PlanColumn } from './layout';
import { legsOf, type Leg } from './masterHeadings';

type Row = TableRow<PlanColumn>;

/** What offices write where there is nothing for them to book. */
export const NOTHING =
  /^(?:[-–—?x]*|n\/?a|no|none|tb[acd]|own(?: .*)?|self(?:[ -].*)?|not? (?:flight|hotel|room|needed|required|travel|attend|fly).*|local|(?:at )?home|(?:in )?truck|motorhome)$/i;
const OVERLAND =
  /\b(?:truck|transporter|lorry|driv(?:es?|ing)|road|car|van|bus|coach|train|rail|eurostar|ferry|tunnel|stay(?:s|ing))\b/i;
/** What is true of a flight whoever is aboard, so that it need stand in only one of their rows. */
const OF_THE_FLIGHT: ItemColumn[] = ['start', 'end', 'endDate', 'from', 'to', 'terminal'];
const TOTALS = /^(?:grand |sub-?)?totals?\b/i;

/** One row of a sheet that has a row for each person. */
export interface Traveller {
  row: Row;
  naming: Naming;
  /** In the order flown, each as an item's row. */
  flights: { row: TableRow<ItemColumn>; isReturn: boolean }[];
}

/** One leg's cells in one row. */
interface LegCells {
  leg: Leg;
  place: (field: ItemColumn) => Place;
}

/** A ditto mark stands for the cell that is seen above it, even in a row that is left out. */
function fillDittos({ rows, skipped, withdrawn }: Table<PlanColumn>): void {
  const seen = [...rows, ...skipped, ...withdrawn]
    .filter(({ hidden }) => !hidden)
    .sort((a, b) => a.number - b.number);
  for (const [index, { cells }] of seen.entries())
    for (const [at, text] of cells.entries())
      if (DITTO.test(text)) cells[at] = seen[index - 1]?.cells[at] || text;
}

export function readTravellers({ table, team, plan, questions }: ImportContext<PlanColumn>): Traveller[] {
  const legs = legsOf(table.columns);
  const { inCell } = namingReader(team, partyOf(plan), questions);
  const findName = nameMatcher(team);
  const passedOver = new Set<string>();

  fillDittos(table);

  const cellsOf = (row: Row, leg: Leg): LegCells => ({
    leg,
    place: flightPlaces((column) => placeIn(row, leg.letters[column])),
  });

  function flies(cells: LegCells): boolean {
    const place = cells.place('flightIata');
    const text = place.value.toLowerCase();
    if (normaliseFlightNumber(text)) return true;
    if (!text && NOTHING.test(cells.place('start').value)) return false;
    if (!text) return !!questions.askToMend(place, 'This row has a time to fly, but no flight number.');
    if (flightWordsIn(place.value)?.flights[1]) {
      const message = `${quoted(place.value)} is more than one flight. Give each its own columns, or its own row.`;
      return !!questions.askToMend(place, message);
    }
    const isNoFlight =
      NOTHING.test(text) ||
      (OVERLAND.test(text) && !/\d\d/.test(text)) ||
      questions.ask({
        key: `no flight ${text}`,
        rememberAs: `no flight ${text}`,
        place,
        message: `${quoted(place.value)} is not a flight number, such as BA123.`,
        choices: [['none', 'It means no flight']],
        remedy: 'text',
      });
    if (isNoFlight && /\p{L}/u.test(text)) passedOver.add(quoted(text));
    return false;
  }

  const flown = new Map(table.rows.map((row) => [row, legs.map((leg) => cellsOf(row, leg)).filter(flies)]));
  if (passedOver.size > 0) questions.notices.add(`Read as no flight: ${listInWords([...passedOver], 8)}.`);

  const keyOf = ({ place }: LegCells): string => {
    const written = place('date').value || place('start').value;
    const { dayFirst, monthFirst } = readSheetDate(written, plan.weekend);
    return `${normaliseFlightNumber(place('flightIata').value)} ${dayFirst ?? monthFirst ?? written}`;
  };
  const firstSaid = new Map<string, Place>();
  for (const own of flown.values()) {
    for (const cells of own) {
      const key = keyOf(cells);
      for (const field of OF_THE_FLIGHT) {
        const [place, first] = [cells.place(field), firstSaid.get(`${key} ${field}`)];
        if (place.value && !first) firstSaid.set(`${key} ${field}`, place);
        if (
          place.value &&
          first &&
          (field === 'start' || field === 'end') &&
          readClock(first.value)?.time !== readClock(place.value)?.time
        ) {
          questions.ask({
            key: `two times ${key} ${place.value}`,
            place,
            message: `${key.split(' ')[0]} ${field === 'start' ? 'leaves' : 'lands'} at ${place.value} here, but at ${first.value} in row ${first.row}.`,
            choices: [['apart', 'They are two flights']],
            remedy: 'text',
          });
        }
      }
    }
  }

  function flightRow(row: Row, cells: LegCells): TableRow<ItemColumn> {
    const [key, { letters, isReturn }] = [keyOf(cells), cells.leg];
    const said = (field: ItemColumn): Place =>
      cells.place(field).value
        ? cells.place(field)
        : (firstSaid.get(`${key} ${field}`) ?? cells.place(field));
    const hasAirportColumns = (leg?: Leg): leg is Leg =>
      !!(leg?.letters.route ?? leg?.letters.from ?? leg?.letters.to);
    const hasNoAirports = !letters.route && !said('from').cell && !said('to').cell;
    // With airports for only the way out, the way back is between the same two.
    const [first] = legs;
    const out =
      isReturn &&
      hasNoAirports &&
      legs.length === 2 &&
      hasAirportColumns(first) &&
      flightRow(row, cellsOf(row, first));
    const isDatedByLanding = !!letters.endDate && letters.date === letters.endDate;
    // The row above is another person's, so a date merged with theirs is still this one's own.
    return itemRow({ ...row, mergedFrom: [] }, (field) => {
      if (field === 'people') return nameIn(row);
      if (out && (field === 'from' || field === 'to')) return out.place(field === 'from' ? 'to' : 'from');
      const place = said(field);
      const leftTheDayBefore =
        field === 'start' && isDatedByLanding && readClock(said('end').value)?.daysLater === 1;
      return leftTheDayBefore ? { ...place, value: `${place.value} -1` } : place;
    });
  }

  /** What has no column of its own can be typed beside the flight's number. */
  function isTimed({ place, text }: TableRow<ItemColumn>): boolean {
    const [flight, date, start] = [place('flightIata'), place('date'), place('start')];
    if (!date.value && (date.cell || !start.value || readClock(start.value))) {
      const example = [plan.weekend.startDate, !date.cell && (flight.whole ?? flight.value)]
        .filter(Boolean)
        .join(' ');
      return !!questions.askToMend(
        date.cell ? date : flight,
        `This flight has no date. Enter one such as ${example}.`,
      );
    }
    if (!start.cell && !splitDateAndTime(date.value)[1]) {
      const message = `The sheet does not say when ${flight.value} leaves. Add the time, as in ${flight.value} 09:00.`;
      return !!questions.ask({
        key: `leaves ${flight.value} ${date.value}`,
        place: flight,
        message,
        remedy: 'text',
      });
    }
    const times = [start.value, text('end')].map(
      (clock) => readClock(splitDateAndTime(clock)[1] || clock)?.time,
    );
    const other = flightWordsIn(flight.whole ?? '')?.clocks.find(
      (clock) => !times.includes(readClock(clock)?.time),
    );
    if (other && flight.whole !== other)
      return !!questions.askToMend(flight, `This says ${other}, but cell ${start.cell} says ${start.value}.`);
    const heading = table.columns.find(({ letter }) => `${letter}${start.row}` === start.cell)?.heading ?? '';
    if (text('end') || !/^arriv(?!.*(?:dep|[es]td))/i.test(heading)) return true;
    return !!questions.ask({
      key: `take-off ${heading}`,
      rememberAs: `take-off ${heading}`,
      place: start,
      message: `Under ${quoted(heading)}, is ${start.value} when ${flight.value} leaves? If it lands then, give both times, as in 07:30-${start.value}.`,
      choices: [['leaves', 'These are the times of leaving']],
      remedy: 'text',
    });
  }

  function namingOf(row: Row, hasBookings: boolean): Naming | null {
    const name = nameIn(row);
    if (hasBookings) return name.value ? inCell(name) : questions.askToMend(name, 'This row has no name.');
    // With nothing to import it may be a department's heading, and is not worth a question.
    const { person } = findName(name.value);
    return person && { ids: [person.id], terms: [person.id] };
  }

  const travellers = [...flown].flatMap(([row, own]) => {
    const isBanner =
      new Set(row.cells.filter(Boolean)).size === 1 || TOTALS.test(row.cells.find(Boolean) ?? '');
    const naming = namingOf(row, own.length > 0 || (!isBanner && !NOTHING.test(row.text('hotel'))));
    const flights = own
      .map((cells) => ({ row: flightRow(row, cells), isReturn: cells.leg.isReturn }))
      .filter((flight) => isTimed(flight.row));
    return naming?.ids.length ? { row, naming, flights } : [];
  });
  const unplaced = new Set(
    travellers.flatMap(({ flights }) =>
      flights.flatMap(({ row, isReturn }) => (isReturn || row.text('from') ? [] : row.text('flightIata'))),
    ),
  );
  if (unplaced.size > 0) {
    questions.notices.add(
      `No departure airport is given for ${listInWords([...unplaced], 8)}, so the weekend’s time zone is used.`,
    );
  }
  return travellers;
}
