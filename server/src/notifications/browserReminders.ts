import { LONGEST_LEAD_MINUTES, type ReminderLeads } from '@crew-travel/contract/notifications/reminderLeads';
import { remindersAfter, type ItemReminder } from '@crew-travel/contract/notifications/reminders';
import { addDays, MINUTE_MS, toInstant } from '@crew-travel/contract/time/time';
import { personalItinerary } from '../plan/itinerary';
import type { PlanReading } from '../plan/planReading';
import { inTransaction } from '../platform/database';
import type { Services } from '../platform/services';
import { yieldToRequests } from '../platform/yieldToRequests';
import { currentReading } from './currentReading';
import { listeningDevices } from './devices';
import { definePush, notify } from './notify';
import type { StoredDevice } from './tables';

const SWEEP_MS = 30_000;
/** Any later, its "in 30 min" would mislead. */
const LATEST_MS = 5 * MINUTE_MS;
/** How far outside a weekend's dates its items are looked for. */
const DAYS_AROUND = 21;

/** The weekends near today of one person or, with none named, of everyone who has a browser subscribed. */
async function weekendsNear(services: Services, userId?: string): Promise<PlanReading[]> {
  const { db, clock } = services;
  const today = clock.instant().slice(0, 10);
  const subscribers = db.selectFrom('devices').select('userId').where('platform', '=', 'web');
  const near = db
    .selectFrom('weekends')
    .innerJoin('travellers', 'weekendId', 'id')
    .select('id')
    .distinct()
    .where('userId', 'in', userId ? [userId] : subscribers)
    .where('inParty', '=', 1)
    .where('deletedAt', 'is', null)
    .where('startDate', '<=', addDays(today, DAYS_AROUND))
    .where('endDate', '>=', addDays(today, -DAYS_AROUND));
  const readings: PlanReading[] = [];
  for (const { id } of await near.execute()) readings.push(await currentReading(services, id));
  return readings;
}

async function remindersDue(
  services: Services,
  personId: string,
  leads: ReminderLeads,
): Promise<ItemReminder[]> {
  const nowMs = services.clock.nowMs();
  const trips = (await weekendsNear(services, personId)).map((reading) => {
    const part = reading.partOf(personId);
    return {
      personId,
      weekend: reading.plan.weekend,
      stays: part.stays,
      items: personalItinerary(reading, personId, part),
    };
  });
  return remindersAfter(trips, leads, nowMs - LATEST_MS).filter(({ atMs }) => atMs <= nowMs);
}

/** Worked out again as it is sent, so that none goes for an item that has just been moved or cancelled. */
const reminderPush = definePush<{ id: string; leads: ReminderLeads }>(
  'reminder',
  async (services, { id, leads }, reader) => {
    const reminder = (await remindersDue(services, reader.personId, leads)).find((due) => due.id === id);
    if (!reminder) return undefined;
    const { title, body, data, atMs } = reminder;
    return { title, body, target: data, collapseKey: id, expiresAt: toInstant(atMs + LATEST_MS) };
  },
);

/** A quick sieve, so that a journey is worked out only for those who have something within the longest lead. */
function peopleSoonDue({ plan, statusByItem }: PlanReading, nowMs: number): string[] {
  const isSoon = (at: string | null | undefined): boolean => {
    const aheadMs = Date.parse(at ?? '') - nowMs;
    return aheadMs > 0 && aheadMs <= LONGEST_LEAD_MINUTES * MINUTE_MS;
  };
  return plan.items
    .filter(({ id, start }) => isSoon(start.at) || isSoon(statusByItem.get(id)?.departureEstimated))
    .flatMap(({ assigneeIds }) => assigneeIds);
}

async function remind(services: Services, device: StoredDevice, leads: ReminderLeads): Promise<void> {
  const { token, userId, sessionId, remindedUntil } = device;
  const remindedOf = remindedUntil && remindedUntil <= services.clock.latestStored() ? remindedUntil : '';
  const due = (await remindersDue(services, userId, leads)).filter(
    ({ atMs }) => toInstant(atMs) > remindedOf,
  );
  const last = due.at(-1);
  if (!last) return;
  await inTransaction(services.db, async (trx) => {
    await trx
      .updateTable('devices')
      .set({ remindedUntil: toInstant(last.atMs) })
      .where('token', '=', token)
      .execute();
    for (const { id } of due)
      await notify(services, trx, reminderPush, { accounts: [userId] }, { id, leads }, { sessionId });
  });
}

/** A closed browser can set no alarm, so the server sends what a phone would have set for itself. */
export function remindBrowsers(services: Services): void {
  services.jobs.every('remindBrowsers', SWEEP_MS, async (signal) => {
    const readings = await weekendsNear(services);
    const people = new Set(readings.flatMap((reading) => peopleSoonDue(reading, services.clock.nowMs())));
    for (const device of await listeningDevices(services, services.db, [...people])) {
      signal.throwIfAborted();
      if (device.reminderLeads)
        await remind(services, device, JSON.parse(device.reminderLeads) as ReminderLeads);
      await yieldToRequests();
    }
  });
}
