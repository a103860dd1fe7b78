import { doneSchema, idParamsSchema, idSchema } from '@crew-travel/contract/common/schemas';
import { newDocumentSchema, travelDocumentSchema } from '@crew-travel/contract/paperwork/documents';
import { ownRowsQuerySchema } from '@crew-travel/contract/paperwork/reviews';
import { HOUR_MS } from '@crew-travel/contract/time/time';
import { z } from 'zod';
import { forOffice, forPerson } from '../access/routeRules';
import { DONE, type Api } from '../platform/api';
import { inTransaction } from '../platform/database';
import type { Services } from '../platform/services';
import { sendRows } from '../submissions/ownRows';
import { withTeamLock, writeOnce } from '../submissions/writeOnce';
import {
  addDocument,
  listDocuments,
  removeDiscardedDocuments,
  removeDocument,
  removeWeekendDocuments,
  tieWaitingPasses,
} from './documentStore';

export function addDocuments(api: Api, services: Services): void {
  services.events.on('weekendDeleting', (trx, { weekendId }) =>
    removeWeekendDocuments(services, trx, weekendId),
  );
  services.events.on('planChanged', tieWaitingPasses);
  services.events.on('draftReplaced', (trx) => removeDiscardedDocuments(services, trx));
  // A draft also ends when its author is erased, or when publishing it changes nothing.
  services.jobs.every('clearDiscardedDocuments', HOUR_MS, () =>
    inTransaction(services.db, (trx) => removeDiscardedDocuments(services, trx)),
  );

  api.get(
    '/weekends/:id/documents',
    forPerson({
      summary: "A person's travel documents, or everyone's for a coordinator",
      params: idParamsSchema,
      querystring: ownRowsQuerySchema,
      response: { 200: z.array(travelDocumentSchema) },
    }),
    async (request, reply) => {
      const { viewer, params, query } = request;
      return sendRows(
        services,
        request,
        reply,
        await listDocuments(services.db, viewer, params.id, query.mine),
      );
    },
  );

  api.post(
    '/weekends/:id/documents',
    forOffice({
      summary: 'Give someone a travel document, which adds them to the party',
      params: idParamsSchema,
      body: newDocumentSchema,
      response: { 201: travelDocumentSchema },
    }),
    ({ viewer, params: { id }, body }, reply) => {
      reply.code(201);
      const write = { ...viewer, userId: body.userId, action: `add document ${id}`, clientId: body.clientId };
      return writeOnce(services, write, (trx) => addDocument(services, trx, viewer, id, body));
    },
  );

  api.delete(
    '/weekends/:id/documents/:documentId',
    forOffice({
      summary: 'Remove a travel document',
      params: idParamsSchema.extend({ documentId: idSchema }),
      response: { 200: doneSchema },
    }),
    async ({ viewer, params: { id: weekendId, documentId: id } }) => {
      await withTeamLock(services, viewer.teamId, (trx) =>
        removeDocument(services, trx, viewer, { weekendId, id }),
      );
      return DONE;
    },
  );
}
