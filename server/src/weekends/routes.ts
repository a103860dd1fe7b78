import { doneSchema, idParamsSchema, requiredText } from '@crew-travel/contract/common/schemas';
import {
  airportSchema,
  listedWeekendSchema,
  newWeekendSchema,
  weekendCopySchema,
  weekendEditSchema,
  weekendSchema,
} from '@crew-travel/contract/plan/weekends';
import { HOUR_MS } from '@crew-travel/contract/time/time';
import { z } from 'zod';
import { forAccount, forOffice, forPerson } from '../access/routeRules';
import { DONE, type Api } from '../platform/api';
import { inTransaction } from '../platform/database';
import type { Services } from '../platform/services';
import { sendTagged } from '../platform/taggedAnswer';
import { writeOnce } from '../submissions/writeOnce';
import { forgetOldCancellations } from './remains';
import { copyWeekend } from './weekendCopy';
import { createWeekend, deleteWeekend, editWeekend, listWeekends } from './weekendStore';
import { zoneTable, zoneTableSchema } from './zoneTable';

export function addWeekends(api: Api, services: Services): void {
  services.jobs.every('forgetOldCancellations', HOUR_MS, () => forgetOldCancellations(services));
  const { db } = services;
  const params = idParamsSchema;

  api.get(
    '/weekends',
    forPerson({
      summary: "A person's weekends, or all of the team's for a coordinator",
      response: { 200: z.array(listedWeekendSchema) },
    }),
    async (request, reply) => {
      const weekends = await listWeekends(db, request.viewer);
      return sendTagged(reply, JSON.stringify(weekends), request.viewer.personId, services.epoch);
    },
  );

  api.post(
    '/weekends',
    forOffice({ summary: 'Create a weekend', body: newWeekendSchema, response: { 201: weekendSchema } }),
    ({ viewer, body: { clientId, ...fields } }, reply) => {
      reply.code(201);
      const write = { ...viewer, userId: viewer.accountId, action: 'create weekend', clientId };
      return writeOnce(services, write, (trx) => createWeekend(services, trx, viewer.teamId, fields));
    },
  );

  api.patch(
    '/weekends/:id',
    forOffice({
      summary: 'Edit a weekend',
      params,
      body: weekendEditSchema,
      response: { 200: weekendSchema },
    }),
    ({ viewer, params: { id }, body }) =>
      inTransaction(db, (trx) => editWeekend(services, trx, viewer, id, body)),
  );

  api.delete(
    '/weekends/:id',
    forOffice({ summary: 'Delete a weekend, and tell its people', params, response: { 200: doneSchema } }),
    async ({ viewer, params: { id } }) => {
      await inTransaction(db, (trx) => deleteWeekend(services, trx, viewer, id));
      return DONE;
    },
  );

  api.post(
    '/weekends/:id/copy',
    forOffice({
      summary: 'Copy a weekend into a draft',
      params,
      body: weekendCopySchema,
      response: { 201: weekendSchema },
    }),
    async ({ viewer, params: { id }, body }, reply) =>
      reply.code(201).send(await copyWeekend(services, viewer, id, body)),
  );

  api.get(
    '/zones',
    forAccount({ summary: 'The rules of every time zone', response: { 200: zoneTableSchema } }),
    zoneTable,
  );

  api.get(
    '/airports',
    forOffice({
      summary: 'Find airports by code, name or city',
      querystring: z.object({ search: requiredText(80, 'Enter a code, a name or a city.') }),
      response: { 200: z.array(airportSchema) },
    }),
    async ({ query }) => (await import('../flightData/airports')).searchAirports(query.search),
  );
}
