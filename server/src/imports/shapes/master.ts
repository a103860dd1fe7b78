import { bareWord } from '../importer/columns';
import { printOf } from '../importer/merge';
import type { ImportContext, Merged } from '../importer/planImport';
import { mergeItems } from '../items/mergeItems';
import { itemTable } from './itemRows';
import type { PlanColumn } from './layout';
import { mergeCars } from './masterCars';
import { mergeLodgings } from './masterRooms';
import { readTravellers } from './masterRows';
import { readLodgings } from './masterStays';

type Context = ImportContext<PlanColumn>;

/** A sheet with a row for each person gives their flights, and then whatever its other columns hold. */
export function mergeMaster(context: Context): Merged {
  const { table } = context;
  const travellers = readTravellers(context);
  const userIds = new Set(travellers.flatMap(({ naming }) => naming.ids));
  const passengers = new Map(
    travellers.flatMap(({ flights, naming }) => flights.map(({ row }) => [row, naming] as const)),
  );
  const flightHeadings = table.columns.flatMap(({ field, heading }) =>
    field === 'flightIata' ? bareWord(heading) : [],
  );
  const flights = mergeItems({
    ...context,
    table: itemTable(table, [...passengers.keys()]),
    namingOf: (row) => passengers.get(row) ?? null,
    // With one flight to a row, a person's others may be in another file.
    speaksFor: flightHeadings.length > 1 ? { userIds, form: printOf(flightHeadings.join()) } : undefined,
  });

  /** Each runs if the sheet has one of its columns, on the plan as those before it leave it. */
  const parts: [PlanColumn[], (soFar: Context) => Merged][] = [
    [
      ['hotel', 'roomType', 'sharing'],
      (soFar) => mergeLodgings(readLodgings(travellers, flights.timesOf, soFar), userIds, soFar),
    ],
    [['car'], (soFar) => mergeCars(travellers, soFar)],
  ];
  return parts.reduce<Merged>((merged, [columns, merge]) => {
    if (!columns.some(table.has)) return merged;
    const { plan, rows, learnt } = merge({ ...context, plan: merged.plan });
    return { plan, rows: [...merged.rows, ...rows], learnt: new Map([...merged.learnt, ...learnt]) };
  }, flights);
}
