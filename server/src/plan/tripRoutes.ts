import { doneSchema, idParamsSchema, switchSchema } from '@crew-travel/contract/common/schemas';
import {
  itineraryItemSchema,
  planReceiptSchema,
  staySchema,
  tripSchema,
} from '@crew-travel/contract/trip/trip';
import { z } from 'zod';
import { forPerson } from '../access/routeRules';
import { DONE, type Api } from '../platform/api';
import type { Services } from '../platform/services';
import { sendFinished } from '../platform/taggedAnswer';
import { recordReceipt } from './receipts';
import { tripAnswer } from './tripAnswers';

const draftQuerySchema = z.object({ draft: switchSchema });

/** What one person reads of a weekend. */
export function addTripRoutes(api: Api, services: Services): void {
  const params = idParamsSchema;

  api.get(
    '/weekends/:id/itinerary',
    forPerson({
      summary: "A person's itinerary, or the whole plan for a coordinator",
      params,
      querystring: draftQuerySchema.extend({ mine: switchSchema }),
      response: { 200: z.array(itineraryItemSchema) },
    }),
    async ({ viewer, params: { id }, query }, reply) => {
      const view = viewer.isOffice && query.mine !== 'true' ? 'everyItem' : 'items';
      return sendFinished(reply, await tripAnswer(services, view, viewer, id, query.draft === 'true'));
    },
  );

  api.get(
    '/weekends/:id/room',
    forPerson({
      summary: "A person's stays",
      params,
      querystring: draftQuerySchema,
      response: { 200: z.array(staySchema) },
    }),
    async ({ viewer, params: { id }, query }, reply) =>
      sendFinished(reply, await tripAnswer(services, 'stays', viewer, id, query.draft === 'true')),
  );

  api.get(
    '/weekends/:id/trip',
    forPerson({
      summary: "A person's items, stays and unacknowledged changes",
      params,
      querystring: draftQuerySchema,
      response: { 200: tripSchema },
    }),
    async ({ viewer, params: { id }, query }, reply) =>
      sendFinished(reply, await tripAnswer(services, 'trip', viewer, id, query.draft === 'true')),
  );

  api.post(
    '/weekends/:id/receipts',
    forPerson({
      summary: 'Say which revision a phone holds or has acknowledged',
      params,
      body: planReceiptSchema,
      response: { 200: doneSchema },
    }),
    async ({ viewer, params: { id }, body }) => {
      await recordReceipt(services, viewer, id, body);
      return DONE;
    },
  );
}
