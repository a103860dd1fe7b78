import { normaliseFlightNumber } from '@crew-travel/contract/plan/flightNumber';
import { readClock } from '@crew-travel/contract/time/typedClock';
import { splitDateAndTime } from '@crew-travel/contract/time/typedDate';
import { readSheetDate } from '../cells/dateColumn';
import { nameIn } from '../cells/nameColumns';
import type { ImportContext } from '../importer/planImport';
import { quoted, type Place } from '../importer/questions';
import type { TableRow } from '../importer/table';
import type { ItemColumn } from '../items/layout';
import { flightPlaces, flightWordsIn } from './flightCell';
import { itemRow, placeIn } from './itemRows';
import type { PlanColumn } from './layout';
import { legsOf, type Leg } from './masterHeadings';

type Row = TableRow<PlanColumn>;

/** What is true of a flight whoever is aboard, so that it need stand in only one of their rows. */
const OF_THE_FLIGHT: ItemColumn[] = ['start', 'end', 'endDate', 'from', 'to', 'terminal'];

/** One leg's cells in one row. */
export interface LegCells {
  leg: Leg;
  place: (field: ItemColumn) => Place;
}

export function cellsOf(row: Row, leg: Leg): LegCells {
  return { leg, place: flightPlaces((column) => placeIn(row, leg.letters[column])) };
}

/** Makes an item's row of any of the legs that are `flown`. Gives null while a question is open. */
export function flightReader(
  flown: LegCells[],
  { table, plan, questions }: ImportContext<PlanColumn>,
): (row: Row, cells: LegCells) => TableRow<ItemColumn> | null {
  const legs = legsOf(table.columns);
  const planned = new Set(
    plan.items.map(({ flightIata, start }) => `${flightIata} ${start.wall.slice(0, 10)}`),
  );
  const keyOf = ({ place }: Pick<LegCells, 'place'>): string => {
    const written = place('date').value || place('start').value;
    const { dayFirst, monthFirst } = readSheetDate(written, plan.weekend);
    return `${normaliseFlightNumber(place('flightIata').value)} ${dayFirst ?? monthFirst ?? written}`;
  };
  const firstSaid = new Map<string, Place>();
  for (const cells of flown) {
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
    if (!start.cell && !splitDateAndTime(date.value)[1] && !planned.has(keyOf({ place }))) {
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

  /** A flight out seldom leaves on the venue's clocks, so without its airport its time could be hours off. */
  function askWhereFrom({ place, text }: TableRow<ItemColumn>): void {
    if (text('from') || readClock(text('start'))?.offset || planned.has(keyOf({ place }))) return;
    const [flight, from] = [place('flightIata'), place('from')];
    const number = normaliseFlightNumber(flight.value);
    const example = from.cell ? '' : `, as in ${flight.whole ?? flight.value} LHR`;
    questions.ask({
      key: `leaves from ${number}`,
      place: from.cell ? from : flight,
      message: `The sheet does not say where ${number} leaves from, so its time zone is unknown. Add the airport’s code${example}.`,
      choices: [['venue', 'It leaves on the same clocks as the venue']],
      remedy: 'text',
    });
  }

  return (row, cells) => {
    const flight = flightRow(row, cells);
    if (!isTimed(flight)) return null;
    if (!cells.leg.isReturn) askWhereFrom(flight);
    return flight;
  };
}
