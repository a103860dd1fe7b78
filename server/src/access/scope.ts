import { FieldError } from '@crew-travel/contract/common/fieldError';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { compiledOnce } from '../platform/compiledOnce';
import { inBatches, type Db } from '../platform/database';
import { forbidden, notFound } from '../platform/refusal';
import type { Tables } from '../platform/tables';
import type { Viewer } from './viewer';
import { membershipsOf, requireAccess, type WeekendAccess, type WeekendMembership } from './weekendAccess';

export function requireSameTeam(viewer: Pick<Viewer, 'teamId'>, teamId: string): void {
  if (teamId !== viewer.teamId) throw forbidden();
}

const readWeekend = compiledOnce((db, { id }: { id: string }) =>
  db.selectFrom('weekends').selectAll().where('id', '=', id),
);

/** A weekend of the viewer's team, deleted or not, whoever is in its party. */
export async function anyTeamWeekend(
  db: Db,
  viewer: Pick<Viewer, 'teamId'>,
  weekendId: string,
): Promise<{ weekend: Weekend; deleted: boolean }> {
  const [row] = await readWeekend(db, { id: weekendId });
  if (!row) throw notFound('weekend');
  requireSameTeam(viewer, row.teamId);
  const { deletedAt, planStamp: _planStamp, ...weekend } = row;
  return { weekend, deleted: deletedAt !== null };
}

/** The same, unless it has been deleted. */
export async function teamWeekend(
  db: Db,
  viewer: Pick<Viewer, 'teamId'>,
  weekendId: string,
): Promise<Weekend> {
  const { weekend, deleted } = await anyTeamWeekend(db, viewer, weekendId);
  if (deleted) throw notFound('weekend');
  return weekend;
}

export async function requireMembership(
  db: Db,
  viewer: Viewer,
  weekendId: string,
  least: WeekendAccess,
): Promise<WeekendMembership> {
  const [membership] = await membershipsOf(db, viewer, weekendId);
  if (!membership) throw notFound('weekend');
  requireSameTeam(viewer, membership.weekend.teamId);
  requireAccess(viewer, membership, least);
  return membership;
}

/** A weekend that is open to the viewer. */
export async function requireWeekend(db: Db, viewer: Viewer, weekendId: string): Promise<Weekend> {
  return (await requireMembership(db, viewer, weekendId, 'open')).weekend;
}

/** The person that a route's path names. */
export async function requireTeammate(db: Db, viewer: Viewer, userId: string): Promise<Tables['users']> {
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!user) throw notFound('person');
  requireSameTeam(viewer, user.teamId);
  if (user.erasedAt) throw notFound('person');
  return user;
}

/** The people that a body's field names must be in the team, and not have left it. */
export async function requireActiveTeammates(
  db: Db,
  teamId: string,
  userIds: Iterable<string>,
  field: string,
): Promise<void> {
  for (const batch of inBatches([...new Set(userIds)])) {
    const found = await db
      .selectFrom('users')
      .select(['displayName', 'deactivatedAt'])
      .where('teamId', '=', teamId)
      .where('id', 'in', batch)
      .execute();
    if (found.length < batch.length) throw new FieldError(field, 'One of these people is not in your team.');
    const leaver = found.find((user) => user.deactivatedAt);
    if (leaver) throw new FieldError(field, `${leaver.displayName} has left the team.`);
  }
}

export interface Reader {
  accountId: string;
  personId: string;
}

/** Every account that may be told of these people's own data: each of them, and each of their managers. */
export async function readersOf(db: Db, personIds: Iterable<string>): Promise<Reader[]> {
  const readers: Reader[] = [];
  for (const batch of inBatches([...personIds])) {
    const themselves = db
      .selectFrom('users')
      .select(['id as accountId', 'id as personId'])
      .where('id', 'in', batch)
      .where('deactivatedAt', 'is', null);
    const managers = db
      .selectFrom('representations')
      .select(['managerId as accountId', 'driverId as personId'])
      .where('driverId', 'in', batch);
    readers.push(...(await themselves.unionAll(managers).execute()));
  }
  return readers;
}
