import type { FlightStatus } from '../flights/flightStatus';
import type { Occupancy, Plan, PlanItem, PlanVehicle } from '../plan/plan';
import { byStart, partyOf } from '../plan/planRecords';
import { aboard } from '../plan/vehicleFields';
import type { Weekend } from '../plan/weekends';
import { addDays } from '../time/time';
import { appendTo } from '../trip/personalPlan';
import { journeyOf, type CrewJourney, type JourneyPart } from './journey';
import type { FindAirport } from './overland';
import { endOf, isFlight, timesOf, type JourneyItem, type Step } from './steps';

export interface PlanWithStatus {
  plan: Plan;
  statusByItem?: ReadonlyMap<string, FlightStatus>;
}

/** An item of the office's plan, as the journey takes it. */
export interface PlannedItem extends JourneyItem {
  record: PlanItem;
  /** Its place in its plan. */
  index: number;
}
export type PlanStep = Step<PlannedItem>;

/** People whose items and nights are the same. */
export interface Travellers {
  userIds: string[];
  journey: CrewJourney<PlannedItem>;
}

const NEIGHBOUR_DAYS = 14;

/** Weekends that touch these dates are taken together: people go from one to the next without going home. */
export function neighbourhoodOf({ startDate, endDate }: Pick<Weekend, 'startDate' | 'endDate'>): {
  from: string;
  to: string;
} {
  return { from: addDays(startDate, -NEIGHBOUR_DAYS), to: addDays(endDate, NEIGHBOUR_DAYS) };
}

function plannedItem(record: PlanItem, index: number, flightStatus: FlightStatus | null): PlannedItem {
  const { id, type, title, location, flightIata, from, to, start, end, follows } = record;
  const [dueAt, startZone, endAt, endZone] = [start.at, start.zone, end?.at ?? null, end?.zone ?? null];
  const times = timesOf({ dueAt, endAt, flightStatus });
  return {
    id,
    type,
    title,
    location,
    flightIata,
    from,
    to,
    dueAt,
    startZone,
    endAt,
    endZone,
    flightStatus,
    follows,
    times,
    record,
    index,
  };
}

/** Indexes a plan once. `likeness` is equal for people whose parts are. */
function partsOf({
  plan,
  statusByItem,
}: PlanWithStatus): (userId: string) => JourneyPart<PlannedItem> & { likeness: string } {
  const itemsOf = new Map<string, PlannedItem[]>();
  const bedsOf = new Map<string, Occupancy[]>();
  [...plan.items].sort(byStart).forEach((record, index) => {
    const item = plannedItem(record, index, statusByItem?.get(record.id) ?? null);
    for (const userId of record.assigneeIds) appendTo(itemsOf, userId, item);
  });
  for (const room of plan.rooms) for (const own of room.occupants) appendTo(bedsOf, own.userId, own);
  const vehiclesOf = new Map<string, PlanVehicle[]>();
  for (const vehicle of plan.vehicles)
    for (const userId of aboard(vehicle)) appendTo(vehiclesOf, userId, vehicle);
  return (userId) => {
    const vehicles = vehiclesOf.get(userId) ?? [];
    const [items, stays] = [itemsOf.get(userId) ?? [], bedsOf.get(userId) ?? []];
    const likeness = `${items.map(({ index }) => index).join()} ${stays.map((bed) => bed.checkIn + bed.checkOut).join()} ${vehicles.length}`;
    return { weekend: plan.weekend, items, stays, vehicles, likeness };
  };
}

/** The steps that someone takes after flying in to a weekend, and before flying out. */
function stepsAtVenue({ steps, spells }: CrewJourney): Step[] {
  return spells.flatMap(({ weekends, arrival, departure }) => {
    if (!arrival) return [];
    const [fromMs, untilMs] = [endOf(arrival.last), departure?.first.plannedStartMs ?? Infinity];
    return steps.filter(
      (step) =>
        step.plannedStartMs >= fromMs &&
        step.plannedStartMs < untilMs &&
        !isFlight(step) &&
        weekends.includes(step.weekend),
    );
  });
}

/** The journey of everyone in a weekend's party, through its neighbours too. Most travel alike, and share one. */
export function planJourneys(
  own: PlanWithStatus,
  neighbours: readonly PlanWithStatus[] = [],
  findAirport?: FindAirport,
): Travellers[] {
  const plans = [own, ...neighbours].map(partsOf);
  const groups = new Map<string, Travellers & { parts: JourneyPart<PlannedItem>[] }>();
  for (const userId of [...partyOf(own.plan)].sort()) {
    const all = plans.map((partOf) => partOf(userId));
    const likeness = all.map((part) => part.likeness).join(';');
    const parts = all.filter(({ items, stays }, index) => index === 0 || items.length + stays.length > 0);
    const group = groups.get(likeness) ?? { userIds: [], parts, journey: journeyOf(parts, { findAirport }) };
    groups.set(likeness, group);
    group.userIds.push(userId);
  }

  // Those who are at the venue for an item show where it is, to those who have not arrived or have left.
  const atVenue = [...groups.values()].map(({ journey }) => stepsAtVenue(journey));
  const seenAtVenue = new Set<string>();
  for (const steps of atVenue) for (const { item } of steps) seenAtVenue.add(item.id);
  return [...groups.values()].map(({ userIds, parts, journey }, index) => {
    const seen = journey.steps.filter(({ item }) => seenAtVenue.has(item.id));
    const learns = journey.passages.length > 0 && seen.length !== atVenue[index]?.length;
    return { userIds, journey: learns ? journeyOf(parts, { findAirport, seenAtVenue }) : journey };
  });
}
