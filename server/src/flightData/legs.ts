import { flightDate } from '@crew-travel/contract/plan/flightNumber';
import type { Plan, PlanItem } from '@crew-travel/contract/plan/plan';
import { sameValue } from '@crew-travel/contract/common/sameValue';
import { inBatches, type Trx } from '../platform/database';
import type { Tables } from '../platform/tables';

declare module '../platform/tables' {
  interface Tables {
    /** An index of the live plans' flights, whose records are JSON. */
    flightLegs: Leg & { weekendId: string; itemId: string; teamId: string };
  }
}

export interface Leg {
  /** "BA389 2027-07-01": what the source is asked about. Null for a flight with no number. */
  flightKey: string | null;
  /** One take-off of it, to which a status set by hand belongs. Rebooking the item leaves that status behind. */
  legKey: string;
  departsAt: string;
}

export function flightKeyOf(flightIata: string, date: string): string {
  return `${flightIata} ${date}`;
}

export function legOf({ id, flightIata, from, start }: PlanItem): Leg {
  const date = flightDate(start.at, start.zone);
  return {
    flightKey: flightIata && flightKeyOf(flightIata, date),
    legKey: `${flightIata ?? id} ${date} ${from ?? ''}`,
    departsAt: start.at,
  };
}

export function flightsOf(plan: Plan): PlanItem[] {
  return plan.items.filter(({ type }) => type === 'flight');
}

function rowsOf(plan: Plan): Tables['flightLegs'][] {
  const { id: weekendId, teamId } = plan.weekend;
  return flightsOf(plan).map((item) => ({ ...legOf(item), weekendId, teamId, itemId: item.id }));
}

export async function indexLegs(trx: Trx, before: Plan, after: Plan): Promise<void> {
  const rows = rowsOf(after);
  if (sameValue(rowsOf(before), rows)) return;
  await trx.deleteFrom('flightLegs').where('weekendId', '=', after.weekend.id).execute();
  for (const batch of inBatches(rows)) await trx.insertInto('flightLegs').values(batch).execute();
}
