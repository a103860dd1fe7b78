import { hash } from 'node:crypto';
import type { Finding } from '@crew-travel/contract/checks/finding';
import { tripDatesOf, type TripDates } from '@crew-travel/contract/checks/paperFindings';
import { planFindings } from '@crew-travel/contract/checks/planFindings';
import { FORMER_MEMBER } from '@crew-travel/contract/common/protocol';
import type { PlanWithStatus } from '@crew-travel/contract/journey/planJourneys';
import { endOf, timesOf } from '@crew-travel/contract/journey/steps';
import { partyOf } from '@crew-travel/contract/plan/planRecords';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { addDays, nearestInstant, toInstant } from '@crew-travel/contract/time/time';
import { findAirport } from '../flightData/airports';

/** With `at` and `until` as instants. */
export interface CheckedFinding extends Omit<Finding, 'key' | 'until'> {
  id: string;
  until: string;
  /** False where its cause lies in a neighbouring weekend. */
  isOwn: boolean;
}

export interface PlanCheck {
  findings: CheckedFinding[];
  trips: TripDates[];
  counts: { items: number; party: number; withBed: number };
  /** The span of the weekend and its travel. */
  firstAt: string;
  lastAt: string;
}

const instantOf = (when: string, clock: string, { timezone }: Weekend): string =>
  when.includes('T') ? when : nearestInstant(`${when}T${clock}`, timezone);

export function checkedFinding({ key, ...finding }: Finding, weekend: Weekend, isOwn = true): CheckedFinding {
  return {
    ...finding,
    id: hash('sha256', key).slice(0, 32),
    at: instantOf(finding.at, '12:00', weekend),
    until: instantOf(finding.until ?? weekend.endDate, '23:59', weekend),
    isOwn,
  };
}

export default function checkPlan(
  checked: PlanWithStatus,
  neighbours: PlanWithStatus[],
  names: Map<string, string>,
  departed: Set<string>,
): PlanCheck {
  const { plan, statusByItem } = checked;
  const { weekend, items, rooms } = plan;
  const nameOf = (userId: string): string => names.get(userId) ?? FORMER_MEMBER;
  const endMsOf = new Map(
    items.map(({ id, start, end }) => [
      id,
      endOf(
        timesOf({ dueAt: start.at, endAt: end?.at ?? null, flightStatus: statusByItem?.get(id) ?? null }),
      ),
    ]),
  );
  const findings = planFindings(checked, neighbours, { nameOf, findAirport, departed }).map((finding) => {
    const { cause, itemIds, fixInWeekendId } = finding;
    const ends = itemIds.flatMap((id) => endMsOf.get(id) ?? []);
    const until = finding.until ?? (ends.length > 0 ? toInstant(Math.max(...ends)) : undefined);
    const isOwn = cause ? itemIds.some((id) => cause.startsWith(id) && endMsOf.has(id)) : !fixInWeekendId;
    return checkedFinding({ ...finding, until }, weekend, isOwn);
  });
  // The day after a race is still the office's work: everyone is on the way home.
  const dayAfterMs = Date.parse(instantOf(addDays(weekend.endDate, 1), '23:59', weekend));
  return {
    findings,
    trips: tripDatesOf(plan, findAirport),
    counts: {
      items: items.length,
      party: partyOf(plan).size,
      withBed: new Set(rooms.flatMap(({ occupants }) => occupants.map(({ userId }) => userId))).size,
    },
    firstAt: items.reduce(
      (at, { start }) => (start.at < at ? start.at : at),
      instantOf(weekend.startDate, '00:00', weekend),
    ),
    lastAt: toInstant(Math.max(dayAfterMs, ...endMsOf.values())),
  };
}
