import { questionChanged, type ConfirmQuestion } from '@/store/slices/overlaySlice';
import { runtime } from '../runtime';

export type { ConfirmQuestion };

let onAnswer: ((confirmed: boolean) => void) | undefined;

/** Asks in the app's own dialog. A question that is still open is declined. */
export function showQuestion(question: ConfirmQuestion): Promise<boolean> {
  onAnswer?.(false);
  runtime.store.dispatch(questionChanged(question));
  return new Promise((resolve) => (onAnswer = resolve));
}

export function answerQuestion(confirmed: boolean): void {
  runtime.store.dispatch(questionChanged(null));
  onAnswer?.(confirmed);
}
