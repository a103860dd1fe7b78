import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { isLoopback, readSettings, SettingsError, type Environment } from '../platform/config';

const ADDRESS_HINT = 'use an https address; plain http is allowed only on loopback';

/** The address of a service that is sent keys or people's data. */
export const outsideUrlSchema = z.string().refine((text) => {
  const url = URL.canParse(text) ? new URL(text) : undefined;
  return url?.protocol === 'https:' || (url?.protocol === 'http:' && isLoopback(url.hostname));
}, ADDRESS_HINT);

const settingsSchema = z.object({
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().optional(),
  APNS_URL: outsideUrlSchema.default('https://api.push.apple.com'),
  APNS_SANDBOX_URL: outsideUrlSchema.default('https://api.sandbox.push.apple.com'),
  FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
  FCM_URL: outsideUrlSchema.default('https://fcm.googleapis.com'),
  WEB_PUSH_ORIGINS: z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(outsideUrlSchema)),
});
type Settings = z.infer<typeof settingsSchema>;

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: outsideUrlSchema,
});

export interface ApnsSettings {
  token: { key: string; keyId: string; teamId: string };
  bundleId: string;
  urls: { production: string; sandbox: string };
}

export interface FcmSettings {
  sendUrl: string;
  tokenUrl: string;
  clientEmail: string;
  privateKey: KeyObject;
}

function readKeyFile<Key>(
  setting: string,
  path: string,
  expected: string,
  parse: (text: string) => Key,
): Key {
  try {
    return parse(readFileSync(path, 'utf8'));
  } catch {
    throw new SettingsError(`${setting}: ${path} could not be read as ${expected}.`);
  }
}

function apnsSettings(settings: Settings): ApnsSettings | undefined {
  const {
    APNS_KEY_FILE: file,
    APNS_KEY_ID: keyId,
    APNS_TEAM_ID: teamId,
    APNS_BUNDLE_ID: bundleId,
  } = settings;
  if (!file && !keyId && !teamId && !bundleId) return undefined;
  if (!file || !keyId || !teamId || !bundleId) {
    throw new SettingsError('Set all of APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and APNS_BUNDLE_ID.');
  }
  const key = readKeyFile('APNS_KEY_FILE', file, "Apple's .p8 key", (text) => {
    z.literal('ec').parse(createPrivateKey(text).asymmetricKeyType);
    return text;
  });
  const urls = { production: settings.APNS_URL, sandbox: settings.APNS_SANDBOX_URL };
  return { token: { key, keyId, teamId }, bundleId, urls };
}

function fcmSettings({ FCM_SERVICE_ACCOUNT_FILE: file, FCM_URL }: Settings): FcmSettings | undefined {
  if (!file) return undefined;
  return readKeyFile('FCM_SERVICE_ACCOUNT_FILE', file, "a Firebase service account's JSON key", (text) => {
    const account = serviceAccountSchema.parse(JSON.parse(text));
    return {
      sendUrl: new URL(`/v1/projects/${account.project_id}/messages:send`, FCM_URL).href,
      tokenUrl: account.token_uri,
      clientEmail: account.client_email,
      privateKey: createPrivateKey(account.private_key),
    };
  });
}

export function readPushSettings(env: Environment): {
  apns: ApnsSettings | undefined;
  fcm: FcmSettings | undefined;
  webPushOrigins: string[];
} {
  const settings = readSettings(settingsSchema, env);
  const webPushOrigins = settings.WEB_PUSH_ORIGINS.map((address) => new URL(address).origin);
  return { apns: apnsSettings(settings), fcm: fcmSettings(settings), webPushOrigins };
}
