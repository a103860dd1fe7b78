import type { Identity } from '@crew-travel/contract/people/accounts';

/** Whose data a request, cache entry or queued write is. Fixed when the thing is made. */
export interface Scope {
  server: string;
  accountId: string;
  /** A manager's driver, or the person whom a coordinator views as. */
  actingAs: string | null;
  /** A coordinator's View as: nothing is stored, written or marked as seen. */
  readOnly: boolean;
}

export function scopeId({ server, accountId, actingAs, readOnly }: Scope): string {
  return `${server} ${accountId} ${readOnly ? 'view:' : ''}${actingAs ?? 'self'}`;
}

/** Everyone whose data this account keeps on the device: itself, then its drivers. */
export function scopesOf(server: string, { user, represented }: Identity): Scope[] {
  const people = [null, ...represented.map((driver) => driver.id)];
  return people.map((actingAs) => ({ server, accountId: user.id, actingAs, readOnly: false }));
}
