import { randomUUID } from 'node:crypto';
import { planAfterWeekendEdit } from '@crew-travel/contract/plan/planEdits';
import { eachOperationBetween, operationsBetween } from '@crew-travel/contract/plan/planOperations';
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
import { listYielding } from '../platform/yieldToRequests';
import { hintOffice } from '../realtime/hints';
import { clearDeletedWeekend } from './remains';
import { likelyCountry, withCountryKept } from './weekendCountry';

async function emptiedWeekendIds(db: Db, userId: string): Promise<Set<string>> {
  const rows = await db
    .selectFrom('planRecords as member')
    .select('member.weekendId')
    .where(
      'member.weekendId',
      'in',
      db
        .selectFrom('travellers')
        .select('weekendId')
        .where('userId', '=', userId)
        .where('inParty', '=', 1)
        .where('revision', '>', 0),
    )
    .where('member.kind', '=', 'member')
    .where('member.id', '=', userId)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('planRecords as own')
            .select('own.id')
            .whereRef('own.weekendId', '=', 'member.weekendId')
            .where('own.fields', 'like', `%"${userId}"%`),
        ),
      ),
    )
    .execute();
  return new Set(rows.map(({ weekendId }) => weekendId));
}

export async function listWeekends(db: Db, viewer: Viewer): Promise<ListedWeekend[]> {
  const emptied = await emptiedWeekendIds(db, viewer.personId);
  return (await membershipsOf(db, viewer)).flatMap((membership) => {
    const { weekend, inParty, revision, acknowledgedRevision } = membership;
    const access = weekendAccess(viewer, membership);
    const withdrawn = access === 'withdrawn';
    if (access !== 'open' && !withdrawn) return [];
    const listed = { ...weekend, inParty, withdrawn, revision: revision ?? 0, acknowledgedRevision };
    return emptied.has(weekend.id) ? { ...listed, emptied: true as const } : listed;
  });
}

type WeekendFields = Omit<NewWeekend, 'clientId'>;

export function weekendFrom(fields: WeekendFields, teamId: string, id: string): Weekend {
  checkWeekendDates(fields);
  return { ...WEEKEND_DEFAULTS, ...fields, country: fields.country || likelyCountry(fields), id, teamId };
}

export async function createWeekend(
  services: Services,
  trx: Trx,
  teamId: string,
  fields: WeekendFields,
  id: string = randomUUID(),
): Promise<Weekend> {
  const weekend = weekendFrom(fields, teamId, id);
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
    const operations = await listYielding(eachOperationBetween(plan, emptyPlan(plan.weekend)));
    return { summary: 'Deleted the weekend', operations };
  });
  await stampPlans(trx, author.teamId, weekendId);
  await clearDeletedWeekend(services, trx, weekendId);
  await trx
    .updateTable('weekends')
    .set({ deletedAt: services.clock.instant() })
    .where('id', '=', weekendId)
    .execute();
}
