import type { Trx } from '../platform/database';
import { lockTeam, stampPlans } from '../platform/teamLock';

/**
 * Voids what is cached of a team's plans, after a rename or an erasure. Checking a season again takes seconds, so a
 * weekend's stored check stands unless it holds a former name or an erased id. Then it loses those, and is outdated.
 */
export async function stampNames(trx: Trx, teamId: string, formerNames: string[]): Promise<void> {
  await lockTeam(trx, teamId);
  const checks = await trx
    .selectFrom('storedChecks')
    .innerJoin('weekends', 'weekends.id', 'storedChecks.weekendId')
    .select(['weekendId', 'outcome', 'storedChecks.planStamp as checkedStamp', 'weekends.planStamp'])
    .where('storedChecks.teamId', '=', teamId)
    .execute();
  await stampPlans(trx, teamId);
  const newStamp = trx.selectFrom('teams').select('stamp').where('id', '=', teamId);
  const erased = trx
    .selectFrom('users')
    .select('id')
    .where('teamId', '=', teamId)
    .where('erasedAt', 'is not', null);
  const erasedIds = new Set((await erased.execute()).map(({ id }) => id));
  const unwanted = [...formerNames.map((name) => JSON.stringify(name).slice(1, -1)), ...erasedIds];
  const isUnwanted = (json: string): boolean => unwanted.some((text) => json.includes(text));
  for (const { weekendId, outcome, checkedStamp, planStamp } of checks) {
    const check = JSON.parse(outcome) as { findings: object[]; trips: { userIds: string[] }[] };
    const kept = JSON.stringify({
      ...check,
      findings: check.findings.filter((finding) => !isUnwanted(JSON.stringify(finding))),
      trips: check.trips.map((trip) => ({
        ...trip,
        userIds: trip.userIds.filter((id) => !erasedIds.has(id)),
      })),
    });
    const update = trx.updateTable('storedChecks').where('weekendId', '=', weekendId);
    if (kept !== outcome) await update.set({ outcome: kept }).execute();
    else if (checkedStamp === planStamp) await update.set({ planStamp: newStamp }).execute();
  }
}
