import { nameMatcher } from '@crew-travel/contract/people/names';
import { normaliseFlightNumber } from '@crew-travel/contract/plan/flightNumber';
import { partyOf } from '@crew-travel/contract/plan/planRecords';
import { listInWords } from '@crew-travel/contract/text/counts';
import { readClock } from '@crew-travel/contract/time/typedClock';
import { readDate } from '@crew-travel/contract/time/typedDate';
import { nameIn } from '../cells/nameColumns';
import { namingReader, type Naming } from '../cells/peopleCell';
import type { ImportContext } from '../importer/planImport';
import { quoted, type Place } from '../importer/questions';
import type { TableRow } from '../importer/table';
import type { ItemColumn } from '../items/layout';
import { itemRow, placeIn } from './itemRows';
import { isFlightNumber, type PlanColumn } from './layout';
import { legsOf, type Leg } from './masterHeadings';

type Row = TableRow<PlanColumn>;

/** What offices write where there is nothing for them to book. */
export const NOTHING =
  /^(?:[-–—?x]*|n\/?a|no|none|tb[acd]|own(?: .*)?|self(?:[ -].*)?|not? (?:flight|hotel|room|needed|required|travel|attend|fly).*|local|(?:at )?home|(?:in )?truck|motorhome)$/i;
const OVERLAND =
  /\b(?:truck|transporter|lorry|driv(?:es?|ing)|road|car|van|bus|coach|train|rail|eurostar|ferry|tunnel|stay(?:s|ing))\b/i;
/** What is true of a flight whoever is aboard, so that it need stand in only one of their rows. */
const OF_THE_FLIGHT: PlanColumn[] = ['start', 'end', 'endDate', 'from', 'to', 'route', 'terminal'];

/** One row of a sheet that has a row for each person. */
export interface Traveller {
  row: Row;
  naming: Naming;
  /** In the order flown, each as an item's row. */
  flights: { row: TableRow<ItemColumn>; isReturn: boolean }[];
}

export function readTravellers({ table, team, plan, questions }: ImportContext<PlanColumn>): Traveller[] {
  const legs = legsOf(table.columns);
  const { inCell } = namingReader(team, partyOf(plan), questions);
  const findName = nameMatcher(team);
  const passedOver = new Set<string>();

  function flies(row: Row, { letters }: Leg): boolean {
    const place = placeIn(row, letters.flightIata);
    const text = place.value.toLowerCase();
    if (isFlightNumber(text)) return true;
    if (!text && !placeIn(row, letters.start).value) return false;
    if (!text) return !!questions.askToMend(place, 'This row has a time to fly, but no flight number.');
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

  const flown = new Map(table.rows.map((row) => [row, legs.filter((leg) => flies(row, leg))]));
  if (passedOver.size > 0) questions.notices.add(`Read as no flight: ${listInWords([...passedOver], 8)}.`);

  const keyOf = (row: Row, { letters }: Leg): string => {
    const { dayFirst, monthFirst } = readDate(
      placeIn(row, letters.date ?? letters.start).value,
      plan.weekend.startDate,
    );
    return `${normaliseFlightNumber(placeIn(row, letters.flightIata).value)} ${dayFirst ?? monthFirst}`;
  };
  const firstSaid = new Map<string, Place>();
  for (const [row, own] of flown) {
    for (const leg of own) {
      const key = keyOf(row, leg);
      for (const field of OF_THE_FLIGHT) {
        const [place, first] = [placeIn(row, leg.letters[field]), firstSaid.get(`${key} ${field}`)];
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

  function flightRow(row: Row, leg: Leg): TableRow<ItemColumn> {
    const key = keyOf(row, leg);
    const hasNoAirports = !leg.letters.route && !leg.letters.from && !leg.letters.to;
    // With airports for only the way out, the way back is between the same two.
    const out = leg.isReturn && hasNoAirports && legs.length === 2 && legs[0] && flightRow(row, legs[0]);
    return itemRow(row, (field) => {
      if (field === 'people') return nameIn(row);
      if (out && (field === 'from' || field === 'to')) return out.place(field === 'from' ? 'to' : 'from');
      const own = placeIn(row, leg.letters[field]);
      return own.value ? own : (firstSaid.get(`${key} ${field}`) ?? own);
    });
  }

  function isDated(row: Row, { letters }: Leg): boolean {
    const place = placeIn(row, letters.date);
    return (
      !letters.date ||
      !!place.value ||
      !!questions.askToMend(place, `This flight has no date. Enter one such as ${plan.weekend.startDate}.`)
    );
  }

  function namingOf(row: Row, hasBookings: boolean): Naming | null {
    const name = nameIn(row);
    if (hasBookings) return name.value ? inCell(name) : questions.askToMend(name, 'This row has no name.');
    // With nothing to import it may be a department's heading, and is not worth a question.
    const { person } = findName(name.value);
    return person && { ids: [person.id], terms: [person.id] };
  }

  return [...flown].flatMap(([row, own]) => {
    const isBanner = new Set(row.cells.filter(Boolean)).size === 1;
    const naming = namingOf(row, own.length > 0 || (!isBanner && !NOTHING.test(row.text('hotel'))));
    const flights = own
      .filter((leg) => isDated(row, leg))
      .map((leg) => ({ row: flightRow(row, leg), isReturn: leg.isReturn }));
    return naming?.ids.length ? { row, naming, flights } : [];
  });
}
