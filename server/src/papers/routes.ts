import { doneSchema, idParamsSchema } from '@crew-travel/contract/common/schemas';
import {
  fulfilmentSchema,
  newPaperRequestSchema,
  newPaperSchema,
  paperRequestSchema,
  paperReviewSchema,
  paperSchema,
} from '@crew-travel/contract/paperwork/papers';
import { ownRowsQuerySchema } from '@crew-travel/contract/paperwork/reviews';
import { z } from 'zod';
import { forOffice, forPerson } from '../access/routeRules';
import { DONE, type Api } from '../platform/api';
import type { Services } from '../platform/services';
import { sendRows } from '../submissions/ownRows';
import { withTeamLock, writeOnce } from '../submissions/writeOnce';
import { addPaper, listPapers, removePaper, reviewPaper, tiePaper } from './paperStore';
import { addRequest, cancelRequest, listRequests } from './requestStore';

function addPaperRoutes(api: Api, services: Services): void {
  api.get(
    '/papers',
    forPerson({
      summary: "A person's papers, or everyone's for a coordinator",
      querystring: ownRowsQuerySchema,
      response: { 200: z.array(paperSchema) },
    }),
    async (request, reply) =>
      sendRows(services, request, reply, await listPapers(services.db, request.viewer, request.query.mine)),
  );

  api.post(
    '/papers',
    forPerson({ summary: 'Submit a paper', body: newPaperSchema, response: { 201: paperSchema } }),
    ({ viewer, body }, reply) => {
      reply.code(201);
      const write = { ...viewer, userId: viewer.personId, action: 'add paper', clientId: body.clientId };
      return writeOnce(services, write, (trx) => addPaper(services, trx, viewer, body));
    },
  );

  api.delete(
    '/papers/:id',
    forPerson({
      summary: 'Remove a paper and its file, and reopen its request',
      params: idParamsSchema,
      response: { 200: doneSchema },
    }),
    ({ viewer, params: { id } }) =>
      writeOnce(
        services,
        { ...viewer, userId: viewer.personId, action: 'remove paper', clientId: id },
        async (trx) => {
          await removePaper(services, trx, viewer, id);
          return DONE;
        },
      ),
  );

  api.post(
    '/papers/:id/review',
    forOffice({
      summary: 'Accept a paper, or reject it and reopen its request',
      params: idParamsSchema,
      body: paperReviewSchema,
      response: { 200: paperSchema },
    }),
    ({ viewer, params: { id }, body }) =>
      withTeamLock(services, viewer.teamId, (trx) => reviewPaper(services, trx, viewer, id, body)),
  );
}

function addRequestRoutes(api: Api, services: Services): void {
  api.get(
    '/paper-requests',
    forPerson({
      summary: 'What the team has asked of a person, or of everyone for a coordinator, in every state',
      querystring: ownRowsQuerySchema,
      response: { 200: z.array(paperRequestSchema) },
    }),
    async (request, reply) =>
      sendRows(services, request, reply, await listRequests(services.db, request.viewer, request.query.mine)),
  );

  api.post(
    '/paper-requests',
    forOffice({
      summary: 'Ask someone for a paper',
      body: newPaperRequestSchema,
      response: { 201: paperRequestSchema },
    }),
    ({ viewer, body }, reply) => {
      reply.code(201);
      const write = { ...viewer, userId: body.userId, action: 'request paper', clientId: body.clientId };
      return writeOnce(services, write, (trx) => addRequest(services, trx, viewer, body));
    },
  );

  api.post(
    '/paper-requests/:id/fulfil',
    forOffice({
      summary: 'Tie a paper on file to an open request',
      params: idParamsSchema,
      body: fulfilmentSchema,
      response: { 200: paperRequestSchema },
    }),
    ({ viewer, params: { id: requestId }, body }) =>
      withTeamLock(services, viewer.teamId, (trx) => tiePaper(services, trx, viewer, { ...body, requestId })),
  );

  api.post(
    '/paper-requests/:id/cancel',
    forOffice({
      summary: 'Cancel an open request',
      params: idParamsSchema,
      response: { 200: paperRequestSchema },
    }),
    ({ viewer, params: { id } }) =>
      withTeamLock(services, viewer.teamId, (trx) => cancelRequest(services, trx, viewer, id)),
  );
}

export function addPapers(api: Api, services: Services): void {
  addPaperRoutes(api, services);
  addRequestRoutes(api, services);
}
