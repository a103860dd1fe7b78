import { sameValue } from '@crew-travel/contract/common/sameValue';
import type { FlightNews } from '@crew-travel/contract/flights/flightStatus';
import { flightNewsToTell, flightOutlooks } from '@crew-travel/contract/journey/flightNews';
import type { JourneyPart } from '@crew-travel/contract/journey/journey';
import type { JourneyItem } from '@crew-travel/contract/journey/steps';
import type { Plan } from '@crew-travel/contract/plan/plan';
import { isRealChange } from '@crew-travel/contract/trip/entryChanges';
import { isSameTakeOff } from '@crew-travel/contract/trip/flightNewsWords';
import { personalPlans } from '@crew-travel/contract/trip/personalPlan';
import type { Entry, EntryChange, ToldEntry } from '@crew-travel/contract/trip/trip';
import { anyTeamWeekend } from '../access/scope';
import { flightStatusByItem } from '../flightData/statusStore';
import type { Trx } from '../platform/database';
import type { JsonText } from '../platform/tables';
import { yieldToRequests } from '../platform/yieldToRequests';
import { neighbourIdsOf } from './neighbours';
import { loadPlan } from './planStore';

declare module '../platform/tables' {
  interface Tables {
    /** What each person's revisions last said of a flight that is not as planned. */
    toldFlights: { weekendId: string; userId: string; itemId: string; news: JsonText };
  }
}

type ChangesByPerson = Map<string, EntryChange[]>;
type PartOf = (userId: string) => JourneyPart<JourneyItem>;

async function partsOf(trx: Trx, plan: Plan): Promise<PartOf> {
  const [partOf, statuses] = [personalPlans(plan), await flightStatusByItem(trx, plan)];
  return (userId) => {
    const { entries, stays } = partOf(userId);
    const items = entries.map((entry) => ({ flightStatus: statuses.get(entry.id) ?? null, ...entry }));
    return { weekend: plan.weekend, items, stays };
  };
}

async function partsAround(trx: Trx, plan: Plan): Promise<PartOf[]> {
  const { weekend } = plan;
  const parts = [await partsOf(trx, plan)];
  for (const id of await neighbourIdsOf(trx, weekend)) {
    const neighbour = await loadPlan(trx, (await anyTeamWeekend(trx, weekend, id)).weekend);
    parts.push(await partsOf(trx, neighbour.plan));
  }
  return parts;
}

async function storeTold(
  trx: Trx,
  key: { weekendId: string; userId: string; itemId: string },
  news: FlightNews | undefined,
): Promise<void> {
  await trx
    .deleteFrom('toldFlights')
    .where((row) => row.and(key))
    .execute();
  if (news)
    await trx
      .insertInto('toldFlights')
      .values({ ...key, news: JSON.stringify(news) })
      .execute();
}

const withNews = (entry: Entry | null, flightNews: FlightNews | undefined): ToldEntry | null =>
  entry && flightNews ? { ...entry, flightNews } : entry;

/**
 * Adds to each change of a flight what its person was told of it and is told now, and notes the latter. A change
 * whose sides are then alike is left out, so an unchanged flight may be passed to see whether there is news of it.
 */
export async function addFlightNews(
  trx: Trx,
  plan: Plan,
  changesOf: ChangesByPerson,
  nowMs: number,
): Promise<ChangesByPerson> {
  const isOfFlight = ({ before, after }: EntryChange): boolean =>
    before?.type === 'flight' || after?.type === 'flight';
  if (![...changesOf.values()].some((changes) => changes.some(isOfFlight))) return changesOf;
  const weekendId = plan.weekend.id;
  const statuses = await flightStatusByItem(trx, plan);
  const rows = await trx.selectFrom('toldFlights').selectAll().where('weekendId', '=', weekendId).execute();
  const toldOf = new Map(
    rows.map(({ userId, itemId, news }) => [`${userId} ${itemId}`, JSON.parse(news) as FlightNews]),
  );

  let parts: PartOf[] | undefined;
  const result: ChangesByPerson = new Map();
  for (const [userId, changes] of changesOf) {
    const isKnown = ({ itemId }: EntryChange): boolean =>
      statuses.has(itemId) || toldOf.has(`${userId} ${itemId}`);
    const around = changes.some(isKnown) ? (parts ??= await partsAround(trx, plan)) : [];
    const own = around.map((partOf) => partOf(userId)).filter(({ items }) => items.length > 0);
    const outlooks = flightOutlooks(own);
    const told: EntryChange[] = [];
    for (const { itemId, before, after } of changes) {
      const [was, outlook] = [toldOf.get(`${userId} ${itemId}`), outlooks.get(itemId)];
      const stillHolds = before && after && (isSameTakeOff(before, after) || was?.status === 'cancelled');
      const now = outlook && flightNewsToTell(outlook, stillHolds ? was : undefined, nowMs);
      if (!sameValue(was, now)) await storeTold(trx, { weekendId, userId, itemId }, now);
      told.push({ itemId, before: withNews(before, was), after: withNews(after, now) });
    }
    const real = told.filter((change) => !isOfFlight(change) || isRealChange(change));
    if (real.length > 0) result.set(userId, real);
    await yieldToRequests();
  }
  return result;
}
