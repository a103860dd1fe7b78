import type { Plan, PlanVehicle } from '../plan/plan';
import { compareText, keepingPeople } from '../plan/planRecords';

/** Someone in a vehicle, or with no `vehicleId` while they wait for one. */
export interface Seat {
  userId: string;
  vehicleId: string | null;
}

/** By name, with Car 2 before Car 10. */
export function byVehicleName(a: PlanVehicle, b: PlanVehicle): number {
  const padded = ({ name }: PlanVehicle): string =>
    name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(6, '0'));
  return compareText(padded(a), padded(b)) || compareText(a.id, b.id);
}

export function withSeatFor(vehicle: PlanVehicle, userId: string, drives = false): PlanVehicle {
  const others = keepingPeople(vehicle, (other) => other !== userId);
  const list = drives ? 'driverIds' : 'riderIds';
  return { ...others, [list]: [...others[list], userId] };
}

/** Each takes a seat in the given vehicle, or none. They ride, since a hire names its own drivers. */
export function planWithSeatsMoved(plan: Plan, moves: [Seat, toVehicleId: string | null][]): Plan {
  const vehicles = plan.vehicles.map((vehicle) =>
    moves.reduce((edited, [{ userId, vehicleId }, toVehicleId]) => {
      if (toVehicleId === vehicle.id) return withSeatFor(edited, userId, vehicle.driverIds.includes(userId));
      return vehicleId === vehicle.id ? keepingPeople(edited, (other) => other !== userId) : edited;
    }, vehicle),
  );
  return { ...plan, vehicles };
}
