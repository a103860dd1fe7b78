import { DEFAULT_LEADS } from '@crew-travel/contract/notifications/reminderLeads';
import type { Device } from '@crew-travel/contract/notifications/subscriptions';
import type { Viewer } from '../access/viewer';
import { inBatches, inTransaction, type Db, type Trx } from '../platform/database';
import type { Services } from '../platform/services';
import type { StoredDevice } from './tables';

function addressOf(device: Device): Pick<StoredDevice, 'token' | 'environment' | 'keys' | 'reminderLeads'> {
  if (device.platform !== 'web') return { ...device, keys: null, reminderLeads: null };
  const { subscription, reminderLeads = DEFAULT_LEADS } = device;
  return {
    token: subscription.endpoint,
    environment: 'production',
    keys: JSON.stringify(subscription.keys),
    reminderLeads: JSON.stringify(reminderLeads),
  };
}

export function registerDevice(services: Services, viewer: Viewer, device: Device): Promise<void> {
  const { accountId: userId, sessionId } = viewer;
  const row = { ...addressOf(device), platform: device.platform, userId, sessionId };
  return inTransaction(services.db, async (trx) => {
    // A session is one device, so its new token replaces its old one.
    await trx
      .deleteFrom('devices')
      .where('sessionId', '=', sessionId)
      .where('token', '!=', row.token)
      .execute();
    await trx
      .insertInto('devices')
      .values({ ...row, remindedUntil: services.clock.instant() })
      .onConflict((conflict) => conflict.column('token').doUpdateSet(row))
      .execute();
  });
}

/** The devices of those accounts that are still signed in and have not switched notifications off. */
export async function listeningDevices(
  { clock }: Services,
  db: Db,
  accountIds: string[],
): Promise<StoredDevice[]> {
  const devices: StoredDevice[] = [];
  for (const batch of inBatches(accountIds)) {
    const listening = db
      .selectFrom('devices')
      .innerJoin('sessions', 'sessions.id', 'sessionId')
      .leftJoin('mutedAccounts', 'mutedAccounts.userId', 'devices.userId')
      .selectAll('devices')
      .where('devices.userId', 'in', batch)
      .where('expiresAt', '>', clock.instant())
      .where('endedByDeactivation', '=', 0)
      .where('mutedAccounts.userId', 'is', null);
    devices.push(...(await listening.execute()));
  }
  return devices;
}

export async function isMuted(db: Db, userId: string): Promise<boolean> {
  const muted = db.selectFrom('mutedAccounts').select('userId').where('userId', '=', userId);
  return (await muted.executeTakeFirst()) !== undefined;
}

export async function setMuted(db: Db, userId: string, muted: boolean): Promise<void> {
  const mute = db
    .insertInto('mutedAccounts')
    .values({ userId })
    .onConflict((conflict) => conflict.doNothing());
  await (muted ? mute : db.deleteFrom('mutedAccounts').where('userId', '=', userId)).execute();
}

export function dropDevicesWithTheirOwners({ events }: Services): void {
  events.on('sessionsEnding', async (trx: Trx, { sessionIds }) => {
    await trx.deleteFrom('devices').where('sessionId', 'in', sessionIds).execute();
  });
  events.on('personDeactivated', async (trx, { userId }) => {
    for (const table of ['devices', 'planNews', 'planChases'] as const)
      await trx.deleteFrom(table).where('userId', '=', userId).execute();
    await setMuted(trx, userId, false);
  });
}
