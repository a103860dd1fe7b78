import type { ActingState } from '@/store/slices/actingSlice';

// View as belongs to one tab: it outlives a reload, and leaves the board in the next tab alone.

const KEY = 'viewAs';

export function rememberViewAs(accountId: string | undefined, acting: ActingState): void {
  try {
    if (acting.readOnly) sessionStorage.setItem(KEY, JSON.stringify({ [accountId ?? '']: acting }));
    else sessionStorage.removeItem(KEY);
  } catch {
    // A browser that keeps nothing forgets View as too.
  }
}

export function rememberedViewAs(accountId: string): ActingState | undefined {
  try {
    return (JSON.parse(sessionStorage.getItem(KEY) ?? '{}') as Record<string, ActingState>)[accountId];
  } catch {
    return undefined;
  }
}
