import { addDays, toInstant } from '@crew-travel/contract/time/time';
import type { ListedWeekend } from '@crew-travel/contract/plan/weekends';

/** The way home lies outside a weekend's dates, so it stays at hand for a while after them. */
const DAYS_TO_GET_HOME = 7;
/** Two, because the travel for the second of back-to-back weekends can begin before the first is over. */
const COMING_WEEKENDS = 2;

export function isStillAhead({ endDate }: ListedWeekend, nowMs: number): boolean {
  return addDays(endDate, DAYS_TO_GET_HOME) >= toInstant(nowMs).slice(0, 10);
}

/** The person's weekends that are under way or come next, from a list in date order. */
export function weekendsAhead(weekends: ListedWeekend[], nowMs: number): ListedWeekend[] {
  const today = toInstant(nowMs).slice(0, 10);
  const own = weekends.filter((weekend) => weekend.inParty && isStillAhead(weekend, nowMs));
  const coming = own.filter(({ startDate }) => startDate > today);
  // A weekend with nothing planned for the person must not hide a later one.
  const planned = coming.filter(({ revision, emptied }) => revision > 0 && !emptied);
  const next = [...coming.slice(0, COMING_WEEKENDS), ...planned.slice(0, COMING_WEEKENDS)];
  return own.filter((weekend) => weekend.startDate <= today || next.includes(weekend));
}
