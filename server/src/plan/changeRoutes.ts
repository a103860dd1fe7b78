import { doneSchema, idParamsSchema, idSchema } from '@crew-travel/contract/common/schemas';
import { officePlanSchema, type OfficePlan } from '@crew-travel/contract/flights/officePlan';
import {
  changeSetSchema,
  draftSchema,
  historyDetailSchema,
  historyEntrySchema,
  liveChangeSchema,
  publicationSchema,
} from '@crew-travel/contract/plan/planChanges';
import { z } from 'zod';
import { forOffice } from '../access/routeRules';
import { teamWeekend } from '../access/scope';
import { DONE, type Api } from '../platform/api';
import { inTransaction } from '../platform/database';
import { notFound } from '../platform/refusal';
import type { Services } from '../platform/services';
import { sendTagged } from '../platform/taggedAnswer';
import { addDraftStep, draftOf, publishDraft, replaceDraft } from './drafts';
import { findChangeSet, listHistory } from './history';
import { applyChange, undoChange } from './pairedChanges';
import { readingFor } from './planReading';

const MAX_CHANGE_SET_BYTES = 32 * 1024 * 1024;

const pageSchema = z.object({
  before: z.coerce
    .number()
    .int()
    .min(1)
    .max(2 ** 31 - 1)
    .optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

/** The office's whole plan, and its change sets: live, drafted and past. */
export function addChangeRoutes(api: Api, services: Services): void {
  const { db } = services;
  const bodyLimit = MAX_CHANGE_SET_BYTES;
  const params = idParamsSchema;
  const changeParams = params.extend({ changeId: idSchema });
  const published = { 200: historyEntrySchema };
  const done = { 200: doneSchema };

  api.get(
    '/weekends/:id/plan',
    forOffice({
      summary: "The whole plan, and the coordinator's draft",
      params,
      response: { 200: officePlanSchema },
    }),
    async ({ viewer, params: { id } }, reply) => {
      const { plan, deleted, statusByItem } = await readingFor(services, viewer, id);
      if (deleted) throw notFound('weekend');
      const answer: OfficePlan = {
        plan,
        draft: await draftOf(db, viewer, id),
        flightStatusByItem: Object.fromEntries(statusByItem),
      };
      return sendTagged(reply, JSON.stringify(answer), viewer.accountId, services.epoch);
    },
  );

  api.post(
    '/weekends/:id/changes',
    {
      ...forOffice({ summary: 'Apply a change set', params, body: liveChangeSchema, response: published }),
      bodyLimit,
    },
    ({ viewer, params: { id }, body }) =>
      inTransaction(db, (trx) => applyChange(services, trx, viewer, id, body)),
  );

  api.get(
    '/weekends/:id/changes',
    forOffice({
      summary: 'The history, newest first',
      params,
      querystring: pageSchema,
      response: { 200: z.array(historyEntrySchema) },
    }),
    async ({ viewer, params: { id }, query }) =>
      listHistory(db, (await teamWeekend(db, viewer, id)).id, query),
  );

  api.get(
    '/weekends/:id/changes/:changeId',
    forOffice({
      summary: 'One change, with its operations',
      params: changeParams,
      response: { 200: historyDetailSchema },
    }),
    async ({ viewer, params: { id, changeId } }) => {
      const change = await findChangeSet(db, (await teamWeekend(db, viewer, id)).id, changeId);
      if (!change) throw notFound('change');
      return change;
    },
  );

  api.post(
    '/weekends/:id/changes/:changeId/undo',
    forOffice({
      summary: 'Undo a change',
      params: changeParams,
      body: publicationSchema,
      response: published,
    }),
    ({ viewer, params: { id: weekendId, changeId }, body }) =>
      inTransaction(db, (trx) => undoChange(services, trx, viewer, { weekendId, changeId }, body)),
  );

  api.post(
    '/weekends/:id/draft',
    {
      ...forOffice({
        summary: 'Add a change set to the draft',
        params,
        body: changeSetSchema,
        response: done,
      }),
      bodyLimit,
    },
    async ({ viewer, params: { id }, body }) => {
      await inTransaction(db, (trx) => addDraftStep(services, trx, viewer, id, body));
      return DONE;
    },
  );

  api.put(
    '/weekends/:id/draft',
    { ...forOffice({ summary: 'Replace the draft', params, body: draftSchema, response: done }), bodyLimit },
    async ({ viewer, params: { id }, body }) => {
      await inTransaction(db, (trx) => replaceDraft(services, trx, viewer, id, body.steps));
      return DONE;
    },
  );

  api.delete(
    '/weekends/:id/draft',
    forOffice({ summary: 'Discard the draft', params, response: done }),
    async ({ viewer, params: { id } }) => {
      await inTransaction(db, (trx) => replaceDraft(services, trx, viewer, id, []));
      return DONE;
    },
  );

  api.post(
    '/weekends/:id/draft/publish',
    forOffice({
      summary: 'Publish the draft as one change',
      params,
      body: publicationSchema,
      response: published,
    }),
    ({ viewer, params: { id }, body }) =>
      inTransaction(db, (trx) => publishDraft(services, trx, viewer, id, body)),
  );
}
