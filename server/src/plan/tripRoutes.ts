import { doneSchema, idParamsSchema, switchSchema } from '@crew-travel/contract/common';
import { changesBetweenEntries } from '@crew-travel/contract/entryChanges';
import {
  itineraryItemSchema,
  planReceiptSchema,
  staySchema,
  tripSchema,
  type Trip,
} from '@crew-travel/contract/trip';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { notInParty } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { DONE, type Api } from '../platform/api';
import { forbidden, notFound } from '../platform/refusal';
import type { Services } from '../platform/services';
import { sendTagged, taggedAnswer, type TaggedAnswer } from '../platform/taggedAnswer';
import { personalItinerary, personalStays, wholeItinerary } from './itinerary';
import { draftReadingFor, readingFor, type PlanReading } from './planReading';
import { acknowledgedRevisionOf, recordReceipt } from './receipts';
import { changeLogOf } from './revisions';

const MAX_CACHED_ANSWER_BYTES = 96 * 1024 * 1024;

const draftQuerySchema = z.object({ draft: switchSchema });

/** Open to the party and the office, and to someone taken off until they acknowledge the cancellations. */
async function openReading(
  services: Services,
  viewer: Viewer,
  weekendId: string,
  draft?: string,
): Promise<PlanReading> {
  if (draft === 'true' && viewer.role !== 'coordinator')
    throw forbidden('Only the travel office has drafts.');
  const reading = await (draft === 'true' ? draftReadingFor : readingFor)(services, viewer, weekendId);
  if (reading.party.has(viewer.personId) || (viewer.isOffice && !reading.deleted)) return reading;
  const revision = reading.revisions.get(viewer.personId) ?? 0;
  if (draft === 'true' || revision > (await acknowledgedRevisionOf(services.db, viewer, weekendId)))
    return reading;
  throw reading.deleted ? notFound('weekend') : notInParty();
}

async function tripOf(services: Services, viewer: Viewer, weekendId: string, draft?: string): Promise<Trip> {
  const { personId } = viewer;
  const reading = await openReading(services, viewer, weekendId, draft);
  let revision = reading.revisions.get(personId) ?? 0;
  const acknowledgedRevision = Math.min(
    revision,
    await acknowledgedRevisionOf(services.db, viewer, weekendId),
  );
  const log =
    revision > acknowledgedRevision
      ? await changeLogOf(services.db, weekendId, personId, acknowledgedRevision)
      : [];
  const changeLog = log.filter((logged) => logged.revision <= revision);
  if (draft === 'true') {
    const live = await readingFor(services, viewer, weekendId);
    const changes = changesBetweenEntries(live.partOf(personId).entries, reading.partOf(personId).entries);
    if (changes.length > 0) changeLog.push({ revision: (revision += 1), changes });
  }
  const items = personalItinerary(reading, personId);
  const logged = changeLog.flatMap(({ changes }) => changes.flatMap(({ before, after }) => [before, after]));
  const roommateIds = [...items, ...logged].flatMap((entry) => entry?.stay?.roommateIds ?? []);
  return {
    weekend: reading.plan.weekend,
    personId,
    inParty: reading.party.has(personId),
    items,
    stays: personalStays(reading, personId),
    revision,
    acknowledgedRevision,
    changeLog,
    names: Object.fromEntries(roommateIds.map((id) => [id, reading.nameOf(id)])),
  };
}

/** What one person reads of a weekend. */
export function addTripRoutes(api: Api, services: Services): void {
  const config = { access: 'person' } as const;
  const params = idParamsSchema;
  const itineraries = new LRUCache<string, TaggedAnswer & { stamp: number }>({
    maxSize: MAX_CACHED_ANSWER_BYTES,
    sizeCalculation: ({ body }) => body.length + 500,
  });

  api.get(
    '/weekends/:id/itinerary',
    {
      config,
      // Its bytes are sent as cached. The app reads /trip, which is compressed.
      compress: false,
      schema: {
        summary: "A person's itinerary, or the whole plan for a coordinator",
        params,
        querystring: draftQuerySchema.extend({ mine: switchSchema }),
        response: { 200: z.array(itineraryItemSchema) },
      },
    },
    async (request, reply) => {
      const {
        viewer,
        query,
        params: { id },
      } = request;
      const whole = viewer.isOffice && query.mine !== 'true';
      const key = `${services.epoch} ${id} ${viewer.personId} ${whole}`;
      const cached = query.draft === 'true' ? undefined : itineraries.get(key);
      if (cached && cached.stamp >= viewer.teamStamp) return sendTagged(request, reply, cached);

      const reading = await openReading(services, viewer, id, query.draft);
      const items = whole ? wholeItinerary(reading) : personalItinerary(reading, viewer.personId);
      const answer = taggedAnswer(items, viewer.personId, services.epoch);
      // Only the party's answers are kept: whether anyone else may read does not follow the team's stamp.
      const followsStamp = query.draft !== 'true' && (whole || reading.party.has(viewer.personId));
      if (followsStamp) itineraries.set(key, { ...answer, stamp: viewer.teamStamp });
      return sendTagged(request, reply, answer);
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
    async (request, reply) => {
      const { viewer, query } = request;
      const stays = personalStays(
        await openReading(services, viewer, request.params.id, query.draft),
        viewer.personId,
      );
      return sendTagged(request, reply, taggedAnswer(stays, viewer.personId, services.epoch));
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
    async (request, reply) => {
      const trip = await tripOf(services, request.viewer, request.params.id, request.query.draft);
      return sendTagged(request, reply, taggedAnswer(trip, trip.personId, services.epoch));
    },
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
