import { searchClaims } from '@crew-travel/contract/paperwork/claimSearch';
import type { Expense, ExpenseQuery } from '@crew-travel/contract/paperwork/expenses';
import type { Viewer } from '../access/viewer';
import type { OutgoingSheet } from '../imports/files/writeSheet';
import { namerOfTeam, namesOfTeam } from '../people/peopleList';
import type { Db } from '../platform/database';
import { listExpenses } from './expenseRows';

/** A row for each claim and no totals, so that an accounts program can read it as it is. */
export async function claimSheet(
  db: Db,
  viewer: Viewer,
  { search = '', ...query }: ExpenseQuery & { search?: string },
): Promise<OutgoingSheet> {
  const nameOf = await namerOfTeam(db, viewer.teamId);
  const columns: Record<string, (claim: Expense) => string> = {
    Person: ({ userId }) => nameOf(userId),
    'Spent on': ({ spentOn }) => spentOn,
    Weekend: ({ weekendName }) => weekendName,
    Category: ({ category }) => category,
    Amount: ({ amount }) => amount,
    Currency: ({ currency }) => currency,
    Note: ({ note }) => note,
    Status: ({ status }) => status,
    'Reviewed by': ({ reviewerId }) => (reviewerId ? nameOf(reviewerId) : ''),
    Reason: ({ rejectReason }) => rejectReason ?? '',
    Claim: ({ id }) => id,
  };
  const headings = Object.keys(columns);
  const claims = await listExpenses(db, viewer, query);
  const { found } = searchClaims(claims, search, await namesOfTeam(db, viewer.teamId));
  const rows = found.map((claim) => Object.values(columns).map((cellOf) => cellOf(claim)));
  return {
    name: 'Expenses',
    tab: 'Expenses',
    rows: [headings, ...rows],
    amountColumn: headings.indexOf('Amount'),
    dateColumn: headings.indexOf('Spent on'),
  };
}
