import type { Mention } from '@crew-travel/contract/chat/chat';
import { withoutMentionsOf } from '@crew-travel/contract/chat/mentions';
import { foldText } from '@crew-travel/contract/text/matching';
import { detachFiles } from '../files/attachments';
import type { Trx } from '../platform/database';
import type { Services } from '../platform/services';
import { appendEntry, emptyMessages, lockThread } from './threadLog';

async function eraseMentions(trx: Trx, weekendId: string, userId: string): Promise<number> {
  const mentioning = await trx
    .selectFrom('messages')
    .select(['seq', 'body', 'mentions'])
    .where('weekendId', '=', weekendId)
    .where('mentions', 'like', `%"${userId}"%`)
    .execute();
  for (const row of mentioning) {
    const { body, mentions } = withoutMentionsOf(userId, row.body, JSON.parse(row.mentions) as Mention[]);
    await trx
      .updateTable('messages')
      .set({ body, searchText: foldText(body), mentions: JSON.stringify(mentions) })
      .where('weekendId', '=', weekendId)
      .where('seq', '=', row.seq)
      .execute();
  }
  return mentioning.length;
}

/**
 * Empties a person's messages and takes their name out of others' mentions. Each thread that knew them gets
 * an `erasure` entry, on which phones drop their copy and read it afresh.
 */
export async function eraseFromChat(services: Services, trx: Trx, userId: string): Promise<void> {
  const threads = await trx
    .selectFrom('threads')
    .innerJoin('weekends', 'id', 'weekendId')
    .select('weekendId')
    .where('teamId', '=', trx.selectFrom('users').select('teamId').where('id', '=', userId))
    .orderBy('weekendId')
    .execute();
  const travelled = await trx
    .selectFrom('travellers')
    .select('weekendId')
    .where('userId', '=', userId)
    .execute();

  for (const { weekendId } of threads) {
    await lockThread(trx, weekendId);
    await emptyMessages(services, trx, weekendId, (row) =>
      row.or([
        // A plan notice that they published holds other people's changes and none of their words.
        row('senderId', '=', userId).and('kind', 'in', ['text', 'announcement']),
        row('forId', '=', userId).and('officePart', '=', 'question'),
      ]),
    );
    const mentions = await eraseMentions(trx, weekendId, userId);
    const written = trx.selectFrom('messages').select('seq').where('weekendId', '=', weekendId);
    const wasKnown =
      mentions > 0 ||
      travelled.some((trip) => trip.weekendId === weekendId) ||
      (await written.where('senderId', '=', userId).limit(1).executeTakeFirst());
    if (wasKnown) await appendEntry(services, trx, { weekendId, kind: 'erasure', senderId: userId });
  }

  for (const table of ['messageReceipts', 'readPositions'] as const) {
    await trx
      .deleteFrom(table)
      .where((row) => row.or([row('userId', '=', userId), row('readerId', '=', userId)]))
      .execute();
  }
  await trx.deleteFrom('messageAudiences').where('userId', '=', userId).execute();
  await trx.deleteFrom('threadMutes').where('readerId', '=', userId).execute();
}

export async function removeThread(services: Services, trx: Trx, weekendId: string): Promise<void> {
  await lockThread(trx, weekendId);
  const withPhotos = await trx
    .selectFrom('messages')
    .select('id')
    .where('weekendId', '=', weekendId)
    .where('photoUrl', 'is not', null)
    .execute();
  await detachFiles(
    services,
    trx,
    withPhotos.map(({ id }) => id),
  );
  for (const table of [
    'messages',
    'messageAudiences',
    'messageReceipts',
    'readPositions',
    'threadMutes',
    'threads',
  ] as const)
    await trx.deleteFrom(table).where('weekendId', '=', weekendId).execute();
}
