import type { PlannedItem, PlanStep, Travellers } from '../journey/planJourneys';
import type { Spell } from '../journey/spells';
import { isHireCar } from '../journey/wordSigns';
import { itemsById, minutesBetween, UNLINKED } from '../plan/links';
import type { Moment, Plan, PlanItem } from '../plan/plan';
import { byStart } from '../plan/planRecords';
import { airportSteps, type Edge } from './airportSteps';
import { withCarsMended } from './cars';
import { planWithItems, putOn, takeOff, type IdFor, type Items } from './itemEdits';
import { journeysOnce } from './journeysOnce';
import { dropMissedDuties, momentOf, moveRides, oldFlightAt, type Rerouted } from './reroute';
import { housing, stayingFrom, stayingUntil } from './stays';

export interface TwoPlans {
  here: Plan;
  next: Plan;
}

export interface Continuation {
  userIds: string[];
  /** The flights, or the transfer, from one weekend to the other. New ones go into the second, as the way there. */
  legs: PlanItem[];
}

/** With its first and last legs. */
type Crossing = Continuation & Record<Edge, PlanItem>;

/** The airport that most people leave one weekend from, and the one at which most arrive for the other. */
export function airportsBetween({ here, next }: TwoPlans): Pick<PlanItem, 'from' | 'to'> {
  const busiest = (
    plan: Plan,
    flightOf: (spell: Spell<PlannedItem>) => PlanStep | undefined,
  ): PlanItem | undefined =>
    journeysOnce({ plan })
      .flatMap(({ journey }) => journey.spells.filter(({ weekends }) => weekends.length > 0))
      .flatMap((spell) => flightOf(spell)?.item.record ?? [])
      .sort((a, b) => b.assigneeIds.length - a.assigneeIds.length)[0];
  return {
    from: busiest(here, ({ departure }) => departure?.first)?.from ?? null,
    to: busiest(next, ({ arrival }) => arrival?.last)?.to ?? null,
  };
}

/** What in either plan already takes people on from this weekend to the next. */
export function waysOn({ here, next }: TwoPlans): PlanItem[] {
  const homes = new Set(
    journeysOnce({ plan: here }).map(({ journey }) => journey.spells[0]?.arrival?.first.item.from),
  );
  const setsOffHere = ({ type, start, end, from }: PlanItem): boolean =>
    start.zone === here.weekend.timezone &&
    start.wall.slice(0, 10) <= next.weekend.startDate &&
    (type === 'flight'
      ? !homes.has(from)
      : type === 'transfer' && end !== null && start.zoneSource === 'chosen' && end.zoneSource === 'weekend');
  const goal = airportsBetween({ here, next }).to;
  const fliesThere = ({ type, start, end, to }: PlanItem): boolean =>
    type === 'flight' &&
    start.wall.slice(0, 10) >= here.weekend.endDate &&
    !homes.has(to) &&
    (here.weekend.timezone === next.weekend.timezone ? to === goal : end?.zone === next.weekend.timezone);
  return [...here.items.filter(fliesThere), ...next.items].filter(setsOffHere).sort(byStart);
}

/**
 * Takes people off the flights between a weekend and home, and off the rides at home. Their rides at the weekend's own
 * airport, on the `edge` of the new way, are carried over to it.
 */
function replacePassages(
  plan: Plan,
  items: Items,
  { userIds: chosen, legs, start, end }: Crossing,
  edge: Edge,
  idFor: IdFor,
): Map<Rerouted, string[]> {
  const [party, planned] = [journeysOnce({ plan }), itemsById(plan.items)];
  const homeEdge = edge === 'start' ? 'end' : 'start';
  const reroute = ({ journey, userIds: alike }: Travellers): Rerouted[] => {
    const userIds = alike.filter((userId) => chosen.includes(userId));
    const visits = journey.spells.filter(({ weekends }) => weekends.length > 0);
    const passage = edge === 'start' ? visits.at(-1)?.departure : visits[0]?.arrival;
    const isLeg = ({ item }: PlanStep): boolean => legs.some(({ id }) => id === item.id);
    if (!passage || userIds.length === 0 || passage.flights.every(isLeg)) return [];
    // A night's stop on the way makes two passages of one journey.
    const index = journey.passages.indexOf(passage);
    const whole = edge === 'start' ? journey.passages.slice(index) : journey.passages.slice(0, index + 1);
    for (const part of whole) {
      const rides = (at: Edge) => airportSteps(journey, oldFlightAt({ passage: part }, at), at, planned);
      // Those who were going straight on already set off from where they do now.
      const isKept = (at: Edge): boolean =>
        start.type === 'flight' &&
        (at === edge ? part === passage : at === 'start' && part.first.item.from === start.from);
      const needless = ([edge, homeEdge] as const).flatMap((at) =>
        isKept(at) ? [] : rides(at).filter(({ item }) => at === homeEdge || !isHireCar(item)),
      );
      for (const { item } of [...part.flights, ...needless]) takeOff(items, item.id, userIds);
    }
    const group = { userIds, journey, passage, start, end };
    return [edge === 'start' ? { ...group, end: passage.last.item.record } : group];
  };
  return moveRides(items, party.flatMap(reroute), party, planned, idFor);
}

/** The rides to the new flight go into its weekend, where they can follow it. A ride that is there already serves. */
function handOverRides(
  from: Items,
  to: Items,
  rideIds: string[],
  { userIds }: Rerouted,
  leg: PlanItem,
  idFor: IdFor,
): void {
  const fixed = (moment: Moment): Moment => ({ ...moment, zoneSource: 'chosen' });
  for (const ride of rideIds.flatMap((id) => from.get(id) ?? [])) {
    if (ride.follows?.itemId !== leg.id && !rideIds.includes(ride.follows?.itemId ?? '')) continue;
    const twin = [...to.values()].find(
      ({ title, start }) => title === ride.title && start.at === ride.start.at,
    );
    const follows = {
      itemId: leg.id,
      edge: 'start' as const,
      minutes: minutesBetween(leg.start, ride.start),
    };
    const handed = {
      ...ride,
      ...UNLINKED,
      follows,
      start: fixed(ride.start),
      end: ride.end && fixed(ride.end),
    };
    putOn(to, twin ?? { ...handed, id: idFor(`${ride.id} handed over`), assigneeIds: [] }, userIds);
    takeOff(from, ride.id, userIds);
    if (from.get(ride.id)?.assigneeIds.length === 0) from.delete(ride.id);
  }
}

/** Both weekends with these people going from the first to the second, and not home between them. */
export function plansAfterContinuing(plans: TwoPlans, continuation: Continuation, idFor: IdFor): TwoPlans {
  const { userIds, legs } = continuation;
  const [hereItems, nextItems] = [itemsById(plans.here.items), itemsById(plans.next.items)];
  const filedHere = new Set([...hereItems.keys()].filter((id) => !nextItems.has(id)));
  const holderOf = ({ id }: PlanItem): Items => (filedHere.has(id) ? hereItems : nextItems);
  const [start, end] = [legs[0], legs.at(-1)].map((leg) => leg && (holderOf(leg).get(leg.id) ?? leg));
  if (!start || !end) return plans;
  const crossing = { ...continuation, start, end };
  const leaving = replacePassages(plans.here, hereItems, crossing, 'start', idFor);
  const arriving = replacePassages(plans.next, nextItems, crossing, 'end', idFor);
  for (const leg of legs) putOn(holderOf(leg), leg, userIds);
  for (const [group, rideIds] of leaving) dropMissedDuties(hereItems, { ...group, end }, rideIds);
  for (const [group, rideIds] of arriving) dropMissedDuties(nextItems, group, rideIds);
  if (!filedHere.has(start.id))
    for (const [group, rideIds] of leaving) handOverRides(hereItems, nextItems, rideIds, group, start, idFor);
  // A link cannot reach into another weekend.
  for (const item of nextItems.values())
    if (filedHere.has(item.follows?.itemId ?? '')) nextItems.set(item.id, { ...item, ...UNLINKED });

  const oldTimes = (groups: Map<Rerouted, unknown>, edge: Edge): Map<string, Moment> => {
    const times = new Map<string, Moment>();
    for (const group of groups.keys())
      for (const userId of group.userIds)
        if (!times.has(userId)) times.set(userId, momentOf(oldFlightAt(group, edge).item.record, edge));
    return times;
  };
  const [left, arrived] = [oldTimes(leaving, 'start'), oldTimes(arriving, 'end')];
  const { here, next } = userIds.reduce(
    ({ here, next }, userId) => ({
      here: stayingUntil(here, userId, { was: left.get(userId), now: start.start }, idFor),
      next: stayingFrom(next, userId, { was: arrived.get(userId), now: momentOf(end, 'end') }, idFor),
    }),
    { here: planWithItems(plans.here, hereItems), next: planWithItems(plans.next, nextItems) },
  );
  return {
    here: withCarsMended(plans.here, here),
    next: withCarsMended(plans.next, housing(next, userIds, momentOf(end, 'end'), idFor)),
  };
}
