import { listInWords } from '@crew-travel/contract/text/counts';
import { MINUTE_MS } from '@crew-travel/contract/time/time';
import { nextToBite } from '@crew-travel/contract/trip/changeUrgency';
import { netChanges } from '@crew-travel/contract/trip/entryChanges';
import { inBatches, inTransaction, type Trx } from '../platform/database';
import type { Services } from '../platform/services';
import type { Tables } from '../platform/tables';
import { yieldToRequests } from '../platform/yieldToRequests';
import { CHASED_WITHIN_MS, nextChaseStep, type ChaseStep } from './chaseRules';
import { currentReading } from './currentReading';
import { definePush, notify } from './notify';
import { openNewsOf } from './planNews';
import { planReminder } from './planPushes';
import type { PersonsBurst } from './tables';

const SWEEP_MS = MINUTE_MS;

const themselves = (userId: string): { accountId: string; personId: string } => ({
  accountId: userId,
  personId: userId,
});

/** Names everyone who was chased and is still silent, since it replaces the last such push. */
const whoIsLeft = definePush<string>('whoIsLeft', async (services, weekendId, { accountId }) => {
  const { db, clock } = services;
  const reader = await db.selectFrom('users').select('role').where('id', '=', accountId).executeTakeFirst();
  if (reader?.role !== 'coordinator') return undefined;
  const chased = db
    .selectFrom('planChases')
    .select('userId')
    .where('weekendId', '=', weekendId)
    .where('userId', '!=', accountId)
    .where('chasedUntil', '>', clock.instant());
  const { plan, nameOf } = await currentReading(services, weekendId);
  const names: string[] = [];
  for (const { userId } of await chased.execute()) {
    const { log } = await openNewsOf(db, weekendId, themselves(userId));
    const ahead = netChanges(log).flatMap((change) => nextToBite(change, clock.instant()) ?? []);
    if (ahead.some(({ dueAt }) => dueAt <= clock.instant(CHASED_WITHIN_MS))) names.push(nameOf(userId));
    await yieldToRequests();
  }
  if (names.length === 0) return undefined;
  const who = listInWords(names.sort(new Intl.Collator('en').compare));
  return {
    title: `${names.length} still to confirm · ${plan.weekend.name}`,
    body: `No "Got it" for a change in the next 12 hours from ${who}.`,
    target: { opens: 'officeReceipts', weekendId },
    collapseKey: weekendId,
    timeSensitive: true,
  };
});

/** These people have just been sent news. */
export async function startChasing({ clock }: Services, trx: Trx, ended: PersonsBurst[]): Promise<void> {
  const told = { toldAt: clock.instant(), dueAt: clock.instant() };
  for (const batch of inBatches(ended)) {
    await trx
      .insertInto('planChases')
      .values(batch.map(({ weekendId, userId }) => ({ weekendId, userId, chasedRevision: 0, ...told })))
      .onConflict((conflict) => conflict.columns(['weekendId', 'userId']).doUpdateSet(told))
      .execute();
  }
}

async function tellOffice(services: Services, trx: Trx, weekendId: string): Promise<void> {
  const coordinators = await trx
    .selectFrom('users')
    .innerJoin('weekends', 'weekends.teamId', 'users.teamId')
    .select('users.id')
    .where('weekends.id', '=', weekendId)
    .where('role', '=', 'coordinator')
    .execute();
  const audience = { accounts: coordinators.map(({ id }) => id) };
  await notify(services, trx, whoIsLeft, audience, weekendId, { dedupeKey: weekendId, orMail: true });
}

/** With those that were begun while the clock ran fast, whose times are worked out again. */
function chasesDue({ db, clock }: Services) {
  return db
    .selectFrom('planChases')
    .where((row) => row('dueAt', '<=', clock.instant()).or('toldAt', '>', clock.latestStored()));
}

async function chaseWeekend(services: Services, weekendId: string): Promise<void> {
  const { db, clock } = services;
  const nowMs = clock.nowMs();
  const due = chasesDue(services).selectAll().where('weekendId', '=', weekendId);
  const steps: { was: Tables['planChases']; step: ChaseStep }[] = [];
  for (const was of await due.execute()) {
    const { log } = await openNewsOf(db, weekendId, themselves(was.userId));
    const now = clock.instant();
    const chase =
      was.toldAt > clock.latestStored() ? { ...was, toldAt: now, officeAt: was.officeAt && now } : was;
    steps.push({ was, step: nextChaseStep(chase, log, nowMs) });
    await yieldToRequests();
  }
  await inTransaction(db, async (trx) => {
    const taken: Record<ChaseStep['action'], string[]> = { resend: [], tellOffice: [], wait: [] };
    for (const { was, step } of steps) {
      // News sent meanwhile has moved `toldAt`, and the next sweep decides afresh.
      const { numUpdatedRows } = await trx
        .updateTable('planChases')
        .set({ ...step.chase, dueAt: step.dueAt })
        .where((row) => row.and({ weekendId, userId: was.userId, toldAt: was.toldAt }))
        .executeTakeFirst();
      if (numUpdatedRows > 0) taken[step.action].push(was.userId);
    }
    const options = { dedupeKey: weekendId, orMail: true };
    await notify(services, trx, planReminder, { accounts: taken.resend }, { weekendId }, options);
    if (taken.tellOffice.length > 0) await tellOffice(services, trx, weekendId);
  });
}

/** An unacknowledged change to something near is sent once more, and then the office hears who is left. */
export function chaseUnacknowledged(services: Services): void {
  services.jobs.every('chaseUnacknowledged', SWEEP_MS, async (signal) => {
    const due = chasesDue(services).select('weekendId').distinct();
    for (const { weekendId } of await due.execute()) {
      signal.throwIfAborted();
      await chaseWeekend(services, weekendId);
    }
  });
}
