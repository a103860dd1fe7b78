import type { ChangeSet, HistoryEntry, OfficePlan, Operation } from '@crew-travel/contract/planChanges';
import { sameValue } from '@crew-travel/contract/sameValue';
import { randomUUID } from 'expo-crypto';
import type { ApiClient } from '../api/client';
import { ApiError } from '../api/errors';
import { boardPaths } from '../api/paths/board';
import { askToConfirm } from '../feedback/confirm';
import { conflictQuestion, conflictsIn, type SignedConflict } from './conflictQuestion';
import type { OfficeView } from './officeView';
import { canKeepMine, settled } from './settleConflicts';

export interface PlanEdit {
  /** What was done, for the history. It must name no people. */
  summary: string;
  operations: Operation[];
  postToChat?: boolean;
  /** Goes live at once, even while drafting. */
  live?: boolean;
}

export type EditOutcome =
  { went: 'live'; entry: HistoryEntry } | { went: 'draft'; stepId: string } | { went: 'nowhere' };

const MAX_SUMMARY = 300;

let unanswered: { request: unknown; id: string } | undefined;

/** Sends with a fresh id, but with the last one if that same request was never answered: it then applies once. */
export async function sendOnce<Answer>(
  request: unknown,
  send: (id: string) => Promise<Answer>,
): Promise<Answer> {
  if (!unanswered || !sameValue(unanswered.request, request)) unanswered = { request, id: randomUUID() };
  const answer = await send(unanswered.id);
  unanswered = undefined;
  return answer;
}

/** The operations rewritten to go over the other coordinator's change, or null if theirs is to stand. */
async function overruling(
  conflicts: SignedConflict[],
  operations: Operation[],
  office: OfficeView,
): Promise<Operation[] | null> {
  const lost = conflicts.find((conflict) => !canKeepMine(conflict));
  if (lost) {
    const what =
      lost.reason === 'removed'
        ? `${lost.changedBy ?? 'Someone else'} removed “${lost.label}”`
        : `“${lost.label}” is already in the plan`;
    throw new ApiError(409, 'recordGone', `Not saved: ${what}.`);
  }
  if (!(await askToConfirm(conflictQuestion(conflicts, office.nameOf)))) return null;
  const keyOf = ({ kind, id }: Operation): string => `${kind} ${id}`;
  const conflictOf = new Map(conflicts.map((conflict) => [keyOf(conflict.operation), conflict]));
  return operations.flatMap((operation) => {
    const conflict = conflictOf.get(keyOf(operation));
    return conflict ? settled({ ...conflict, operation }, 'mine') : [operation];
  });
}

function post(
  api: ApiClient,
  office: OfficeView,
  { live, postToChat, ...edit }: PlanEdit,
): Promise<EditOutcome> {
  const weekendId = office.live.weekend.id;
  const step = { ...edit, summary: edit.summary.slice(0, MAX_SUMMARY) };
  const intoDraft = office.drafting && !live;
  return sendOnce([weekendId, intoDraft, step], async (id): Promise<EditOutcome> => {
    if (!intoDraft) {
      return {
        went: 'live',
        entry: await api.post(boardPaths.changes(weekendId), { ...step, id, postToChat }),
      };
    }
    await api.post(boardPaths.draft(weekendId), { ...step, id });
    return { went: 'draft', stepId: id };
  });
}

/** Saves an edit, live or into the draft. If someone else got there first, it shows their change and asks. */
export async function sendEdit(api: ApiClient, office: OfficeView, edit: PlanEdit): Promise<EditOutcome> {
  try {
    return await post(api, office, edit);
  } catch (error) {
    const conflicts = conflictsIn(error);
    if (conflicts.length === 0) throw error;
    const operations = await overruling(conflicts, edit.operations, office);
    return operations ? sendEdit(api, office, { ...edit, operations }) : { went: 'nowhere' };
  }
}

/** Rewrites the draft as the server holds it now, so that an edit from another window is not lost. */
export async function rewriteDraft(
  api: ApiClient,
  weekendId: string,
  rewrite: (read: OfficePlan) => ChangeSet[],
): Promise<void> {
  const read = await api.get<OfficePlan>(boardPaths.plan(weekendId));
  await api.put(boardPaths.draft(weekendId), { steps: rewrite(read) });
}

export function dropDraftStep(api: ApiClient, weekendId: string, stepId: string): Promise<void> {
  return rewriteDraft(api, weekendId, ({ draft }) => draft.filter(({ id }) => id !== stepId));
}

export async function undoChange(api: ApiClient, weekendId: string, changeId: string): Promise<HistoryEntry> {
  try {
    return await sendOnce([weekendId, 'undo', changeId], (id) =>
      api.post(boardPaths.undo(weekendId, changeId), { id }),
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
