import { generateKeyPairSync, randomBytes, type KeyObject } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Device } from '@crew-travel/contract/notifications/subscriptions';
import type { Environment } from '../src/platform/config';
import type { ApiClient } from './apiClient';
import { APPLE_IDS, startMockApns } from './push/mockApns';
import { GOOGLE_IDS, startMockFcm } from './push/mockFcm';
import { Phones, type Outage, type ReceivedPush } from './push/mockService';
import { startMockWebPush } from './push/mockWebPush';

export interface Phone {
  token: string;
  /** What the services have accepted for it, oldest first. Call `services.jobs.runDue()` before looking. */
  pushes(): ReceivedPush[];
  /** The data of each message that would start its app while closed. */
  wakes(): Record<string, string>[];
  uninstall(): void;
  failNext(...outages: Outage[]): void;
}

export interface PushMocks {
  /** Settings that point a server at the stand-ins, with keys made for this run. */
  env: Environment;
  /** Issues a token and registers it for the member's session. A session holds one phone. */
  newPhone(
    member: ApiClient,
    platform?: Device['platform'],
    more?: { environment?: string; reminderLeads?: object },
  ): Promise<Phone>;
  /** The reason for each request that was refused. */
  refusals: string[];
  stop(): Promise<void>;
}

const pem = (key: KeyObject): string => key.export({ type: 'pkcs8', format: 'pem' }).toString();

const newToken = (platform: string): string =>
  platform === 'ios' ? randomBytes(32).toString('hex') : `id:${randomBytes(105).toString('base64url')}`;

/** Stand-ins for APNs, FCM and a browser's push service on loopback. FCM's throttle goes by `nowMs`. */
export async function startPushMocks(nowMs?: () => number): Promise<PushMocks> {
  const phones = new Phones(nowMs);
  const apple = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const google = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const production = await startMockApns(phones, apple.publicKey, 'production');
  const sandbox = await startMockApns(phones, apple.publicKey, 'sandbox');
  const fcm = await startMockFcm(phones, google.publicKey);
  const webPush = await startMockWebPush(phones);

  const folder = await mkdtemp(join(tmpdir(), 'crew-travel-push-'));
  const env = {
    APNS_KEY_FILE: join(folder, 'apns.p8'),
    APNS_KEY_ID: APPLE_IDS.keyId,
    APNS_TEAM_ID: APPLE_IDS.teamId,
    APNS_BUNDLE_ID: APPLE_IDS.bundleId,
    APNS_URL: production.url,
    APNS_SANDBOX_URL: sandbox.url,
    FCM_SERVICE_ACCOUNT_FILE: join(folder, 'fcm.json'),
    FCM_URL: fcm.url,
    WEB_PUSH_ORIGINS: webPush.url,
  };
  const account = { ...GOOGLE_IDS, private_key: pem(google.privateKey), token_uri: `${fcm.url}/token` };
  await writeFile(env.APNS_KEY_FILE, pem(apple.privateKey));
  await writeFile(env.FCM_SERVICE_ACCOUNT_FILE, JSON.stringify(account));

  return {
    env,
    refusals: phones.refusals,
    async newPhone(member, platform = 'ios', more = {}) {
      const subscription =
        platform === 'web'
          ? webPush.subscribe((await member.get('/me/notifications')).webPushKey)
          : undefined;
      const token = subscription?.endpoint ?? newToken(platform);
      phones.issued.set(token, more.environment ?? 'production');
      await member.post('/me/devices', {
        platform,
        ...(subscription ? { subscription } : { token }),
        ...more,
      });
      return {
        token,
        pushes: () => phones.received.filter((push) => push.token === token),
        wakes: () => phones.wakes.filter((wake) => wake.token === token).map(({ data }) => data),
        uninstall: () => void phones.uninstalled.add(token),
        failNext: (...outages) => void phones.outages.set(token, outages),
      };
    },
    async stop() {
      await Promise.all([production.stop(), sandbox.stop(), fcm.stop(), webPush.stop()]);
      await rm(folder, { recursive: true, force: true });
    },
  };
}
