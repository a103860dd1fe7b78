import type { CatchUp, CatchUpQuery, ReadElsewhere, UnreadCount } from '@crew-travel/contract/chat/chat';
import { CHAT_EVENTS, MOST_UNREAD, RECENT_HISTORY, SHOWN_KINDS } from '@crew-travel/contract/chat/chatRules';
import { sql, type SqlBool } from 'kysely';
import type { Viewer } from '../access/viewer';
import { membershipsOf, weekendAccess } from '../access/weekendAccess';
import { inSmallTransaction, type Db } from '../platform/database';
import type { Services } from '../platform/services';
import { hintPeople } from '../realtime/hints';
import { accountRoom } from '../realtime/rooms';
import { pinnedFor } from './announcements';
import { lastSeqOf, pageOf, readableBy } from './messageQueries';
import { readerOf, type ThreadReader } from './readers';

/** How much that is already read comes with a fresh copy. */
const READ_CONTEXT = 50;

export async function readSeqOf(db: Db, reader: ThreadReader, weekendId: string): Promise<number> {
  const position = await db
    .selectFrom('readPositions')
    .select('readSeq')
    .where('weekendId', '=', weekendId)
    .where('userId', '=', reader.personId)
    .where('readerId', '=', reader.accountId)
    .executeTakeFirst();
  return position?.readSeq ?? 0;
}

/** The position only moves forward, so a phone that was away cannot bring back what another has read. */
export async function markRead(
  { db, io }: Services,
  viewer: Viewer,
  weekendId: string,
  seq: number,
): Promise<void> {
  const { accountId, personId } = viewer;
  const readSeq = Math.min(seq, await lastSeqOf(db, weekendId));
  const moved = await inSmallTransaction(db, (trx) =>
    trx
      .insertInto('readPositions')
      .values({ weekendId, userId: personId, readerId: accountId, readSeq })
      .onConflict((conflict) =>
        conflict
          .columns(['weekendId', 'userId', 'readerId'])
          .doUpdateSet({ readSeq })
          .where('readPositions.readSeq', '<', readSeq),
      )
      .returning('readSeq')
      .executeTakeFirst(),
  );
  const news: ReadElsewhere = { weekendId, personId, readSeq };
  if (moved) io.to(accountRoom(accountId)).emit(CHAT_EVENTS.read, news);
}

export function setMuted(
  services: Services,
  viewer: Viewer,
  weekendId: string,
  muted: boolean,
): Promise<void> {
  const readerId = viewer.accountId;
  return inSmallTransaction(services.db, async (trx) => {
    const change = muted
      ? trx
          .insertInto('threadMutes')
          .values({ weekendId, readerId })
          .onConflict((conflict) => conflict.doNothing())
      : trx.deleteFrom('threadMutes').where('weekendId', '=', weekendId).where('readerId', '=', readerId);
    await change.execute();
    await hintPeople(services, trx, [readerId], { topic: 'chat', weekendId });
  });
}

/** The announcements that became a person's only when they were added to an item or a hotel. */
function gainedLater(
  db: Db,
  personId: string,
  weekendIds: string[],
): Promise<{ weekendId: string; seq: number }[]> {
  return db
    .selectFrom('messageAudiences')
    .select(['weekendId', 'seq'])
    .where('weekendId', 'in', weekendIds)
    .where((row) => row.and({ userId: personId, addedLater: 1 }))
    .execute();
}

/** The viewer's weekends that have anything unread. */
export async function unreadCounts(db: Db, viewer: Viewer): Promise<UnreadCount[]> {
  const reader = readerOf(viewer);
  const open = (await membershipsOf(db, viewer)).filter((own) => weekendAccess(viewer, own) === 'open');
  if (open.length === 0) return [];
  const weekendIds = open.map(({ weekend }) => weekend.id);
  const gained = await gainedLater(db, reader.personId, weekendIds);
  const behind = await db
    .selectFrom('threads')
    .leftJoin('readPositions', (join) =>
      join
        .onRef('readPositions.weekendId', '=', 'threads.weekendId')
        .on('userId', '=', reader.personId)
        .on('readerId', '=', reader.accountId),
    )
    .select(['threads.weekendId', 'readSeq'])
    .where('threads.weekendId', 'in', weekendIds)
    .where((row) =>
      row.or([
        sql<SqlBool>`"lastSeq" > coalesce("readSeq", 0)`,
        row('threads.weekendId', 'in', ['', ...new Set(gained.map(({ weekendId }) => weekendId))]),
      ]),
    )
    .execute();

  const counts: UnreadCount[] = [];
  for (const { weekendId, readSeq } of behind) {
    const unread = await db
      .selectFrom('messages')
      .select('seq')
      .where('weekendId', '=', weekendId)
      .where('seq', '>', readSeq ?? 0)
      .where('kind', 'in', SHOWN_KINDS)
      .where('deleted', '=', 0)
      .where('senderId', '!=', reader.accountId)
      .where(readableBy(reader))
      .limit(MOST_UNREAD)
      .execute();
    const passed = gained.filter((late) => late.weekendId === weekendId && late.seq <= (readSeq ?? 0));
    const pinned = passed.length > 0 ? await pinnedFor(db, reader, weekendId) : [];
    const missed = passed.filter(({ seq }) => pinned.some((pin) => pin.seq === seq)).length;
    if (unread.length + missed > 0)
      counts.push({ weekendId, unread: unread.length, missed: missed || undefined });
  }
  return counts;
}

/** It changes whenever numbers that a phone already holds would now read differently. */
async function editionFor(db: Db, epoch: string, reader: ThreadReader, weekendId: string): Promise<string> {
  if (reader.isOffice) return `${epoch} office`;
  const gained = await gainedLater(db, reader.personId, [weekendId]);
  return `${epoch} crew${gained.length || ''}`;
}

/** All that a phone needs to open a thread or close a gap, in one answer whose size does not grow with it. */
export async function catchUp(
  { db, epoch }: Services,
  viewer: Viewer,
  weekendId: string,
  held: CatchUpQuery,
): Promise<CatchUp> {
  const reader = readerOf(viewer);
  const edition = await editionFor(db, epoch, reader, weekendId);
  const lastSeq = await lastSeqOf(db, weekendId);
  const readSeq = await readSeqOf(db, reader, weekendId);
  const since = (after: number) =>
    pageOf(db, reader, weekendId, { after, before: lastSeq + 1, limit: RECENT_HISTORY });

  const { after = Infinity } = held;
  const follows = held.edition === edition && after <= lastSeq && lastSeq - after <= RECENT_HISTORY;
  const missed = follows ? await since(after) : undefined;
  const fresh = !missed || missed.some(({ kind }) => kind === 'erasure');
  const mute = db.selectFrom('threadMutes').select('readerId').where('weekendId', '=', weekendId);
  return {
    edition,
    fresh,
    entries: fresh ? await since(Math.max(0, readSeq - READ_CONTEXT)) : missed,
    lastSeq,
    readSeq,
    muted: (await mute.where('readerId', '=', reader.accountId).executeTakeFirst()) !== undefined,
    pinned: await pinnedFor(db, reader, weekendId),
  };
}
