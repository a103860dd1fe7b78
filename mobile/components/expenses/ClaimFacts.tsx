import type { Expense, ExpenseFields } from '@crew-travel/contract/paperwork/expenses';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { ReactElement } from 'react';
import { AppText, Cluster, Notice, StatusChip } from '@/components/core';
import { FileView } from '@/components/files/FileView';
import type { QueueEntry } from '@/lib/queue/types';
import { EXPENSE_CATEGORIES, STANDINGS, type Standing } from '@/lib/paperwork/words';
import { dateWithYearText } from '@/lib/time/formats';

interface Props {
  claim: ExpenseFields;
  standing: Standing;
  stored?: Expense;
  /** The queued write that holds a newer receipt. */
  unsent?: QueueEntry;
  /** The stored list that the receipt is kept under. The office keeps nothing. */
  list?: string;
}

export function ClaimFacts({ claim, standing, stored, unsent, list }: Props): ReactElement {
  const facts = [
    EXPENSE_CATEGORIES[claim.category].label,
    dateWithYearText(claim.spentOn),
    stored?.weekendName,
  ];
  const onServer = stored?.receiptUrl &&
    stored.receiptMime && { fileUrl: stored.receiptUrl, mime: stored.receiptMime, list };
  const receipt = unsent ? { unsent } : onServer;
  return (
    <>
      <Cluster>
        <StatusChip {...STANDINGS[standing]} />
        <AppText tone="quiet">{dotted(...facts)}</AppText>
      </Cluster>
      {claim.note ? <AppText>{claim.note}</AppText> : null}
      {stored?.rejectReason && <Notice tone="red" message={stored.rejectReason} />}
      {receipt ? (
        <FileView source={receipt} label="Receipt" />
      ) : (
        <Notice message="The receipt was deleted with its owner's data." />
      )}
    </>
  );
}
