import { randomUUID } from 'node:crypto';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import { hundredthsOf } from '@crew-travel/contract/paperwork/amounts';
import { readMoney } from '@crew-travel/contract/paperwork/currencies';
import { ALREADY_REVIEWED, checkSpentOn, NEXT_STATUSES } from '@crew-travel/contract/paperwork/expenseRules';
import type {
  Expense,
  ExpenseEdit,
  ExpenseReview,
  NewExpense,
} from '@crew-travel/contract/paperwork/expenses';
import { requireActiveTeammates, requireMembership, requireSameTeam, teamWeekend } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { attachFile, detachFiles } from '../files/attachments';
import { notify } from '../notifications/notify';
import type { Trx } from '../platform/database';
import { forbidden, Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import type { Tables } from '../platform/tables';
import { hintOwnerAndOffice } from '../submissions/ownRows';
import { claimReviewPush, paymentPush } from '../submissions/pushes';
import { requireExpense, type TeamExpense } from './expenseRows';

const HINT = { topic: 'expenses' } as const;

/** Whoever was ever in the party may claim: the money may have been spent before they were taken off. */
async function requireTravelled(trx: Trx, viewer: Viewer, weekendId: string): Promise<void> {
  await teamWeekend(trx, viewer, weekendId);
  await requireMembership(trx, viewer, weekendId, 'former');
}

async function requireOwnUnreviewed(trx: Trx, viewer: Viewer, id: string): Promise<TeamExpense> {
  const expense = await requireExpense(trx, id);
  if (expense.userId !== viewer.personId) throw forbidden('Only its owner can change a claim.');
  if (expense.status !== 'submitted') throw new Refusal(409, ALREADY_REVIEWED, 'Already reviewed');
  return expense;
}

async function requireOwnRejected(trx: Trx, viewer: Viewer, id: string): Promise<void> {
  const { userId, status } = await requireExpense(trx, id);
  if (userId !== viewer.personId) throw forbidden('Only its owner can correct a claim.');
  if (status !== 'rejected') throw new FieldError('correctsId', 'Only a rejected claim can be corrected.');
}

function attachReceipt(trx: Trx, viewer: Viewer, recordId: string, fileUrl: string): Promise<string> {
  return attachFile(trx, viewer, { recordId, userId: viewer.personId, fileUrl, field: 'receiptUrl' });
}

async function storeChange(
  services: Services,
  trx: Trx,
  expense: TeamExpense,
  change: Partial<Tables['expenses']>,
): Promise<Expense> {
  await trx
    .updateTable('expenses')
    .set({ ...change, version: expense.version + 1, updatedAt: services.clock.instant() })
    .where('id', '=', expense.id)
    .execute();
  await hintOwnerAndOffice(services, trx, expense, HINT);
  return requireExpense(trx, expense.id);
}

export async function addExpense(
  services: Services,
  trx: Trx,
  viewer: Viewer,
  { amount, note = '', ...fields }: NewExpense,
): Promise<Expense> {
  const { teamId, personId: userId } = viewer;
  const hundredths = hundredthsOf(readMoney({ amount, currency: fields.currency }).amount);
  checkSpentOn(fields.spentOn, services.clock.nowMs());
  await requireActiveTeammates(trx, teamId, [userId], 'userId');
  await requireTravelled(trx, viewer, fields.weekendId);
  if (fields.correctsId) await requireOwnRejected(trx, viewer, fields.correctsId);
  const id = randomUUID();
  const now = services.clock.instant();
  await trx
    .insertInto('expenses')
    .values({
      ...fields,
      id,
      teamId,
      userId,
      note,
      hundredths,
      receiptMime: await attachReceipt(trx, viewer, id, fields.receiptUrl),
      status: 'submitted',
      version: 1,
      createdAt: now,
      updatedAt: now,
    })
    .execute();
  await hintOwnerAndOffice(services, trx, { teamId, userId }, HINT);
  return requireExpense(trx, id);
}

export async function editExpense(
  services: Services,
  trx: Trx,
  viewer: Viewer,
  id: string,
  { amount, receiptUrl, ...fields }: Omit<ExpenseEdit, 'clientId'>,
): Promise<Expense> {
  const expense = await requireOwnUnreviewed(trx, viewer, id);
  if (fields.spentOn) checkSpentOn(fields.spentOn, services.clock.nowMs());
  if (fields.weekendId) await requireTravelled(trx, viewer, fields.weekendId);
  if (fields.correctsId) await requireOwnRejected(trx, viewer, fields.correctsId);
  const typed = { amount: amount ?? expense.amount, currency: fields.currency ?? expense.currency };
  const money = (amount ?? fields.currency) ? readMoney(typed, expense) : expense;
  const change = { ...fields, hundredths: hundredthsOf(money.amount) };
  if (!receiptUrl || receiptUrl === expense.receiptUrl) return storeChange(services, trx, expense, change);

  await detachFiles(services, trx, [id]);
  const receiptMime = await attachReceipt(trx, viewer, id, receiptUrl);
  return storeChange(services, trx, expense, { ...change, receiptUrl, receiptMime });
}

export async function deleteExpense(services: Services, trx: Trx, viewer: Viewer, id: string): Promise<void> {
  const expense = await requireOwnUnreviewed(trx, viewer, id);
  await trx.deleteFrom('expenses').where('id', '=', id).execute();
  await detachFiles(services, trx, [id]);
  await hintOwnerAndOffice(services, trx, expense, HINT);
}

export async function reviewExpense(
  services: Services,
  trx: Trx,
  viewer: Viewer,
  id: string,
  { status, rejectReason = null, version }: ExpenseReview,
): Promise<Expense> {
  const expense = await requireExpense(trx, id);
  requireSameTeam(viewer, expense.teamId);
  if (!NEXT_STATUSES[expense.status].includes(status)) {
    throw expense.status === 'submitted'
      ? new Refusal(409, 'notApproved', 'Approve or reject this claim first.')
      : new Refusal(409, ALREADY_REVIEWED, `Already reviewed: this claim is ${expense.status}.`);
  }
  if (version !== undefined && version !== expense.version)
    throw new Refusal(409, 'claimChanged', 'This claim has changed since you opened it. Check it again.');
  await notify(services, trx, claimReviewPush, { people: [expense.userId] }, id);
  return storeChange(services, trx, expense, {
    status,
    reviewerId: status === 'paid' ? expense.reviewerId : viewer.accountId,
    rejectReason: status === 'rejected' ? rejectReason : null,
  });
}

/** An approved claim can no longer be edited, so its id settles the amount. */
export async function payExpenses(
  services: Services,
  trx: Trx,
  viewer: Viewer,
  ids: string[],
): Promise<void> {
  const owners = new Set<string>();
  for (const id of new Set(ids)) {
    const expense = await requireExpense(trx, id);
    requireSameTeam(viewer, expense.teamId);
    if (owners.add(expense.userId).size > 1)
      throw new FieldError('expenseIds', 'A payment covers the claims of one person.');
    if (expense.status !== 'approved')
      throw new Refusal(
        409,
        'notApproved',
        `Nothing was marked: one of these claims is ${expense.status}, not approved.`,
      );
    await storeChange(services, trx, expense, { status: 'paid' });
  }
  await notify(services, trx, paymentPush, { people: [...owners] }, ids);
}

export async function refuseWhileClaimed(trx: Trx, weekendId: string): Promise<void> {
  const claim = await trx
    .selectFrom('expenses')
    .select('id')
    .where('weekendId', '=', weekendId)
    .limit(1)
    .execute();
  if (claim.length > 0)
    throw new Refusal(409, 'weekendHasClaims', 'This weekend has expense claims, so it cannot be deleted.');
}
