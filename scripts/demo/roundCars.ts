import { randomUUID } from 'node:crypto';
import type { PlanVehicle } from '@crew-travel/contract/plan/plan';
import { VEHICLE_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import { HOUR_MS, nearestInstant, toInstant } from '@crew-travel/contract/time/time';
import { vehicleAfterEdit } from '@crew-travel/contract/vehicles/vehicleInput';
import { IN_HIRE_CARS, type Week } from './roundItems';

/** Picked up after the crew's flight out, and given back before their flight home. A double-header keeps them. */
export function carsOf({ round: { out, home, timezone }, groups, day }: Week): PlanVehicle[] {
  const atDesk = (airport: string, days: number, clock: string, hours: number) => ({
    at: toInstant(Date.parse(nearestInstant(`${day(days)}T${clock}`, timezone)) + hours * HOUR_MS),
    location: `Hire desk, ${airport}`,
  });
  const pickUp = out && atDesk(out.crew[4], out.crew[5], out.crew[6], 1);
  const dropOff = home && atDesk(home.crew[1], home.crew[2], home.crew[3], -3);
  return IN_HIRE_CARS.map((group, index) =>
    vehicleAfterEdit(
      { ...VEHICLE_DEFAULTS, id: randomUUID(), name: `${group} car`, reference: `HC${7730 + index}` },
      { driverIds: groups[group].slice(0, 1), riderIds: groups[group].slice(1), pickUp, dropOff },
      timezone,
    ),
  );
}
