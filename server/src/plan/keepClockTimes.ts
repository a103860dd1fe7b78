import { randomUUID } from 'node:crypto';
import { withLinksKept } from '@crew-travel/contract/plan/links';
import { momentAt } from '@crew-travel/contract/plan/moments';
import type { Moment, Plan } from '@crew-travel/contract/plan/plan';
import type { Operation } from '@crew-travel/contract/plan/planChanges';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import { nearestInstant, wallTimeAt } from '@crew-travel/contract/time/time';
import { anyTeamWeekend } from '../access/scope';
import { inTransaction, type Trx } from '../platform/database';
import type { Services } from '../platform/services';
import { lockTeam } from '../platform/teamLock';
import { ZONE_RULES_VERSION } from '../platform/zoneRulesVersion';
import { hintPeople } from '../realtime/hints';
import { loadPlan, storePlan } from './planStore';
import { recordRevisions } from './revisions';

const FOLLOWED = 'zoneRules';

function isMoment(value: unknown): value is Moment {
  const { at, wall, zone } = (value ?? {}) as Record<string, unknown>;
  // A step that a later one overwrote was never checked, and may hold anything.
  return (
    typeof zone === 'string' &&
    typeof wall === 'string' &&
    !Number.isNaN(Date.parse(`${wall}Z`) + Date.parse(String(at)))
  );
}

/** The same JSON, with each moment at the instant that its clock time now means. */
function withClocksKept(json: string): string {
  let hasMoved = false;
  const kept: unknown = JSON.parse(json, (_key, value: unknown) => {
    if (!isMoment(value) || wallTimeAt(value.at, value.zone) === value.wall) return value;
    hasMoved = true;
    return momentAt(nearestInstant(value.wall, value.zone), value);
  });
  return hasMoved ? JSON.stringify(kept) : json;
}

/** Drafts and the history hold old values, which must still match the plan for publishing and undo. */
async function keepInOperations(trx: Trx, weekendId: string): Promise<void> {
  for (const table of ['draftSteps', 'changeSets'] as const) {
    const rows = await trx
      .selectFrom(table)
      .select(['id', 'operations'])
      .where('weekendId', '=', weekendId)
      .execute();
    for (const { id, operations } of rows) {
      const kept = withClocksKept(operations);
      if (kept === operations) continue;
      await trx
        .updateTable(table)
        .set({ operations: kept })
        .where('weekendId', '=', weekendId)
        .where('id', '=', id)
        .where('operations', '=', operations)
        .execute();
    }
  }
}

async function keepInWeekend(services: Services, trx: Trx, teamId: string, weekendId: string): Promise<void> {
  await lockTeam(trx, teamId);
  await keepInOperations(trx, weekendId);
  const { plan, stampOf } = await loadPlan(trx, (await anyTeamWeekend(trx, { teamId }, weekendId)).weekend);
  const after = withLinksKept(plan.items, JSON.parse(withClocksKept(JSON.stringify(plan))) as Plan);
  const operations = operationsBetween(plan, after);
  if (operations.length === 0) return;

  const [changeSetId, now] = [randomUUID(), services.clock.instant()];
  const byEditor = new Map<string, Operation[]>();
  for (const operation of operations)
    appendTo(byEditor, stampOf(operation.kind, operation.id)!.updatedBy, operation);
  for (const [updatedBy, theirs] of byEditor)
    await storePlan(trx, after, theirs, { updatedAt: now, updatedBy });
  // People's reminders and calendars hold the old instants, so they are told; but not of what is over.
  const items = plan.items.map((item, index) =>
    (item.end ?? item.start).at < now ? (after.items[index] ?? item) : item,
  );
  const before = { ...after, items };
  const { touched, revisions } = await recordRevisions(trx, before, after, operationsBetween(before, after), {
    changeSetId,
    createdAt: now,
  });
  const change = { changeSetId, authorId: '', postToChat: false, before: plan, after, revisions };
  await services.events.announce(trx, 'planChanged', change);
  await hintPeople(services, trx, touched, { topic: 'trip', weekendId });
}

/** Once for each release of the zone rules: moves every instant so that the clock time that was entered stands. */
export async function keepClockTimes(services: Services): Promise<void> {
  const { db } = services;
  const followed = await db
    .selectFrom('meta')
    .select('value')
    .where('name', '=', FOLLOWED)
    .executeTakeFirst();
  if (followed?.value === ZONE_RULES_VERSION) return;
  for (const { id, teamId } of await db.selectFrom('weekends').select(['id', 'teamId']).execute())
    await inTransaction(db, (trx) => keepInWeekend(services, trx, teamId, id));
  await db
    .insertInto('meta')
    .values({ name: FOLLOWED, value: ZONE_RULES_VERSION })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value: ZONE_RULES_VERSION }))
    .execute();
}
