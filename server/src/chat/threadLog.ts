import { foldText } from '@crew-travel/contract/text/matching';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { randomUUID } from 'node:crypto';
import { detachFiles } from '../files/attachments';
import { afterCommit, inBatches, type Trx } from '../platform/database';
import type { Services } from '../platform/services';
import type { Tables } from '../platform/tables';
import { announceEntry } from './delivery';
import type { MessageRow } from './tables';

export type NewEntry = Pick<MessageRow, 'weekendId' | 'kind' | 'senderId'> &
  Partial<Omit<MessageRow, 'seq' | 'searchText'>> & {
    /** Only these people, their managers and the office may read it. */
    onlyFor?: Iterable<string> | undefined;
  };

/** Takes away the words and photos of these messages, which keep their numbers. */
export async function emptyMessages(
  services: Services,
  trx: Trx,
  weekendId: string,
  which: ExpressionOrFactory<Tables, 'messages', SqlBool>,
): Promise<void> {
  const nothing = { about: null, photoUrl: null, itemId: null, changeSetId: null };
  const emptied = await trx
    .updateTable('messages')
    .set({ ...nothing, deleted: 1, body: '', searchText: '', mentions: '[]' })
    .where('weekendId', '=', weekendId)
    .where(which)
    .returning('id')
    .execute();
  await detachFiles(
    services,
    trx,
    emptied.map(({ id }) => id),
  );
}

async function advance(trx: Trx, weekendId: string, by: number): Promise<number> {
  const { lastSeq } = await trx
    .insertInto('threads')
    .values({ weekendId, lastSeq: by })
    .onConflict((conflict) =>
      conflict.column('weekendId').doUpdateSet((row) => ({ lastSeq: row('threads.lastSeq', '+', by) })),
    )
    .returning('lastSeq')
    .executeTakeFirstOrThrow();
  return lastSeq;
}

/** Queues this transaction behind the thread's other writers. Call it before a check that a write depends on. */
export async function lockThread(trx: Trx, weekendId: string): Promise<void> {
  await advance(trx, weekendId, 0);
}

/**
 * The one way into a thread. The counter's row stays locked until the commit, so numbers have no gaps and
 * become visible in order, in every process.
 */
export async function appendEntry(services: Services, trx: Trx, entry: NewEntry): Promise<number> {
  const { onlyFor, weekendId, id = randomUUID(), body = '', ...given } = entry;
  const seq = await advance(trx, weekendId, 1);
  const defaults = { clientId: id, mentions: '[]', sentAt: services.clock.instant(), deleted: 0 } as const;
  await trx
    .insertInto('messages')
    .values({
      ...defaults,
      ...given,
      ...(onlyFor && { audienceSeq: seq, conversationSeq: given.conversationSeq ?? seq }),
      id,
      weekendId,
      seq,
      body,
      searchText: foldText(body),
    })
    .execute();
  for (const userIds of inBatches([...new Set(onlyFor)])) {
    const rows = userIds.map((userId) => ({ weekendId, seq, userId }));
    await trx.insertInto('messageAudiences').values(rows).execute();
  }
  afterCommit(trx, () => announceEntry(services, { weekendId, seq }));
  return seq;
}
