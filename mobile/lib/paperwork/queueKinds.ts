import type { Expense, ExpenseFields } from '@crew-travel/contract/paperwork/expenses';
import type { Paper, PaperFields } from '@crew-travel/contract/paperwork/papers';
import { travelPaths } from '@/lib/api/travelPaths';
import type { QueueEntry, QueueKind } from '@/lib/queue/types';
import { travelKeys } from '@/lib/query/travelKeys';

/** A change names its claim by the client id that made it, and by the server's id once that is known. */
export type ClaimWrite =
  | { action: 'add'; fields: ExpenseFields }
  | { action: 'edit'; claimKey: string; expenseId?: string; fields: ExpenseFields }
  | { action: 'delete'; claimKey: string; expenseId?: string };

export const claimKeyOf = ({ id, payload }: QueueEntry<ClaimWrite>): string =>
  payload.action === 'add' ? id : payload.claimKey;

export const claimKind: QueueKind<ClaimWrite, Expense | null> = {
  name: 'claim',
  topic: 'expenses',
  async send({ id: clientId, payload, fileUrl: receiptUrl, earlier }, { api }) {
    if (payload.action === 'add')
      return api.post(travelPaths.expenses.all, { ...payload.fields, clientId, receiptUrl });
    const path = travelPaths.expenses.one(payload.expenseId ?? (earlier as Expense).id);
    if (payload.action === 'edit') return api.patch(path, { ...payload.fields, clientId, receiptUrl });
    await api.delete(path);
    return null;
  },
  async delivered(stored, entry, { reads, scope }) {
    const claimKey = claimKeyOf(entry);
    await reads.update(scope, travelKeys.ownExpenses, (held) => {
      const others = held.filter(({ clientId }) => clientId !== claimKey);
      if (!stored) return others;
      // A replay gets its first answer, which a review may have overtaken.
      return held.some((claim) => claim.id === stored.id && claim.version >= stored.version)
        ? held
        : [stored, ...others];
    });
  },
};

export const paperKind: QueueKind<PaperFields, Paper> = {
  name: 'paper',
  topic: 'papers',
  send: ({ id: clientId, payload, fileUrl }, { api }) =>
    api.post(travelPaths.papers.all, { ...payload, clientId, fileUrl }),
  async delivered(paper, { payload }, { reads, scope }) {
    await reads.update(scope, travelKeys.ownPapers, (held) =>
      held.some(({ id }) => id === paper.id) ? held : [paper, ...held],
    );
    await reads.update(scope, travelKeys.ownPaperRequests, (held) =>
      held.map((request) =>
        request.id === payload.requestId ? { ...request, state: 'fulfilled', paperId: paper.id } : request,
      ),
    );
  },
};
