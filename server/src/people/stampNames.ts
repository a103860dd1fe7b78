import type { Trx } from '../platform/database';
import { lockTeam, stampPlans } from '../platform/teamLock';

/**
 * Voids what is cached of a team's plans, after a rename or an erasure. Checking a season again takes
 * seconds, so a weekend's stored check stands unless it holds a former name.
 */
export async function stampNames(trx: Trx, teamId: string, formerNames: string[]): Promise<void> {
  await lockTeam(trx, teamId);
  const current = await trx
    .selectFrom('storedChecks')
    .innerJoin('weekends', 'weekends.id', 'storedChecks.weekendId')
    .select(['weekendId', 'outcome'])
    .where('storedChecks.teamId', '=', teamId)
    .whereRef('storedChecks.planStamp', '=', 'weekends.planStamp')
    .execute();
  const namesAsStored = formerNames.map((name) => JSON.stringify(name).slice(1, -1));
  const standing = current.filter(({ outcome }) => !namesAsStored.some((name) => outcome.includes(name)));
  await stampPlans(trx, teamId);
  await trx
    .deleteFrom('storedChecks')
    .where('teamId', '=', teamId)
    .where('weekendId', 'not in', ['', ...standing.map(({ weekendId }) => weekendId)])
    .execute();
  await trx
    .updateTable('storedChecks')
    .set({ planStamp: trx.selectFrom('teams').select('stamp').where('id', '=', teamId) })
    .where('teamId', '=', teamId)
    .execute();
}
