import { FieldError } from '../common/fieldError';
import { latestDateOnEarth } from '../time/time';

export const EXPENSE_STATUSES = ['submitted', 'approved', 'paid', 'rejected'] as const;
export type ExpenseStatus = (typeof EXPENSE_STATUSES)[number];

/** Where the office may take a claim from each status. */
export const NEXT_STATUSES: Record<ExpenseStatus, readonly ExpenseStatus[]> = {
  submitted: ['approved', 'rejected'],
  approved: ['paid'],
  paid: [],
  rejected: [],
};

export const ALREADY_REVIEWED = 'alreadyReviewed';

export function checkSpentOn(spentOn: string, nowMs: number): void {
  if (spentOn > latestDateOnEarth(nowMs))
    throw new FieldError('spentOn', 'The date cannot be in the future.');
}
