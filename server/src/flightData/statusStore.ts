import { flightDate } from '@crew-travel/contract/plan/flightNumber';
import type { FlightStatus } from '@crew-travel/contract/flights/flightStatus';
import type { Plan, PlanItem } from '@crew-travel/contract/plan/plan';
import { inBatches, type Db, type Trx } from '../platform/database';
import type { JsonText, Tables } from '../platform/tables';
import { flightsOf, legOf } from './legs';
import { factsFromReport, type ReportedLeg } from './reportedFacts';

declare module '../platform/tables' {
  interface Tables {
    /** The source's last good answer about a flight, shared by every team aboard, and when it was last asked. */
    flightReports: { flightKey: string; askedAt: string; fetchedAt: string | null; legs: JsonText };
    flightOverrides: { teamId: string; legKey: string; status: JsonText };
  }
}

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

/** What the office set for a weekend's flights goes with it, unless another weekend has the same leg. */
export async function dropStatusesByHand(
  trx: Trx,
  { teamId, weekendId }: { teamId: string; weekendId: string },
): Promise<void> {
  const legs = trx.selectFrom('flightLegs').select('legKey').where('teamId', '=', teamId);
  await trx
    .deleteFrom('flightOverrides')
    .where('teamId', '=', teamId)
    .where('legKey', 'in', legs.where('weekendId', '=', weekendId))
    .where('legKey', 'not in', legs.where('weekendId', '!=', weekendId))
    .execute();
}
