import { SCHEMAS, type PlanVehicle } from '@crew-travel/contract/plan/plan';
import { VEHICLE_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import { aboard } from '@crew-travel/contract/plan/vehicleFields';
import { counted } from '@crew-travel/contract/text/counts';
import { checkedCell } from '../cells/fieldCell';
import { quoted, type Place, type Questions } from '../importer/questions';
import { NOTHING } from './masterRows';

const DRIVES = /\b(?:driver|drives|driving|drv)\b(?!['’])|\(d\)/i;
const SEATS = /\b([1-9]\d?)[ -]?(?:seats?|seater|pax)\b/i;
const NO_CAR = /^(?:no car|(?:team )?(?:coach|bus|shuttle|taxi|transfer|train))$/i;
const SOME_CAR = /^(?:y|yes|✓|passenger)?$/i;

export interface SaidSeat {
  name: string;
  drives: boolean;
  /** 0 where the cell does not say. */
  seats: number;
  place: Place;
}

function seatIn(text: string, known: PlanVehicle[]): Omit<SaidSeat, 'place'> {
  // A name in the plan may itself hold such words: "Driver car", "9-seater".
  const own = known.find(({ name }) => text === name || text.startsWith(`${name} (`))?.name;
  const remarks = text.slice(own?.length);
  const rest = text
    .replace(DRIVES, '')
    .replace(SEATS, '')
    .replace(/\([ ,]*(?:passenger|pax|rider)?[ ,]*\)/gi, '')
    .replace(/^[-–,: ]+|[-–,: ]+$/g, '');
  const name = own ?? (/^\d+$/.test(rest) ? `Car ${rest}` : rest || (SEATS.exec(text)?.[0] ?? ''));
  return { name, drives: DRIVES.test(remarks), seats: Number(SEATS.exec(remarks)?.[1] ?? 0) };
}

/** "Car 1", "2", "Car 1 (driver)", "Van, 9 seats". Null while a question is open. */
export function readCarCell(place: Place, known: PlanVehicle[], questions: Questions): SaidSeat[] | null {
  const isCar = (text: string): boolean =>
    known.some(({ name }) => name === text) || !(NOTHING.test(text) || NO_CAR.test(text));
  const seats: SaidSeat[] = [];
  for (const text of place.value
    .split(';')
    .map((part) => part.trim().slice(0, 200))
    .filter(isCar)) {
    const seat = seatIn(text, known);
    if (SOME_CAR.test(seat.name))
      return questions.askToMend(
        place,
        `${quoted(text)} does not say which car. Enter its name, such as Car 1.`,
      );
    if (checkedCell({ ...place, value: seat.name }, SCHEMAS.vehicle.shape.name, questions) === null)
      return null;
    seats.push({ ...seat, place });
  }
  return seats;
}

export function carCellOf(userId: string, vehicles: PlanVehicle[]): string {
  return vehicles
    .filter((vehicle) => aboard(vehicle).includes(userId))
    .map(({ name, seats, driverIds }) => {
      const remarks = [
        driverIds.includes(userId) && 'driver',
        seats !== VEHICLE_DEFAULTS.seats && counted(seats, 'seat'),
      ].filter(Boolean);
      return remarks.length > 0 ? `${name} (${remarks.join(', ')})` : name;
    })
    .join('; ');
}
