import type { Announcement, AnnouncementReceipts, Message } from '@crew-travel/contract/chat/chat';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import { byDisplayName } from '@crew-travel/contract/people/names';
import type { Plan } from '@crew-travel/contract/plan/plan';
import { peopleNamedIn } from '@crew-travel/contract/plan/planRecords';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { sql, type SqlBool } from 'kysely';
import { requireWeekend } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { loadPlan } from '../plan/planStore';
import { inSmallTransaction, type Db, type Trx } from '../platform/database';
import { forbidden, notFound } from '../platform/refusal';
import type { Services } from '../platform/services';
import { hintOffice, hintPeople } from '../realtime/hints';
import { addressedTo, messageOnWire, messagesOf, requireMessage, type NamedRow } from './messageQueries';
import { audienceOf, partyMembers, readerOf, type ThreadReader } from './readers';
import type { NewEntry } from './threadLog';

const MOST_PINNED = 50;

/** The people on an item or in a hotel. */
export function peopleOf(plan: Plan, audienceId: string): string[] {
  const item = plan.items.find(({ id }) => id === audienceId);
  return (
    item?.assigneeIds ?? plan.rooms.filter(({ hotelId }) => hotelId === audienceId).flatMap(peopleNamedIn)
  );
}

function addressees(plan: Plan, { kind, id }: NonNullable<Announcement['to']>): Partial<NewEntry> {
  const item = kind === 'item' ? plan.items.find((candidate) => candidate.id === id) : undefined;
  const hotel = kind === 'hotel' ? plan.hotels.find((candidate) => candidate.id === id) : undefined;
  const audienceName = item?.title ?? hotel?.name;
  if (!audienceName) throw new FieldError('announcement.to', `This ${kind} is not in the published plan.`);
  const onlyFor = peopleOf(plan, id);
  if (onlyFor.length === 0) throw new FieldError('announcement.to', `${audienceName} has no people yet.`);
  return { audienceName, audienceId: id, onlyFor };
}

export async function announcementFields(
  trx: Trx,
  viewer: Viewer,
  weekend: Weekend,
  { to, itemId }: Announcement,
): Promise<Partial<NewEntry>> {
  if (!viewer.isOffice) throw forbidden('Only the travel office can make an announcement.');
  if (!to && !itemId) return { kind: 'announcement' };
  const { plan } = await loadPlan(trx, weekend);
  if (itemId && !plan.items.some(({ id }) => id === itemId))
    throw new FieldError('announcement.itemId', 'This item is not in the published plan.');
  return { kind: 'announcement', itemId: itemId ?? null, ...(to && addressees(plan, to)) };
}

export async function requireAnnouncement(
  db: Db,
  viewer: Viewer,
  weekendId: string,
  seq: number,
): Promise<NamedRow> {
  await requireWeekend(db, viewer, weekendId);
  const row = await requireMessage(db, readerOf(viewer), weekendId, seq);
  if (row.kind !== 'announcement') throw notFound('announcement');
  return row;
}

/** A coordinator who is not travelling reads every announcement, and is asked to confirm none. */
export async function pinnedFor(db: Db, reader: ThreadReader, weekendId: string): Promise<Message[]> {
  const { accountId, personId } = reader;
  const rows = await messagesOf(db, weekendId)
    .where('kind', '=', 'announcement')
    .where('deleted', '=', 0)
    .where('senderId', '!=', accountId)
    .where(addressedTo(personId, { still: true }))
    .where(
      sql<SqlBool>`exists (select 1 from travellers
        where "weekendId" = ${weekendId} and "userId" = ${personId} and "inParty" = 1)`,
    )
    .where(
      sql<SqlBool>`not exists (select 1 from "messageReceipts" receipt
        where receipt."weekendId" = messages."weekendId" and receipt.seq = messages.seq
        and "userId" = ${personId} and "readerId" = ${accountId})`,
    )
    .orderBy('seq', 'desc')
    .limit(MOST_PINNED)
    .execute();
  return rows.reverse().map(messageOnWire);
}

export function confirmAnnouncement(
  services: Services,
  viewer: Viewer,
  weekendId: string,
  seq: number,
): Promise<void> {
  return inSmallTransaction(services.db, async (trx) => {
    await requireAnnouncement(trx, viewer, weekendId, seq);
    await trx
      .insertInto('messageReceipts')
      .values({ weekendId, seq, userId: viewer.personId, readerId: viewer.accountId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await hintPeople(services, trx, [viewer.accountId], { topic: 'chat', weekendId });
    hintOffice(services, trx, viewer.teamId, { topic: 'receipts', weekendId });
  });
}

/** Only a person's own "Got it" counts: their manager's does not. */
export async function receiptsOf(db: Db, announcement: NamedRow): Promise<AnnouncementReceipts> {
  const { weekendId, seq, senderId } = announcement;
  const audience = await audienceOf(db, announcement, { still: true });
  const party = await partyMembers(db, weekendId).select(['id', 'displayName', 'phone']).execute();
  const asked = party.filter(({ id }) => id !== senderId && (audience?.has(id) ?? true)).sort(byDisplayName);
  const receipts = await db
    .selectFrom('messageReceipts')
    .select('userId')
    .where('weekendId', '=', weekendId)
    .where('seq', '=', seq)
    .whereRef('userId', '=', 'readerId')
    .execute();
  const confirmed = new Set(receipts.map(({ userId }) => userId));
  return {
    confirmed: asked.filter(({ id }) => confirmed.has(id)),
    waiting: asked.filter(({ id }) => !confirmed.has(id)),
  };
}
