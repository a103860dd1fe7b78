import type { ServerOffer } from '@crew-travel/contract/people/accounts';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { readSettings, type Config } from '../platform/config';

const LINK_PATHS = ['/invite/*', '/reset/*'];

const storeUrlSchema = z
  .url({ protocol: /^https$/, error: 'use the https address of the download' })
  .optional();

const settingsSchema = z.object({
  IOS_APP_URL: storeUrlSchema,
  ANDROID_APP_URL: storeUrlSchema,
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'use the team id and bundle id, such as ABCDE12345.app.crewtravel')
    .optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().optional(),
  ANDROID_APP_ID: z.string().default('app.crewtravel'),
  ANDROID_CERT_SHA256: z
    .string()
    .default('')
    .transform((list) =>
      list
        .toUpperCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    )
    .pipe(
      z.array(
        z.string().regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'use 32 pairs of hex digits with colons between'),
      ),
    ),
});

export function serverOfferOf({ env, mail }: Config): ServerOffer {
  const { IOS_APP_URL = null, ANDROID_APP_URL = null } = readSettings(settingsSchema, env);
  return { mail: mail !== undefined, phoneApps: { ios: IOS_APP_URL, android: ANDROID_APP_URL } };
}

/** The two files by which a phone learns that this server's links open in the operator's app, if there is one. */
export function serveAppLinkFiles(app: FastifyInstance, { env }: Config): void {
  const settings = readSettings(settingsSchema, env);
  const { APNS_TEAM_ID, APNS_BUNDLE_ID, ANDROID_APP_ID, ANDROID_CERT_SHA256 } = settings;
  const appleId = settings.IOS_APP_ID ?? (APNS_TEAM_ID && `${APNS_TEAM_ID}.${APNS_BUNDLE_ID}`);
  const details = appleId
    ? [{ appIDs: [appleId], components: LINK_PATHS.map((path) => ({ '/': path })) }]
    : [];
  const statement = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: ANDROID_APP_ID,
      sha256_cert_fingerprints: ANDROID_CERT_SHA256,
    },
  };
  app.get('/.well-known/apple-app-site-association', () => ({ applinks: { details } }));
  app.get('/.well-known/assetlinks.json', () => (ANDROID_CERT_SHA256.length > 0 ? [statement] : []));
}
