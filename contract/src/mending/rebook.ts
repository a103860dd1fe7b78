import { delayProposals } from '../journey/linkedDelays';
import { planJourneys, type PlanWithStatus, type Travellers } from '../journey/planJourneys';
import { endOf, isLost, timesOf } from '../journey/steps';
import { itemsById } from '../plan/links';
import { momentAt } from '../plan/moments';
import type { Plan, PlanItem } from '../plan/plan';
import { byStart } from '../plan/planRecords';
import { DAY_MS, toInstant } from '../time/time';
import { entryOf } from '../trip/personalPlan';
import { airportSteps, type Edge } from './airportSteps';
import { withCarsMended } from './cars';
import { planWithItems, putOn, takeOff, type IdFor, type Items } from './itemEdits';
import { journeysOnce } from './journeysOnce';
import { airportAt, dropMissedDuties, momentOf, moveRides, oldFlightAt, type Rerouted } from './reroute';
import { stayingFrom, stayingUntil } from './stays';

const OFFERED_WITHIN_MS = 3 * DAY_MS;

/** A flight, or several that connect, new or in the plan already, and who now takes it. */
export interface Way {
  legs: PlanItem[];
  userIds: string[];
}

export interface Rebooking {
  flightId: string;
  ways: Way[];
  /** What is changed to suit the new flights. */
  mends: Record<'transfers' | 'duties' | 'nights', boolean>;
}

/** Those who will not be on a flight, as it is cancelled or they land too late for it; or those hit some other way. */
export function strandedOn(planned: PlanWithStatus, flightId: string, isHit = isLost): string[] {
  return journeysOnce(planned)
    .filter(({ journey }) => journey.steps.some((step) => step.item.id === flightId && isHit(step)))
    .flatMap(({ userIds }) => userIds);
}

function flying({ plan, statusByItem }: PlanWithStatus): PlanItem[] {
  return plan.items
    .filter(({ id, type }) => type === 'flight' && statusByItem?.get(id)?.status !== 'cancelled')
    .sort(byStart);
}

const isAt = (code: string | null, other: string | null): boolean => code !== null && code === other;

/** The plan's other flights that go the same way around then. */
export function flightsLike(planned: PlanWithStatus, flight: PlanItem): PlanItem[] {
  return flying(planned).filter((other) => {
    const isNear = Math.abs(Date.parse(other.start.at) - Date.parse(flight.start.at)) <= OFFERED_WITHIN_MS;
    if (other.id === flight.id || !isNear || isAt(other.from, flight.to) || isAt(other.to, flight.from))
      return false;
    const sameZones = other.start.zone === flight.start.zone && other.end?.zone === flight.end?.zone;
    return sameZones || isAt(other.from, flight.from) || isAt(other.to, flight.to);
  });
}

export function flightsOnFrom(planned: PlanWithStatus, leg: PlanItem): PlanItem[] {
  return flying(planned).filter(({ from, to, start }) => {
    const waitMs = Date.parse(start.at) - Date.parse(momentOf(leg, 'end').at);
    return isAt(from, leg.to) && to !== leg.from && waitMs > 0 && waitMs <= DAY_MS;
  });
}

/** Of the `legs` from the lost one outwards, how many more the new leg makes needless. */
function legsSkipped(legs: PlanItem[], leg: PlanItem, edge: Edge): number {
  const byAirport = legs.findIndex((old) => isAt(airportAt(old, edge), airportAt(leg, edge)));
  const byZone = legs.findIndex((old) => momentOf(old, edge).zone === momentOf(leg, edge).zone);
  return Math.max(0, byAirport >= 0 ? byAirport : byZone);
}

/** An airline keeps its booking reference when it moves someone to another of its flights, but not the seat. */
function carryReferences(items: Items, lost: PlanItem, { id }: PlanItem, userIds: string[]): void {
  const leg = items.get(id);
  if (!leg?.flightIata || leg.flightIata.slice(0, 2) !== lost.flightIata?.slice(0, 2)) return;
  const carried = lost.tickets.filter(
    ({ userId, bookingRef }) =>
      bookingRef && userIds.includes(userId) && !leg.tickets.some((own) => own.userId === userId),
  );
  items.set(id, { ...leg, tickets: [...leg.tickets, ...carried.map((ticket) => ({ ...ticket, seat: '' }))] });
}

function changeFlights(items: Items, travellers: Travellers, flightId: string, way: Way): Rerouted[] {
  const userIds = travellers.userIds.filter((userId) => way.userIds.includes(userId));
  const { journey } = travellers;
  const lost = journey.steps.find(({ item }) => item.id === flightId);
  const [first, last] = [way.legs[0], way.legs.at(-1)].map((leg) => leg && (items.get(leg.id) ?? leg));
  if (userIds.length === 0 || !lost || !first || !last) return [];

  const passage = journey.passages.find(({ flights }) => flights.includes(lost)) ?? {
    flights: [lost],
    first: lost,
    last: lost,
  };
  const old = passage.flights.map(({ item }) => item.record);
  const index = passage.flights.indexOf(lost);
  const from = index - legsSkipped(old.slice(0, index + 1).reverse(), first, 'start');
  const until = index + legsSkipped(old.slice(index), last, 'end') + 1;
  for (const { id } of old.slice(from, until))
    if (!way.legs.some((leg) => leg.id === id)) takeOff(items, id, userIds);
  for (const leg of way.legs) {
    putOn(items, leg, userIds);
    carryReferences(items, lost.item.record, leg, userIds);
  }
  const start = from > 0 ? passage.first.item.record : first;
  return [{ userIds, journey, passage, start, end: until < old.length ? passage.last.item.record : last }];
}

function withNightsMended(plan: Plan, group: Rerouted, idFor: IdFor): Plan {
  const [edge, staying] = group.passage.last.isInbound
    ? (['end', stayingFrom] as const)
    : (['start', stayingUntil] as const);
  const { record } = oldFlightAt(group, edge).item;
  if (record.id === group[edge].id) return plan;
  const retiming = { was: momentOf(record, edge), now: momentOf(group[edge], edge) };
  return group.userIds.reduce((edited, userId) => staying(edited, userId, retiming, idFor), plan);
}

/** The lost flight stays, for whoever is left on it and as the record of what happened. */
export function planAfterRebooking(
  { plan, statusByItem }: PlanWithStatus,
  { flightId, ways, mends }: Rebooking,
  idFor: IdFor,
): Plan {
  const [planned, items, original] = [itemsById(plan.items), itemsById(plan.items), itemsById(plan.items)];
  // Someone who has been put on the new flight by hand still has the old one's rides.
  const lost = planned.get(flightId);
  const rivals = new Set(lost ? flightsLike({ plan }, lost).map(({ id }) => id) : []);
  for (const { legs, userIds } of ways)
    for (const { id } of legs) if (rivals.has(id)) takeOff(original, id, userIds);
  const party = planJourneys({ plan: { ...plan, items: [...original.values()] } });

  const groups = ways.flatMap((way) =>
    party.flatMap((travellers) => changeFlights(items, travellers, flightId, way)),
  );
  const rideIds = mends.transfers ? moveRides(items, groups, party, planned, idFor) : undefined;
  // The new flight may itself be running late.
  for (const { moves } of delayProposals({ ...plan, items: [...items.values()] }, statusByItem))
    for (const { was, now } of moves) if (was.start !== planned.get(was.id)?.start) items.set(now.id, now);
  const asExpected = (leg: PlanItem): PlanItem => {
    const landsMs = endOf(timesOf({ ...entryOf(leg), flightStatus: statusByItem?.get(leg.id) ?? null }));
    return { ...leg, end: momentAt(toInstant(landsMs), momentOf(leg, 'end')) };
  };
  const oldRideIds = (group: Rerouted): string[] =>
    (['start', 'end'] as const)
      .flatMap((edge) => airportSteps(group.journey, oldFlightAt(group, edge), edge, planned))
      .map(({ item }) => item.id);
  for (const group of mends.duties ? groups : [])
    dropMissedDuties(
      items,
      { ...group, end: asExpected(group.end) },
      rideIds?.get(group) ?? oldRideIds(group),
    );

  const flown = planWithItems(plan, items, flightId);
  const edited = mends.transfers ? withCarsMended({ ...plan, items: [...original.values()] }, flown) : flown;
  return mends.nights
    ? groups.reduce((mended, group) => withNightsMended(mended, group, idFor), edited)
    : edited;
}
