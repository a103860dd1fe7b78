import type { FlightStatus } from '@crew-travel/contract/flights/flightStatus';
import type { Plan, PlanItem } from '@crew-travel/contract/plan/plan';
import { flightsOf, legOf } from './legs';
import { withoutEstimates } from './statusStore';
import type { Trx } from '../platform/database';
import { stampPlans } from '../platform/teamLock';

function isRetimed(old: PlanItem, item: PlanItem): boolean {
  const isSameFlight = legOf({ ...old, from: null }).legKey === legOf({ ...item, from: null }).legKey;
  return (
    isSameFlight && (old.start.at !== item.start.at || old.end?.at !== item.end?.at || old.from !== item.from)
  );
}

function whatStillHolds(status: FlightStatus, old: PlanItem, item: PlanItem): FlightStatus | null {
  if (status.status === 'cancelled') return status;
  if (old.from !== item.from) return null;
  if (old.start.at === item.start.at) return { ...status, arrivalEstimated: null };
  return status.departureGate ? withoutEstimates(status) : null;
}

/** New times drop the office's estimates for the old ones. Only another number or day drops a cancellation. */
export async function followRetimings(trx: Trx, before: Plan, after: Plan): Promise<void> {
  const { id: weekendId, teamId } = after.weekend;
  const earlier = new Map(flightsOf(before).map((item) => [item.id, item]));
  for (const item of flightsOf(after)) {
    const old = earlier.get(item.id);
    if (!old || !isRetimed(old, item)) continue;
    const overrides = trx.selectFrom('flightOverrides').select('status').where('teamId', '=', teamId);
    const byHand = await overrides.where('legKey', '=', legOf(old).legKey).executeTakeFirst();
    if (!byHand) continue;

    const { legKey } = legOf(item);
    const status = whatStillHolds(JSON.parse(byHand.status) as FlightStatus, old, item);
    if (!status && old.from !== item.from) continue;
    await trx
      .deleteFrom('flightOverrides')
      .where('teamId', '=', teamId)
      .where('legKey', '=', legKey)
      .execute();
    if (status)
      await trx
        .insertInto('flightOverrides')
        .values({ teamId, legKey, status: JSON.stringify(status) })
        .execute();

    const legs = trx
      .selectFrom('flightLegs')
      .select('weekendId')
      .where('teamId', '=', teamId)
      .where('legKey', '=', legKey);
    for (const other of await legs.where('weekendId', '!=', weekendId).execute())
      await stampPlans(trx, teamId, other.weekendId);
  }
}
