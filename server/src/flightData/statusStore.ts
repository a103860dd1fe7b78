import { flightDate } from '@crew-travel/contract/plan/flightNumber';
import {
  DELAYED_FROM_MS,
  isPlausible,
  type FlightFacts,
  type FlightStatus,
} from '@crew-travel/contract/flights/flightStatus';
import type { Plan, PlanItem } from '@crew-travel/contract/plan/plan';
import { nearestInstant } from '@crew-travel/contract/time/time';
import { inBatches, type Db } from '../platform/database';
import type { JsonText, Tables } from '../platform/tables';
import { flightsOf, legOf } from './legs';

declare module '../platform/tables' {
  interface Tables {
    /** The source's last good answer about a flight, shared by every team aboard, and when it was last asked. */
    flightReports: { flightKey: string; askedAt: string; fetchedAt: string | null; legs: JsonText };
    flightOverrides: { teamId: string; legKey: string; status: JsonText };
  }
}

/** One take-off as the source gave it. A time is an instant or, with no Z, the airport's wall time. */
export type ReportedLeg = FlightFacts & { from: string | null };

/** All that can be said of a flight of which nothing is known. */
export function scheduledStatus({ flightIata, start }: PlanItem): FlightStatus {
  return {
    flightIata: flightIata ?? '',
    date: flightDate(start.at, start.zone),
    status: 'scheduled',
    departureEstimated: null,
    departureGate: null,
    arrivalEstimated: null,
    fetchedAt: null,
    setByOffice: false,
  };
}

export function withoutEstimates(known: FlightStatus): FlightStatus {
  return { ...known, status: 'scheduled', departureEstimated: null, arrivalEstimated: null };
}

/** The plan, or a draft, has moved the flight past the time of its delay. */
function isOvertaken({ status, departureEstimated }: FlightStatus, { start }: PlanItem): boolean {
  return (
    status === 'delayed' &&
    departureEstimated !== null &&
    Date.parse(departureEstimated) < Date.parse(start.at)
  );
}

function instantOf(time: string | null, zone: string | undefined): string | null {
  if (!time || time.endsWith('Z')) return time;
  return zone ? nearestInstant(time, zone) : null;
}

/** One number can cover several take-offs in a day. Rather no status than that of another leg. */
function factsFromReport(item: PlanItem, legs: ReportedLeg[]): FlightFacts | undefined {
  const { start, end } = item;
  const [facts, ...others] = legs
    .filter(({ from }) => !from || !item.from || from === item.from)
    .map(({ from: _from, ...leg }) => ({
      ...leg,
      departureEstimated: instantOf(leg.departureEstimated, start.zone),
      arrivalEstimated: instantOf(leg.arrivalEstimated, end?.zone),
    }))
    .filter(({ departureEstimated }) => !departureEstimated || isPlausible(departureEstimated, start.at));
  if (!facts || others.length > 0) return undefined;
  const isLate = Date.parse(facts.departureEstimated ?? start.at) - Date.parse(start.at) >= DELAYED_FROM_MS;
  return isLate && facts.status !== 'cancelled' ? { ...facts, status: 'delayed' } : facts;
}

function reportedStatus(
  item: PlanItem,
  report: Tables['flightReports'] | undefined,
): FlightStatus | undefined {
  const facts = report && factsFromReport(item, JSON.parse(report.legs) as ReportedLeg[]);
  return facts && { ...scheduledStatus(item), ...facts, fetchedAt: report.fetchedAt };
}

/** The status of each flight of which something is known. The office's word outranks the source's. */
export async function flightStatusByItem(db: Db, plan: Plan): Promise<Map<string, FlightStatus>> {
  const statuses = new Map<string, FlightStatus>();
  for (const items of inBatches(flightsOf(plan))) {
    const legs = items.map((item) => ({ item, ...legOf(item) }));
    const overrides = await db
      .selectFrom('flightOverrides')
      .selectAll()
      .where('teamId', '=', plan.weekend.teamId)
      .where(
        'legKey',
        'in',
        legs.map(({ legKey }) => legKey),
      )
      .execute();
    const reports = await db
      .selectFrom('flightReports')
      .selectAll()
      .where(
        'flightKey',
        'in',
        legs.map(({ flightKey }) => flightKey ?? ''),
      )
      .execute();
    for (const { item, legKey, flightKey } of legs) {
      const byHand = overrides.find((override) => override.legKey === legKey);
      const status = byHand
        ? (JSON.parse(byHand.status) as FlightStatus)
        : reportedStatus(
            item,
            reports.find((report) => report.flightKey === flightKey),
          );
      if (status) statuses.set(item.id, isOvertaken(status, item) ? withoutEstimates(status) : status);
    }
  }
  return statuses;
}
