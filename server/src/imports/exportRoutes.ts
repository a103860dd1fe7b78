import { doneSchema, idParamsSchema, idSchema } from '@crew-travel/contract/common/schemas';
import type { Plan, PlanHotel } from '@crew-travel/contract/plan/plan';
import { listSentSchema, roomingListSchema, sheetFormatSchema } from '@crew-travel/contract/imports/sheets';
import { z } from 'zod';
import { forOffice } from '../access/routeRules';
import { teamWeekend } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { listPeople } from '../people/peopleList';
import { listHistory } from '../plan/history';
import { loadPlan } from '../plan/planStore';
import { DONE, type Api } from '../platform/api';
import { inOneReading, inTransaction, type Db } from '../platform/database';
import { notFound, Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { hintOffice } from '../realtime/hints';
import { inviteSheet } from './people/inviteSheet';
import { listDigest, roomingLists, roomingSheet, roomsOf } from './rooming/roomingLists';
import { recordSent, sentLists } from './rooming/sentLists';
import { sendSheet } from './sendSheet';

/** What has a row each. */
const planShapeSchema = z.enum(['items', 'people'], { error: 'Choose items or people.' }).default('items');

function hotelsOf({ hotels }: Plan, hotelId: string | undefined): PlanHotel[] {
  if (hotelId && !hotels.some(({ id }) => id === hotelId)) throw notFound('hotel');
  return hotels.filter(({ id }) => !hotelId || id === hotelId);
}

/** Sheets are made from the published plan: a draft never leaves the office. */
export function addExportRoutes(api: Api, services: Services): void {
  const params = idParamsSchema;
  const querystring = z.object({ format: sheetFormatSchema });

  async function stateOf(db: Db, viewer: Viewer, weekendId: string) {
    const { plan } = await loadPlan(db, await teamWeekend(db, viewer, weekendId));
    const [latest] = await listHistory(db, weekendId, { limit: 1 });
    const team = await listPeople(services, db, viewer.teamId);
    return { plan, team, version: latest?.number ?? 0, sent: await sentLists(db, weekendId) };
  }
  const readState = (viewer: Viewer, weekendId: string) =>
    inOneReading(services.db, (trx) => stateOf(trx, viewer, weekendId));

  api.get(
    '/weekends/:id/export/itinerary',
    forOffice({
      summary: 'The plan as a sheet',
      params,
      querystring: querystring.extend({ shape: planShapeSchema }),
    }),
    async ({ viewer, params: { id }, query }, reply) => {
      const { plan, team, version } = await readState(viewer, id);
      return sendSheet(reply, { ofPlan: [plan, team, version], shape: query.shape }, query.format);
    },
  );

  for (const [name, summary] of Object.entries({
    rooms: 'The rooming list as a sheet',
    'room-changes': 'The changes since the rooming list was last sent, as a sheet',
  })) {
    api.get(
      `/weekends/:id/export/${name}`,
      forOffice({ summary, params, querystring: querystring.extend({ hotelId: idSchema.optional() }) }),
      async ({ viewer, params: { id }, query }, reply) => {
        const state = await readState(viewer, id);
        return sendSheet(
          reply,
          roomingSheet(state, hotelsOf(state.plan, query.hotelId), name !== 'rooms'),
          query.format,
        );
      },
    );
  }

  api.get(
    '/weekends/:id/rooming-lists',
    forOffice({
      summary: 'What each hotel has been sent',
      params,
      response: { 200: z.array(roomingListSchema) },
    }),
    async ({ viewer, params: { id } }) => roomingLists(await readState(viewer, id)),
  );

  api.post(
    '/weekends/:id/rooming-lists/:hotelId/sent',
    forOffice({
      summary: "Note that a hotel's list has been sent",
      params: params.extend({ hotelId: idSchema }),
      body: listSentSchema.nullish(),
      response: { 200: doneSchema },
    }),
    ({ viewer, params: { id, hotelId }, body }) =>
      inTransaction(services.db, async (trx) => {
        const state = await stateOf(trx, viewer, id);
        const rooms = hotelsOf(state.plan, hotelId).flatMap((hotel) => roomsOf(state, hotel.id));
        if (body?.digest && body.digest !== listDigest(rooms)) {
          throw new Refusal(
            409,
            'listOutdated',
            'The rooms have changed since you took this list. Take it again.',
          );
        }
        await recordSent(trx, id, hotelId, { sentAt: services.clock.instant(), rooms });
        hintOffice(services, trx, viewer.teamId, { topic: 'office', weekendId: id });
        return DONE;
      }),
  );

  api.post(
    '/invites/sheet',
    forOffice({ summary: 'A sheet of fresh invite links for everyone not yet in', querystring }),
    async ({ viewer, query }, reply) =>
      sendSheet(reply, await inviteSheet(services, viewer.teamId), query.format),
  );
}
