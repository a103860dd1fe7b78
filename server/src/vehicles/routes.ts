import { randomUUID } from 'node:crypto';
import { doneSchema, idParamsSchema, idSchema } from '@crew-travel/contract/common/schemas';
import type { Plan, PlanVehicle } from '@crew-travel/contract/plan/plan';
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
import type { Viewer } from '../access/viewer';
import { changePlan } from '../plan/changePlan';
import { conflictRefusal } from '../plan/checkedApply';
import { readingFor } from '../plan/planReading';
import { DONE, type Api } from '../platform/api';
import { inTransaction } from '../platform/database';
import { notFound } from '../platform/refusal';
import type { Services } from '../platform/services';

function vehicleIn(plan: Plan, vehicleId: string): PlanVehicle {
  const vehicle = plan.vehicles.find(({ id }) => id === vehicleId);
  if (!vehicle) throw notFound('vehicle');
  return vehicle;
}

/** A change set of one vehicle: a new one, without `knownId`. */
function saveVehicle(
  services: Services,
  author: Viewer,
  weekendId: string,
  edit: VehicleEdit,
  knownId?: string,
): Promise<Vehicle> {
  const id = knownId ?? randomUUID();
  return inTransaction(services.db, async (trx) => {
    let version = 0;
    const { plan } = await changePlan(services, trx, { author, weekendId }, async (stored) => {
      const old = knownId ? vehicleIn(stored.plan, id) : undefined;
      version = stored.stampOf('vehicle', id)?.version ?? 0;
      if (old && edit.version !== undefined && edit.version !== version) {
        const operation = { kind: 'vehicle', id, before: {}, after: {} } as const;
        throw await conflictRefusal(trx, stored, [
          { operation, label: old.name, reason: 'changed', current: old },
        ]);
      }
      const next = vehicleAfterEdit(
        old ?? { ...VEHICLE_DEFAULTS, id, name: '' },
        edit,
        stored.plan.weekend.timezone,
      );
      const operations = operationsFor('vehicle', old, next);
      version += operations.length;
      return { summary: `${old ? 'Edited' : 'Added'} ${next.name}`, operations };
    });
    return { ...vehicleIn(plan, id), weekendId, version };
  });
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
    ({ viewer, params: { id }, body }, reply) => {
      reply.code(201);
      return saveVehicle(services, viewer, id, body);
    },
  );

  api.patch(
    '/weekends/:id/vehicles/:vehicleId',
    forOffice({
      summary: 'Edit a vehicle',
      params,
      body: vehicleEditSchema,
      response: { 200: vehicleSchema },
    }),
    ({ viewer, params: { id, vehicleId }, body }) => saveVehicle(services, viewer, id, body, vehicleId),
  );

  api.delete(
    '/weekends/:id/vehicles/:vehicleId',
    forOffice({ summary: 'Remove a vehicle', params, response: { 200: doneSchema } }),
    async ({ viewer: author, params: { id: weekendId, vehicleId } }) => {
      await inTransaction(services.db, (trx) =>
        changePlan(services, trx, { author, weekendId }, ({ plan }) => {
          const vehicle = vehicleIn(plan, vehicleId);
          return {
            summary: `Removed ${vehicle.name}`,
            operations: operationsFor('vehicle', vehicle, undefined),
          };
        }),
      );
      return DONE;
    },
  );
}
