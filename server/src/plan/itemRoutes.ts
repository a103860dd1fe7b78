import { randomUUID } from 'node:crypto';
import { doneSchema, idParamsSchema, idSchema } from '@crew-travel/contract/common/schemas';
import {
  itemAfterEdit,
  itemEditSchema,
  newItemSchema,
  type ItemEdit,
} from '@crew-travel/contract/plan/itemInput';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { operationsFor } from '@crew-travel/contract/plan/planOperations';
import { itineraryItemSchema, type ItineraryItem } from '@crew-travel/contract/trip/trip';
import { forOffice } from '../access/routeRules';
import type { Viewer } from '../access/viewer';
import { flightStatusByItem } from '../flightData/statusStore';
import { namerOfTeam, nameSorter } from '../people/peopleList';
import { DONE, type Api } from '../platform/api';
import { inTransaction, type Trx } from '../platform/database';
import { notFound } from '../platform/refusal';
import type { Services } from '../platform/services';
import { changePlan } from './changePlan';
import { conflictRefusal } from './checkedApply';
import { officeItem } from './itinerary';
import type { RecordStamp, StoredPlan } from './planStore';

function itemIn({ plan }: Pick<StoredPlan, 'plan'>, itemId: string): PlanItem {
  const item = plan.items.find(({ id }) => id === itemId);
  if (!item) throw notFound('item');
  return item;
}

async function requireVersion(
  trx: Trx,
  stored: StoredPlan,
  item: PlanItem,
  version: number | undefined,
): Promise<void> {
  if (version === undefined || version === stored.stampOf('item', item.id)?.version) return;
  const operation = { kind: 'item', id: item.id, before: {}, after: {} } as const;
  throw await conflictRefusal(trx, stored, [
    { operation, label: item.title, reason: 'changed', current: item },
  ]);
}

/** Adds an item, or edits the one named: a change set of one. */
async function saveItem(
  services: Services,
  author: Viewer,
  weekendId: string,
  edit: ItemEdit,
  itemId?: string,
): Promise<ItineraryItem> {
  const { airportZone } = await import('../flightData/airports');
  const id = itemId ?? randomUUID();
  return inTransaction(services.db, async (trx) => {
    let standing: RecordStamp | undefined;
    const { entry, plan } = await changePlan(services, trx, { author, weekendId }, async (stored) => {
      standing = stored.stampOf('item', id);
      const old = itemId ? itemIn(stored, itemId) : undefined;
      if (old) await requireVersion(trx, stored, old, edit.version);
      const next = {
        ...itemAfterEdit(old, edit, { weekendZone: stored.plan.weekend.timezone, airportZone }),
        id,
      };
      return {
        summary: `${old ? 'Edited' : 'Added'} ${next.title}`,
        operations: operationsFor('item', old, next),
      };
    });
    const item = itemIn({ plan }, id);
    const written = {
      version: (standing?.version ?? 0) + 1,
      updatedAt: entry.createdAt,
      updatedBy: entry.authorId,
    };
    return officeItem(
      {
        plan,
        stampOf: () => (entry.operationCount > 0 ? written : standing),
        statusByItem: await flightStatusByItem(trx, { ...plan, items: [item] }),
        namesInOrder: nameSorter(item.assigneeIds, await namerOfTeam(trx, author.teamId)),
      },
      item,
    );
  });
}

export function addItemRoutes(api: Api, services: Services): void {
  const params = idParamsSchema.extend({ itemId: idSchema });

  api.post(
    '/weekends/:id/itinerary',
    forOffice({
      summary: 'Add an item',
      params: idParamsSchema,
      body: newItemSchema,
      response: { 201: itineraryItemSchema },
    }),
    ({ viewer, params: { id }, body }, reply) => {
      reply.code(201);
      return saveItem(services, viewer, id, body);
    },
  );

  api.patch(
    '/weekends/:id/itinerary/:itemId',
    forOffice({
      summary: 'Edit an item',
      params,
      body: itemEditSchema,
      response: { 200: itineraryItemSchema },
    }),
    ({ viewer, params: { id, itemId }, body }) => saveItem(services, viewer, id, body, itemId),
  );

  api.delete(
    '/weekends/:id/itinerary/:itemId',
    forOffice({ summary: 'Remove an item', params, response: { 200: doneSchema } }),
    async ({ viewer: author, params: { id: weekendId, itemId } }) => {
      await inTransaction(services.db, (trx) =>
        changePlan(services, trx, { author, weekendId }, (stored) => {
          const item = itemIn(stored, itemId);
          return { summary: `Removed ${item.title}`, operations: operationsFor('item', item, undefined) };
        }),
      );
      return DONE;
    },
  );
}
