import type { Plan, PlanItem } from '@crew-travel/contract/plan/plan';
import { addDays, nightsBetween } from '@crew-travel/contract/time/time';

/** An item belongs to the day that it is where it starts. */
export function dayOf(item: PlanItem): string {
  return item.start.wall.slice(0, 10);
}

/** The weekend's own days, `margin` more on each side, and any other day that has an item. */
export function daysOf({ weekend, items }: Plan, margin = 0): string[] {
  const own = nightsBetween(addDays(weekend.startDate, -margin), addDays(weekend.endDate, margin + 1));
  return [...new Set([...own, ...items.map(dayOf)])].sort();
}
