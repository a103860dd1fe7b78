import { randomUUID } from 'node:crypto';
import type { ChangeSet } from '@crew-travel/contract/plan/planChanges';
import { planCopier } from '@crew-travel/contract/plan/planCopy';
import { planWithoutPeople } from '@crew-travel/contract/plan/planEdits';
import { eachOperationBetween } from '@crew-travel/contract/plan/planOperations';
import { addDays, daysBetween } from '@crew-travel/contract/time/time';
import type { Weekend, WeekendCopy } from '@crew-travel/contract/plan/weekends';
import { teamWeekend } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { departedFrom } from '../people/peopleList';
import { addDraftStep, withDraft } from '../plan/drafts';
import { emptyPlan, loadPlan } from '../plan/planStore';
import { inOneReading } from '../platform/database';
import type { Services } from '../platform/services';
import { listYielding, mapYielding } from '../platform/yieldToRequests';
import { writeOnce } from '../submissions/writeOnce';
import { createWeekend, weekendFrom } from './weekendStore';

async function workOutCopy(
  { db }: Services,
  author: Viewer,
  sourceId: string,
  copy: Omit<WeekendCopy, 'clientId'>,
): Promise<{ weekend: Weekend; step: ChangeSet }> {
  const { source, drafted } = await inOneReading(db, async (trx) => {
    const { plan } = await loadPlan(trx, await teamWeekend(trx, author, sourceId));
    return { source: plan.weekend, drafted: await withDraft(trx, author, plan) };
  });
  const endDate = addDays(copy.startDate, daysBetween(source.startDate, source.endDate));
  const weekend = weekendFrom({ ...source, ...copy, endDate, country: '' }, author.teamId, randomUUID());
  const staying = planWithoutPeople(drafted, await departedFrom(db, author.teamId));
  const { copiedItem, withTheRest } = planCopier(staying, weekend);
  const plan = withTheRest(await mapYielding(staying.items, copiedItem));
  const operations = await listYielding(eachOperationBetween(emptyPlan(weekend), plan));
  return { weekend, step: { id: randomUUID(), summary: `Copied from ${source.name}`, operations } };
}

/** The new weekend has no party until its draft is published, so no crew member sees it. */
export async function copyWeekend(
  services: Services,
  author: Viewer,
  sourceId: string,
  { clientId, ...copy }: WeekendCopy,
): Promise<Weekend> {
  // With no lock held. A failure counts only if this is no repeat, which gets its first answer.
  const workedOut = workOutCopy(services, author, sourceId, copy);
  await Promise.allSettled([workedOut]);
  const write = { ...author, userId: author.accountId, action: `copy weekend ${sourceId}`, clientId };
  return writeOnce(services, write, async (trx) => {
    const { weekend, step } = await workedOut;
    await createWeekend(services, trx, author.teamId, weekend, weekend.id);
    await addDraftStep(services, trx, author, weekend.id, step);
    return weekend;
  });
}
