import type { Trx } from '../platform/database';
import { lockTeam, stampPlans } from '../platform/teamLock';

/**
 * Voids what is cached of a team's plans, after a rename or an erasure. Checking a season again takes seconds, so a
 * weekend's stored check stands unless it holds a former name. Then it loses those findings, and is outdated.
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
  const namesAsStored = formerNames.map((name) => JSON.stringify(name).slice(1, -1));
  const holdsAName = (json: string): boolean => namesAsStored.some((name) => json.includes(name));
  for (const { weekendId, outcome, checkedStamp, planStamp } of checks) {
    const check = JSON.parse(outcome) as { findings: object[] };
    const findings = check.findings.filter((finding) => !holdsAName(JSON.stringify(finding)));
    const update = trx.updateTable('storedChecks').where('weekendId', '=', weekendId);
    if (findings.length < check.findings.length)
      await update.set({ outcome: JSON.stringify({ ...check, findings }) }).execute();
    else if (checkedStamp === planStamp) await update.set({ planStamp: newStamp }).execute();
  }
}
