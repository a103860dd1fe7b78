import type { Trx } from './database';

/** Queues a team's writes one behind another, so that each sees the whole of the one before. Call it first. */
export async function lockTeam(trx: Trx, teamId: string): Promise<void> {
  await trx
    .updateTable('teams')
    .set((row) => ({ stamp: row.ref('stamp') }))
    .where('id', '=', teamId)
    .execute();
}

/**
 * Call it in every transaction that changes what a plan's readers get (records, names, flight status). It takes
 * the team's lock, and voids what any process has cached of this weekend or, given none, of all the team's.
 */
export async function stampPlans(trx: Trx, teamId: string, weekendId?: string): Promise<number> {
  const { stamp } = await trx
    .updateTable('teams')
    .set((row) => ({ stamp: row('stamp', '+', 1) }))
    .where('id', '=', teamId)
    .returning('stamp')
    .executeTakeFirstOrThrow();
  const weekends = trx.updateTable('weekends').set({ planStamp: stamp }).where('teamId', '=', teamId);
  await (weekendId ? weekends.where('id', '=', weekendId) : weekends).execute();
  return stamp;
}
