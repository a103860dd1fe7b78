import type { Plan, PlanVehicle } from '../plan/plan';
import { aboard } from '../plan/vehicleFields';
import { appendTo } from '../trip/personalPlan';
import { fitsWith, SIDES, type TravelOf } from './groundTravel';
import { byVehicleName } from './vehicleMoves';

export interface Seating {
  plan: Plan;
  unplaced: string[];
}

export const freeSeats = (vehicle: PlanVehicle): number =>
  Math.max(0, vehicle.seats - aboard(vehicle).length);

/** Whether someone's flights fit the drivers' or, until it has one, those of everyone who could drive. */
export function suitsVehicle(vehicle: PlanVehicle, userId: string, travelOf: TravelOf): boolean {
  const { driverIds, riderIds } = vehicle;
  const crews = driverIds.length > 0 ? [driverIds] : riderIds.map((riderId) => [riderId]);
  return freeSeats(vehicle) > 0 && crews.every((crew) => fitsWith(crew, travelOf(userId), travelOf));
}

function largestFirst(userIds: Iterable<string>, keyOf: (userId: string) => string): string[][] {
  const groups = new Map<string, string[]>();
  for (const userId of userIds) appendTo(groups, keyOf(userId), userId);
  return [...groups.values()].sort((a, b) => b.length - a.length);
}

/** Proposes a seat for each of these people. It moves nobody, and makes nobody a driver. */
export function fillVehicles(plan: Plan, userIds: string[], travelOf: TravelOf): Seating {
  const everyone = [...userIds, ...plan.vehicles.flatMap(aboard)];
  const flights = new Map(
    everyone.map((id) => [id, SIDES.map((side) => travelOf(id)[side]?.flight.item.id).join()]),
  );
  const flightsOf = (userId: string): string => flights.get(userId) ?? '';
  const hotelOf = (userId: string): string => travelOf(userId).hotelId ?? '';
  const bothOf = (userId: string): string => `${flightsOf(userId)} ${hotelOf(userId)}`;
  const vehicles = plan.vehicles
    .map((vehicle) => ({ ...vehicle, riderIds: [...vehicle.riderIds] }))
    .sort(byVehicleName);
  const waiting = new Set(userIds);
  const partlyFull = (): PlanVehicle[] =>
    vehicles.filter((one) => aboard(one).length > 0 && freeSeats(one) > 0);

  function joinAlike(keyOf: (userId: string) => string): void {
    const open = partlyFull();
    for (const userId of waiting) {
      const vehicle = open.find(
        (one) =>
          suitsVehicle(one, userId, travelOf) && aboard(one).some((other) => keyOf(other) === keyOf(userId)),
      );
      if (vehicle && waiting.delete(userId)) vehicle.riderIds.push(userId);
    }
  }

  /** An empty vehicle goes to the flight that is most short of seats, and there to the hotel with most people. */
  function startVehicle(): boolean {
    const open = partlyFull();
    const shortfallOf = (group: string[]): number =>
      open.reduce(
        (short, one) => short - (suitsVehicle(one, group[0] ?? '', travelOf) ? freeSeats(one) : 0),
        group.length,
      );
    const byFlight = largestFirst(waiting, flightsOf);
    const shortfalls = byFlight.map(shortfallOf);
    const neediest = byFlight[shortfalls.indexOf(Math.max(...shortfalls))] ?? [];
    const [group] = largestFirst(neediest, hotelOf);
    const empty = vehicles.filter((one) => aboard(one).length === 0).sort((a, b) => a.seats - b.seats);
    const vehicle = empty.find(({ seats }) => seats >= Math.min(neediest.length, empty.at(-1)?.seats ?? 0));
    if (!group || !vehicle) return false;
    vehicle.riderIds = group.slice(0, vehicle.seats);
    for (const userId of vehicle.riderIds) waiting.delete(userId);
    return true;
  }

  joinAlike(bothOf);
  while (startVehicle());
  for (const keyOf of [flightsOf, hotelOf, () => '']) joinAlike(keyOf);
  return { plan: { ...plan, vehicles }, unplaced: [...waiting] };
}
