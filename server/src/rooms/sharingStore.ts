import { FieldError } from '@crew-travel/contract/common/fieldError';
import type { SharingEdit, SharingMarks } from '@crew-travel/contract/rooms/sharing';
import { noMarks } from '@crew-travel/contract/rooms/sharingRules';
import { inBatches, type Db, type Trx } from '../platform/database';
import type { Flag } from '../platform/tables';

type PairKind = 'usual' | 'never';

declare module '../platform/tables' {
  interface Tables {
    sharingMarks: { userId: string; single: Flag; sharingGroup: string };
    /** Each pair is stored both ways round. */
    sharingPairs: { userId: string; otherId: string; kind: PairKind };
  }
}

export async function listSharingMarks(db: Db, teamId: string): Promise<SharingMarks[]> {
  const team = db.selectFrom('users').select('id').where('teamId', '=', teamId);
  const own = await db.selectFrom('sharingMarks').selectAll().where('userId', 'in', team).execute();
  const pairs = await db
    .selectFrom('sharingPairs')
    .selectAll()
    .where('userId', 'in', team)
    .orderBy('otherId')
    .execute();
  const marks = new Map<string, SharingMarks>();
  for (const { userId, single, sharingGroup } of own) {
    if (single || sharingGroup) marks.set(userId, { ...noMarks(userId), single: single === 1, sharingGroup });
  }
  for (const { userId, otherId, kind } of pairs) {
    const person = marks.get(userId) ?? noMarks(userId);
    if (kind === 'usual') person.usualRoommateId = otherId;
    else person.neverWithIds.push(otherId);
    marks.set(userId, person);
  }
  return [...marks.values()];
}

async function unpair(trx: Trx, userIds: string[], kinds: PairKind[]): Promise<void> {
  for (const batch of inBatches(userIds)) {
    await trx
      .deleteFrom('sharingPairs')
      .where('kind', 'in', kinds)
      .where((row) => row.or([row('userId', 'in', batch), row('otherId', 'in', batch)]))
      .execute();
  }
}

async function pair(trx: Trx, userId: string, otherIds: string[], kind: PairKind): Promise<void> {
  const rows = [...new Set(otherIds)].flatMap((otherId) => [
    { userId, otherId, kind },
    { userId: otherId, otherId: userId, kind },
  ]);
  if (rows.length === 0) return;
  await trx
    .insertInto('sharingPairs')
    .values(rows)
    .onConflict((conflict) => conflict.columns(['userId', 'otherId']).doUpdateSet({ kind }))
    .execute();
}

function checkPairs(
  { userIds, usualRoommateId, neverWithIds, single }: SharingEdit,
  marks: SharingMarks[],
): void {
  const [userId = ''] = userIds;
  const marksOf = (id: string): SharingMarks => marks.find((own) => own.userId === id) ?? noMarks(id);
  if (userIds.length > 1 && (usualRoommateId !== undefined || neverWithIds)) {
    throw new FieldError('userIds', 'Set roommates for one person at a time.');
  }
  if (neverWithIds?.includes(userId)) throw new FieldError('neverWithIds', 'Choose other people.');
  if (!usualRoommateId) return;
  const refuse = (message: string): FieldError => new FieldError('usualRoommateId', message);
  if (usualRoommateId === userId) throw refuse('Choose someone else.');
  if (single ?? marksOf(userId).single) throw refuse('Someone with a single room has no roommate.');
  if (marksOf(usualRoommateId).single) throw refuse('That person is marked for a single room.');
  if ((neverWithIds ?? marksOf(userId).neverWithIds).includes(usualRoommateId)) {
    throw refuse('These two are marked never to share.');
  }
}

/** A single room, or a mark never to share, ends a usual pairing. A new usual roommate ends both of the old ones. */
export async function editSharingMarks(trx: Trx, teamId: string, edit: SharingEdit): Promise<void> {
  const { single, sharingGroup, usualRoommateId, neverWithIds } = edit;
  const userIds = [...new Set(edit.userIds)];
  const [userId = ''] = userIds;
  checkPairs(edit, await listSharingMarks(trx, teamId));

  const given = {
    ...(single !== undefined && { single: single ? (1 as const) : (0 as const) }),
    ...(sharingGroup !== undefined && { sharingGroup }),
  };
  for (const batch of Object.keys(given).length > 0 ? inBatches(userIds) : []) {
    await trx
      .insertInto('sharingMarks')
      .values(batch.map((id) => ({ userId: id, single: 0 as const, sharingGroup: '', ...given })))
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(given))
      .execute();
  }
  if (neverWithIds) {
    await unpair(trx, userIds, ['never']);
    await pair(trx, userId, neverWithIds, 'never');
  }
  if (single || usualRoommateId !== undefined) await unpair(trx, userIds, ['usual']);
  if (usualRoommateId) {
    await unpair(trx, [usualRoommateId], ['usual']);
    await pair(trx, userId, [usualRoommateId], 'usual');
  }
}

/** For a deletion: a person's own marks, and every mention of them in other people's. */
export async function eraseSharingMarks(trx: Trx, userId: string): Promise<void> {
  await unpair(trx, [userId], ['usual', 'never']);
  await trx.deleteFrom('sharingMarks').where('userId', '=', userId).execute();
}
