import { FieldError } from '@crew-travel/contract/common/fieldError';
import { unlikelyFlightTime } from '@crew-travel/contract/flights/distance';
import { normaliseFlightNumber } from '@crew-travel/contract/plan/flightNumber';
import { momentAt, readMoment } from '@crew-travel/contract/plan/moments';
import type { Moment, PlanItem } from '@crew-travel/contract/plan/plan';
import {
  addDays,
  dateInWords,
  HOUR_MS,
  instantInWords,
  instantsShowing,
  nearestInstant,
  offsetLabel,
  toInstant,
} from '@crew-travel/contract/time/time';
import { readClock, type Clock } from '@crew-travel/contract/time/typedClock';
import { splitDateAndTime } from '@crew-travel/contract/time/typedDate';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import { findAirport } from '../../flightData/airports';
import { dateColumn, isDate } from '../cells/dateColumn';
import { columnIndex } from '../files/grid';
import type { ImportContext } from '../importer/planImport';
import { quoted, type Place } from '../importer/questions';
import type { TableRow } from '../importer/table';
import type { ItemSheet } from './itemSheet';
import { timeValue, zonesOf, type ItemValues } from './itemValues';
import type { ItemColumn } from './layout';

type Row = TableRow<ItemColumn>;

export interface TypedTime {
  date: string | null;
  clock: Clock;
  place: Place;
}
export interface TypedTimes {
  start: TypedTime & { date: string };
  end: TypedTime | null;
}

// Longer than this, an end on the next day is more likely a slip than a night's work or a long flight.
const LONGEST_HOURS = { flight: 20, other: 12 };
const EVENING_FROM = '17:00';
export const NIGHT_UNTIL = '04:00';
const TIME_RANGE = /^(\d\d?[:.h]?\d\d(?: ?[ap]m)?) ?(?:[-–—]|to) ?(\d\d?[:.h]?\d\d(?: ?[ap]m)?)$/i;

/** The date of a row that heads a day, such as "Friday 2 July - practice". */
function dayHeadedBy({ cells }: Row): string | undefined {
  const [text = '', ...others] = cells.filter(Boolean);
  if (others.length > 0) return undefined;
  const dates = [text, ...text.slice(0, 100).split(/ [-–—|] |: | ?[()]/)].filter(isDate);
  return dates.find((date) => /\d/.test(date)) ?? dates[0];
}

/** Reads the rows' dates and clocks, from top to bottom. Gives null while a question is open. */
export function timesReader({
  table,
  plan: { weekend, items },
  questions,
  datesRunDown,
}: ItemSheet): (row: Row) => TypedTimes | null {
  function cellsOf(row: Row, dateField: ItemColumn, timeField: ItemColumn): { date: Place; time: Place } {
    const [date, time] = [row.place(dateField), row.place(timeField)];
    const [ownDate, ownTime] = splitDateAndTime(time.value);
    if (ownDate && ownTime && !TIME_RANGE.test(time.value))
      return { date: time, time: { ...time, value: ownTime } };
    const clock = splitDateAndTime(date.value)[1];
    const isInDateCell = !time.value && clock && !(time.cell && clock === '00:00');
    return { date, time: isInDateCell ? { ...date, value: clock } : time };
  }
  const columnOf = (dateField: ItemColumn, timeField: ItemColumn) =>
    dateColumn(
      table.rows.map((row) => cellsOf(row, dateField, timeField).date.value),
      weekend,
      questions,
      { isAtTheRace: !table.has('flightIata') },
    );
  const [readStartDate, readEndDate] = [columnOf('date', 'start'), columnOf('endDate', 'end')];
  const clockIn = (place: Place): Clock | null =>
    readClock(place.value) ??
    questions.askToMend(
      place,
      `${place.value ? `${quoted(place.value)} is not a time.` : 'This row has no time.'} Enter one such as 06:20.`,
    );

  /** A late booking need only name its flight and day. */
  const departures = new Map<string, string[]>();
  for (const { flightIata, start } of items)
    if (flightIata) appendTo(departures, `${flightIata} ${start.wall.slice(0, 10)}`, start.wall.slice(11));

  let above: { place: Place; isHeading: boolean } | undefined;
  function startDateIn(place: Place): string | null {
    if (place.value) above = { place, isHeading: false };
    if (place.value || !above) return readStartDate(place);
    const message = 'This row has no date. Does an empty date mean the one above it?';
    const choices = [['above', 'Yes, use the date above'] as const];
    const isAgreed =
      above.isHeading ||
      questions.ask({
        key: 'date above',
        place,
        message,
        choices,
        remedy: 'text',
        rememberAs: 'date above',
        safely: datesRunDown ? 'above' : undefined,
      });
    return isAgreed ? readStartDate(above.place) : null;
  }

  let isEvening = false;
  /** Under one day's heading, the small hours that follow its evening belong to the next. */
  function isPastMidnight(clock: Clock | null, { mergedFrom }: Row, { cell, value }: Place): boolean {
    const isMerged = !!cell && mergedFrom?.[columnIndex(cell.replace(/\d+/, ''))] !== undefined;
    const hasOwnDate = !!value && !isMerged;
    const isPast = !!clock && isEvening && !hasOwnDate && clock.time < NIGHT_UNTIL;
    isEvening = clock ? isPast || clock.time >= EVENING_FROM : isEvening && !hasOwnDate;
    return isPast;
  }

  function headsDay(row: Row): boolean {
    const value = dayHeadedBy(row);
    if (!value) return false;
    above = { place: { ...row.place('date'), value }, isHeading: true };
    isEvening = false;
    return true;
  }

  // A row that is left out still dates those below it.
  const leftOut = [...table.skipped, ...table.withdrawn].sort((a, b) => b.number - a.number);
  function passRowsAbove({ number }: Row): void {
    for (let row = leftOut.at(-1); row && row.number < number; row = leftOut.at(-1)) {
      const { date, time } = cellsOf(row, 'date', 'start');
      isPastMidnight(readClock(time.value), row, date);
      if (!headsDay(row) && date.value) above = { place: date, isHeading: false };
      leftOut.pop();
    }
  }

  return (row) => {
    passRowsAbove(row);
    if (headsDay(row)) return null;
    const [start, end] = [cellsOf(row, 'date', 'start'), cellsOf(row, 'endDate', 'end')];
    const range = end.time.value ? null : TIME_RANGE.exec(start.time.value);
    const [startTime, endTime] = range
      ? [
          { ...start.time, value: range[1] ?? '' },
          { ...start.time, value: range[2] ?? '' },
        ]
      : [start.time, end.time];
    const date = startDateIn(start.date);
    const planned = departures.get(`${normaliseFlightNumber(row.text('flightIata'))} ${date}`);
    const clock = clockIn({
      ...startTime,
      value: startTime.value || (planned?.length === 1 && planned[0]) || '',
    });
    const isNextDay = isPastMidnight(clock, row, start.date) && clock?.daysLater === null;
    const endDate = end.date.value ? readEndDate(end.date) : null;
    const hasEnd = !/^[-–]?$/.test(endTime.value) || (date !== null && endDate !== null && endDate !== date);
    const endClock = hasEnd ? clockIn(endTime) : null;
    if (!date || !clock || (hasEnd && !endClock) || (end.date.value && !endDate)) return null;
    const day = addDays(date, clock.daysLater ?? Number(isNextDay));
    if (isNextDay) {
      questions.notices.add(
        `Row ${row.number}: ${clock.time} follows an evening row, so it is read as the next day, ${dateInWords(day)}.`,
      );
    }
    return {
      start: { date: day, clock, place: startTime },
      end: endClock && { date: endDate, clock: endClock, place: endTime },
    };
  };
}

/** Settles a row's clocks in their zones, as the values of `start` and `end`. */
export function settleTimes(
  typed: TypedTimes,
  values: ItemValues,
  { plan, questions }: ImportContext<ItemColumn>,
): { start: string; end: string } | null {
  const zones = zonesOf(values, plan.weekend.timezone);
  function momentOf(date: string, { clock, place }: TypedTime, zone: string): Moment | null {
    const where = { zone, zoneSource: 'chosen' } as const;
    try {
      return readMoment(`${date}T${clock.time}${clock.offset}`, where, 'time');
    } catch (error) {
      if (!(error instanceof FieldError)) throw error;
      if (error.code !== 'timeHappensTwice') return questions.askToMend(place, error.message);
      const choices = instantsShowing(`${date}T${clock.time}`, zone).map(
        (at, index) => [at, `The ${index ? 'second' : 'first'} (${offsetLabel(at, zone)})`] as const,
      );
      const at = questions.ask({ key: `twice ${place.cell}`, place, message: error.message, choices });
      return at ? momentAt(at, where) : null;
    }
  }

  const start = momentOf(typed.start.date, typed.start, zones.start);
  if (!start || !typed.end) return start && { start: timeValue(start), end: '' };
  const { date, clock, place } = typed.end;
  const instantOn = (day: string): number =>
    Date.parse(
      clock.offset
        ? `${day}T${clock.time}${clock.offset}`
        : nearestInstant(`${day}T${clock.time}`, zones.end),
    );
  const days = [-1, 0, 1, 2].map((later) => addDays(typed.start.date, later));
  const sameDay = typed.start.date;
  const stated =
    clock.daysLater !== null && (date ?? sameDay) === sameDay ? addDays(sameDay, clock.daysLater) : date;
  const day = stated ?? days.find((candidate) => instantOn(candidate) >= Date.parse(start.at)) ?? sameDay;
  const end = momentOf(day, typed.end, zones.end);
  if (!end) return null;

  const hours = (Date.parse(end.at) - Date.parse(start.at)) / HOUR_MS;
  const ends = (): string => instantInWords(end.at, end.zone);
  if (hours < 0) {
    return questions.askToMend(
      place,
      `It would end on ${ends()}, before it starts on ${instantInWords(start.at, start.zone)}.`,
    );
  }
  const [from, to] = values.type === 'flight' ? [findAirport(values.from), findAirport(values.to)] : [];
  const doubt = from && to && unlikelyFlightTime(from, to, Date.parse(end.at) - Date.parse(start.at));
  const isPlannedSo = (item: PlanItem): boolean =>
    item.from === values.from &&
    item.to === values.to &&
    item.start.at === start.at &&
    item.end?.at === end.at;
  if (doubt && !plan.items.some(isPlannedSo)) {
    const likelier = doubt.daysOut ? [momentAt(toInstant(instantOn(addDays(day, doubt.daysOut))), end)] : [];
    const choices = [
      ...likelier.map(({ at, zone }) => [at, `It lands on ${instantInWords(at, zone)}`] as const),
      [end.at, 'The times are right'] as const,
    ];
    const message = `${doubt.message} Does it land on ${ends()}?`;
    const at = questions.ask({ key: `distance ${place.cell}`, place, message, choices, remedy: 'text' });
    return at ? { start: timeValue(start), end: timeValue(momentAt(at, end)) } : null;
  }
  if (
    !(from && to) &&
    !stated &&
    day !== sameDay &&
    hours > LONGEST_HOURS[values.type === 'flight' ? 'flight' : 'other']
  ) {
    const message = `This would last ${Math.round(hours)} hours, until ${ends()}. Is that right?`;
    if (
      !questions.ask({ key: `long ${place.cell}`, place, message, choices: [['yes', 'Yes']], remedy: 'text' })
    )
      return null;
  }
  return { start: timeValue(start), end: timeValue(end) };
}
