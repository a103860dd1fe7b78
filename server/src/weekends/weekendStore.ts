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
import { membershipsOf, weekendAccess } from '../access/weekendAccess';
import { changePlan } from '../plan/changePlan';
import { emptyPlan } from '../plan/planStore';
import type { Db, Trx } from '../platform/database';
import type { Services } from '../platform/services';
import { stampPlans } from '../platform/teamLock';
import { hintOffice } from '../realtime/hints';
import { likelyCountry, withCountryKept } from './weekendCountry';

export async function listWeekends(db: Db, viewer: Viewer): Promise<ListedWeekend[]> {
  return (await membershipsOf(db, viewer)).flatMap((membership) => {
    const { weekend, inParty, revision, acknowledgedRevision } = membership;
    const access = weekendAccess(viewer, membership);
    const withdrawn = access === 'withdrawn';
    if (access !== 'open' && !withdrawn) return [];
    return { ...weekend, inParty, withdrawn, revision: revision ?? 0, acknowledgedRevision };
  });
}

export async function createWeekend(
  services: Services,
  trx: Trx,
  teamId: string,
  fields: Omit<NewWeekend, 'clientId'>,
  id: string = randomUUID(),
): Promise<Weekend> {
  checkWeekendDates(fields);
  const weekend = {
    ...WEEKEND_DEFAULTS,
    ...fields,
    country: fields.country || likelyCountry(fields),
    id,
    teamId,
  };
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
    operations: operationsBetween(
      stored.plan,
      planAfterWeekendEdit(stored.plan, withCountryKept(stored.plan.weekend, edit)),
    ),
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
