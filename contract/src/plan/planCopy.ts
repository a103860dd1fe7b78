import { pick, type Values } from './fields';
import { KINDS, type Kind, type ListedKind } from './kinds';
import { withFollowersPlaced } from './links';
import { momentAt } from './moments';
import type { Moment, Plan, PlanItem, PlanVehicle } from './plan';
import { withMomentsMoved } from './planEdits';
import { HANDOVERS } from './vehicleFields';
import { addDays, daysBetween, instantsShowing, nearestInstant } from '../time/time';
import type { Weekend } from './weekends';

/**
 * A weekend's plan on new dates and in a new zone, with the same clock times and people. What belongs to one
 * booking is left behind, and so is an airport in the old weekend's zone. `timesToCheck` names the items whose
 * clock time could not simply be kept.
 */
export function copiedPlan(source: Plan, weekend: Weekend): { plan: Plan; timesToCheck: string[] } {
  const days = daysBetween(source.weekend.startDate, weekend.startDate);
  const isSameVenue =
    weekend.venue !== '' &&
    weekend.venue === source.weekend.venue &&
    weekend.timezone === source.weekend.timezone;
  const timesToCheck = new Set<string>();
  const leftBehind = (moment: Moment): boolean =>
    moment.zone === source.weekend.timezone && moment.zone !== weekend.timezone;
  const laterNights = ({ checkIn, checkOut }: { checkIn: string; checkOut: string }) => ({
    checkIn: addDays(checkIn, days),
    checkOut: addDays(checkOut, days),
  });

  function copied<Some extends Values>(record: Some, kind: ListedKind): Some {
    const { fields, defaults, nameOf }: Kind = KINDS[kind];
    const moved = (moment: Moment): Moment => {
      const where = leftBehind(moment)
        ? ({ zone: weekend.timezone, zoneSource: 'weekend' } as const)
        : moment;
      const wall = `${addDays(moment.wall.slice(0, 10), days)}${moment.wall.slice(10)}`;
      if (instantsShowing(wall, where.zone).length !== 1) timesToCheck.add(nameOf(record));
      return momentAt(nearestInstant(wall, where.zone), where);
    };
    const booked = Object.keys(fields).filter((name) => fields[name]?.ofOneBooking);
    return { ...withMomentsMoved(record, moved, kind), ...pick(defaults, booked) };
  }

  function copiedItem(item: PlanItem): PlanItem {
    const copy = copied(item, 'item');
    const { start, end } = copy;
    const endsTooSoon = end !== null && end.at < start.at;
    if (endsTooSoon) timesToCheck.add(item.title);
    return {
      ...copy,
      end: endsTooSoon ? null : end,
      // "Paddock" is another place at another venue.
      ...(!isSameVenue && { address: '' }),
      ...(leftBehind(item.start) && { from: null, terminal: '' }),
      ...(item.end && leftBehind(item.end) && { to: null }),
    };
  }

  function copiedVehicle(vehicle: PlanVehicle): PlanVehicle {
    const copy = copied(vehicle, 'vehicle');
    for (const edge of isSameVenue ? [] : HANDOVERS) copy[edge] &&= { ...copy[edge], location: '' };
    return copy;
  }

  const plan: Plan = {
    ...source,
    weekend,
    items: source.items.map(copiedItem),
    vehicles: source.vehicles.map(copiedVehicle),
    rooms: source.rooms.map((room) => ({
      ...copied(room, 'room'),
      ...laterNights(room),
      occupants: room.occupants.map((bed) => ({ ...bed, ...laterNights(bed) })),
    })),
  };
  return { plan: withFollowersPlaced(plan), timesToCheck: [...timesToCheck] };
}
