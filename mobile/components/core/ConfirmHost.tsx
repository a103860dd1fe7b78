import type { ReactElement } from 'react';
import { useAppState } from '@/store/hooks';
import { QuestionDialog } from './QuestionDialog';

/** Draws `askToConfirm` on the web, which has no system alert with named buttons. */
export function ConfirmHost(): ReactElement | null {
  const question = useAppState(({ overlay }) => overlay.question);
  return question && <QuestionDialog question={question} />;
}
