import { createSelector } from '@reduxjs/toolkit';
import type { AppState } from './index';
import { scopesOf, type Scope } from './scope';

/** While nobody is signed in its account id is empty, so nothing is sent or stored under it. */
export const selectOwnScope = createSelector(
  [(state: AppState) => state.session.server, (state: AppState) => state.session.account?.user.id ?? ''],
  (server, accountId): Scope => ({ server, accountId, actingAs: null, readOnly: false }),
);

export const selectScope = createSelector(
  [selectOwnScope, (state: AppState) => state.acting.person?.id, (state: AppState) => state.acting.readOnly],
  (own, actingAs, readOnly): Scope => (actingAs ? { ...own, actingAs, readOnly } : own),
);

export const selectKeptScopes = createSelector(
  [(state: AppState) => state.session.server, (state: AppState) => state.session.account],
  (server, account): Scope[] => (account ? scopesOf(server, account) : []),
);

export function selectIsExpired({ session }: AppState): boolean {
  return session.account !== null && session.token === null;
}

/** Whether the scope's account is still the one signed in, and may still act for its person. */
export function isScopeOpen({ session }: AppState, scope: Scope): boolean {
  if (session.server !== scope.server || session.account?.user.id !== scope.accountId) return false;
  if (scope.actingAs === null || scope.readOnly) return true;
  return session.account.represented.some((driver) => driver.id === scope.actingAs);
}
