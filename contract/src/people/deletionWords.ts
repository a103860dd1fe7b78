import type { PendingDeletion } from './deletion';

function totalsInWords(totals: PendingDeletion['owed']): string {
  return totals.map(({ amount, currency }) => `${amount} ${currency}`).join(' and ');
}

/** What the office should settle before someone is erased. Empty if nothing. */
export function claimsWarning({ submitted, owed }: Pick<PendingDeletion, 'submitted' | 'owed'>): string {
  return [
    submitted.length > 0 &&
      `Submitted claims of ${totalsInWords(submitted)} are destroyed unless you approve them first.`,
    owed.length > 0 &&
      `The team still owes them ${totalsInWords(owed)}: pay first, as those claims lose their name.`,
  ]
    .filter(Boolean)
    .join(' ');
}
