import { moneyText } from '@crew-travel/contract/paperwork/currencies';
import type { Expense, ExpenseReview } from '@crew-travel/contract/paperwork/expenses';
import { useState, type ReactElement } from 'react';
import { ActionButton, Notice, Drawer } from '@/components/core';
import { ClaimFacts } from '@/components/expenses/ClaimFacts';
import { useClaimVerdict } from '@/hooks/api/useExpenses';
import { ReviewButtons } from './ReviewButtons';

interface Props {
  opened: Expense;
  /** The claim as the list has it now, if it is still there. */
  latest: Expense | undefined;
  owner: string;
  onClose: () => void;
}

/** Holds the claim as it was opened, so that an amount never changes under the reviewer's finger. */
export function ClaimReviewDrawer({ opened, latest, owner, onClose }: Props): ReactElement {
  const [claim, setClaim] = useState(opened);
  const send = useClaimVerdict(claim);
  const review = (verdict: ExpenseReview) => send(verdict).then(onClose);

  function footer(): ReactElement | undefined {
    if (latest && latest.version !== claim.version)
      return (
        <>
          <Notice tone="amber" message="This claim has changed since you opened it." />
          <ActionButton label="Show the new version" onPress={() => setClaim(latest)} />
        </>
      );
    if (claim.status === 'approved')
      return <ReviewButtons agreeLabel="Mark paid" onAgree={() => review({ status: 'paid' })} />;
    if (claim.status !== 'submitted') return undefined;
    return (
      <ReviewButtons
        agreeLabel="Approve"
        onAgree={() => review({ status: 'approved' })}
        onReject={(rejectReason) => review({ status: 'rejected', rejectReason })}
      />
    );
  }

  return (
    <Drawer open title={moneyText(claim)} label={owner} onClose={onClose} footer={footer()}>
      <ClaimFacts claim={claim} standing={claim.status} stored={claim} />
    </Drawer>
  );
}
