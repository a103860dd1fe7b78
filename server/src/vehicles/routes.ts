import { randomUUID } from 'node:crypto';
import { doneSchema, idParamsSchema, idSchema } from '@crew-travel/contract/common/schemas';
import { operationsFor } from '@crew-travel/contract/plan/planOperations';
import { VEHICLE_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import {
  newVehicleSchema,
  vehicleAfterEdit,
  vehicleEditSchema,
  vehicleSchema,
  type Vehicle,
  type VehicleEdit,
} from '@crew-travel/contract/vehicles/vehicleInput';
import { byVehicleName } from '@crew-travel/contract/vehicles/vehicleMoves';
import { z } from 'zod';
import { forOffice } from '../access/routeRules';
import { removeRecord, saveRecord, type RecordTarget } from '../plan/oneRecord';
import { readingFor } from '../plan/planReading';
import type { Api } from '../platform/api';
import { notFound } from '../platform/refusal';
import type { Services } from '../platform/services';

async function saveVehicle(services: Services, target: RecordTarget, edit: VehicleEdit): Promise<Vehicle> {
  const { id = randomUUID(), weekendId } = target;
  const saved = await saveRecord(services, 'vehicle', { ...target, version: edit.version }, (plan, old) => {
    const next = vehicleAfterEdit(old ?? { ...VEHICLE_DEFAULTS, id, name: '' }, edit, plan.weekend.timezone);
    const summary = `${old ? 'Edited' : 'Added'} ${next.name}`;
    return { id, summary, operations: operationsFor('vehicle', old, next) };
  });
  return { ...saved.record, weekendId, version: saved.stamp.version };
}

/** One vehicle at a time, for scripts and outside clients. The board sends change sets, and crew read their trip. */
export function addVehicles(api: Api, services: Services): void {
  const params = idParamsSchema.extend({ vehicleId: idSchema });

  api.get(
    '/weekends/:id/vehicles',
    forOffice({
      summary: 'Every vehicle',
      params: idParamsSchema,
      response: { 200: z.array(vehicleSchema) },
    }),
    async ({ viewer, params: { id: weekendId } }) => {
      const { plan, deleted, stampOf } = await readingFor(services, viewer, weekendId);
      if (deleted) throw notFound('weekend');
      return [...plan.vehicles]
        .sort(byVehicleName)
        .map((vehicle) => ({ ...vehicle, weekendId, version: stampOf('vehicle', vehicle.id)?.version ?? 0 }));
    },
  );

  api.post(
    '/weekends/:id/vehicles',
    forOffice({
      summary: 'Add a vehicle',
      params: idParamsSchema,
      body: newVehicleSchema,
      response: { 201: vehicleSchema },
    }),
    async ({ viewer: author, params: { id: weekendId }, body }, reply) =>
      reply.code(201).send(await saveVehicle(services, { author, weekendId }, body)),
  );

  api.patch(
    '/weekends/:id/vehicles/:vehicleId',
    forOffice({
      summary: 'Edit a vehicle',
      params,
      body: vehicleEditSchema,
      response: { 200: vehicleSchema },
    }),
    ({ viewer: author, params: { id: weekendId, vehicleId: id }, body }) =>
      saveVehicle(services, { author, weekendId, id }, body),
  );

  api.delete(
    '/weekends/:id/vehicles/:vehicleId',
    forOffice({ summary: 'Remove a vehicle', params, response: { 200: doneSchema } }),
    ({ viewer: author, params: { id: weekendId, vehicleId: id } }) =>
      removeRecord(services, 'vehicle', { author, weekendId, id }),
  );
}
