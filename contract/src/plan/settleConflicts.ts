import { KINDS } from './kinds';
import { changedParts, withParts } from './parts';
import type { ChangeSet, Conflict, Operation } from './planChanges';

export type Choice = 'mine' | 'theirs';

/** An edit does not hold the whole record, so it cannot bring back a removed one. */
export function canKeepMine({ reason }: Conflict): boolean {
  return reason === 'changed';
}

/** The operation as it must read to go through: over the parts that clash, or without them. */
export function settled({ operation, reason, clashes = [] }: Conflict, keep: Choice): Operation[] {
  if (reason !== 'changed' || (keep === 'theirs' && !operation.after)) return [];
  const kind = KINDS[operation.kind];
  const before = withParts(kind, operation.before ?? {}, clashes, 'theirs');
  const after = operation.after && withParts(kind, operation.after, clashes, keep);
  return changedParts(kind, { seen: before, theirs: before, mine: after ?? {} }).length > 0 || !after
    ? [{ ...operation, before, after } as Operation]
    : [];
}

export function draftAfterSettling(draft: ChangeSet[], conflicts: Conflict[], keep: Choice): ChangeSet[] {
  const conflictOf = new Map(conflicts.map((conflict) => [conflict.operation, conflict]));
  // Once a step has had its way with a part, that is what the next step finds there.
  const standing = new Map<string, unknown>();
  const settle = (operation: Operation): Operation[] => {
    const conflict = conflictOf.get(operation);
    if (!conflict) return [operation];
    const clashes = conflict.clashes?.map((clash) => {
      const key = JSON.stringify([operation.kind, operation.id, clash.field, clash.person]);
      const theirs = standing.has(key) ? standing.get(key) : clash.theirs;
      standing.set(key, clash[keep]);
      return { ...clash, theirs };
    });
    return settled({ ...conflict, clashes }, keep);
  };
  return draft
    .map((step) => ({ ...step, operations: step.operations.flatMap(settle) }))
    .filter((step) => step.operations.length > 0);
}
