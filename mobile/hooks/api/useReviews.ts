import type { ExpenseStatus } from '@crew-travel/contract/paperwork/expenseRules';
import type { Expense, ExpenseReview } from '@crew-travel/contract/paperwork/expenses';
import type {
  NewPaperRequest,
  Paper,
  PaperRequest,
  PaperReview,
} from '@crew-travel/contract/paperwork/papers';
import { expensePaths, paperPaths } from '@/lib/api/paths/papers';
import { postEach } from '@/lib/office/postEach';
import { useOfficeAction } from './useOfficeAction';
import { useOfficeRead } from './useOfficeRead';
import type { Read } from './useRead';

export function useTeamPapers(): Read<Paper[]> {
  return useOfficeRead(paperPaths.all);
}

export function usePaperRequests(): Read<PaperRequest[]> {
  return useOfficeRead(paperPaths.requests);
}

export function useTeamClaims(status: ExpenseStatus): Read<Expense[]> {
  return useOfficeRead(expensePaths.all, { params: { status } });
}

export interface PaperWrites {
  request(requests: NewPaperRequest[]): Promise<unknown>;
  cancel(requestId: string): Promise<unknown>;
  review(paperId: string, review: PaperReview): Promise<unknown>;
}

export function usePaperWrites(): PaperWrites {
  const { write } = useOfficeAction(paperPaths.all, paperPaths.requests);
  return {
    request: (requests) => write((api) => postEach(api, paperPaths.requests, requests)),
    cancel: (requestId) => write((api) => api.post(paperPaths.cancel(requestId))),
    review: (paperId, review) => write((api) => api.post(paperPaths.review(paperId), review)),
  };
}

/** The review names the version on screen, so that a late edit is never approved unseen. */
export function useClaimVerdict({ id, version }: Expense): (review: ExpenseReview) => Promise<unknown> {
  const { write } = useOfficeAction(expensePaths.all);
  return (review) => write((api) => api.post(expensePaths.review(id), { ...review, version }));
}
