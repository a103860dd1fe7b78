import { nameMatcher } from '@crew-travel/contract/people/names';
import { normaliseFlightNumber } from '@crew-travel/contract/plan/flightNumber';
import { partyOf } from '@crew-travel/contract/plan/planRecords';
import { listInWords } from '@crew-travel/contract/text/counts';
import { nameIn } from '../cells/nameColumns';
import { namingReader, type Naming } from '../cells/peopleCell';
import type { ImportContext } from '../importer/planImport';
import { quoted } from '../importer/questions';
import type { Table, TableRow } from '../importer/table';
import type { ItemColumn } from '../items/layout';
import { flightWordsIn } from './flightCell';
import { DITTO, type PlanColumn } from './layout';
import { cellsOf, flightReader, type LegCells } from './masterFlights';
import { legsOf } from './masterHeadings';

type Row = TableRow<PlanColumn>;

/** What offices write where there is nothing for them to book. */
export const NOTHING =
  /^(?:[-–—?x]*|n\/?a|no|none|tb[acd]|own(?: .*)?|self(?:[ -].*)?|not? (?:flight|hotel|room|needed|required|travel|attend|fly).*|local|(?:at )?home|(?:in )?truck|motorhome)$/i;
const OVERLAND =
  /\b(?:truck|transporter|lorry|driv(?:es?|ing)|road|car|van|bus|coach|train|rail|eurostar|ferry|tunnel|stay(?:s|ing))\b/i;
const TOTALS = /^(?:grand |sub-?)?totals?\b/i;

/** One row of a sheet that has a row for each person. */
export interface Traveller {
  row: Row;
  naming: Naming;
  /** In the order flown, each as an item's row. */
  flights: { row: TableRow<ItemColumn>; isReturn: boolean }[];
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

export function readTravellers(context: ImportContext<PlanColumn>): Traveller[] {
  const { table, team, plan, questions } = context;
  const legs = legsOf(table.columns);
  const { inCell } = namingReader(team, partyOf(plan), questions);
  const findName = nameMatcher(team);
  const passedOver = new Set<string>();

  fillDittos(table);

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

  const readFlight = flightReader([...flown.values()].flat(), context);

  function namingOf(row: Row, hasBookings: boolean): Naming | null {
    const name = nameIn(row);
    if (hasBookings) return name.value ? inCell(name) : questions.askToMend(name, 'This row has no name.');
    // With nothing to import it may be a department's heading, and is not worth a question.
    const { person } = findName(name.value);
    return person && { ids: [person.id], terms: [person.id] };
  }

  return [...flown].flatMap(([row, own]) => {
    const isBanner =
      new Set(row.cells.filter(Boolean)).size === 1 || TOTALS.test(row.cells.find(Boolean) ?? '');
    const naming = namingOf(row, own.length > 0 || (!isBanner && !NOTHING.test(row.text('hotel'))));
    const flights = own.flatMap((cells) => {
      const flight = readFlight(row, cells);
      return flight ? { row: flight, isReturn: cells.leg.isReturn } : [];
    });
    return naming?.ids.length ? { row, naming, flights } : [];
  });
}
