import type { ChangeSet, Conflict, Operation } from '@crew-travel/contract/plan/planChanges';

/** An edit holds only the fields that it changes, so it cannot bring back a removed record. */
export function canKeepMine({ reason }: Conflict): boolean {
  return reason === 'changed';
}

/** The operation as it must read to go through: over the other change, or around it. */
export function settled({ operation, current, reason }: Conflict, keep: 'mine' | 'theirs'): Operation[] {
  if (reason !== 'changed') return [];
  if (keep === 'mine') return [{ ...operation, before: { ...operation.before, ...current } } as Operation];
  if (!operation.after) return [];
  // Half of a moved time, or seats without their people, would make a record that nobody wrote.
  const together = [
    ['start', 'end', 'from', 'to'],
    ['assigneeIds', 'tickets'],
    ['checkIn', 'checkOut', 'occupants'],
  ];
  const yielded = Object.keys(current).flatMap((name) => together.find((set) => set.includes(name)) ?? name);
  const rest = (fields: object | null): object =>
    Object.fromEntries(Object.entries(fields ?? {}).filter(([name]) => !yielded.includes(name)));
  const after = rest(operation.after);
  if (Object.keys(after).length === 0) return [];
  return [{ ...operation, before: rest(operation.before), after } as Operation];
}

export function draftAfterSettling(
  draft: ChangeSet[],
  conflicts: Conflict[],
  keep: 'mine' | 'theirs',
): ChangeSet[] {
  const conflictOf = new Map(conflicts.map((conflict) => [conflict.operation, conflict]));
  return draft
    .map((step) => ({
      ...step,
      operations: step.operations.flatMap((operation) => {
        const conflict = conflictOf.get(operation);
        return conflict ? settled(conflict, keep) : [operation];
      }),
    }))
    .filter((step) => step.operations.length > 0);
}
