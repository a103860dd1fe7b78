import { daysBetween } from '@crew-travel/contract/time/time';
import type { ClaimWeekend } from '@crew-travel/contract/paperwork/expenses';

/** The weekends that a claim can be for, nearest to today first. */
export function claimWeekends(weekends: readonly ClaimWeekend[], today: string): ClaimWeekend[] {
  const daysAway = ({ startDate, endDate }: ClaimWeekend): number =>
    Math.max(0, daysBetween(today, startDate), daysBetween(endDate, today));
  return [...weekends].sort((one, other) => daysAway(one) - daysAway(other));
}
