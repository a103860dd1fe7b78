import type { Obstacle, Reach, Reminded, Unreached } from '@crew-travel/contract/notifications/reach';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import { DONE } from '../platform/api';
import { inBatches, type Db } from '../platform/database';
import type { Services } from '../platform/services';
import { listeningDevices } from './devices';
import { gatewayFor } from './gateways';
import type { StoredDevice } from './tables';

interface Addressee {
  hasEmail: boolean;
  hasAccount: boolean;
  isMuted: boolean;
  mail: 'works' | 'refused' | 'none';
  devices: StoredDevice[];
}

function reachFor({ hasEmail, hasAccount, isMuted, mail, devices }: Addressee): Reach {
  const blocked = (obstacle: Obstacle): Reach => ({ ways: [], obstacle });
  if (!hasAccount) return blocked(hasEmail ? 'notSignedIn' : 'noApp');
  if (isMuted) return blocked('switchedOff');
  const working = devices.filter(({ failedAt }) => !failedAt);
  const ways: Reach['ways'] = [];
  if (working.some(({ platform }) => platform !== 'web')) ways.push('phoneApp');
  if (working.some(({ platform }) => platform === 'web')) ways.push('webApp');
  if (mail === 'works') ways.push('mail');
  if (ways.length > 0) return { ways, obstacle: null };
  if (mail === 'refused') return blocked('mailRefused');
  return blocked(devices.length > 0 ? 'pushFailing' : 'noPush');
}

/** The devices that this server has the keys to send to. */
export async function pushableDevices(
  services: Services,
  db: Db,
  accountIds: string[],
): Promise<StoredDevice[]> {
  const devices = await listeningDevices(services, db, accountIds);
  return devices.filter(({ platform }) => gatewayFor(services, platform));
}

/** How each of these people can be reached, going by what happened to the last push and the last mail. */
export async function reachOf(
  services: Services,
  db: Db,
  userIds: string[],
): Promise<(userId: string) => Reach> {
  const devicesOf = new Map<string, StoredDevice[]>();
  for (const device of await pushableDevices(services, db, userIds))
    appendTo(devicesOf, device.userId, device);
  const found = new Map<string, Reach>();
  for (const batch of inBatches(userIds)) {
    const users = db
      .selectFrom('users')
      .leftJoin('mutedAccounts', 'userId', 'id')
      .select(['id', 'email', 'passwordHash', 'mailRefusedAt', 'userId as mutedId'])
      .where('id', 'in', batch)
      .where('deactivatedAt', 'is', null);
    for (const { id, email, passwordHash, mailRefusedAt, mutedId } of await users.execute()) {
      const mailbox = mailRefusedAt ? 'refused' : 'works';
      const addressee: Addressee = {
        hasEmail: email !== '',
        hasAccount: passwordHash !== null,
        isMuted: mutedId !== null,
        mail: services.config.mail ? mailbox : 'none',
        devices: devicesOf.get(id) ?? [],
      };
      found.set(id, reachFor(addressee));
    }
  }
  return (userId) => found.get(userId) ?? { ways: [], obstacle: 'notSignedIn' };
}

export function hasPush({ ways }: Reach): boolean {
  return ways.includes('phoneApp') || ways.includes('webApp');
}

/** A mailbox that refused one mail is still offered the next, since only that shows that it has been mended. */
export function wantsNews({ obstacle }: Reach): boolean {
  return obstacle !== 'noApp' && obstacle !== 'notSignedIn' && obstacle !== 'switchedOff';
}

/** What to tell the office of a reminder that was meant for these people. */
export function remindedOf(people: (Omit<Unreached, 'obstacle'> & Pick<Reach, 'obstacle'>)[]): Reminded {
  const unreached = people.flatMap(({ obstacle, ...person }) => (obstacle ? [{ ...person, obstacle }] : []));
  return { ...DONE, reminded: people.length - unreached.length, unreached };
}
