import { sameValue } from '@crew-travel/contract/common/sameValue';
import type { OfficePlan } from '@crew-travel/contract/flights/officePlan';
import { operationDescriber } from '@crew-travel/contract/plan/operationWords';
import type { ChangeSet, HistoryEntry, Operation } from '@crew-travel/contract/plan/planChanges';
import { applyOperations, operationsBetween } from '@crew-travel/contract/plan/planOperations';
import {
  canKeepMine,
  draftWithout,
  editsRestingOn,
  recordKeyOf,
  settled,
} from '@crew-travel/contract/plan/settleConflicts';
import { sendOnce } from '@/lib/api/sendOnce';
import type { ApiClient } from '../api/client';
import { ApiError } from '../api/errors';
import { travelPaths } from '@/lib/api/travelPaths';
import { askToConfirm } from '../feedback/confirm';
import { conflictQuestion, conflictsIn, type SignedConflict } from './conflictQuestion';
import { applyLinked } from './linkedPlan';
import { officeViewOf, type OfficeView } from './officeView';

export interface PlanEdit {
  /** What was done, for the history. It must name no people. */
  summary: string;
  operations: Operation[];
  postToChat?: boolean;
  /** Goes live at once, even while drafting. */
  live?: boolean;
  /** Goes into the draft, even when not drafting. */
  proposal?: boolean;
}

export type EditOutcome =
  | { went: 'live'; step: ChangeSet; entry: HistoryEntry }
  | { went: 'draft'; step: ChangeSet }
  | { went: 'already' | 'nowhere' };

const MAX_SUMMARY = 300;

/** The operations rewritten to go over or around the other coordinator's change; null if nothing is left. */
async function settling(
  conflicts: SignedConflict[],
  operations: Operation[],
  office: OfficeView,
): Promise<Operation[] | null> {
  const lost = conflicts.find((conflict) => !canKeepMine(conflict));
  if (lost)
    throw new ApiError(
      409,
      'recordGone',
      `Not saved: ${lost.changedBy ?? 'Someone else'} removed “${lost.label}”.`,
    );
  const keep = (await askToConfirm(conflictQuestion(conflicts, office.nameOf))) ? 'mine' : 'theirs';
  const conflictOf = new Map(conflicts.map((conflict) => [recordKeyOf(conflict.operation), conflict]));
  const rest = operations.flatMap((operation) => {
    const conflict = conflictOf.get(recordKeyOf(operation));
    return conflict ? settled({ ...conflict, operation }, keep) : [operation];
  });
  return rest.length > 0 ? rest : null;
}

/** New records get their ids here, so one that exists came from an earlier try whose answer was lost. */
async function amending(api: ApiClient, office: OfficeView, edit: PlanEdit): Promise<Operation[]> {
  const read = await api.get<OfficePlan>(travelPaths.plan.whole(office.live.weekend.id));
  const plan = edit.live ? read.plan : officeViewOf(read, office.people, false).plan;
  const additions = edit.operations.filter(({ before }) => !before);
  const amended = operationsBetween(plan, applyOperations(plan, additions, { overwrite: true }).plan);
  if (amended.length === additions.length && amended.every(({ before }) => !before))
    throw new ApiError(409, 'recordExists', 'Not saved: this is already in the plan.');
  return [...amended, ...edit.operations.filter(({ before }) => before)];
}

function post(
  api: ApiClient,
  office: OfficeView,
  { live, proposal, postToChat, ...edit }: PlanEdit,
): Promise<EditOutcome> {
  const weekendId = office.live.weekend.id;
  const change = { ...edit, summary: edit.summary.slice(0, MAX_SUMMARY) };
  const intoDraft = proposal || (office.drafting && !live);
  return sendOnce([weekendId, intoDraft, change], async (id): Promise<EditOutcome> => {
    const step = { ...change, id };
    if (!intoDraft)
      return {
        went: 'live',
        step,
        entry: await api.post(travelPaths.plan.changes(weekendId), { ...step, postToChat }),
      };
    await api.post(travelPaths.plan.draft(weekendId), step);
    return { went: 'draft', step };
  });
}

/** Saves an edit, live or into the draft. If someone else got there first, it shows their change and asks. */
export async function sendEdit(api: ApiClient, office: OfficeView, edit: PlanEdit): Promise<EditOutcome> {
  try {
    return await post(api, office, edit);
  } catch (error) {
    const conflicts = conflictsIn(error);
    if (conflicts.length === 0) throw error;
    const operations = conflicts.some(({ reason }) => reason === 'exists')
      ? await amending(api, office, edit)
      : await settling(conflicts, edit.operations, office);
    if (operations?.length === 0) return { went: 'already' };
    return operations ? sendEdit(api, office, { ...edit, operations }) : { went: 'nowhere' };
  }
}

/** Rewrites the draft as the server holds it now, so that an edit from another window is not lost. */
export async function rewriteDraft(
  api: ApiClient,
  weekendId: string,
  rewrite: (read: OfficePlan) => ChangeSet[],
): Promise<void> {
  const read = await api.get<OfficePlan>(travelPaths.plan.whole(weekendId));
  await api.put(travelPaths.plan.draft(weekendId), { steps: rewrite(read) });
}

/** Asks first if later edits cannot stand without the step. */
export async function dropDraftStep(
  api: ApiClient,
  { plan, nameOf }: OfficeView,
  stepId: string,
): Promise<void> {
  const weekendId = plan.weekend.id;
  const { draft } = await api.get<OfficePlan>(travelPaths.plan.whole(weekendId));
  const resting = editsRestingOn(draft, stepId);
  const lost = resting.filter(({ after }) => after).map(operationDescriber(plan, nameOf));
  const question = {
    title: 'Take out your later edits to it too?',
    message: lost.map(({ label, lines }) => [label, ...lines].join('\n')).join('\n\n'),
    confirmLabel: 'Take out',
    destructive: true,
  };
  if (lost.length > 0 && !(await askToConfirm(question))) return;
  const stays = (operation: Operation): boolean => !resting.some((listed) => sameValue(listed, operation));
  await rewriteDraft(api, weekendId, (now) =>
    draftWithout(now.draft, stepId)
      .map((step) => ({ ...step, operations: step.operations.filter(stays) }))
      .filter(({ operations }) => operations.length > 0),
  );
}

export async function undoChange(api: ApiClient, weekendId: string, changeId: string): Promise<HistoryEntry> {
  try {
    return await sendOnce([weekendId, 'undo', changeId], (id) =>
      api.post(travelPaths.plan.undo(weekendId, changeId), { id }),
    );
  } catch (error) {
    const [conflict] = conflictsIn(error);
    if (!conflict) throw error;
    const who = conflict.changedBy ?? 'someone';
    throw new ApiError(
      409,
      'undoBlocked',
      `Not undone: ${who} has changed “${conflict.label}” since. Undo that first, or edit it.`,
    );
  }
}

/** The plan as the server holds it after an edit. The edit may be in `read` already. */
export function planAfterEdit(read: OfficePlan, outcome: EditOutcome): OfficePlan {
  if (outcome.went === 'live') {
    return { ...read, plan: applyLinked(read, outcome.step.operations, { overwrite: true }).plan };
  }
  if (outcome.went !== 'draft' || read.draft.some(({ id }) => id === outcome.step.id)) return read;
  const { step } = outcome;
  const { edited, plan } = applyLinked(officeViewOf(read, [], true), step.operations);
  const operations = [...step.operations, ...operationsBetween(edited, plan)];
  return { ...read, draft: [...read.draft, { ...step, operations }] };
}
