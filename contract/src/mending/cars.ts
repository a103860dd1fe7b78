import { planJourneys } from '../journey/planJourneys';
import { momentMinutesLater } from '../plan/moments';
import type { Plan, PlanVehicle } from '../plan/plan';
import { ridersOf, type Handover } from '../plan/vehicleFields';
import { HOUR_MS, MINUTE_MS } from '../time/time';
import { freeSeats } from '../vehicles/fillVehicles';
import { fitsWith, groundTravel, type Side, type TravelOf } from '../vehicles/groundTravel';
import { planWithSeatsMoved } from '../vehicles/vehicleMoves';

/** A car that is collected or given back this close to its driver's flight goes by that flight. */
const AT_THE_AIRPORT_MS = 5 * HOUR_MS;

interface Travel {
  was: TravelOf;
  now: TravelOf;
}

function handoverMoved(
  handover: Handover | null,
  driverIds: string[],
  side: Side,
  travel: Travel,
): Handover | null {
  // The first driver to land collects it, and the last to leave gives it back.
  const [was, now] = [travel.was, travel.now].map((travelOf) =>
    driverIds
      .flatMap((userId) => travelOf(userId)[side] ?? [])
      .sort((a, b) => a.atMs - b.atMs)
      .at(side === 'arrival' ? 0 : -1),
  );
  if (!handover || !was || !now || Math.abs(Date.parse(handover.at) - was.atMs) > AT_THE_AIRPORT_MS)
    return handover;
  const location = now.airport && now.airport !== was.airport ? `${now.airport} airport` : handover.location;
  return { ...momentMinutesLater(handover, (now.atMs - was.atMs) / MINUTE_MS), location };
}

/** In a free seat, or in exchange for another who no longer fits. With neither they stay, for the check to find. */
function reseated(plan: Plan, userId: string, vehicleId: string, travelOf: TravelOf): Plan {
  const fits = ({ driverIds }: PlanVehicle, riderId: string): boolean =>
    fitsWith(driverIds, travelOf(riderId), travelOf);
  const own = plan.vehicles.find(({ id, riderIds }) => id === vehicleId && riderIds.includes(userId));
  if (!own) return plan;
  // A driver who does not fly fits anyone, but has not been asked to come to the airport.
  const flies = (driverId: string): boolean =>
    (travelOf(driverId).arrival ?? travelOf(driverId).departure) !== undefined;
  const suitable = plan.vehicles.filter((vehicle) => vehicle.driverIds.every(flies) && fits(vehicle, userId));
  const roomy = suitable.find((vehicle) => freeSeats(vehicle) > 0);
  if (roomy) return planWithSeatsMoved(plan, [[{ userId, vehicleId }, roomy.id]]);
  for (const vehicle of suitable) {
    const otherId = ridersOf(vehicle).find((riderId) => !fits(vehicle, riderId) && fits(own, riderId));
    if (otherId)
      return planWithSeatsMoved(plan, [
        [{ userId, vehicleId }, vehicle.id],
        [{ userId: otherId, vehicleId: vehicle.id }, vehicleId],
      ]);
  }
  return plan;
}

/** Has each car collected and given back by its drivers' new flights, and seats the riders whom those leave behind. */
export function withCarsMended(before: Plan, after: Plan): Plan {
  if (after.vehicles.length === 0) return after;
  const travelIn = (plan: Plan): TravelOf => groundTravel(plan, planJourneys({ plan }));
  const travel = { was: travelIn(before), now: travelIn(after) };
  const vehicles = after.vehicles.map((vehicle) => {
    const pickUp = handoverMoved(vehicle.pickUp, vehicle.driverIds, 'arrival', travel);
    const dropOff = handoverMoved(vehicle.dropOff, vehicle.driverIds, 'departure', travel);
    return pickUp && dropOff && dropOff.at <= pickUp.at ? vehicle : { ...vehicle, pickUp, dropOff };
  });
  let plan = { ...after, vehicles };
  for (const vehicle of vehicles)
    for (const userId of ridersOf(vehicle)) {
      const fitsBy = (travelOf: TravelOf): boolean => fitsWith(vehicle.driverIds, travelOf(userId), travelOf);
      if (fitsBy(travel.was) && !fitsBy(travel.now)) plan = reseated(plan, userId, vehicle.id, travel.now);
    }
  return plan;
}
