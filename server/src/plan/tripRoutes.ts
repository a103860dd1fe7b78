import { doneSchema, idParamsSchema, switchSchema } from '@crew-travel/contract/common/schemas';
import {
  itineraryItemSchema,
  planReceiptSchema,
  staySchema,
  tripSchema,
} from '@crew-travel/contract/trip/trip';
import { z } from 'zod';
import { DONE, type Api } from '../platform/api';
import { notFound } from '../platform/refusal';
import type { Services } from '../platform/services';
import { etagOf, sendTagged, sendUnlessHeld } from '../platform/taggedAnswer';
import { wholeItinerary } from './itinerary';
import { itineraryJson } from './packedTrips';
import { draftReadingFor, readingFor } from './planReading';
import { recordReceipt } from './receipts';
import { openTrips, tripJson } from './trips';

const draftQuerySchema = z.object({ draft: switchSchema });

/** What one person reads of a weekend. */
export function addTripRoutes(api: Api, services: Services): void {
  const config = { access: 'person' } as const;
  const params = idParamsSchema;

  api.get(
    '/weekends/:id/itinerary',
    {
      // Compressing would cost more than all the rest of it. The app reads /trip, which is compressed.
      config: { ...config, compress: false },
      schema: {
        summary: "A person's itinerary, or the whole plan for a coordinator",
        params,
        querystring: draftQuerySchema.extend({ mine: switchSchema }),
        response: { 200: z.array(itineraryItemSchema) },
      },
    },
    async ({ viewer, params: { id }, query }, reply) => {
      const drafted = query.draft === 'true';
      if (viewer.isOffice && query.mine !== 'true') {
        const reading = await (drafted ? draftReadingFor : readingFor)(services, viewer, id);
        if (reading.deleted) throw notFound('weekend');
        return sendTagged(reply, JSON.stringify(wholeItinerary(reading)), viewer.personId, services.epoch);
      }
      const packed = await openTrips(services, viewer, id, drafted);
      const json = (): Buffer => itineraryJson(packed, viewer.personId);
      const own = packed.trips.get(viewer.personId);
      if (!own) return sendTagged(reply, json(), viewer.personId, services.epoch);
      return sendUnlessHeld(reply, (own.etag ??= etagOf(json(), viewer.personId, services.epoch)), json);
    },
  );

  api.get(
    '/weekends/:id/room',
    {
      config,
      schema: {
        summary: "A person's stays",
        params,
        querystring: draftQuerySchema,
        response: { 200: z.array(staySchema) },
      },
    },
    async ({ viewer, params: { id }, query }, reply) => {
      const { trips } = await openTrips(services, viewer, id, query.draft === 'true');
      const stays = trips.get(viewer.personId)?.stays ?? [];
      return sendTagged(reply, JSON.stringify(stays), viewer.personId, services.epoch);
    },
  );

  api.get(
    '/weekends/:id/trip',
    {
      config,
      schema: {
        summary: "A person's items, stays and unacknowledged changes",
        params,
        querystring: draftQuerySchema,
        response: { 200: tripSchema },
      },
    },
    async ({ viewer, params: { id }, query }, reply) =>
      sendTagged(
        reply,
        await tripJson(services, viewer, id, query.draft === 'true'),
        viewer.personId,
        services.epoch,
      ),
  );

  api.post(
    '/weekends/:id/receipts',
    {
      config,
      schema: {
        summary: 'Say which revision a phone holds or has acknowledged',
        params,
        body: planReceiptSchema,
        response: { 200: doneSchema },
      },
    },
    async ({ viewer, params: { id }, body }) => {
      await recordReceipt(services, viewer, id, body);
      return DONE;
    },
  );
}
