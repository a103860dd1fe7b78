import { randomUUID } from 'node:crypto';
import { copiedPlan } from '@crew-travel/contract/plan/planCopy';
import { planWithoutPeople } from '@crew-travel/contract/plan/planEdits';
import { eachOperationBetween } from '@crew-travel/contract/plan/planOperations';
import { addDays, daysBetween } from '@crew-travel/contract/time/time';
import type { Weekend, WeekendCopy } from '@crew-travel/contract/plan/weekends';
import { teamWeekend } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { departedFrom } from '../people/peopleList';
import { addDraftStep, withDraft } from '../plan/drafts';
import { emptyPlan, loadPlan } from '../plan/planStore';
import type { Trx } from '../platform/database';
import type { Services } from '../platform/services';
import { listYielding } from '../platform/yieldToRequests';
import { createWeekend } from './weekendStore';

/** Call it under the team's lock. The new weekend has no party until its draft is published, so no crew member sees it. */
export async function copyWeekend(
  services: Services,
  trx: Trx,
  author: Viewer,
  sourceId: string,
  copy: Omit<WeekendCopy, 'clientId'>,
): Promise<Weekend> {
  const source = await teamWeekend(trx, author, sourceId);
  const endDate = addDays(copy.startDate, daysBetween(source.startDate, source.endDate));
  const weekend = await createWeekend(services, trx, author.teamId, {
    ...source,
    ...copy,
    endDate,
    country: '',
  });
  const staying = planWithoutPeople(
    await withDraft(trx, author, (await loadPlan(trx, source)).plan),
    await departedFrom(trx, author.teamId),
  );
  await addDraftStep(services, trx, author, weekend.id, {
    id: randomUUID(),
    summary: `Copied from ${source.name}`,
    operations: await listYielding(eachOperationBetween(emptyPlan(weekend), copiedPlan(staying, weekend))),
  });
  return weekend;
}
