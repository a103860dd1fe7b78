import type { Role } from '@crew-travel/contract/people/accounts';
import type { Person } from '@crew-travel/contract/people/people';
import type { StatusTone } from '@/components/core/StatusChip';

export const ROLE_NAMES: Record<Role, string> = {
  crew: 'Crew',
  manager: 'Manager',
  coordinator: 'Coordinator',
};

export const ROLE_CHOICES = (Object.keys(ROLE_NAMES) as Role[]).map((value) => ({
  value,
  label: ROLE_NAMES[value],
}));

export const ROLE_HINTS: Record<Role, string> = {
  crew: 'Sees only their own part of each weekend.',
  manager: 'Also acts for the drivers whom they represent.',
  coordinator: 'Sees and edits everything in the team.',
};

export const STATE_CHIPS: Record<Person['state'], { label: string; tone: StatusTone }> = {
  notInvited: { label: 'Not invited', tone: 'amber' },
  invited: { label: 'Invited', tone: 'neutral' },
  inviteExpired: { label: 'Invite expired', tone: 'red' },
  active: { label: 'In', tone: 'green' },
  deactivated: { label: 'Left', tone: 'neutral' },
};

/** "Invited" would hide that the invite never arrived. */
export function chipOf({ state, email, mailRefusedAt }: Person): { label: string; tone: StatusTone } {
  if (state === 'notInvited' && !email) return { label: 'No app', tone: 'neutral' };
  return mailRefusedAt && state !== 'deactivated'
    ? { label: 'Mail refused', tone: 'red' }
    : STATE_CHIPS[state];
}

export function isNotYetIn({ state }: Person): boolean {
  return state !== 'active' && state !== 'deactivated';
}

export function canBeInvited(person: Person): boolean {
  return isNotYetIn(person) && person.email !== '';
}

export function positionOf({ role, groups }: Person): string {
  return [ROLE_NAMES[role], ...groups].join(' · ');
}

export function personLabel(person: Person): string {
  return `${person.displayName}, ${positionOf(person)}, ${chipOf(person).label}`;
}
