import { minutesBetween, UNLINKED } from '@crew-travel/contract/plan/links';
import { momentDaysLater, momentMinutesLater } from '@crew-travel/contract/plan/moments';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import type { ChangeSet, Operation } from '@crew-travel/contract/plan/planChanges';
import { withMomentsMoved } from '@crew-travel/contract/plan/planEdits';
import { operationsFor } from '@crew-travel/contract/plan/planOperations';
import { sameValue } from '@crew-travel/contract/common/sameValue';
import { daysBetween } from '@crew-travel/contract/time/time';
import { counted, countedPeople } from '@crew-travel/contract/text/counts';
import type { PlanEdit } from '../office/planWrites';
import { dayOf } from './boardDays';

export function itemsInWords(items: readonly PlanItem[]): string {
  const [only] = items;
  return only && items.length === 1 ? `“${only.title}”` : counted(items.length, 'item');
}

function editing(
  summary: string,
  items: readonly PlanItem[],
  change: (item: PlanItem) => PlanItem | undefined,
): PlanEdit {
  return { summary, operations: items.flatMap((item) => operationsFor('item', item, change(item))) };
}

export function addingPeople(items: readonly PlanItem[], userIds: string[]): PlanEdit {
  return editing(`Added ${countedPeople(userIds.length)} to ${itemsInWords(items)}`, items, (item) => ({
    ...item,
    assigneeIds: [...item.assigneeIds, ...userIds],
  }));
}

export function removingPeople(items: readonly PlanItem[], userIds: string[]): PlanEdit {
  return editing(`Took ${countedPeople(userIds.length)} off ${itemsInWords(items)}`, items, (item) => ({
    ...item,
    assigneeIds: item.assigneeIds.filter((userId) => !userIds.includes(userId)),
  }));
}

export function moving(items: readonly PlanItem[], minutes: number): PlanEdit {
  const by = `${Math.abs(minutes)} min ${minutes < 0 ? 'earlier' : 'later'}`;
  return editing(`Moved ${itemsInWords(items)} ${by}`, items, (item) =>
    withMomentsMoved(item, (moment) => momentMinutesLater(moment, minutes)),
  );
}

export function deleting(items: readonly PlanItem[]): PlanEdit {
  return editing(`Deleted ${itemsInWords(items)}`, items, () => undefined);
}

/**
 * Copies items onto other days at the same clock times, without seats or references, and leaves out any
 * copy that is already there. A follower's copy follows its anchor's like on that day, if there is one.
 * Throws a `FieldError` where a clock change is in the way.
 */
export function repeating(
  items: readonly PlanItem[],
  days: readonly string[],
  existing: readonly PlanItem[],
  idFor: (copy: string) => string,
): PlanEdit {
  const copies: PlanItem[] = [];
  const relinked = (copy: PlanItem): PlanItem => {
    const { follows } = copy;
    if (!follows) return copy;
    const title = existing.find(({ id }) => id === follows.itemId)?.title;
    const anchor = [...copies, ...existing].find((other) => {
      const edge = other[follows.edge];
      return (
        other !== copy &&
        other.title === title &&
        edge &&
        minutesBetween(edge, copy.start) === follows.minutes
      );
    });
    return { ...copy, ...UNLINKED, follows: anchor ? { ...follows, itemId: anchor.id } : null };
  };
  for (const item of items) {
    for (const day of days.filter((other) => other !== dayOf(item))) {
      const later = daysBetween(dayOf(item), day);
      const copy = withMomentsMoved(item, (moment) => momentDaysLater(moment, later, 'days'));
      const isTwin = (other: PlanItem): boolean =>
        other.start.at === copy.start.at &&
        other.title === copy.title &&
        sameValue(other.assigneeIds, copy.assigneeIds);
      if (!existing.some(isTwin) && !copies.some(isTwin))
        copies.push({ ...copy, id: idFor(`${item.id} ${day}`), tickets: [] });
    }
  }
  return {
    summary: `Repeated ${itemsInWords(items)} on ${counted(days.length, 'day')}`,
    operations: copies.flatMap((copy) => operationsFor('item', undefined, relinked(copy))),
  };
}

/** The draft without its deletion of one item, which unlinked its followers. Its other edits of that item stand. */
export function draftKeeping(draft: readonly ChangeSet[], itemId: string): ChangeSet[] {
  const isDeletion = ({ kind, after }: Operation): boolean => kind === 'item' && !after;
  const deletesIt = (operation: Operation): boolean => isDeletion(operation) && operation.id === itemId;
  const unlinksFromIt = ({ kind, before, after }: Operation): boolean =>
    kind === 'item' && before?.follows?.itemId === itemId && after?.follows === null;
  return draft.flatMap((step) => {
    if (!step.operations.some(deletesIt)) return [step];
    const operations = step.operations.filter(
      (operation) => !deletesIt(operation) && !unlinksFromIt(operation),
    );
    if (operations.length === 0) return [];
    const summary = operations.every(isDeletion)
      ? `Deleted ${counted(operations.length, 'item')}`
      : step.summary;
    return [{ ...step, summary, operations }];
  });
}
