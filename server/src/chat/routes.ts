import {
  announcementReceiptsSchema,
  backlogSchema,
  catchUpQuerySchema,
  catchUpSchema,
  messageParamsSchema,
  messageSchema,
  muteSchema,
  newMessageSchema,
  pageQuerySchema,
  readMarkSchema,
  rosterQuerySchema,
  rosterSchema,
  searchQuerySchema,
  threadEntrySchema,
  unreadCountSchema,
} from '@crew-travel/contract/chat/chat';
import { doneSchema, idParamsSchema } from '@crew-travel/contract/common/schemas';
import { remindedSchema } from '@crew-travel/contract/notifications/reach';
import { z } from 'zod';
import { forOffice, forPerson } from '../access/routeRules';
import { requireWeekend } from '../access/scope';
import { shareFilesBy } from '../files/attachments';
import { DONE, type Api } from '../platform/api';
import type { Services } from '../platform/services';
import { addressFields } from './addressing';
import { confirmAnnouncement, receiptsOf, requireAnnouncement } from './announcements';
import { deliverFromOtherProcesses } from './delivery';
import { removeThread } from './erasure';
import { followPlan } from './followPlan';
import { pageOf, searchThread } from './messageQueries';
import { readsPhoto } from './photos';
import { deleteMessage, postBacklog, postMessage, postPlanNotice } from './posting';
import { remindWaiting, sendChatPushes } from './pushes';
import { markDone } from './questions';
import { readerOf, rosterOf } from './readers';
import { catchUp, markRead, setMuted, unreadCounts } from './readState';
import { serveChatSocket } from './socketEvents';

const ofThread = { params: idParamsSchema, response: { 200: doneSchema } };
const ofMessage = { params: messageParamsSchema, response: { 200: doneSchema } };

function addMessageRoutes(api: Api, services: Services): void {
  const { db } = services;
  api.get(
    '/weekends/:id/messages',
    forPerson({
      ...ofThread,
      summary: 'A page of the thread, in order',
      querystring: pageQuerySchema,
      response: { 200: z.array(threadEntrySchema) },
    }),
    async ({ viewer, params, query }) => {
      await requireWeekend(db, viewer, params.id);
      return pageOf(db, readerOf(viewer), params.id, query);
    },
  );
  api.get(
    '/weekends/:id/messages/search',
    forPerson({
      ...ofThread,
      summary: 'Search the thread, newest first',
      querystring: searchQuerySchema,
      response: { 200: z.array(messageSchema) },
    }),
    async ({ viewer, params, query }) => {
      await requireWeekend(db, viewer, params.id);
      return searchThread(db, readerOf(viewer), params.id, query);
    },
  );
  api.post(
    '/messages',
    forPerson({
      summary: 'Send a message or an announcement',
      body: newMessageSchema,
      response: { 201: messageSchema },
    }),
    async ({ viewer, body }, reply) => reply.code(201).send(await postMessage(services, viewer, body)),
  );
  api.post(
    '/messages/backlog',
    forPerson({
      summary: 'Send several messages in order, all or none',
      body: backlogSchema,
      response: { 201: z.array(messageSchema) },
    }),
    async ({ viewer, body }, reply) =>
      reply.code(201).send(await postBacklog(services, viewer, body.messages)),
  );
  api.delete(
    '/weekends/:id/messages/:seq',
    forPerson({ ...ofMessage, summary: "Delete one's own message or, for the office, any" }),
    ({ viewer, params }) => deleteMessage(services, viewer, params.id, params.seq).then(() => DONE),
  );
  api.post(
    '/weekends/:id/messages/:seq/done',
    forOffice({ ...ofMessage, summary: 'Mark a question to the office as done' }),
    ({ viewer, params }) => markDone(services, viewer, params.id, params.seq).then(() => DONE),
  );
}

function addAnnouncementRoutes(api: Api, services: Services): void {
  const { db } = services;
  api.post(
    '/weekends/:id/messages/:seq/got-it',
    forPerson({ ...ofMessage, summary: 'Confirm an announcement' }),
    ({ viewer, params }) => confirmAnnouncement(services, viewer, params.id, params.seq).then(() => DONE),
  );
  api.get(
    '/weekends/:id/messages/:seq/receipts',
    forOffice({
      ...ofMessage,
      summary: 'Who has confirmed an announcement',
      response: { 200: announcementReceiptsSchema },
    }),
    async ({ viewer, params }) =>
      receiptsOf(db, await requireAnnouncement(db, viewer, params.id, params.seq)),
  );
  api.post(
    '/weekends/:id/messages/:seq/remind',
    forOffice({
      ...ofMessage,
      summary: 'Remind those who have not confirmed',
      response: { 200: remindedSchema },
    }),
    ({ viewer, params: { id, seq } }) => remindWaiting(services, viewer, { weekendId: id, seq }),
  );
}

function addReaderRoutes(api: Api, services: Services): void {
  const { db } = services;
  api.get(
    '/chat/unread',
    forPerson({ summary: 'Unread counts by weekend', response: { 200: z.array(unreadCountSchema) } }),
    ({ viewer }) => unreadCounts(db, viewer),
  );
  api.get(
    '/weekends/:id/chat',
    forPerson({
      ...ofThread,
      summary: 'Open the thread, or catch up with it',
      querystring: catchUpQuerySchema,
      response: { 200: catchUpSchema },
    }),
    async ({ viewer, params, query }) => {
      await requireWeekend(db, viewer, params.id);
      return catchUp(services, viewer, params.id, query);
    },
  );
  api.get(
    '/weekends/:id/thread-people',
    forPerson({
      ...ofThread,
      summary: 'Whom one can mention',
      querystring: rosterQuerySchema,
      response: { 200: rosterSchema },
    }),
    async ({ viewer, params, query }) => {
      await requireWeekend(db, viewer, params.id);
      const { onlyFor } = await addressFields(db, viewer, params.id, query);
      return rosterOf(db, params.id, viewer.personId, onlyFor);
    },
  );
  api.post(
    '/weekends/:id/chat/read',
    forPerson({ ...ofThread, summary: 'Move the read position forward', body: readMarkSchema }),
    async ({ viewer, params, body }) => {
      await requireWeekend(db, viewer, params.id);
      await markRead(services, viewer, params.id, body.seq);
      return DONE;
    },
  );
  api.put(
    '/weekends/:id/chat/mute',
    forPerson({ ...ofThread, summary: "Mute or unmute ordinary chat's pushes", body: muteSchema }),
    async ({ viewer, params, body }) => {
      await requireWeekend(db, viewer, params.id);
      await setMuted(services, viewer, params.id, body.muted);
      return DONE;
    },
  );
}

export function addChat(api: Api, services: Services): void {
  addMessageRoutes(api, services);
  addAnnouncementRoutes(api, services);
  addReaderRoutes(api, services);
  services.io.on('connection', (socket) => serveChatSocket(services, socket));
  services.events.on('planChanged', (trx, change) => postPlanNotice(services, trx, change));
  services.events.on('planChanged', (trx, change) => followPlan(services, trx, change));
  services.events.on('weekendDeleting', (trx, { weekendId }) => removeThread(services, trx, weekendId));
  shareFilesBy(readsPhoto);
  deliverFromOtherProcesses(services);
  sendChatPushes(services);
}
