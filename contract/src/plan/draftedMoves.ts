import { sameValue } from '../common/sameValue';
import type { Plan } from './plan';
import type { ChangeSet, Operation } from './planChanges';
import { applyOperations, operationsBetween, operationsFor, recordsByKind } from './planOperations';
import { shiftBetween, shifted } from './planShift';
import type { RecordKind, RecordOf } from './kinds';

export const changesFirstDay = ({ operations }: ChangeSet): boolean =>
  operations.some(({ kind, before, after }) => kind === 'weekend' && before?.startDate !== after?.startDate);

/** The operations that moved the old plan, redone for the records that differ in the new one. */
function moveRedone(move: Operation[], oldPlan: Plan, newPlan: Plan): Operation[] {
  const movedPlan = applyOperations(oldPlan, move).plan;
  const shift = shiftBetween(oldPlan, movedPlan);
  if (shift.days === 0) return move;
  const [old, moved, now] = [recordsByKind(oldPlan), recordsByKind(movedPlan), recordsByKind(newPlan)];
  // A record that the step also edits is left as it is, for its author to be asked.
  const redone = operationsBetween(oldPlan, newPlan).filter(({ kind, id }) => {
    const record = old[kind].get(id);
    return sameValue(record && shifted(record, kind, shift), moved[kind].get(id));
  });
  const keys = new Set(redone.map(({ kind, id }) => `${kind} ${id}`));
  return [
    ...move.filter(({ kind, id }) => !keys.has(`${kind} ${id}`)),
    ...redone.flatMap(({ kind, id }) => {
      const record = now[kind].get(id) as RecordOf<RecordKind> | undefined;
      return record ? operationsFor(kind, record, shifted(record, kind, shift)) : [];
    }),
  ];
}

/** A move of days that waits in a draft also takes what a live change has added or retimed. */
export function draftMovingAll(draft: ChangeSet[], before: Plan, after: Plan): ChangeSet[] {
  return draft.reduce<ChangeSet[]>((earlier, step) => {
    if (!changesFirstDay(step)) return [...earlier, step];
    const operations = earlier.flatMap((one) => one.operations);
    const drafted = (plan: Plan): Plan => applyOperations(plan, operations, { overwrite: true }).plan;
    return [
      ...earlier,
      { ...step, operations: moveRedone(step.operations, drafted(before), drafted(after)) },
    ];
  }, []);
}
