import type { Conflict, ConflictRefusal } from '@crew-travel/contract/plan/planChanges';
import { PLAN_CONFLICT } from '@crew-travel/contract/common/protocol';
import { conflictInWords } from '@crew-travel/contract/plan/operationWords';
import { ApiError } from '../api/errors';
import type { ConfirmQuestion } from '../feedback/question';
import type { NameOf } from './officeView';

export type SignedConflict = Conflict & { changedBy?: string | null };

export function conflictsIn(error: unknown): SignedConflict[] {
  if (!(error instanceof ApiError) || error.code !== PLAN_CONFLICT) return [];
  return (error.body as Partial<ConflictRefusal>).conflicts ?? [];
}

export function conflictQuestion(conflicts: SignedConflict[], nameOf: NameOf): ConfirmQuestion {
  const paragraphs = conflicts.map((conflict) =>
    [conflict.label, ...conflictInWords(conflict, nameOf)].join('\n'),
  );
  return {
    title: `${conflicts[0]?.changedBy ?? 'Someone else'} changed this first`,
    message: [...paragraphs, 'Anything else in your edit is saved either way.'].join('\n\n'),
    needsAnswer: true,
    confirmLabel: 'Use mine',
    cancelLabel: 'Keep theirs',
  };
}
