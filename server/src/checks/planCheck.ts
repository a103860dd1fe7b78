import { hash } from 'node:crypto';
import type { ListedFinding } from '@crew-travel/contract/checks/listedFindings';
import { compareText } from '@crew-travel/contract/plan/planRecords';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { teamWeekend } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { departedFrom, namesOfTeam } from '../people/peopleList';
import { hasDraft } from '../plan/drafts';
import { weekendsAround } from '../plan/neighbours';
import { draftReadingFor, readingFor, type PlanReading } from '../plan/planReading';
import { stampedCache, type StampedTeam } from '../plan/weekendCache';
import { inTransaction } from '../platform/database';
import type { Services } from '../platform/services';
import { workerTask, type Lane } from '../platform/workers/pool';
import { hintOffice } from '../realtime/hints';
import checkPlan, { type PlanCheck } from './findings.task';
import { paperCheck } from './paperCheck';

/** A check this small takes a few milliseconds, which is less than a thread would cost. */
const MAX_RECORDS_ON_MAIN_THREAD = 200;
const MAX_CACHED_FINDINGS = 5000;
const FINDINGS_OF_A_CLEAN_CHECK = 50;

/** One thread, so that its code is warm, and no check waits behind an import. */
const CHECK_LANE: Lane = { threads: 1, waiting: 100, seconds: 60, heapMb: 1024 };

const checkInWorker = workerTask<typeof checkPlan>('checks/findings', CHECK_LANE);
const cachedCheck = stampedCache<PlanCheck>(
  MAX_CACHED_FINDINGS,
  ({ findings }) => FINDINGS_OF_A_CLEAN_CHECK + findings.length,
);

/** The check of a draft or else of the live plan, which is kept until that or a neighbour changes. */
export async function checkWeekend(
  services: Services,
  weekend: Weekend,
  draft?: PlanReading,
): Promise<PlanCheck> {
  const { db } = services;
  const { teamId } = weekend;
  const around = await weekendsAround(db, weekend);
  const neighbourIds = around.flatMap(({ id }) => (id === weekend.id ? [] : id));
  const team: StampedTeam = { teamId, teamStamp: Math.max(0, ...around.map(({ planStamp }) => planStamp)) };
  const departed = await departedFrom(db, teamId);

  async function run(): Promise<PlanCheck> {
    const own = draft ?? (await readingFor(services, team, weekend.id));
    const neighbours = await Promise.all(neighbourIds.map((id) => readingFor(services, team, id)));
    const records = [own, ...neighbours].reduce(
      (sum, { plan }) => sum + plan.items.length + plan.rooms.length,
      0,
    );
    const check = records > MAX_RECORDS_ON_MAIN_THREAD ? checkInWorker : checkPlan;
    const dataOf = ({ plan, statusByItem }: PlanReading) => ({ plan, statusByItem });
    return check(dataOf(own), neighbours.map(dataOf), await namesOfTeam(db, teamId), departed);
  }
  const key = hash('sha1', JSON.stringify([weekend.id, neighbourIds, [...departed].sort()]));
  return draft ? run() : cachedCheck(services, key, team.teamStamp, run);
}

export async function listFindings(
  services: Services,
  viewer: Viewer,
  weekendId: string,
): Promise<ListedFinding[]> {
  const { db } = services;
  const weekend = await teamWeekend(db, viewer, weekendId);
  const reading = await draftReadingFor(services, viewer, weekendId);
  const draft = (await hasDraft(db, viewer, weekendId)) ? reading : undefined;
  const { findings, trips } = await checkWeekend(services, weekend, draft);
  const checkPapers = await paperCheck(db, viewer.teamId, reading.nameOf);
  const dismissals = await db
    .selectFrom('dismissedFindings')
    .select('findingKey')
    .where('weekendId', '=', weekendId)
    .execute();
  const dismissed = new Set(dismissals.map(({ findingKey }) => findingKey));
  const ofPapers = checkPapers(reading.plan.weekend, trips).sort((a, b) => compareText(a.message, b.message));
  return [...ofPapers, ...findings].map((finding) => ({ ...finding, dismissed: dismissed.has(finding.id) }));
}

export function setDismissed(
  services: Services,
  viewer: Viewer,
  finding: { weekendId: string; findingKey: string },
  dismissed: boolean,
): Promise<void> {
  const { weekendId, findingKey } = finding;
  return inTransaction(services.db, async (trx) => {
    await teamWeekend(trx, viewer, weekendId);
    if (dismissed) {
      await trx
        .insertInto('dismissedFindings')
        .values(finding)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    } else {
      await trx
        .deleteFrom('dismissedFindings')
        .where('weekendId', '=', weekendId)
        .where('findingKey', '=', findingKey)
        .execute();
    }
    hintOffice(services, trx, viewer.teamId, { topic: 'office', weekendId });
  });
}
