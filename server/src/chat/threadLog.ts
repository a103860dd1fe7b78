import { foldText } from '@crew-travel/contract/text/matching';
import { randomUUID } from 'node:crypto';
import { afterCommit, inBatches, type Trx } from '../platform/database';
import type { Services } from '../platform/services';
import { announceEntry } from './delivery';
import type { MessageRow } from './tables';

export type NewEntry = Pick<MessageRow, 'weekendId' | 'kind' | 'senderId'> &
  Partial<Omit<MessageRow, 'seq' | 'searchText'>> & {
    /** Makes this the start of a conversation that only these people and the office may read. */
    onlyFor?: Iterable<string> | undefined;
  };

/** The columns of a message whose words are gone. */
export const EMPTIED = {
  deleted: 1,
  body: '',
  searchText: '',
  mentions: '[]',
  itemId: null,
  changeSetId: null,
} as const;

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
  const { onlyFor, weekendId, body = '', ...given } = entry;
  const seq = await advance(trx, weekendId, 1);
  const id = randomUUID();
  const defaults = { clientId: id, mentions: '[]', sentAt: services.clock.instant(), deleted: 0 } as const;
  await trx
    .insertInto('messages')
    .values({
      ...defaults,
      ...given,
      ...(onlyFor && { audienceSeq: seq }),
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
