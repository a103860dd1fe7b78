import { withLinksKept } from '../plan/links';
import type { Plan, PlanItem } from '../plan/plan';
import { keepingPeople } from '../plan/planRecords';

/** A plan's items while they are being edited. */
export type Items = Map<string, PlanItem>;

/** Gives a new record the same id each time that a proposal is worked out. */
export type IdFor = (key: string) => string;

export function takeOff(items: Items, itemId: string, userIds: readonly string[]): void {
  const item = items.get(itemId);
  if (item)
    items.set(
      itemId,
      keepingPeople(item, (userId) => !userIds.includes(userId)),
    );
}

export function putOn(items: Items, added: PlanItem, userIds: readonly string[]): void {
  const item = items.get(added.id) ?? added;
  items.set(item.id, { ...item, assigneeIds: [...new Set([...item.assigneeIds, ...userIds])] });
}

/** Travel that the edits left with nobody goes. A duty stays, for the office to retime or give to others. */
export function planWithItems(plan: Plan, items: Items, keptId?: string): Plan {
  const hadPeople = new Set(
    plan.items.filter(({ assigneeIds }) => assigneeIds.length > 0).map(({ id }) => id),
  );
  const isNeedless = ({ id, type, assigneeIds }: PlanItem): boolean =>
    (type === 'flight' || type === 'transfer') &&
    assigneeIds.length === 0 &&
    hadPeople.has(id) &&
    id !== keptId;
  return withLinksKept(plan.items, {
    ...plan,
    items: [...items.values()].filter((item) => !isNeedless(item)),
  });
}
