import { doneSchema, idParamsSchema, idSchema } from '@crew-travel/contract/common/schemas';
import { handoutSchema, personalLinkSchema } from '@crew-travel/contract/trip/handouts';
import { planReceiptSchema } from '@crew-travel/contract/trip/trip';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { forAnyone, forOffice } from '../access/routeRules';
import { requireTeammate, teamWeekend } from '../access/scope';
import { ENDED_BY_RESTORE, wasEndedByRestore } from '../accounts/deadLinks';
import { localOnlyWarning } from '../accounts/links';
import { recordReceipt } from '../plan/receipts';
import { DONE, type Api } from '../platform/api';
import type { Services } from '../platform/services';
import { basisOf, type Basis } from './basis';
import { fullItinerary } from './itinerary';
import { itineraryText } from './itineraryText';
import { linkViewOf } from './linkView';
import { endedLinkPage, linkPage } from './pages/linkPage';
import {
  isLinkOver,
  linkExpiry,
  liveLinks,
  openLink,
  replaceLink,
  revokeLink,
  type OpenedLink,
} from './personalLinks';
import { sendPage } from './sendPage';

const pathOf = (token: string): string => `/api/itinerary/${token}`;

const ALREADY_OVER = 'This link will not open: their last item was over a week ago.';

/** What the office hands to one person. */
export function addHandOverRoutes(api: Api, services: Services): void {
  const { db } = services;
  const params = idParamsSchema.extend({ userId: idSchema });

  api.get(
    '/weekends/:id/people/:userId/handout',
    forOffice({
      summary: "Someone's itinerary as text, and whether they have a link",
      params,
      response: { 200: handoutSchema },
    }),
    async ({ viewer, params: { id: weekendId, userId } }) => {
      await teamWeekend(db, viewer, weekendId);
      const { displayName } = await requireTeammate(db, viewer, userId);
      const { edition, readings } = await basisOf(services, viewer.teamId, weekendId);
      return {
        text: itineraryText(edition, displayName, fullItinerary(readings, userId, readings[0].nameOf)),
        linkMadeAt: (await liveLinks(services, viewer.teamId, weekendId)).get(userId) ?? null,
      };
    },
  );

  api.post(
    '/weekends/:id/people/:userId/link',
    forOffice({ summary: 'Make or replace a personal link', params, response: { 201: personalLinkSchema } }),
    async ({ viewer, params: { id: weekendId, userId } }, reply) => {
      const { token, madeAt } = await replaceLink(services, viewer, { weekendId, userId });
      const basis = await basisOf(services, viewer.teamId, weekendId);
      const expiresAt = linkExpiry(basis.readings, userId);
      const warning = isLinkOver(basis, userId) ? ALREADY_OVER : localOnlyWarning(services);
      return reply
        .code(201)
        .send({ url: services.config.publicUrl + pathOf(token), madeAt, expiresAt, warning });
    },
  );

  api.delete(
    '/weekends/:id/people/:userId/link',
    forOffice({ summary: 'Revoke a personal link', params, response: { 200: doneSchema } }),
    async ({ viewer, params: { id: weekendId, userId } }) => {
      await revokeLink(services, viewer, { weekendId, userId });
      return DONE;
    },
  );
}

/** Call it in a scope of its own: no other route takes a browser's form. */
export function addLinkPage(api: Api, services: Services): void {
  const params = z.object({ token: z.string() });
  api.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string', bodyLimit: 1024 },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
  );

  async function ifLive(
    token: string,
    reply: FastifyReply,
    answer: (link: OpenedLink, basis: Basis) => Promise<FastifyReply>,
  ): Promise<FastifyReply> {
    const link = await openLink(services.db, token);
    if (!link) {
      const cause = (await wasEndedByRestore(services.db, token)) ? ENDED_BY_RESTORE : undefined;
      return sendPage(reply.code(404), endedLinkPage(cause));
    }
    const basis = await basisOf(services, link.reader.teamId, link.weekendId);
    const isOver = isLinkOver(basis, link.reader.personId);
    return isOver ? sendPage(reply.code(410), endedLinkPage()) : answer(link, basis);
  }

  api.get(
    '/itinerary/:token',
    forAnyone({ summary: 'The page of a personal link', params }),
    ({ params: { token } }, reply) =>
      ifLive(token, reply, async (link, basis) =>
        sendPage(reply, linkPage(await linkViewOf(services, link, basis))),
      ),
  );

  api.post(
    '/itinerary/:token',
    forAnyone({
      summary: 'Got it, for the revision that the page showed',
      params,
      body: z.object({
        revision: z.coerce.number().pipe(planReceiptSchema.shape.revision),
        epoch: z.string(),
      }),
    }),
    ({ params: { token }, body: { revision, epoch } }, reply) =>
      ifLive(token, reply, async ({ reader, weekendId }) => {
        if (epoch === services.epoch)
          await recordReceipt(services, reader, weekendId, { revision, acknowledged: true });
        return reply.redirect(pathOf(token), 303);
      }),
  );
}
