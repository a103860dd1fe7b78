import { toastChanged, type Toast } from '@/store/slices/overlaySlice';
import { runtime } from '../runtime';

export interface ToastNote extends Omit<Toast, 'actionLabel'> {
  action?: { label: string; onPress: () => void };
}

// The store holds only data, so what the toast's button does waits here.
let onAction: (() => void) | undefined;

/** Shows a passing message at the foot of the screen, in place of any earlier one. */
export function showToast(note: string | ToastNote): void {
  const { action, ...toast }: ToastNote = typeof note === 'string' ? { message: note } : note;
  onAction = action?.onPress;
  runtime.store.dispatch(toastChanged({ ...toast, actionLabel: action?.label }));
}

export function hideToast(): void {
  runtime.store.dispatch(toastChanged(null));
}

export function pressToastAction(): void {
  hideToast();
  onAction?.();
}
