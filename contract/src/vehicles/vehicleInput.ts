import { z } from 'zod';
import { freeText, idSchema, zoneSchema } from '../common/schemas';
import { readMoment } from '../plan/moments';
import { SCHEMAS, type PlanVehicle } from '../plan/plan';
import { withPeopleInOrder } from '../plan/planRecords';
import { HANDOVERS, ridersOf } from '../plan/vehicleFields';

const handoverInputSchema = z.object(
  {
    /** As an item's `startAt`: an instant, or wall time in `zone`, else in the weekend's. */
    at: freeText(40).min(1, 'Enter a date and time.'),
    location: freeText(300).optional(),
    zone: zoneSchema.optional(),
  },
  { error: 'Send {at, location}, or null.' },
);

/** `PATCH /weekends/:id/vehicles/:vehicleId` */
export const vehicleEditSchema = SCHEMAS.vehicle
  .extend({
    pickUp: handoverInputSchema.nullable(),
    dropOff: handoverInputSchema.nullable(),
    version: z.int({ error: 'Send the version as it was read.' }),
  })
  .partial();
export type VehicleEdit = z.infer<typeof vehicleEditSchema>;

/** `POST /weekends/:id/vehicles` */
export const newVehicleSchema = vehicleEditSchema
  .omit({ version: true })
  .extend({ name: SCHEMAS.vehicle.shape.name });

/** A row of `GET /weekends/:id/vehicles`, which only the office reads. */
export const vehicleSchema = SCHEMAS.vehicle.extend({
  id: idSchema,
  weekendId: idSchema,
  version: z.number(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

/** Throws `FieldError`. */
export function vehicleAfterEdit(old: PlanVehicle, edit: VehicleEdit, weekendZone: string): PlanVehicle {
  const { pickUp: _pickUp, dropOff: _dropOff, version: _version, ...details } = edit;
  const next = { ...old, ...details };
  for (const edge of HANDOVERS) {
    const [was, given] = [old[edge], edit[edge]];
    if (given === null) next[edge] = null;
    if (!given) continue;
    const { at, location = was?.location ?? '', zone = was?.zone ?? weekendZone } = given;
    // An untouched time stays the instant that it was, even in the hour that happens twice.
    const moment =
      was?.wall === at && was.zone === zone
        ? was
        : readMoment(at, { zone, zoneSource: zone === weekendZone ? 'weekend' : 'chosen' }, `${edge}.at`);
    next[edge] = { ...moment, location };
  }
  return withPeopleInOrder({ ...next, riderIds: ridersOf(next) });
}
