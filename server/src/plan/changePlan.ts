import { randomUUID } from 'node:crypto';
import type { Plan } from '@crew-travel/contract/plan/plan';
import type { HistoryEntry, Operation } from '@crew-travel/contract/plan/planChanges';
import { eachOperationBetween } from '@crew-travel/contract/plan/planOperations';
import { teamWeekend } from '../access/scope';
import type { Viewer } from '../access/viewer';
import type { Trx } from '../platform/database';
import type { Services } from '../platform/services';
import { lockTeam } from '../platform/teamLock';
import { listYielding } from '../platform/yieldToRequests';
import { hintOffice, hintPeople } from '../realtime/hints';
import { applyChecked } from './checkedApply';
import { findChangeSet, listHistory } from './history';
import { loadPlan, storePlan, type StoredPlan } from './planStore';
import { recordRevisions } from './revisions';

export interface PlanChange {
  author: Pick<Viewer, 'accountId' | 'teamId'>;
  weekendId: string;
  /** The sender's id for it. Sent again, it is answered as before and not applied twice. */
  id?: string | undefined;
  postToChat?: boolean | undefined;
  /** For operations made some time ago: leave out whoever has left the team since. */
  skipLeavers?: boolean;
}

export interface Proposal {
  summary: string;
  operations: Operation[];
  /** Bookkeeping that changes nothing for anyone, and would only bury the history. */
  unlisted?: boolean;
  /** Documents stand or fall with it, so it is kept for undo even with no operations. */
  carriesDocuments?: boolean | undefined;
}

/**
 * The one way to change a plan. `propose` is given the plan as it stands under the team's lock. The records,
 * each person's revision, the history and whatever listens for `planChanged` are written in the same transaction.
 */
export async function changePlan(
  services: Services,
  trx: Trx,
  { author, weekendId, id = randomUUID(), postToChat = false, skipLeavers = false }: PlanChange,
  propose: (stored: StoredPlan) => Proposal | Promise<Proposal>,
): Promise<{ entry: HistoryEntry; plan: Plan }> {
  await lockTeam(trx, author.teamId);
  const stored = await loadPlan(trx, await teamWeekend(trx, author, weekendId));
  const before = stored.plan;
  const replayed = await findChangeSet(trx, weekendId, id);
  if (replayed) return { entry: replayed, plan: before };

  const proposal = await propose(stored);
  const { plan: after } = await applyChecked(trx, stored, proposal.operations, skipLeavers);
  const operations = await listYielding(eachOperationBetween(before, after));
  const { accountId: authorId } = author;
  const createdAt = services.clock.instant();
  const facts = { id, summary: proposal.summary, authorId, createdAt, operationCount: operations.length };
  hintOffice(services, trx, author.teamId, { topic: 'office', weekendId });
  const unlistedEntry = { ...facts, number: 0, affectedCount: 0, undone: false };
  if (operations.length === 0 && !proposal.carriesDocuments) return { entry: unlistedEntry, plan: before };

  await storePlan(trx, after, operations, { updatedAt: createdAt, updatedBy: authorId });
  if (proposal.unlisted) return { entry: unlistedEntry, plan: after };
  const { touched, revisions } = await recordRevisions(trx, before, after, operations, {
    changeSetId: id,
    createdAt,
  });
  const [latest] = await listHistory(trx, weekendId, { limit: 1 });
  const entry = { ...facts, number: (latest?.number ?? 0) + 1, affectedCount: revisions.size, undone: false };
  await trx
    .insertInto('changeSets')
    .values({ ...entry, weekendId, undone: 0, operations: JSON.stringify(operations) })
    .execute();
  await services.events.announce(trx, 'planChanged', {
    changeSetId: id,
    authorId,
    postToChat,
    before,
    after,
    revisions,
  });
  await hintPeople(services, trx, touched, { topic: 'trip', weekendId });
  return { entry, plan: after };
}
