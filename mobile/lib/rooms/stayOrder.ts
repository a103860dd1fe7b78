import { addDays, clockAt, dateAt, toInstant } from '@crew-travel/contract/time/time';
import type { Stay } from '@crew-travel/contract/trip/trip';

/** Until this hour, "tonight" is still the night that began yesterday. */
const NIGHT_ENDS = '06:00';

const STANDINGS = ['tonight', 'leavingToday', 'ahead', 'over'] as const;
export type Standing = (typeof STANDINGS)[number];

function standingOf({ checkIn, checkOut, zone }: Stay, nowMs: number): Standing {
  const now = toInstant(nowMs);
  const today = dateAt(now, zone);
  const tonight = clockAt(now, zone) < NIGHT_ENDS ? addDays(today, -1) : today;
  if (tonight < checkIn) return 'ahead';
  if (tonight < checkOut) return 'tonight';
  return today === checkOut ? 'leavingToday' : 'over';
}

/** Tonight's stay first, by each hotel's own clock, and those that are over last. */
export function staysFromTonight(
  stays: readonly Stay[],
  nowMs: number,
): { stay: Stay; standing: Standing }[] {
  return stays
    .map((stay) => ({ stay, standing: standingOf(stay, nowMs) }))
    .sort((a, b) => STANDINGS.indexOf(a.standing) - STANDINGS.indexOf(b.standing));
}
