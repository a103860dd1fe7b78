import { daysBetween } from '@crew-travel/contract/time/time';
import type { ListedWeekend } from '@crew-travel/contract/plan/weekends';

/** The weekends that a claim can be for, nearest to today first. */
export function claimWeekends(weekends: readonly ListedWeekend[], today: string): ListedWeekend[] {
  const daysAway = ({ startDate, endDate }: ListedWeekend): number =>
    Math.max(0, daysBetween(today, startDate), daysBetween(endDate, today));
  return [...weekends].sort((one, other) => daysAway(one) - daysAway(other));
}
