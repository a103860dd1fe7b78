import type { Expense, ExpenseFields } from '@crew-travel/contract/paperwork/expenses';
import type { UploadFile } from '@/lib/api/multipart';
import { ApiError } from '@/lib/api/errors';
import type { Queue } from '@/lib/queue/queue';
import type { QueueEntry } from '@/lib/queue/types';
import type { Scope } from '@/store/scope';
import { ALREADY_REVIEWED } from '@crew-travel/contract/paperwork/expenseRules';
import { claimKeyOf, claimKind, type ClaimWrite } from './queueKinds';
import type { Standing } from './words';

/** A claim as its owner sees it: what the server holds, with what is still on this phone laid over it. */
export interface ClaimLine {
  key: string;
  fields: ExpenseFields;
  stored?: Expense;
  unsent: QueueEntry<ClaimWrite>[];
}

export const refusedIn = ({ unsent }: ClaimLine): QueueEntry | undefined =>
  unsent.find(({ refusal }) => refusal);
export const isReviewed = ({ stored }: ClaimLine): boolean =>
  stored !== undefined && stored.status !== 'submitted';
export const isBeingDeleted = (line: ClaimLine): boolean =>
  !refusedIn(line) && line.unsent.at(-1)?.payload.action === 'delete';
export const latestPhotoIn = ({ unsent }: ClaimLine): QueueEntry | undefined =>
  unsent.filter(({ photo }) => photo).at(-1);

export function claimLines(
  expenses: readonly Expense[],
  entries: readonly QueueEntry<ClaimWrite>[],
): ClaimLine[] {
  const lines = new Map<string, ClaimLine>(
    expenses.map((stored) => [stored.clientId, { key: stored.clientId, fields: stored, stored, unsent: [] }]),
  );
  for (const entry of entries) {
    const { payload } = entry;
    const key = claimKeyOf(entry);
    const line = lines.get(key);
    const typed = payload.action === 'delete' || (line && isReviewed(line)) ? undefined : payload.fields;
    const fields = typed ?? line?.fields;
    if (fields) lines.set(key, { ...line, key, fields, unsent: [...(line?.unsent ?? []), entry] });
  }
  return [...lines.values()].sort(
    (one, other) =>
      Number(!other.stored) - Number(!one.stored) || other.fields.spentOn.localeCompare(one.fields.spentOn),
  );
}

/** Queues an edit, or with no `fields` a deletion. It takes the place of whatever the server refused. */
export async function changeClaim(
  queue: Queue,
  scope: Scope,
  line: ClaimLine,
  fields?: ExpenseFields,
  newPhoto?: UploadFile,
): Promise<void> {
  if (isReviewed(line)) throw new ApiError(409, ALREADY_REVIEWED, 'Already reviewed');
  const refused = refusedIn(line);
  const claim = { claimKey: line.key, expenseId: line.stored?.id };
  const write: ClaimWrite = fields ? { action: 'edit', ...claim, fields } : { action: 'delete', ...claim };
  if (!refused)
    return void (await queue.add(claimKind, scope, write, {
      photo: newPhoto,
      after: line.unsent.at(-1)?.id,
    }));

  const earlier = latestPhotoIn(line);
  const bytes = earlier && (await queue.photo(earlier));
  const photo = newPhoto ?? (earlier?.photo && bytes && { ...earlier.photo, bytes });
  if (line.stored) await queue.add(claimKind, scope, write, { photo });
  else if (fields) await queue.add(claimKind, scope, { action: 'add', fields }, { photo });
  await queue.discard(refused.id);
}

export function standingOf(line: ClaimLine): Standing {
  if (line.stored && (isReviewed(line) || line.unsent.length === 0)) return line.stored.status;
  if (refusedIn(line)) return 'refused';
  return isBeingDeleted(line) ? 'deleting' : 'pending';
}

/** Where the venue's country is not known, a yen amount must still not slip through as euros. */
export function lastCurrency(lines: readonly ClaimLine[], weekendId: string): string | undefined {
  return lines.find(({ fields }) => fields.weekendId === weekendId)?.fields.currency;
}
