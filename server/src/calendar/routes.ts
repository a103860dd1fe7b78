import { calendarLinkSchema, calendarStateSchema } from '@crew-travel/contract/notifications/subscriptions';
import { doneSchema } from '@crew-travel/contract/common/schemas';
import { z } from 'zod';
import { forAccount, forAnyone } from '../access/routeRules';
import { hashOfToken, mintToken } from '../access/tokens';
import { ENDED_BY_RESTORE, wasEndedByRestore } from '../accounts/deadLinks';
import { DONE, type Api } from '../platform/api';
import { inTransaction, type Db } from '../platform/database';
import { notFound, Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import type { JsonText } from '../platform/tables';
import type { FeedOwner } from './feed';

declare module '../platform/tables' {
  interface Tables {
    calendarFeeds: { userId: string; tokenHash: string; createdAt: string; versions: JsonText | null };
  }
}

async function revokeFeed(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('calendarFeeds').where('userId', '=', userId).execute();
}

function ownerOfFeed(db: Db, token: string): Promise<FeedOwner | undefined> {
  return db
    .selectFrom('calendarFeeds')
    .innerJoin('users', 'users.id', 'userId')
    .innerJoin('teams', 'teams.id', 'teamId')
    .select(['userId', 'teams.name as teamName'])
    .where('tokenHash', '=', hashOfToken(token))
    .where('deactivatedAt', 'is', null)
    .executeTakeFirst();
}

export function addCalendar(api: Api, services: Services): void {
  const { db, clock, events } = services;
  events.on('personDeactivated', (trx, { userId }) => revokeFeed(trx, userId));
  events.on('passwordReset', (trx, { userId }) => revokeFeed(trx, userId));

  api.get(
    '/me/calendar',
    forAccount({ summary: 'When the calendar link was made', response: { 200: calendarStateSchema } }),
    async ({ viewer }) => {
      const feed = db.selectFrom('calendarFeeds').select('createdAt').where('userId', '=', viewer.accountId);
      return (await feed.executeTakeFirst()) ?? { createdAt: null };
    },
  );

  api.post(
    '/me/calendar',
    forAccount({
      summary: 'Make a calendar link, which replaces any other',
      response: { 200: calendarLinkSchema },
    }),
    async ({ viewer }) => {
      const { token, hash } = mintToken();
      const feed = { userId: viewer.accountId, tokenHash: hash, createdAt: clock.instant() };
      await inTransaction(db, (trx) =>
        trx
          .insertInto('calendarFeeds')
          .values(feed)
          .onConflict((conflict) => conflict.column('userId').doUpdateSet(feed))
          .execute(),
      );
      return {
        url: `${services.config.publicUrl}/api/calendar/${token}/travel.ics`,
        createdAt: feed.createdAt,
      };
    },
  );

  api.delete(
    '/me/calendar',
    forAccount({ summary: 'Revoke the calendar link', response: { 200: doneSchema } }),
    ({ viewer }) => inTransaction(db, (trx) => revokeFeed(trx, viewer.accountId)).then(() => DONE),
  );

  api.get(
    '/calendar/:token/travel.ics',
    forAnyone({ summary: "A person's calendar feed", params: z.object({ token: z.string() }) }),
    async ({ params }, reply) => {
      const owner = await ownerOfFeed(db, params.token);
      if (!owner && (await wasEndedByRestore(db, params.token)))
        throw new Refusal(404, 'notFound', `${ENDED_BY_RESTORE} Make a new one in the app.`);
      if (!owner) throw notFound('calendar link');
      const { calendarOf } = await import('./feed');
      const calendar = await calendarOf(services, owner);
      return reply.type('text/calendar; charset=utf-8').header('x-robots-tag', 'noindex').send(calendar);
    },
  );
}
