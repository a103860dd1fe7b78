import { groupedBy } from '../checks/finding';
import { UNBOOKED } from '../checks/fixes';
import { LONGEST_TO_GET_OUT_MS, USUAL_TO_GET_OUT_MS } from '../journey/ground';
import type { PlannedItem, PlanStep, Travellers } from '../journey/planJourneys';
import type { Passage } from '../journey/route';
import { endOf, endZoneOf, isFlight, isHeld } from '../journey/steps';
import { goesToAirport, isHireCar, soundsLikeBase, soundsLikeDeparture } from '../journey/wordSigns';
import { anchorsOf, minutesBetween, startingAt, UNLINKED, type ItemsById } from '../plan/links';
import type { Moment, PlanItem } from '../plan/plan';
import { HOUR_MS, MINUTE_MS } from '../time/time';
import { airportSteps, isLinked, isSharedRide, type Edge } from './airportSteps';
import { putOn, takeOff, type IdFor, type Items } from './itemEdits';

// What changes on the ground when people travel another way.

/** People wait this long for a ride that others take, before they get one of their own. */
const WORTH_WAITING_MS = HOUR_MS;

/** People with the same journey, whose `passage` now begins with the `start` leg and finishes with the `end` leg. */
export interface Rerouted extends Travellers, Record<Edge, PlanItem> {
  passage: Passage<PlannedItem>;
}

interface Shift {
  group: Rerouted;
  step: PlanStep;
  edge: Edge;
  startMs: number;
  /** A ride can be booked twice over, but the team's dinner cannot. */
  canSplit: boolean;
}

export const momentOf = (leg: PlanItem, edge: Edge): Moment => leg[edge] ?? leg.start;
export const oldFlightAt = ({ passage }: Pick<Rerouted, 'passage'>, edge: Edge): PlanStep =>
  edge === 'start' ? passage.first : passage.last;
export const airportAt = (leg: Pick<PlanItem, 'from' | 'to'>, edge: Edge): string | null =>
  edge === 'start' ? leg.from : leg.to;
const msOf = (leg: PlanItem, edge: Edge): number => Date.parse(momentOf(leg, edge).at);

/** The rides, and the calls for them, of those who are on a flight already. */
function ridesOfOthers(party: Travellers[], leg: PlanItem, edge: Edge, planned: ItemsById): PlanStep[] {
  for (const { journey } of party) {
    const flight = journey.passages
      .map((passage) => oldFlightAt({ passage }, edge))
      .find(({ item }) => item.id === leg.id);
    const steps = flight ? airportSteps(journey, flight, edge, planned) : [];
    if (steps.some(isSharedRide)) return steps.filter(({ item }) => !isHireCar(item));
  }
  return [];
}

function shiftsOf(
  group: Rerouted,
  edge: Edge,
  steps: PlanStep[],
  own: PlanStep[],
  planned: ItemsById,
): Shift[] {
  const asLinkedMs = ({ item: { record }, plannedStartMs }: PlanStep): number =>
    [record, ...anchorsOf(record, planned)].reduce(
      (ms, item) => ms - item.delayMinutes * MINUTE_MS,
      plannedStartMs,
    );
  const oldMs = msOf(oldFlightAt(group, edge).item.record, edge);
  const [first] = own;
  // A ride that waited for another flight too has no reason to wait for this one.
  const waitMs = edge === 'end' && first && !first.item.record.follows ? first.plannedStartMs - oldMs : 0;
  const byMs =
    msOf(group[edge], edge) - oldMs - (waitMs > LONGEST_TO_GET_OUT_MS ? waitMs - USUAL_TO_GET_OUT_MS : 0);
  return steps.map((step) => ({
    group,
    step,
    edge,
    startMs: asLinkedMs(step) + byMs,
    canSplit: own.includes(step),
  }));
}

/** Moves an item that is theirs alone, or gives them another like it. Gives the item that they then take, if any. */
function applyShift(items: Items, shifts: [Shift, ...Shift[]], idFor: IdFor): PlanItem | undefined {
  const [{ group, step, edge, startMs, canSplit }] = shifts;
  const [item, leg] = [items.get(step.item.id) ?? step.item.record, group[edge]];
  const userIds = shifts.flatMap((shift) => shift.group.userIds);
  const isTheirs = item.assigneeIds.every((userId) => userIds.includes(userId));
  const airport = airportAt(leg, edge);
  const isSameAirport = airport === airportAt(oldFlightAt(group, edge).item, edge);
  const waitMs = (step.plannedStartMs - startMs) * (edge === 'end' ? 1 : -1);
  if (!isTheirs && !canSplit) return undefined;
  if (!isTheirs && isSameAirport && waitMs >= 0 && waitMs <= WORTH_WAITING_MS) return item;

  const moved = { ...startingAt(item, startMs), ...UNLINKED } as PlanItem;
  // A hire car goes back when it was to.
  if (isHeld(step) && item.end && item.end.at > moved.start.at) moved.end = item.end;
  else if (leg[edge])
    moved.follows = { itemId: leg.id, edge, minutes: minutesBetween(momentOf(leg, edge), moved.start) };
  if (!isSameAirport && airport && edge === 'end' && step.meets) moved.location = `${airport} airport`;
  const placed = isTheirs
    ? moved
    : { ...moved, ...UNBOOKED, id: idFor(`${item.id} ${leg.id} ${startMs}`), assigneeIds: userIds };
  takeOff(items, item.id, userIds);
  items.set(placed.id, placed);
  return placed;
}

/** Carries each group's rides over to its new legs, and gives the rides that each group then takes. */
export function moveRides(
  items: Items,
  groups: Rerouted[],
  party: Travellers[],
  planned: ItemsById,
  idFor: IdFor,
): Map<Rerouted, string[]> {
  const rideIds = new Map(groups.map((group) => [group, [] as string[]]));
  const legIds = new Set(groups.flatMap(({ start, end }) => [start.id, end.id]));
  const onThoseLegs = party.filter(({ journey }) => journey.steps.some(({ item }) => legIds.has(item.id)));
  const shifts = groups.flatMap((group) =>
    (['start', 'end'] as const).flatMap((edge) => {
      const flight = oldFlightAt(group, edge);
      if (flight.item.id === group[edge].id) return [];
      const isOn = ({ item }: PlanStep): boolean =>
        items.get(item.id)?.assigneeIds.includes(group.userIds[0] ?? '') === true;
      const own = airportSteps(group.journey, flight, edge, planned).filter(isOn);
      const joined = own.some(({ item }) => isHireCar(item))
        ? []
        : ridesOfOthers(onThoseLegs, group[edge], edge, planned);
      for (const { item } of joined.length > 0 ? own : []) takeOff(items, item.id, group.userIds);
      for (const { item } of joined) putOn(items, item.record, group.userIds);
      rideIds.get(group)?.push(...joined.map(({ item }) => item.id));
      const moving = group.journey.steps.filter((step) =>
        own.includes(step)
          ? joined.length === 0
          : isOn(step) && isLinked(step, [flight, ...own], edge, planned),
      );
      return shiftsOf(group, edge, moving, own, planned);
    }),
  );

  const size = (alike: Shift[]): number => alike.reduce((sum, { group }) => sum + group.userIds.length, 0);
  const keyOf = (itemId: string, { group, edge }: Shift): string => `${itemId} ${group[edge].id}`;
  const placed = new Map<string, { item: PlanItem; shift: Shift }>();
  // The largest group comes last, and so keeps the vehicle that is booked.
  for (const alike of groupedBy(
    shifts,
    (shift) => `${keyOf(shift.step.item.id, shift)} ${shift.startMs}`,
  ).sort((a, b) => size(a) - size(b))) {
    const item = applyShift(items, alike, idFor);
    if (!item) continue;
    placed.set(keyOf(alike[0].step.item.id, alike[0]), { item, shift: alike[0] });
    for (const { group, canSplit } of alike) if (canSplit) rideIds.get(group)?.push(item.id);
  }

  for (const { item, shift } of placed.values()) {
    const { follows } = shift.step.item.record;
    const anchor = follows && placed.get(keyOf(follows.itemId, shift))?.item;
    const edge = follows && anchor?.[follows.edge];
    if (follows && anchor && edge && items.get(item.id) === item)
      items.set(item.id, {
        ...item,
        follows: { ...follows, itemId: anchor.id, minutes: minutesBetween(edge, item.start) },
      });
  }
  // What others attend does not go along with a ride that has moved for these few.
  const hasMoved = (id: string): boolean => items.get(id)?.start.at !== planned.get(id)?.start.at;
  for (const item of items.values())
    if (
      item.follows &&
      hasMoved(item.follows.itemId) &&
      !hasMoved(item.id) &&
      item.follows === planned.get(item.id)?.follows
    )
      items.set(item.id, { ...item, ...UNLINKED });
  return rideIds;
}

function isAtFarEnd({ item, weekend }: PlanStep, { first, last }: Passage): boolean {
  if (goesToAirport(item) || soundsLikeDeparture(item)) return false;
  if (last.isInbound)
    return !soundsLikeBase(item) && [weekend.timezone, endZoneOf(last)].includes(item.startZone);
  return (
    soundsLikeBase(item) || (item.startZone === endZoneOf(last) && item.startZone !== first.item.startZone)
  );
}

/** Takes a group off whatever it now leaves too early for, or arrives too late for. */
export function dropMissedDuties(items: Items, group: Rerouted, rideIds: string[]): void {
  const { journey, passage, userIds } = group;
  const rides = rideIds.flatMap((id) => items.get(id) ?? []).filter((ride) => !isHireCar(ride));
  const setsOffMs = Math.min(...[group.start, ...rides].map((item) => msOf(item, 'start')));
  const arrivesMs = Math.max(...[group.end, ...rides].map((item) => msOf(item, 'end')));
  for (const step of journey.steps) {
    const item = items.get(step.item.id);
    if (!item || isFlight(step) || isHeld(step) || rideIds.includes(item.id)) continue;
    const [startMs, endMs] = [msOf(item, 'start'), msOf(item, 'end')];
    const hasLeft =
      (startMs >= setsOffMs || endMs > setsOffMs) && startMs < Math.max(arrivesMs, passage.first.startMs);
    const isNotThereYet = startMs >= endOf(passage.last) && startMs < arrivesMs && isAtFarEnd(step, passage);
    if (hasLeft || isNotThereYet) takeOff(items, item.id, userIds);
  }
}
