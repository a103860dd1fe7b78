import type { ReactElement } from 'react';
import { useAppState } from '@/store/hooks';
import { ToastNote } from './ToastNote';

/** An open dialog covers the app's host, so each has its own, and only the topmost speaks. */
export function ToastHost({ dialogId }: { dialogId?: string }): ReactElement | null {
  const note = useAppState(({ overlay }) => (overlay.dialogIds.at(-1) === dialogId ? overlay.toast : null));
  return note && <ToastNote note={note} />;
}
