import type { Expense, ExpenseFields } from '@crew-travel/contract/paperwork/expenses';
import type { UploadFile } from '@/lib/api/multipart';
import { expensePaths } from '@/lib/api/paths/papers';
import { changeClaim, claimLines, type ClaimLine } from '@/lib/paperwork/claimLines';
import { claimKind } from '@/lib/paperwork/queueKinds';
import { runtime } from '@/lib/runtime';
import { useQueue } from '../useQueue';
import { useScope } from '../useScope';
import type { Read } from './useRead';
import { useStoredRead } from './useStoredRead';

export interface Claims {
  read: Read<Expense[]>;
  lines: ClaimLine[];
  save(fields: ExpenseFields, photo: UploadFile | undefined, line?: ClaimLine): Promise<unknown>;
  remove(line: ClaimLine): Promise<void>;
}

export function useClaims(): Claims {
  const scope = useScope();
  const read = useStoredRead<Expense[]>(expensePaths.own);
  const { entries, add } = useQueue(claimKind);
  return {
    read,
    lines: claimLines(read.data ?? [], entries),
    save: (fields, photo, line) =>
      line
        ? changeClaim(runtime.queue, scope, line, fields, photo)
        : add({ action: 'add', fields }, { photo }),
    remove: (line) => changeClaim(runtime.queue, scope, line),
  };
}
