import { DAY_MS, HOUR_MS, MINUTE_MS } from '@crew-travel/contract/time/time';
import { sql, type Expression, type SqlBool } from 'kysely';
import { anyTeamWeekend } from '../access/scope';
import { reportAfter, type ReportedLeg } from '../flightData/reportedFacts';
import { currentReading } from '../notifications/currentReading';
import { loadPlan } from '../plan/planStore';
import type { Clock } from '../platform/clock';
import { inTransaction, type Trx } from '../platform/database';
import type { Services } from '../platform/services';
import { lockTeam } from '../platform/teamLock';
import { changeStatus } from './changeStatus';
import { SourceFault, type FlightSource } from './source';

const REFRESH_EVERY_MS = 15 * MINUTE_MS;
/** A flight that seems to have left may still be at its gate. */
const FOLLOWED_AFTER_DEPARTURE_MS = 2 * HOUR_MS;

function legsWithinADay({ db, clock }: Services) {
  return db
    .selectFrom('flightLegs')
    .where('departsAt', '<=', clock.instant(DAY_MS))
    .where('departsAt', '>=', clock.instant(-DAY_MS));
}

async function isStillToLeave(services: Services, flightKey: string): Promise<boolean> {
  const legs = await legsWithinADay(services).selectAll().where('flightKey', '=', flightKey).execute();
  const longAgo = services.clock.instant(-FOLLOWED_AFTER_DEPARTURE_MS);
  for (const { weekendId, itemId, departsAt } of legs) {
    if (departsAt > longAgo) return true;
    const status = (await currentReading(services, weekendId)).statusByItem.get(itemId);
    if (status?.status === 'delayed' && (status.departureEstimated ?? services.clock.instant()) > longAgo)
      return true;
  }
  return false;
}

/** A time far ahead was noted while the clock ran fast. */
function notAskedLately(clock: Clock): Expression<SqlBool> {
  const askedAt = sql.ref('flightReports.askedAt');
  return sql`(${askedAt} <= ${clock.instant(-REFRESH_EVERY_MS)} or ${askedAt} > ${clock.instant(REFRESH_EVERY_MS)})`;
}

/** One statement decides who may ask, however many processes try. A failed request counts too. */
async function claimRefresh({ db, clock }: Services, flightKey: string): Promise<boolean> {
  const askedAt = clock.instant();
  const claimed = await db
    .insertInto('flightReports')
    .values({ flightKey, askedAt, fetchedAt: null, legs: '[]' })
    .onConflict((conflict) =>
      conflict.column('flightKey').doUpdateSet({ askedAt }).where(notAskedLately(clock)),
    )
    .returning('flightKey')
    .executeTakeFirst();
  return claimed !== undefined;
}

async function storeReport(services: Services, trx: Trx, flightKey: string, reply: ReportedLeg[]) {
  const legs = await trx
    .selectFrom('flightLegs')
    .select(['teamId', 'weekendId', 'itemId'])
    .where('flightKey', '=', flightKey)
    // Always in one order, so that two refreshes cannot wait for each other.
    .orderBy('teamId')
    .execute();
  for (const teamId of new Set(legs.map((leg) => leg.teamId))) await lockTeam(trx, teamId);
  const flights = [];
  for (const leg of legs) {
    const { plan } = await loadPlan(trx, (await anyTeamWeekend(trx, leg, leg.weekendId)).weekend);
    flights.push(...plan.items.filter(({ id }) => id === leg.itemId));
  }
  const last = await trx
    .selectFrom('flightReports')
    .select('legs')
    .where('flightKey', '=', flightKey)
    .executeTakeFirst();
  const report = reportAfter(
    JSON.parse(last?.legs ?? '[]') as ReportedLeg[],
    reply,
    flights,
    services.clock.nowMs(),
  );
  if (!report) return;
  const write = trx
    .updateTable('flightReports')
    .set({ legs: JSON.stringify(report), fetchedAt: services.clock.instant() })
    .where('flightKey', '=', flightKey);
  await changeStatus(services, trx, legs, write);
}

async function refresh(services: Services, source: FlightSource, flightKey: string, signal: AbortSignal) {
  if (!(await claimRefresh(services, flightKey)) || !(await isStillToLeave(services, flightKey))) return;
  const [flightIata = '', date = ''] = flightKey.split(' ');
  const report = await source(flightIata, date, signal).catch((err: unknown) => {
    const reason = err instanceof SourceFault ? err.message : 'no JSON answer';
    services.log.warn({ flightKey, reason }, 'flight source failed; the last status stands');
  });
  if (report) await inTransaction(services.db, (trx) => storeReport(services, trx, flightKey, report));
}

async function queueDueFlights(services: Services): Promise<void> {
  const { db, clock, jobs } = services;
  const due = await legsWithinADay(services)
    .leftJoin('flightReports', 'flightReports.flightKey', 'flightLegs.flightKey')
    .select('flightLegs.flightKey')
    .distinct()
    .where('flightLegs.flightKey', 'is not', null)
    .where((row) => row('askedAt', 'is', null).or(notAskedLately(clock)))
    .execute();
  const refreshes = due.map(({ flightKey }) => ({
    kind: 'refreshFlight',
    payload: flightKey,
    dedupeKey: `refreshFlight ${flightKey}`,
  }));
  if (refreshes.length > 0) await inTransaction(db, (trx) => jobs.add(trx, ...refreshes));
}

/** Only jobs ask the source, so no number of phones adds a request, and no phone waits for it. */
export function scheduleFlightRefresh(services: Services, source: FlightSource): void {
  services.jobs.every('findDueFlights', MINUTE_MS, () => queueDueFlights(services));
  services.jobs.handle<string>('refreshFlight', (key, signal) => refresh(services, source, key, signal));
}
