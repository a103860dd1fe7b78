import { randomUUID } from 'node:crypto';
import { planAfterWeekendEdit } from '@crew-travel/contract/plan/planEdits';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import { checkWeekendDates } from '@crew-travel/contract/plan/planRules';
import {
  WEEKEND_DEFAULTS,
  type ListedWeekend,
  type NewWeekend,
  type Weekend,
  type WeekendEdit,
} from '@crew-travel/contract/plan/weekends';
import type { Viewer } from '../access/viewer';
import { changePlan } from '../plan/changePlan';
import { emptyPlan } from '../plan/planStore';
import { receiptReaderOf } from '../plan/receipts';
import type { Db, Trx } from '../platform/database';
import type { Services } from '../platform/services';
import { stampPlans } from '../platform/teamLock';
import { hintOffice } from '../realtime/hints';

export async function listWeekends(db: Db, viewer: Viewer): Promise<ListedWeekend[]> {
  const rows = await db
    .selectFrom('weekends')
    .leftJoin('travellers', (join) =>
      join.onRef('travellers.weekendId', '=', 'id').on('travellers.userId', '=', viewer.personId),
    )
    .leftJoin('planReceipts', (join) =>
      join
        .onRef('planReceipts.weekendId', '=', 'id')
        .on('planReceipts.userId', '=', viewer.personId)
        .on('readerId', '=', receiptReaderOf(viewer)),
    )
    .selectAll('weekends')
    .select(['inParty', 'revision', 'acknowledgedRevision'])
    .where('teamId', '=', viewer.teamId)
    .orderBy('startDate')
    .orderBy('id')
    .execute();
  return rows
    .map(({ deletedAt, planStamp: _planStamp, inParty, revision, acknowledgedRevision, ...weekend }) => ({
      ...weekend,
      inParty: inParty === 1,
      withdrawn: deletedAt !== null || !(inParty || viewer.isOffice),
      revision: revision ?? 0,
      acknowledgedRevision: acknowledgedRevision ?? 0,
    }))
    .filter(({ withdrawn, revision, acknowledgedRevision }) => !withdrawn || revision > acknowledgedRevision);
}

export async function createWeekend(
  services: Services,
  trx: Trx,
  teamId: string,
  fields: Omit<NewWeekend, 'clientId'>,
): Promise<Weekend> {
  checkWeekendDates(fields);
  const weekend = { ...WEEKEND_DEFAULTS, ...fields, id: randomUUID(), teamId };
  await trx
    .insertInto('weekends')
    .values({ ...weekend, planStamp: 0 })
    .execute();
  hintOffice(services, trx, teamId, { topic: 'office', weekendId: weekend.id });
  return weekend;
}

export async function editWeekend(
  services: Services,
  trx: Trx,
  author: Viewer,
  weekendId: string,
  edit: WeekendEdit,
): Promise<Weekend> {
  const { plan } = await changePlan(services, trx, { author, weekendId }, (stored) => ({
    summary: 'Edited the weekend',
    operations: operationsBetween(stored.plan, planAfterWeekendEdit(stored.plan, edit)),
  }));
  return plan.weekend;
}

/** Cancels everything in it, so that its people are told. The row stays to carry those cancellations. */
export async function deleteWeekend(
  services: Services,
  trx: Trx,
  author: Viewer,
  weekendId: string,
): Promise<void> {
  await changePlan(services, trx, { author, weekendId }, async ({ plan }) => {
    await services.events.announce(trx, 'weekendDeleting', { weekendId, teamId: author.teamId });
    return { summary: 'Deleted the weekend', operations: operationsBetween(plan, emptyPlan(plan.weekend)) };
  });
  await stampPlans(trx, author.teamId, weekendId);
  await trx.deleteFrom('draftSteps').where('weekendId', '=', weekendId).execute();
  await trx
    .updateTable('weekends')
    .set({ deletedAt: services.clock.instant() })
    .where('id', '=', weekendId)
    .execute();
}
