import { hash } from 'node:crypto';
import { neighbourhoodOf } from '@crew-travel/contract/journey/planJourneys';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { HOUR_MS } from '@crew-travel/contract/time/time';
import type { CheckedFinding, PlanCheck } from '../checks/findings.task';
import { checkWeekend } from '../checks/planCheck';
import { departedFrom } from '../people/peopleList';
import { inTransaction, type Trx } from '../platform/database';
import type { Services } from '../platform/services';
import type { JsonText } from '../platform/tables';
import { lockTeam } from '../platform/teamLock';
import { hintOffice } from '../realtime/hints';

// Checking a season takes seconds, so the outcome of each weekend's check is stored, and redone when it is outdated.

declare module '../platform/tables' {
  interface Tables {
    /** `surroundings` is a hash of all that the check read besides the weekend's own plan. */
    storedChecks: {
      weekendId: string;
      teamId: string;
      planStamp: number;
      surroundings: string;
      outcome: JsonText;
    };
  }
}

export type StoredFinding = Pick<
  CheckedFinding,
  'id' | 'kind' | 'message' | 'at' | 'until' | 'cause' | 'isOwn'
> & {
  itemId?: string | undefined;
};
export type StoredCheck = Omit<PlanCheck, 'findings'> & { findings: StoredFinding[] };

interface Standing {
  weekend: Weekend;
  planStamp: number;
  surroundings: string;
  outcome: JsonText | undefined;
  /** The outcome is of this very plan, though its surroundings may have changed. */
  isOfThisPlan: boolean;
  isCurrent: boolean;
}

const JOB = 'checkSeason';
/** These let a run of edits share one check of its neighbours. */
const AFTER_EDIT_MS = 5000;
const AFTER_READ_MS = 2000;
/** About three usual weekends. */
const ITEMS_CHECKED_FOR_A_READ = 2000;

async function standingsOf({ db, clock }: Services, teamId: string): Promise<Standing[]> {
  const today = clock.instant().slice(0, 10);
  const weekends = await db
    .selectFrom('weekends')
    .selectAll()
    .where('teamId', '=', teamId)
    .where('deletedAt', 'is', null)
    .orderBy('startDate')
    .orderBy('id')
    .execute();
  const stored = await db.selectFrom('storedChecks').selectAll().where('teamId', '=', teamId).execute();
  const departed = [...(await departedFrom(db, teamId))].sort();

  return weekends.flatMap(({ planStamp, deletedAt: _deletedAt, ...weekend }) => {
    const { from, to } = neighbourhoodOf(weekend);
    if (to < today) return [];
    const stamps = weekends.flatMap((other) =>
      other.endDate >= from && other.startDate <= to ? other.planStamp : [],
    );
    // With the date in it, a new release's rules reach every weekend within a day.
    const surroundings = hash('sha1', JSON.stringify([stamps, departed, today]));
    const row = stored.find((one) => one.weekendId === weekend.id);
    const isOfThisPlan = row?.planStamp === planStamp;
    const isCurrent = isOfThisPlan && row.surroundings === surroundings;
    return { weekend, planStamp, surroundings, outcome: row?.outcome, isOfThisPlan, isCurrent };
  });
}

async function checkAgain(services: Services, { weekend }: Standing): Promise<StoredCheck> {
  const { findings, ...rest } = await checkWeekend(services, weekend);
  return {
    ...rest,
    findings: findings.map(({ id, kind, message, at, until, itemIds: [itemId], cause, isOwn }) => ({
      id,
      kind,
      message,
      at,
      until,
      itemId,
      cause,
      isOwn,
    })),
  };
}

async function storeOutdated(services: Services, teamId: string, signal: AbortSignal): Promise<void> {
  const { db } = services;
  if (signal.aborted) return;
  const standings = await standingsOf(services, teamId);
  for (const standing of standings.filter(({ isCurrent }) => !isCurrent)) {
    const { weekend, planStamp, surroundings } = standing;
    const row = { planStamp, surroundings, outcome: JSON.stringify(await checkAgain(services, standing)) };
    if (signal.aborted) return;
    await inTransaction(db, async (trx) => {
      await lockTeam(trx, teamId);
      // Otherwise the name of someone erased meanwhile could be stored again.
      const unchanged = trx
        .selectFrom('weekends')
        .select('id')
        .where((one) => one.and({ id: weekend.id, planStamp }));
      if (!(await unchanged.executeTakeFirst())) return;
      await trx
        .insertInto('storedChecks')
        .values({ weekendId: weekend.id, teamId, ...row })
        .onConflict((conflict) => conflict.column('weekendId').doUpdateSet(row))
        .execute();
      if (standing.outcome && standing.outcome !== row.outcome)
        hintOffice(services, trx, teamId, { topic: 'attention' });
    });
  }
  const kept = ['', ...standings.map(({ weekend }) => weekend.id)];
  await db
    .deleteFrom('storedChecks')
    .where('teamId', '=', teamId)
    .where('weekendId', 'not in', kept)
    .execute();
}

function storeLater({ jobs }: Services, trx: Trx, teamId: string, delayMs: number): Promise<void> {
  return jobs.add(trx, { kind: JOB, payload: teamId, delayMs, dedupeKey: `${JOB} ${teamId} ${delayMs}` });
}

export function keepChecksStored(services: Services): void {
  // One at a time, so that a read never waits behind more than one of their checks.
  let latest = Promise.resolve();
  services.jobs.handle<string>(JOB, (teamId, signal) => {
    const store = (): Promise<void> => storeOutdated(services, teamId, signal);
    return (latest = latest.then(store, store));
  });
  // After an upgrade, and on each new day, the checks are done before anyone asks.
  services.jobs.every('checkSeasons', HOUR_MS, async () => {
    const teams = await services.db.selectFrom('weekends').select('teamId').distinct().execute();
    for (const { teamId } of teams)
      await inTransaction(services.db, (trx) => storeLater(services, trx, teamId, AFTER_READ_MS));
  });
  services.events.on('planChanged', (trx, { after }) =>
    storeLater(services, trx, after.weekend.teamId, AFTER_EDIT_MS),
  );
}

/**
 * The check of each recent and coming weekend. One whose own plan has changed is checked before the answer. Its
 * neighbours follow just after, with a hint if that changes anything. So do the later ones, when a whole season has
 * changed at once, as in an erasure.
 */
export async function seasonChecks(
  services: Services,
  teamId: string,
): Promise<(StoredCheck & { weekend: Weekend })[]> {
  const standings = await standingsOf(services, teamId);
  const checks = [];
  let itemsChecked = 0;
  for (const standing of standings) {
    const { weekend, isOfThisPlan, isCurrent } = standing;
    const outcome = (isOfThisPlan || itemsChecked >= ITEMS_CHECKED_FOR_A_READ) && standing.outcome;
    const check = outcome ? (JSON.parse(outcome) as StoredCheck) : await checkAgain(services, standing);
    if (!outcome) itemsChecked += check.counts.items;
    // What an outdated check says of a neighbour's plan may be the very thing that was just mended.
    const findings = check.findings.filter(({ isOwn }) => isOwn || isCurrent || !outcome);
    checks.push({ ...check, weekend, findings });
  }
  // The list must still be read when the disk is full.
  if (standings.some(({ isCurrent }) => !isCurrent))
    await inTransaction(services.db, (trx) => storeLater(services, trx, teamId, AFTER_READ_MS)).catch(
      () => undefined,
    );
  return checks;
}
