import { FieldError } from '@crew-travel/contract/common/fieldError';
import { changesFirstDay, draftMovingAll } from '@crew-travel/contract/plan/draftedMoves';
import { withLinksKept } from '@crew-travel/contract/plan/links';
import type { Plan } from '@crew-travel/contract/plan/plan';
import {
  MAX_DRAFT_STEPS,
  type ChangeSet,
  type HistoryEntry,
  type Operation,
  type Publication,
} from '@crew-travel/contract/plan/planChanges';
import { applyOperations } from '@crew-travel/contract/plan/planOperations';
import { shiftBetween, shiftedDraft } from '@crew-travel/contract/plan/planShift';
import { draftAfterSettling } from '@crew-travel/contract/plan/settleConflicts';
import { teamWeekend } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { departedFrom } from '../people/peopleList';
import type { Db, Trx } from '../platform/database';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { lockTeam } from '../platform/teamLock';
import { hintOffice } from '../realtime/hints';
import { changePlan } from './changePlan';
import { applyChecked } from './checkedApply';
import { loadPlan } from './planStore';

// A draft is one coordinator's change sets for one weekend, saved and not yet applied.

type Author = Pick<Viewer, 'accountId' | 'teamId'>;

function stepsOf(db: Db, author: Author, weekendId: string) {
  return db
    .selectFrom('draftSteps')
    .where('weekendId', '=', weekendId)
    .where('authorId', '=', author.accountId);
}

export async function hasDraft(db: Db, author: Author, weekendId: string): Promise<boolean> {
  return (await stepsOf(db, author, weekendId).select('id').limit(1).execute()).length > 0;
}

export async function draftOf(db: Db, author: Author, weekendId: string): Promise<ChangeSet[]> {
  const steps = await stepsOf(db, author, weekendId)
    .select(['id', 'summary', 'operations'])
    .orderBy('position')
    .execute();
  return steps.map((step) => ({ ...step, operations: JSON.parse(step.operations) as Operation[] }));
}

/** The plan as it would be with the author's draft published, less any part that now conflicts. */
export async function withDraft(db: Db, author: Author, plan: Plan): Promise<Plan> {
  const operations = (await draftOf(db, author, plan.weekend.id)).flatMap((step) => step.operations);
  const departed = await departedFrom(db, author.teamId);
  return withLinksKept(plan.items, applyOperations(plan, operations, { departed }).plan);
}

async function insertStep(
  trx: Trx,
  author: Author,
  weekendId: string,
  step: ChangeSet,
  position: number,
): Promise<void> {
  await trx
    .insertInto('draftSteps')
    .values({
      ...step,
      weekendId,
      authorId: author.accountId,
      position,
      operations: JSON.stringify(step.operations),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function lockWeekend(services: Services, trx: Trx, author: Author, weekendId: string) {
  await lockTeam(trx, author.teamId);
  hintOffice(services, trx, author.teamId, { topic: 'office', weekendId });
  return teamWeekend(trx, author, weekendId);
}

async function clearDraft(trx: Trx, author: Author, weekendId: string): Promise<void> {
  await trx
    .deleteFrom('draftSteps')
    .where('weekendId', '=', weekendId)
    .where('authorId', '=', author.accountId)
    .execute();
}

async function storeDraft(trx: Trx, author: Author, weekendId: string, steps: ChangeSet[]): Promise<void> {
  await clearDraft(trx, author, weekendId);
  for (const [position, step] of steps.entries()) await insertStep(trx, author, weekendId, step, position);
}

/** Checks a step against the plan as the draft leaves it, and saves it once however often it is sent. */
export async function addDraftStep(
  services: Services,
  trx: Trx,
  author: Author,
  weekendId: string,
  step: ChangeSet,
): Promise<void> {
  const stored = await loadPlan(trx, await lockWeekend(services, trx, author, weekendId));
  const steps = await draftOf(trx, author, weekendId);
  if (step.operations.length === 0 || steps.some(({ id }) => id === step.id)) return;
  if (steps.length >= MAX_DRAFT_STEPS) {
    throw new FieldError('operations', `A draft holds at most ${MAX_DRAFT_STEPS} edits. Publish it first.`);
  }
  const { linked } = await applyChecked(
    trx,
    { ...stored, plan: await withDraft(trx, author, stored.plan) },
    step.operations,
    false,
  );
  await insertStep(
    trx,
    author,
    weekendId,
    { ...step, operations: [...step.operations, ...linked] },
    steps.length,
  );
}

/** The steps may still conflict with the live plan, which publishing reports; the rest must be sound. */
export async function replaceDraft(
  services: Services,
  trx: Trx,
  author: Author,
  weekendId: string,
  steps: ChangeSet[],
): Promise<void> {
  const stored = await loadPlan(trx, await lockWeekend(services, trx, author, weekendId));
  const operations = steps.flatMap((step) => step.operations);
  const { conflicts } = applyOperations(stored.plan, operations, {
    departed: await departedFrom(trx, author.teamId),
  });
  const rest = draftAfterSettling(steps, conflicts, 'theirs').flatMap((step) => step.operations);
  await applyChecked(trx, stored, rest, true);
  await storeDraft(trx, author, weekendId, steps);
  await services.events.announce(trx, 'draftReplaced', { weekendId });
}

/** Drafts follow the live plan to another zone or other days, and a drafted move takes in its other changes. */
export async function shiftDrafts(trx: Trx, { before, after }: { before: Plan; after: Plan }): Promise<void> {
  const { id: weekendId, timezone, startDate } = before.weekend;
  const stays = timezone === after.weekend.timezone && startDate === after.weekend.startDate;
  const shift = stays ? undefined : shiftBetween(before, after);
  const authors = await trx
    .selectFrom('draftSteps')
    .select('authorId')
    .distinct()
    .where('weekendId', '=', weekendId)
    .execute();
  for (const { authorId } of authors) {
    const author = { accountId: authorId, teamId: before.weekend.teamId };
    const draft = await draftOf(trx, author, weekendId);
    if (shift) await storeDraft(trx, author, weekendId, shiftedDraft(draft, shift));
    else if (draft.some(changesFirstDay))
      await storeDraft(trx, author, weekendId, draftMovingAll(draft, before, after));
  }
}

function summaryOf(steps: ChangeSet[]): string {
  const named = steps.slice(0, 3).map(({ summary }) => [...summary].slice(0, 90).join(''));
  return named.join('; ') + (steps.length > named.length ? `; and ${steps.length - named.length} more` : '');
}

export async function publishDraft(
  services: Services,
  trx: Trx,
  author: Author,
  weekendId: string,
  publication: Publication,
): Promise<HistoryEntry> {
  const { entry } = await changePlan(
    services,
    trx,
    { author, weekendId, ...publication, skipLeavers: true },
    async () => {
      const steps = await draftOf(trx, author, weekendId);
      if (steps.length === 0) throw new Refusal(409, 'noDraft', 'There is no draft to publish.');
      await clearDraft(trx, author, weekendId);
      return { summary: summaryOf(steps), operations: steps.flatMap((step) => step.operations) };
    },
  );
  return entry;
}
