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

export interface Phone {
  token: string;
  /** What the services have accepted for it, oldest first. Call `services.jobs.runDue()` before looking. */
  pushes(): ReceivedPush[];
  uninstall(): void;
  failNext(...outages: Outage[]): void;
}

export interface PushMocks {
  /** Settings that point a server at the stand-ins, with keys made for this run. */
  env: Environment;
  /** Issues a token and registers it for the member's session. A session holds one phone. */
  newPhone(member: ApiClient, platform?: Device['platform'], environment?: string): Promise<Phone>;
  /** The reason for each request that was refused. */
  refusals: string[];
  stop(): Promise<void>;
}

const pem = (key: KeyObject): string => key.export({ type: 'pkcs8', format: 'pem' }).toString();

/** Stand-ins for APNs and FCM on loopback. */
export async function startPushMocks(): Promise<PushMocks> {
  const phones = new Phones();
  const apple = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const google = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const production = await startMockApns(phones, apple.publicKey, 'production');
  const sandbox = await startMockApns(phones, apple.publicKey, 'sandbox');
  const fcm = await startMockFcm(phones, google.publicKey);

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
  };
  const account = { ...GOOGLE_IDS, private_key: pem(google.privateKey), token_uri: `${fcm.url}/token` };
  await writeFile(env.APNS_KEY_FILE, pem(apple.privateKey));
  await writeFile(env.FCM_SERVICE_ACCOUNT_FILE, JSON.stringify(account));

  return {
    env,
    refusals: phones.refusals,
    async newPhone(member, platform = 'ios', environment = 'production') {
      const token =
        platform === 'ios' ? randomBytes(32).toString('hex') : `id:${randomBytes(105).toString('base64url')}`;
      phones.issued.set(token, environment);
      await member.post('/me/devices', { token, platform, environment });
      return {
        token,
        pushes: () => phones.received.filter((push) => push.token === token),
        uninstall: () => void phones.uninstalled.add(token),
        failNext: (...outages) => void phones.outages.set(token, outages),
      };
    },
    async stop() {
      await Promise.all([production.stop(), sandbox.stop(), fcm.stop()]);
      await rm(folder, { recursive: true, force: true });
    },
  };
}
