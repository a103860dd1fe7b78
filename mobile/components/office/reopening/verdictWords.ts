import type { StatusTone } from '@/components/core';
import { ROLE_NAMES } from '@/components/office/people/personWords';
import type { NameOf } from '@/lib/office/officeView';
import { isCorrected, type Reviewed, type Verdict } from '@/lib/office/verdicts';

const STANDING_CHANGES: Record<Verdict['standing'], string> = {
  stays: 'is back in the team',
  left: 'has left',
  erased: 'is erased for good, with any claims not yet reviewed',
};

export function representsWords(userIds: string[], nameOf: NameOf): string {
  return userIds.map(nameOf).join(', ') || 'nobody';
}

export function correctionWords({ person, changes }: Reviewed, nameOf: NameOf): string {
  const { standing, role, email, representedUserIds, deletionWithdrawn } = changes;
  const parts = [
    standing && STANDING_CHANGES[standing],
    role && `becomes ${ROLE_NAMES[role].toLowerCase()}`,
    email !== undefined && (email ? `has the email ${email}` : 'has no email'),
    representedUserIds && `represents ${representsWords(representedUserIds, nameOf)}`,
    deletionWithdrawn && 'no longer asks for deletion',
  ];
  return `${person.displayName} ${parts.filter(Boolean).join(', and ')}.`;
}

export function verdictChip(reviewed: Reviewed): { label: string; tone: StatusTone } {
  const { person, verdict } = reviewed;
  if (verdict.standing === 'erased') return { label: 'To erase', tone: 'red' };
  if (verdict.standing === 'left')
    return { label: 'Left', tone: isCorrected(reviewed) ? 'amber' : 'neutral' };
  if (person.deletionRequestedAt && !verdict.deletionWithdrawn)
    return { label: 'Asked for deletion', tone: 'red' };
  return isCorrected(reviewed) ? { label: 'Changed', tone: 'amber' } : { label: 'Stays', tone: 'green' };
}
