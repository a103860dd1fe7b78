import { randomUUID } from 'node:crypto';
import { doneSchema, idParamsSchema, idSchema } from '@crew-travel/contract/common/schemas';
import {
  itemAfterEdit,
  itemEditSchema,
  newItemSchema,
  type ItemEdit,
} from '@crew-travel/contract/plan/itemInput';
import { operationsFor } from '@crew-travel/contract/plan/planOperations';
import { itineraryItemSchema, type ItineraryItem } from '@crew-travel/contract/trip/trip';
import { forOffice } from '../access/routeRules';
import { flightStatusByItem } from '../flightData/statusStore';
import { namerOfTeam, nameSorter } from '../people/peopleList';
import type { Api } from '../platform/api';
import type { Services } from '../platform/services';
import { officeItem } from './itinerary';
import { removeRecord, saveRecord, type RecordTarget } from './oneRecord';

async function saveItem(services: Services, target: RecordTarget, edit: ItemEdit): Promise<ItineraryItem> {
  const { airportZone } = await import('../flightData/airports');
  const { id = randomUUID(), author } = target;
  const saved = await saveRecord(
    services,
    'item',
    { ...target, version: edit.version },
    ({ weekend }, old) => {
      const next = { ...itemAfterEdit(old, edit, { weekendZone: weekend.timezone, airportZone }), id };
      const summary = `${old ? 'Edited' : 'Added'} ${next.title}`;
      return { id, summary, operations: operationsFor('item', old, next) };
    },
  );
  const { plan, record: item, stamp } = saved;
  const statusByItem = await flightStatusByItem(services.db, { ...plan, items: [item] });
  const namesInOrder = nameSorter(item.assigneeIds, await namerOfTeam(services.db, author.teamId));
  return officeItem({ plan, stampOf: () => stamp, statusByItem, namesInOrder }, item);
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
    async ({ viewer: author, params: { id: weekendId }, body }, reply) =>
      reply.code(201).send(await saveItem(services, { author, weekendId }, body)),
  );

  api.patch(
    '/weekends/:id/itinerary/:itemId',
    forOffice({
      summary: 'Edit an item',
      params,
      body: itemEditSchema,
      response: { 200: itineraryItemSchema },
    }),
    ({ viewer: author, params: { id: weekendId, itemId: id }, body }) =>
      saveItem(services, { author, weekendId, id }, body),
  );

  api.delete(
    '/weekends/:id/itinerary/:itemId',
    forOffice({ summary: 'Remove an item', params, response: { 200: doneSchema } }),
    ({ viewer: author, params: { id: weekendId, itemId: id } }) =>
      removeRecord(services, 'item', { author, weekendId, id }),
  );
}
