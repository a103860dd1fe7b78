import { FieldError } from '@crew-travel/contract/common/fieldError';
import type { Plan, PlanVehicle } from '@crew-travel/contract/plan/plan';
import { VEHICLE_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import { checkVehicle } from '@crew-travel/contract/plan/planRules';
import { HANDOVERS } from '@crew-travel/contract/plan/vehicleFields';
import { isRealDate } from '@crew-travel/contract/time/time';
import {
  vehicleAfterEdit,
  vehicleEditSchema,
  type VehicleEdit,
} from '@crew-travel/contract/vehicles/vehicleInput';

const MOST_AT_ONCE = 100;

type Edge = (typeof HANDOVERS)[number];

export type CarValues = Omit<PlanVehicle, Edge | 'seats'> &
  Record<'seats' | 'count' | `${Edge}${'Date' | 'Time' | 'Place'}`, string>;

/** "Van" or "Van 1" gives the next numbers that no vehicle has: "Van 3", "Van 4". */
function freeNames(name: string, count: number, { vehicles }: Plan): string[] {
  const taken = new Set(vehicles.map((vehicle) => vehicle.name));
  return Array.from(
    { length: count + taken.size },
    (_, index) => `${name.replace(/ \d\d?$/, '')} ${index + 1}`,
  )
    .filter((candidate) => !taken.has(candidate))
    .slice(0, count);
}

export function newCar(plan: Plan, id: string): PlanVehicle {
  return { ...VEHICLE_DEFAULTS, id, name: freeNames('Car', 1, plan).join() };
}

export function carValues({ pickUp, dropOff, seats, ...rest }: PlanVehicle): CarValues {
  const [pickUpDate = '', pickUpTime = ''] = pickUp?.wall.split('T') ?? [];
  const [dropOffDate = '', dropOffTime = ''] = dropOff?.wall.split('T') ?? [];
  const places = { pickUpPlace: pickUp?.location ?? '', dropOffPlace: dropOff?.location ?? '' };
  return {
    ...rest,
    ...places,
    pickUpDate,
    pickUpTime,
    dropOffDate,
    dropOffTime,
    seats: String(seats),
    count: '1',
  };
}

function readHandover(values: CarValues, edge: Edge): VehicleEdit[Edge] {
  const [date, time, location] = [values[`${edge}Date`], values[`${edge}Time`], values[`${edge}Place`]];
  if (!date && !time && !location.trim()) return null;
  if (!isRealDate(date)) throw new FieldError(`${edge}Date`, 'Enter a date.');
  if (!/^\d\d:\d\d$/.test(time)) throw new FieldError(`${edge}Time`, 'Enter a time.');
  return { at: `${date}T${time}`, location };
}

function readCar(values: CarValues, old: PlanVehicle, weekendZone: string): PlanVehicle {
  const [pickUp, dropOff] = HANDOVERS.map((edge) => readHandover(values, edge));
  const edit = vehicleEditSchema.parse({ ...values, seats: Number(values.seats), pickUp, dropOff });
  try {
    const car = vehicleAfterEdit(old, edit, weekendZone);
    checkVehicle(car);
    return car;
  } catch (error) {
    throw error instanceof FieldError
      ? new FieldError(error.field.replace('.at', 'Date'), error.message)
      : error;
  }
}

/** The vehicle that the form describes or, for several, empty ones with its seats, pick-up and return. */
export function readCars(values: CarValues, old: PlanVehicle, plan: Plan): PlanVehicle[] {
  const count = Number(values.count);
  if (!Number.isInteger(count) || count < 1 || count > MOST_AT_ONCE)
    throw new FieldError('count', `Enter from 1 to ${MOST_AT_ONCE} cars.`);
  const car = readCar(values, old, plan.weekend.timezone);
  if (count === 1) return [car];
  const alike = { ...VEHICLE_DEFAULTS, seats: car.seats, pickUp: car.pickUp, dropOff: car.dropOff };
  return freeNames(car.name, count, plan).map((name, index) => ({
    ...alike,
    name,
    id: `${car.id}-${index}`,
  }));
}
