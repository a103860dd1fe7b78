import type { ActingState } from '@/store/slices/actingSlice';

// A phone has no reload, and opens on its owner's own plan.

export function rememberViewAs(_accountId: string | undefined, _acting: ActingState): void {}

export function rememberedViewAs(_accountId: string): ActingState | undefined {
  return undefined;
}
