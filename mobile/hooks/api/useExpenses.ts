import type { ExpenseStatus } from '@crew-travel/contract/paperwork/expenseRules';
import type {
  ClaimWeekend,
  Expense,
  ExpenseFields,
  ExpenseReview,
} from '@crew-travel/contract/paperwork/expenses';
import { travelKeys } from '@/lib/query/travelKeys';
import { useOfficeAction, useQueue, type Outcome } from './useWrite';
import { useScope } from '@/hooks/session/useScope';
import type { UploadFile } from '@/lib/api/multipart';
import { travelPaths } from '@/lib/api/travelPaths';
import { sendOnce } from '@/lib/api/sendOnce';
import { changeClaim, claimLines, type ClaimLine } from '@/lib/paperwork/claimLines';
import { claimKind } from '@/lib/paperwork/queueKinds';
import { runtime } from '@/lib/runtime';
import { useOfficeRead, useStoredRead, type Read } from './useRead';
import { useWeekends } from './useWeekends';

export interface Claims {
  read: Read<Expense[]>;
  lines: ClaimLine[];
  save(fields: ExpenseFields, photo: UploadFile | undefined, line?: ClaimLine): Promise<unknown>;
  remove(line: ClaimLine): Promise<void>;
}

export function useClaims(): Claims {
  const scope = useScope();
  const read = useStoredRead(travelKeys.ownExpenses);
  const { entries, add } = useQueue(claimKind);
  return {
    read,
    lines: claimLines(read.data ?? [], entries),
    save: (fields, photo, line) =>
      line
        ? changeClaim(runtime.queue, scope, line, fields, photo)
        : add({ action: 'add', fields }, { photo }),
    remove: (line) => changeClaim(runtime.queue, scope, line),
  };
}

/** A phone that has not been online since it was updated holds only the list of its own weekends. */
export function useClaimWeekends(): ClaimWeekend[] | undefined {
  const listed = useWeekends().data;
  return useStoredRead(travelKeys.claimWeekends).data ?? listed?.filter(({ withdrawn }) => !withdrawn);
}

export function useTeamClaims(status: ExpenseStatus): Read<Expense[]> {
  return useOfficeRead(travelKeys.expenses(status));
}

/** The review names the version on screen, so that a late edit is never approved unseen. */
export function useClaimVerdict({ id, version }: Expense): (review: ExpenseReview) => Promise<unknown> {
  const { write } = useOfficeAction(travelKeys.expenses());
  return (review) => write((api) => api.post(travelPaths.expenses.review(id), { ...review, version }));
}

export function usePayment(): { pay: (claims: readonly Expense[]) => Outcome<unknown>; busy: boolean } {
  const { run, busy } = useOfficeAction(travelKeys.expenses());
  const pay = (claims: readonly Expense[]): Outcome<unknown> => {
    const [path, expenseIds] = [travelPaths.expenses.payments, claims.map(({ id }) => id)];
    return run((api) => sendOnce([path, expenseIds], (clientId) => api.post(path, { clientId, expenseIds })));
  };
  return { pay, busy };
}
