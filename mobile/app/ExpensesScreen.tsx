import type { ReactElement } from 'react';
import { PersonFrame } from '@/components/shell/PersonFrame';
import { ActionButton, EmptyState } from '@/components/core';
import { NewClaims } from '@/components/expenses/ClaimForm';
import { ClaimRow } from '@/components/expenses/ClaimRow';
import { ClaimDrawer } from '@/components/expenses/ClaimDrawer';
import { ClaimTotals } from '@/components/expenses/ClaimTotals';
import { CappedRows } from '@/components/core/CappedRows';
import { ReadState } from '@/components/loading/ReadState';
import { useClaims } from '@/hooks/api/useExpenses';
import { useFirstScreenful } from '@/hooks/ui/useFirstScreenful';
import { usePersonDrawer } from '@/hooks/session/usePersonDrawer';
import { refusedIn, standingOf } from '@/lib/paperwork/claimLines';

export default function ExpensesScreen(): ReactElement {
  const { read, lines } = useClaims();
  const [openKey, setOpenKey] = usePersonDrawer();
  const shown = useFirstScreenful(lines);
  const opened = lines.find(({ key }) => key === openKey);
  const close = () => setOpenKey(undefined);

  return (
    <PersonFrame
      title="Expenses"
      read={read}
      footer={<ActionButton label="New expense" onPress={() => setOpenKey('new')} />}
    >
      <ClaimTotals claims={read.data ?? []} />
      <CappedRows
        rows={shown}
        draw={(line) => (
          <ClaimRow
            key={line.key}
            claim={line.fields}
            standing={standingOf(line)}
            trouble={refusedIn(line)?.refusal?.message ?? line.stored?.rejectReason}
            onPress={() => setOpenKey(line.key)}
          />
        )}
      />
      <ReadState reads={[read]} />
      {read.data && lines.length === 0 && (
        <EmptyState
          icon="receipt"
          title="No expenses yet."
          message="Photograph a receipt to claim it back. It works with no connection."
        />
      )}
      {openKey === 'new' && <NewClaims onClose={close} />}
      {opened && <ClaimDrawer line={opened} onClose={close} />}
    </PersonFrame>
  );
}
