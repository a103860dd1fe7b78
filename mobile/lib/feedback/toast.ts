import { createSlot } from './slot';

export interface ToastNote {
  message: string;
  tone?: 'plain' | 'error';
  action?: { label: string; onPress: () => void };
}

export const toastSlot = createSlot<ToastNote | null>(null);

/** Shows a passing message at the foot of the screen, in place of any earlier one. */
export function showToast(note: string | ToastNote): void {
  toastSlot.write(typeof note === 'string' ? { message: note } : note);
}
