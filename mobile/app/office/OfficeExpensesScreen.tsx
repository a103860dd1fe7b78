import { EXPENSE_STATUSES, type ExpenseStatus } from '@crew-travel/contract/expenseRules';
import type { Expense } from '@crew-travel/contract/expenses';
import { useState, type ReactElement } from 'react';
import { EmptyState, ScreenFrame, Segmented } from '@/components/core';
import { ClaimReviewSheet } from '@/components/expenses/ClaimReviewSheet';
import { ClaimRow } from '@/components/expenses/ClaimRow';
import { ClaimTotals } from '@/components/expenses/ClaimTotals';
import { CappedRows } from '@/components/forms/CappedRows';
import { ReadState } from '@/components/forms/ReadState';
import { OfflineEditsNotice } from '@/components/office/OfflineEditsNotice';
import { useOfficeRead } from '@/hooks/api/useOfficeRead';
import { useTeamNames } from '@/hooks/api/useTeamNames';
import { expensePaths } from '@/lib/api/paths/papers';
import { STANDINGS } from '@/lib/papers/words';

const VIEWS = EXPENSE_STATUSES.map((value) => ({ value, label: STANDINGS[value].label }));

export default function OfficeExpensesScreen(): ReactElement {
  const [status, setStatus] = useState<ExpenseStatus>('submitted');
  const [opened, setOpened] = useState<Expense>();
  const read = useOfficeRead<Expense[]>(expensePaths.all, { params: { status } });
  const { nameOf } = useTeamNames();
  const claims = read.data ?? [];

  return (
    <ScreenFrame label="Office" title="Expenses" banner={<OfflineEditsNotice />}>
      <Segmented label="Status" options={VIEWS} value={status} onChange={setStatus} />
      <ReadState reads={[read]} />
      {read.data?.length === 0 && (
        <EmptyState
          icon="receipt"
          title={`No ${status} claims.`}
          message="Claims appear here as people send them in."
        />
      )}
      <ClaimTotals claims={claims} />
      <CappedRows
        key={status}
        rows={claims}
        draw={(claim) => (
          <ClaimRow
            key={claim.id}
            claim={claim}
            standing={claim.status}
            owner={nameOf(claim.userId)}
            trouble={claim.rejectReason}
            onPress={() => setOpened(claim)}
          />
        )}
      />
      {opened && (
        <ClaimReviewSheet
          opened={opened}
          latest={claims.find(({ id }) => id === opened.id)}
          owner={nameOf(opened.userId)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </ScreenFrame>
  );
}
