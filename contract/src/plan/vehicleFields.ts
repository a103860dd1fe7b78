import { instantInWords } from '../time/time';
import type { Moment } from './fieldRules';
import { eachInWords, field, listedAs, textField, type ValuesOf } from './fields';

export const MAX_SEATS = 99;
const SEATS_HINT = `Enter from 1 to ${MAX_SEATS} seats.`;

/** When and where a vehicle is picked up, or given back. */
export type Handover = Moment & { location: string };

const handoverField = (label: string) =>
  field(({ momentSchema, freeText }) => momentSchema.extend({ location: freeText(300) }).nullable(), {
    label,
    seenBy: 'driver',
    initial: null,
    isMoment: true,
    words: eachInWords(({ at, zone, location }: Handover) =>
      [instantInWords(at, zone), location].filter(Boolean).join(' at '),
    ),
  });

const peopleField = (label: string) =>
  field(
    ({ z, idSchema }) =>
      z
        .array(idSchema, { error: 'List the people by id.' })
        .max(MAX_SEATS, `Name at most ${MAX_SEATS} people.`),
    { label, seenBy: 'crew', initial: [] as string[], perPerson: listedAs(label) },
  );

export const VEHICLE_FIELDS = {
  name: field((rules) => rules.requiredText(70, 'Enter a name, such as Car 1.'), {
    label: 'Name',
    seenBy: 'crew',
    control: { placeholder: 'Car 1, grey Golf' },
  }),
  /** The drivers' included. */
  seats: field(({ z }) => z.int({ error: SEATS_HINT }).min(1, SEATS_HINT).max(MAX_SEATS, SEATS_HINT), {
    label: 'Seats',
    seenBy: 'crew',
    initial: 5 as number,
  }),
  plate: textField(20, {
    label: 'Plate',
    seenBy: 'crew',
    ofOneBooking: true,
    control: { mono: true, autoCapitalize: 'characters', autoCorrect: false },
  }),
  driverIds: peopleField('Drivers'),
  riderIds: peopleField('Riders'),
  reference: textField(60, {
    label: 'Reference',
    seenBy: 'driver',
    ofOneBooking: true,
    control: { mono: true, autoCapitalize: 'characters', autoCorrect: false },
  }),
  pickUp: handoverField('Pick-up'),
  dropOff: handoverField('Return'),
};
export type VehicleFields = ValuesOf<typeof VEHICLE_FIELDS>;

export const HANDOVERS = ['pickUp', 'dropOff'] as const;

type Seated = Pick<VehicleFields, 'driverIds' | 'riderIds'>;

/** Two edits at once can list someone in both parts. They drive. */
export function ridersOf({ driverIds, riderIds }: Seated): string[] {
  return riderIds.filter((userId) => !driverIds.includes(userId));
}

/** Drivers first. */
export function aboard(vehicle: Seated): string[] {
  return [...vehicle.driverIds, ...ridersOf(vehicle)];
}

/** As they are shown: the drivers and then the riders, each by name. */
export function aboardByName(vehicle: Seated, nameOf: (userId: string) => string): string[] {
  const byName = (a: string, b: string): number => nameOf(a).localeCompare(nameOf(b));
  return [...[...vehicle.driverIds].sort(byName), ...ridersOf(vehicle).sort(byName)];
}
