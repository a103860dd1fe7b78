import { doneSchema, idParamsSchema, idSchema } from '@crew-travel/contract/common/schemas';
import { officePlanSchema, type OfficePlan } from '@crew-travel/contract/flights/officePlan';
import {
  changeSetSchema,
  draftSchema,
  historyDetailSchema,
  historyEntrySchema,
  liveChangeSchema,
  publicationSchema,
  type HistoryEntry,
  type Publication,
} from '@crew-travel/contract/plan/planChanges';
import { reverseOperations } from '@crew-travel/contract/plan/planOperations';
import { z } from 'zod';
import { teamWeekend } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { DONE, type Api } from '../platform/api';
import { inTransaction, type Trx } from '../platform/database';
import { notFound, Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { sendTagged } from '../platform/taggedAnswer';
import { changePlan } from './changePlan';
import { addDraftStep, draftOf, publishDraft, replaceDraft } from './drafts';
import { findChangeSet, listHistory } from './history';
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

async function undo(
  services: Services,
  trx: Trx,
  author: Viewer,
  { id: weekendId, changeId }: { id: string; changeId: string },
  publication: Publication,
): Promise<HistoryEntry> {
  const { entry } = await changePlan(
    services,
    trx,
    { author, weekendId, ...publication, skipLeavers: true },
    async () => {
      const change = await findChangeSet(trx, weekendId, changeId);
      if (!change) throw notFound('change');
      if (change.undone) throw new Refusal(409, 'alreadyUndone', 'This change has already been undone.');
      await trx
        .updateTable('changeSets')
        .set({ undone: 1 })
        .where('weekendId', '=', weekendId)
        .where('id', '=', changeId)
        .execute();
      return { summary: `Undid: ${change.summary}`, operations: reverseOperations(change.operations) };
    },
  );
  return entry;
}

/** The office's whole plan, and its change sets: live, drafted and past. */
export function addChangeRoutes(api: Api, services: Services): void {
  const { db } = services;
  const config = { access: 'office' } as const;
  const bodyLimit = MAX_CHANGE_SET_BYTES;
  const params = idParamsSchema;
  const changeParams = params.extend({ changeId: idSchema });
  const published = { 200: historyEntrySchema };
  const done = { 200: doneSchema };

  api.get(
    '/weekends/:id/plan',
    {
      config,
      schema: {
        summary: "The whole plan, and the coordinator's draft",
        params,
        response: { 200: officePlanSchema },
      },
    },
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
      config,
      bodyLimit,
      schema: { summary: 'Apply a change set', params, body: liveChangeSchema, response: published },
    },
    async ({ viewer: author, params: { id: weekendId }, body }) => {
      const change = { author, weekendId, id: body.id, postToChat: body.postToChat };
      return (await inTransaction(db, (trx) => changePlan(services, trx, change, () => body))).entry;
    },
  );

  api.get(
    '/weekends/:id/changes',
    {
      config,
      schema: {
        summary: 'The history, newest first',
        params,
        querystring: pageSchema,
        response: { 200: z.array(historyEntrySchema) },
      },
    },
    async ({ viewer, params: { id }, query }) =>
      listHistory(db, (await teamWeekend(db, viewer, id)).id, query),
  );

  api.get(
    '/weekends/:id/changes/:changeId',
    {
      config,
      schema: {
        summary: 'One change, with its operations',
        params: changeParams,
        response: { 200: historyDetailSchema },
      },
    },
    async ({ viewer, params: { id, changeId } }) => {
      const change = await findChangeSet(db, (await teamWeekend(db, viewer, id)).id, changeId);
      if (!change) throw notFound('change');
      return change;
    },
  );

  api.post(
    '/weekends/:id/changes/:changeId/undo',
    {
      config,
      schema: {
        summary: 'Undo a change',
        params: changeParams,
        body: publicationSchema,
        response: published,
      },
    },
    (request) =>
      inTransaction(db, (trx) => undo(services, trx, request.viewer, request.params, request.body)),
  );

  api.post(
    '/weekends/:id/draft',
    {
      config,
      bodyLimit,
      schema: { summary: 'Add a change set to the draft', params, body: changeSetSchema, response: done },
    },
    async ({ viewer, params: { id }, body }) => {
      await inTransaction(db, (trx) => addDraftStep(services, trx, viewer, id, body));
      return DONE;
    },
  );

  api.put(
    '/weekends/:id/draft',
    {
      config,
      bodyLimit,
      schema: { summary: 'Replace the draft', params, body: draftSchema, response: done },
    },
    async ({ viewer, params: { id }, body }) => {
      await inTransaction(db, (trx) => replaceDraft(services, trx, viewer, id, body.steps));
      return DONE;
    },
  );

  api.delete(
    '/weekends/:id/draft',
    { config, schema: { summary: 'Discard the draft', params, response: done } },
    async ({ viewer, params: { id } }) => {
      await inTransaction(db, (trx) => replaceDraft(services, trx, viewer, id, []));
      return DONE;
    },
  );

  api.post(
    '/weekends/:id/draft/publish',
    {
      config,
      schema: {
        summary: 'Publish the draft as one change',
        params,
        body: publicationSchema,
        response: published,
      },
    },
    ({ viewer, params: { id }, body }) =>
      inTransaction(db, (trx) => publishDraft(services, trx, viewer, id, body)),
  );
}
