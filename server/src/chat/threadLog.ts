import { foldText } from '@crew-travel/contract/text/matching';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { randomUUID } from 'node:crypto';
import { detachFiles } from '../files/attachments';
import { compiledOnce } from '../platform/compiledOnce';
import { afterCommit, inBatches, type Db, type Trx } from '../platform/database';
import type { Services } from '../platform/services';
import type { Tables } from '../platform/tables';
import { announceEntry } from './delivery';
import type { MessageRow } from './tables';

export type NewEntry = Pick<MessageRow, 'weekendId' | 'kind' | 'senderId'> &
  Partial<Omit<MessageRow, 'seq' | 'searchText' | 'deleted' | 'sentAt'>> & {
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

const addToCounter = compiledOnce((db, { weekendId, by }: { weekendId: string; by: number }) =>
  db
    .insertInto('threads')
    .values({ weekendId, lastSeq: by })
    .onConflict((conflict) =>
      conflict.column('weekendId').doUpdateSet((row) => ({ lastSeq: row('threads.lastSeq', '+', by) })),
    )
    .returning('lastSeq'),
);

const insertMessage = compiledOnce((db, row: MessageRow) => db.insertInto('messages').values(row));

function rowOf(entry: NewEntry, seq: number, now: string): MessageRow {
  const { weekendId, kind, senderId, onlyFor, id = randomUUID(), body = '' } = entry;
  return {
    weekendId,
    seq,
    id,
    kind,
    senderId,
    body,
    searchText: foldText(body),
    deleted: 0,
    sentAt: now,
    clientId: entry.clientId ?? id,
    mentions: entry.mentions ?? '[]',
    audienceSeq: onlyFor ? seq : (entry.audienceSeq ?? null),
    conversationSeq: entry.conversationSeq ?? (onlyFor ? seq : null),
    forId: entry.forId ?? null,
    writtenAt: entry.writtenAt ?? null,
    targetSeq: entry.targetSeq ?? null,
    audienceName: entry.audienceName ?? null,
    audienceId: entry.audienceId ?? null,
    officePart: entry.officePart ?? null,
    about: entry.about ?? null,
    photoUrl: entry.photoUrl ?? null,
    itemId: entry.itemId ?? null,
    changeSetId: entry.changeSetId ?? null,
  };
}

/** Queues this transaction behind the thread's other writers. Call it before a check that a write depends on. */
export async function lockThread(trx: Trx, weekendId: string): Promise<void> {
  await addToCounter(trx, { weekendId, by: 0 });
}

/** Resolves once the writes that hold the thread's lock now are over. */
export async function waitForWriters(db: Db, weekendId: string): Promise<void> {
  const counter = db.updateTable('threads').where('weekendId', '=', weekendId);
  await counter.set((row) => ({ lastSeq: row.ref('lastSeq') })).execute();
}

/**
 * The one way into a thread. The counter's row stays locked until the commit, so numbers have no gaps and
 * become visible in order, in every process.
 */
export async function appendEntry(services: Services, trx: Trx, entry: NewEntry): Promise<number> {
  const { onlyFor, weekendId } = entry;
  const [counter] = await addToCounter(trx, { weekendId, by: 1 });
  const seq = counter!.lastSeq;
  await insertMessage(trx, rowOf(entry, seq, services.clock.instant()));
  for (const userIds of inBatches([...new Set(onlyFor)])) {
    const rows = userIds.map((userId) => ({ weekendId, seq, userId }));
    await trx.insertInto('messageAudiences').values(rows).execute();
  }
  afterCommit(trx, () => announceEntry(services, { weekendId, seq }));
  return seq;
}
