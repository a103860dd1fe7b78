import { FieldError } from '../common/fieldError';
import type { Occupancy, Plan, PlanItem, PlanVehicle } from './plan';
import { byStart, partyOf } from './planRecords';
import { holdsNight, joinedOccupancies, nightsIn, runsOf } from './roomNights';
import { aboard, ridersOf } from './vehicleFields';
import { dateAt } from '../time/time';

export interface Swap {
  leaverId: string;
  substituteId: string;
  /** The instant from which the substitute takes over; null for the whole weekend. */
  since: string | null;
}

export interface TicketToReissue {
  item: PlanItem;
  seat: string;
  bookingRef: string;
}

function takesOver(item: PlanItem, { leaverId, since }: Swap): boolean {
  const isStillRunning = since !== null && item.type === 'hotel' && (!item.end || item.end.at > since);
  return item.assigneeIds.includes(leaverId) && (!since || item.start.at >= since || isStillRunning);
}

/** A ticket is in the leaver's name, so the substitute gets the flight but not its seat or reference. */
export function ticketsToReissue(plan: Plan, swap: Swap): TicketToReissue[] {
  return plan.items
    .filter((item) => takesOver(item, swap))
    .sort(byStart)
    .flatMap((item) => {
      const ticket = item.tickets.find(({ userId }) => userId === swap.leaverId);
      return item.type === 'flight' || ticket
        ? [{ item, seat: ticket?.seat ?? '', bookingRef: ticket?.bookingRef ?? '' }]
        : [];
    });
}

/** A substitute who has a bed keeps it, and the leaver's comes free on those nights. */
function bedsAfterSwap(
  bed: Occupancy,
  { leaverId, substituteId }: Swap,
  firstNight: string,
  ownBeds: Occupancy[],
): Occupancy[] {
  if (bed.userId !== leaverId || bed.checkOut <= firstNight) return [bed];
  const needed = nightsIn(bed).filter(
    (night) => night >= firstNight && !ownBeds.some((own) => holdsNight(own, night)),
  );
  return [
    ...(bed.checkIn < firstNight ? [{ ...bed, checkOut: firstNight }] : []),
    ...runsOf(needed).map((nights) => ({ userId: substituteId, ...nights })),
  ];
}

function vehicleAfterSwap(
  vehicle: PlanVehicle,
  { leaverId, substituteId, since }: Swap,
  isSeated: boolean,
): PlanVehicle {
  const isBack = since !== null && vehicle.dropOff !== null && vehicle.dropOff.at < since;
  if (isBack || !aboard(vehicle).includes(leaverId)) return vehicle;
  const swapped = (userIds: string[]): string[] => [
    ...new Set(userIds.map((id) => (id === leaverId ? substituteId : id))),
  ];
  // A substitute who has a seat keeps it, but a car is never left without its driver.
  const riderIds = isSeated ? vehicle.riderIds.filter((id) => id !== leaverId) : swapped(vehicle.riderIds);
  const driverIds = swapped(vehicle.driverIds);
  return { ...vehicle, driverIds, riderIds: ridersOf({ driverIds, riderIds }) };
}

/** Gives the substitute the leaver's items, bed, car and place in the party from `since` on. */
export function planAfterSwap(plan: Plan, swap: Swap): Plan {
  const { leaverId, substituteId, since } = swap;
  if (leaverId === substituteId)
    throw new FieldError('substituteId', 'Choose someone else as the substitute.');
  const firstNight = since ? dateAt(since, plan.weekend.timezone) : '';
  const ownBeds = plan.rooms.flatMap(({ occupants }) =>
    occupants.filter(({ userId }) => userId === substituteId),
  );
  const isSeated = plan.vehicles.flatMap(aboard).includes(substituteId);
  const swapped: Plan = {
    ...plan,
    vehicles: plan.vehicles.map((vehicle) => vehicleAfterSwap(vehicle, swap, isSeated)),
    items: plan.items.map((item) =>
      takesOver(item, swap)
        ? {
            ...item,
            assigneeIds: [...new Set(item.assigneeIds.map((id) => (id === leaverId ? substituteId : id)))],
            tickets: item.tickets.filter(({ userId }) => userId !== leaverId),
          }
        : item,
    ),
    rooms: plan.rooms.map((room) => {
      if (!room.occupants.some(({ userId }) => userId === leaverId)) return room;
      const beds = room.occupants.flatMap((bed) => bedsAfterSwap(bed, swap, firstNight, ownBeds));
      return { ...room, occupants: joinedOccupancies(beds) };
    }),
    members: plan.members.filter(({ id }) => id !== leaverId),
  };
  return partyOf(swapped).has(substituteId)
    ? swapped
    : { ...swapped, members: [...swapped.members, { id: substituteId }] };
}
