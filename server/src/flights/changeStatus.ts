import { randomUUID } from 'node:crypto';
import {
  factsByHand,
  type FlightStatus,
  type StatusByHand,
} from '@crew-travel/contract/flights/flightStatus';
import { sameValue } from '@crew-travel/contract/common/sameValue';
import type { Plan } from '@crew-travel/contract/plan/plan';
import { DAY_MS } from '@crew-travel/contract/time/time';
import { personalPlans } from '@crew-travel/contract/trip/personalPlan';
import type { Revision } from '@crew-travel/contract/trip/trip';
import { anyTeamWeekend, teamWeekend } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { notify } from '../notifications/notify';
import { extendBursts } from '../notifications/planBursts';
import { loadPlan } from '../plan/planStore';
import { raiseRevisions } from '../plan/revisions';
import { inTransaction, type Trx } from '../platform/database';
import { notFound } from '../platform/refusal';
import type { Services } from '../platform/services';
import { lockTeam, stampPlans } from '../platform/teamLock';
import { hintOffice, hintPeople } from '../realtime/hints';
import { flightPush, isNews } from './flightPushes';
import { flightsOf, legOf } from '../flightData/legs';
import { flightStatusByItem, scheduledStatus } from '../flightData/statusStore';

/** Raises a revision for each of these people who has news of a flight to acknowledge. */
async function raiseFlightNews(
  services: Services,
  trx: Trx,
  plan: Plan,
  people: Set<string>,
): Promise<Map<string, Revision>> {
  const partOf = personalPlans(plan);
  const flightsByPerson = [...people].map((userId) => {
    const flights = partOf(userId).entries.filter(({ type }) => type === 'flight');
    return [userId, flights.map((entry) => ({ itemId: entry.id, before: entry, after: entry }))] as const;
  });
  const cause = { changeSetId: randomUUID(), createdAt: services.clock.instant() };
  const revisions = await raiseRevisions(trx, plan, new Map(flightsByPerson), cause);
  await extendBursts(services, trx, plan.weekend.id, revisions);
  return revisions;
}

/** Runs a write, then tells everyone whose flight reads differently after it. Lock their teams first. */
export async function changeStatus(
  services: Services,
  trx: Trx,
  legs: { teamId: string; weekendId: string }[],
  write: { execute(): Promise<unknown> },
): Promise<void> {
  const readings = [];
  for (const [weekendId, leg] of new Map(legs.map((leg) => [leg.weekendId, leg]))) {
    const { plan } = await loadPlan(trx, (await anyTeamWeekend(trx, leg, weekendId)).weekend);
    readings.push({ plan, before: await flightStatusByItem(trx, plan) });
  }
  await write.execute();

  for (const { plan, before } of readings) {
    const { id: weekendId, teamId } = plan.weekend;
    await stampPlans(trx, teamId, weekendId);
    const after = await flightStatusByItem(trx, plan);
    const changed = flightsOf(plan)
      .map((item) => ({
        item,
        was: before.get(item.id) ?? scheduledStatus(item),
        now: after.get(item.id) ?? scheduledStatus(item),
      }))
      .filter(({ was, now }) => !sameValue(was, now));
    const aboard = new Set(changed.flatMap(({ item }) => item.assigneeIds));
    const revisions = await raiseFlightNews(services, trx, plan, aboard);
    for (const { item, was, now } of changed) {
      if (!isNews(item, was, now)) continue;
      const { status, departureGate } = was;
      const news = { weekendId, itemId: item.id, legKey: legOf(item).legKey, was: { status, departureGate } };
      // A revision brings its own push.
      const people = item.assigneeIds.filter(
        (id) => !revisions.get(id)?.changes.some(({ itemId }) => itemId === item.id),
      );
      await notify(services, trx, flightPush, { people }, news);
    }
    await hintPeople(services, trx, aboard, { topic: 'trip', weekendId });
    hintOffice(services, trx, teamId, { topic: 'office', weekendId });
  }
}

/** Release 0.2.0 raised no revision for flight news, so what it left would pass for acknowledged. */
export async function tellUntoldNews(services: Services): Promise<void> {
  const { db, clock } = services;
  const weekends = await db
    .selectFrom('flightLegs')
    .select(['teamId', 'weekendId'])
    .distinct()
    .where('departsAt', '>=', clock.instant(-DAY_MS))
    .where('itemId', 'not in', db.selectFrom('toldFlights').select('itemId'))
    .where((row) =>
      row('legKey', 'in', db.selectFrom('flightOverrides').select('legKey')).or(
        'flightKey',
        'in',
        db.selectFrom('flightReports').select('flightKey'),
      ),
    )
    .execute();
  for (const { teamId, weekendId } of weekends)
    await inTransaction(db, async (trx) => {
      await lockTeam(trx, teamId);
      const { plan } = await loadPlan(trx, (await anyTeamWeekend(trx, { teamId }, weekendId)).weekend);
      const aboard = new Set(flightsOf(plan).flatMap(({ assigneeIds }) => assigneeIds));
      const revisions = await raiseFlightNews(services, trx, plan, aboard);
      if (revisions.size > 0) await stampPlans(trx, teamId, weekendId);
    });
}

/** Sets the status of the team's leg or, given null, hands it back to the source. Gives what crew now see. */
export function setStatusByHand(
  services: Services,
  viewer: Viewer,
  { id: weekendId, itemId }: { id: string; itemId: string },
  typed: StatusByHand | null,
): Promise<FlightStatus> {
  const { teamId } = viewer;
  return inTransaction(services.db, async (trx) => {
    await lockTeam(trx, teamId);
    const { plan } = await loadPlan(trx, await teamWeekend(trx, viewer, weekendId));
    const item = flightsOf(plan).find(({ id }) => id === itemId);
    if (!item) throw notFound('flight');

    const { legKey } = legOf(item);
    const byHand = { fetchedAt: services.clock.instant(), setByOffice: true };
    const status =
      typed && JSON.stringify({ ...scheduledStatus(item), ...factsByHand(item, typed), ...byHand });
    const write = status
      ? trx
          .insertInto('flightOverrides')
          .values({ teamId, legKey, status })
          .onConflict((conflict) => conflict.columns(['teamId', 'legKey']).doUpdateSet({ status }))
      : trx.deleteFrom('flightOverrides').where('teamId', '=', teamId).where('legKey', '=', legKey);
    const legs = trx.selectFrom('flightLegs').select(['teamId', 'weekendId']).where('teamId', '=', teamId);
    await changeStatus(services, trx, await legs.where('legKey', '=', legKey).execute(), write);
    return (await flightStatusByItem(trx, plan)).get(itemId) ?? scheduledStatus(item);
  });
}
