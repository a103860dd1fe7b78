import { addDays, HOUR_MS, nearestInstant } from '../time/time';
import type { Plan, PlanItem } from './plan';
import { byStart } from './planRecords';

/** A shorter wait between two flights is a change of planes. */
const LEAST_VISIT_MS = 6 * HOUR_MS;

/** The flights that land at the venue's end of someone's journey, and those that leave from it. */
export function flightsAtVenue({ weekend, items }: Plan): Record<'to' | 'from', Set<PlanItem | undefined>> {
  const dayStart = (date: string): number => Date.parse(nearestInstant(`${date}T00:00`, weekend.timezone));
  const [opens, closes] = [dayStart(weekend.startDate), dayStart(addDays(weekend.endDate, 1))];
  const journeys = new Map<string, PlanItem[]>();
  for (const flight of items.filter(({ type }) => type === 'flight').sort(byStart))
    for (const traveller of flight.assigneeIds.length > 0 ? flight.assigneeIds : [flight.id])
      journeys.set(traveller, [...(journeys.get(traveller) ?? []), flight]);

  const atVenue = { to: new Set<PlanItem | undefined>(), from: new Set<PlanItem | undefined>() };
  for (const flights of journeys.values()) {
    const stays = flights.map(({ start }, index) => {
      const landed = flights[index - 1];
      const sinceMs = landed ? Date.parse((landed.end ?? landed.start).at) : Infinity;
      return Math.min(closes, Date.parse(start.at)) - Math.max(opens, sinceMs);
    });
    const longest = Math.max(...stays);
    const isOutward = flights.some(({ start }) => start.wall < weekend.endDate);
    const leavesOn = longest >= LEAST_VISIT_MS ? stays.indexOf(longest) : isOutward ? flights.length : 0;
    atVenue.to.add(flights[leavesOn - 1]);
    atVenue.from.add(flights[leavesOn]);
  }
  return atVenue;
}
