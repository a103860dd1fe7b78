import { amountText, totalsByCurrency, type Money } from '@crew-travel/contract/paperwork/amounts';
import type { Expense, ExpenseQuery } from '@crew-travel/contract/paperwork/expenses';
import type { Viewer } from '../access/viewer';
import type { Db, Trx } from '../platform/database';
import { notFound } from '../platform/refusal';
import type { Tables } from '../platform/tables';
import { ownerFilter } from '../submissions/ownRows';

declare module '../platform/tables' {
  interface Tables {
    expenses: Omit<Expense, 'amount' | 'weekendName'> & {
      teamId: string;
      hundredths: number;
      createdAt: string;
    };
  }
}

export type TeamExpense = Expense & { teamId: string };
type Filter = Partial<Pick<Tables['expenses'], 'id' | 'teamId' | 'userId' | 'weekendId' | 'status'>>;

/** Latest spending first. */
async function expensesWhere(db: Db, filter: Filter): Promise<TeamExpense[]> {
  const rows = await db
    .selectFrom('expenses')
    .selectAll()
    .select((row) =>
      row.selectFrom('weekends').select('name').whereRef('weekends.id', '=', 'weekendId').as('weekendName'),
    )
    .$narrowType<{ weekendName: string }>()
    .where((row) => row.and(filter))
    .orderBy('spentOn', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map(({ hundredths, ...expense }) => ({ ...expense, amount: amountText(hundredths) }));
}

export function listExpenses(db: Db, viewer: Viewer, { mine, ...filter }: ExpenseQuery): Promise<Expense[]> {
  return expensesWhere(db, { ...filter, teamId: viewer.teamId, ...ownerFilter(viewer, mine) });
}

export async function requireExpense(db: Db, id: string): Promise<TeamExpense> {
  const [expense] = await expensesWhere(db, { id });
  if (!expense) throw notFound('claim');
  return expense;
}

/** Totals per currency of a person's claims that are approved and unpaid, and of those not yet reviewed. */
export async function owedTo(db: Db, userId: string): Promise<{ approved: Money[]; submitted: Money[] }> {
  const claims = await expensesWhere(db, { userId });
  return {
    approved: totalsByCurrency(claims.filter(({ status }) => status === 'approved')),
    submitted: totalsByCurrency(claims.filter(({ status }) => status === 'submitted')),
  };
}

/** Approved and paid claims stay in the team's books, without note or receipt. */
export async function eraseExpenses(trx: Trx, userId: string): Promise<void> {
  await trx
    .deleteFrom('expenses')
    .where('userId', '=', userId)
    .where('status', 'in', ['submitted', 'rejected'])
    .execute();
  await trx
    .updateTable('expenses')
    .set({ note: '', clientId: '', receiptUrl: null, receiptMime: null })
    .where('userId', '=', userId)
    .execute();
}
