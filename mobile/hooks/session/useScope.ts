import { useAppState } from '@/store/hooks';
import type { Scope } from '@/store/scope';
import { selectOwnScope, selectScope } from '@/store/selectors';

/** The person on screen. */
export function useScope(): Scope {
  return useAppState(selectScope);
}

/** The account itself, whoever is on screen. */
export function useOwnScope(): Scope {
  return useAppState(selectOwnScope);
}
