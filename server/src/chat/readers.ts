import type { Roster } from '@crew-travel/contract/chat/chat';
import type { Role } from '@crew-travel/contract/people/accounts';
import { byDisplayName } from '@crew-travel/contract/people/names';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Reader } from '../access/scope';
import { readerIdOf, type Viewer } from '../access/viewer';
import { compiledOnce } from '../platform/compiledOnce';
import type { Db } from '../platform/database';
import type { Tables } from '../platform/tables';
import type { MessageRow } from './tables';

/** An account reading a thread, as itself or for a driver. */
export interface ThreadReader extends Reader {
  isOffice: boolean;
}

export function readerOf(viewer: Viewer): ThreadReader {
  return { accountId: readerIdOf(viewer), personId: viewer.personId, isOffice: viewer.isOffice };
}

/** The travel party, without those who have left the team. */
export function partyMembers(db: Db, weekendId: string): SelectQueryBuilder<Tables, 'users', object> {
  const party = db.selectFrom('travellers').select('userId').where('weekendId', '=', weekendId);
  return db
    .selectFrom('users')
    .where('users.id', 'in', party.where('inParty', '=', 1))
    .where('deactivatedAt', 'is', null);
}

function coordinators(db: Db, weekendId: string): SelectQueryBuilder<Tables, 'users', object> {
  return db
    .selectFrom('users')
    .where('teamId', '=', db.selectFrom('weekends').select('teamId').where('id', '=', weekendId))
    .where('role', '=', 'coordinator')
    .where('deactivatedAt', 'is', null);
}

interface ReaderRow extends Reader {
  role: Role | null;
}

function readerRows(
  db: Db,
  weekendId: string,
): SelectQueryBuilder<Tables & { readers: ReaderRow }, 'readers', ReaderRow> {
  const themselves = ['id as accountId', 'id as personId', 'role'] as const;
  const readers = db
    .selectFrom('representations')
    .innerJoin('travellers', 'userId', 'driverId')
    .select(['managerId as accountId', 'driverId as personId', sql<Role | null>`null`.as('role')])
    .where('weekendId', '=', weekendId)
    .where('inParty', '=', 1)
    .unionAll(partyMembers(db, weekendId).where('role', '!=', 'coordinator').select(themselves))
    .unionAll(coordinators(db, weekendId).select(themselves));
  return db
    .selectFrom(readers.as('readers'))
    .selectAll()
    .orderBy((row) => row('role', 'is', null))
    .orderBy('personId');
}

const readAllReaders = compiledOnce((db, { weekendId }: { weekendId: string }) => readerRows(db, weekendId));
const readOneAccount = compiledOnce(
  (db, { weekendId, accountId }: Record<'weekendId' | 'accountId', string>) =>
    readerRows(db, weekendId).where('accountId', '=', accountId),
);

/** Everyone who may read a thread at this moment. An account's own view comes before its drivers'. */
export async function threadReaders(
  db: Db,
  weekendId: string,
  onlyAccountId?: string,
): Promise<ThreadReader[]> {
  const rows = await (onlyAccountId === undefined
    ? readAllReaders(db, { weekendId })
    : readOneAccount(db, { weekendId, accountId: onlyAccountId }));
  return rows.map(({ accountId, personId, role }) => ({
    accountId,
    personId,
    isOffice: role === 'coordinator',
  }));
}

/** The people to whom a message is addressed, or undefined when it is for everyone. */
export async function audienceOf(
  db: Db,
  { weekendId, audienceSeq }: Pick<MessageRow, 'weekendId' | 'audienceSeq'>,
  { still = false } = {},
): Promise<Set<string> | undefined> {
  if (audienceSeq === null) return undefined;
  const rows = await db
    .selectFrom('messageAudiences')
    .select('userId')
    .where('weekendId', '=', weekendId)
    .where('seq', '=', audienceSeq)
    .$if(still, (query) => query.where('takenOff', '=', 0))
    .execute();
  return new Set(rows.map(({ userId }) => userId));
}

export function mayRead(reader: ThreadReader, audience: Set<string> | undefined): boolean {
  return reader.isOffice || !audience || audience.has(reader.personId);
}

export interface ThreadMember {
  id: string;
  displayName: string;
  role: Role;
  groups: string[];
}

export async function threadMembers(db: Db, weekendId: string): Promise<ThreadMember[]> {
  const columns = ['id', 'displayName', 'role', 'groups'] as const;
  const rows = await partyMembers(db, weekendId)
    .select(columns)
    .union(coordinators(db, weekendId).select(columns))
    .execute();
  return rows.map((row) => ({ ...row, groups: JSON.parse(row.groups) as string[] }));
}

/** Whom a message can mention. With `onlyFor`, that is these people and the office. */
export async function rosterOf(
  db: Db,
  weekendId: string,
  personId: string,
  onlyFor?: Iterable<string>,
): Promise<Roster> {
  const audience = onlyFor && new Set(onlyFor);
  const members = (await threadMembers(db, weekendId)).filter(({ id, role }) =>
    mayRead({ accountId: id, personId: id, isOffice: role === 'coordinator' }, audience),
  );
  return {
    people: members.map(({ id, displayName }) => ({ id, displayName })).sort(byDisplayName),
    groups: [...new Set(members.flatMap(({ groups }) => groups))].sort(),
    ownGroups: members.find(({ id }) => id === personId)?.groups ?? [],
  };
}
