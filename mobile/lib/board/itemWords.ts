import type { Moment, PlanItem } from '@crew-travel/contract/plan/plan';
import { daysBetween, offsetLabel, wallTimeAt } from '@crew-travel/contract/time/time';
import { weekdayInWords } from '@crew-travel/contract/time/dateWords';
import { dotted } from '@crew-travel/contract/text/dotted';

export const clockOf = ({ wall }: Moment): string => wall.slice(11);

/** "13:05 +1" */
export function endInWords({ start, end }: PlanItem): string {
  if (!end) return '';
  const days = daysBetween(start.wall.slice(0, 10), end.wall.slice(0, 10));
  return `${clockOf(end)}${days === 0 ? '' : ` ${days > 0 ? '+' : ''}${days}`}`;
}

/** "UTC+1", or "UTC+1 → UTC+11" for an item that ends in another zone. */
export function offsetsInWords({ start, end }: PlanItem): string {
  const labels = [start, end].flatMap((moment) => (moment ? offsetLabel(moment.at, moment.zone) : []));
  return [...new Set(labels)].join(' → ');
}

/** "Tue 07:00 UTC+11": the start on the weekend's clock, or '' where that is the item's own. */
export function weekendClockInWords({ at, wall }: Moment, weekendZone: string): string {
  const there = wallTimeAt(at, weekendZone);
  if (there === wall) return '';
  return `${weekdayInWords(there.slice(0, 10))} ${there.slice(11)} ${offsetLabel(at, weekendZone)}`;
}

export function detailsInWords(item: PlanItem): string {
  const route = item.from || item.to ? `${item.from ?? '?'} → ${item.to ?? '?'}` : '';
  return dotted(item.flightIata, route, item.location, item.vehicle, item.driverName);
}
