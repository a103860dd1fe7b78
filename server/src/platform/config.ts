import { resolve } from 'node:path';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** A fault in the operator's settings. The command line prints its message and nothing else. */
export class SettingsError extends Error {}

/** Checks settings against a schema; an empty value counts as unset. Each subject reads its own this way. */
export function readSettings<Settings>(schema: z.ZodType<Settings>, env: Environment): Settings {
  const { data, error } = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (!error) return data;
  throw new SettingsError(
    error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'),
  );
}

export function isLoopback(host: string): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|\[?::1\]?)$/.test(host);
}

const PORT_HINT = 'use a port from 0 to 65535';

const settingsSchema = z.object({
  PORT: z.coerce
    .number({ error: PORT_HINT })
    .int(PORT_HINT)
    .min(0, PORT_HINT)
    .max(65535, PORT_HINT)
    .default(4000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'use an address such as https://travel.team.example' })
    .optional(),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'use a postgres:// address')
    .optional(),
  RATE_LIMITS: z.enum(['on', 'off'], { error: 'use on or off' }).default('on'),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'use an smtp:// or smtps:// address' }).optional(),
  MAIL_FROM: z.string().optional(),
  WEB_DIR: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
type Settings = z.infer<typeof settingsSchema>;

export interface Config {
  port: number;
  host: string;
  /** With no trailing slash. */
  publicUrl: string;
  dataDir: string;
  databaseUrl: string | undefined;
  rateLimits: boolean;
  tls: { certFile: string; keyFile: string } | undefined;
  behindProxy: boolean;
  mail: { smtpUrl: string; from: string } | undefined;
  webDir: string;
  logLevel: Settings['LOG_LEVEL'];
  env: Environment;
}

/** Whether the server's links open only on its own computer. */
export function isLocalOnly({ publicUrl }: Config): boolean {
  return isLoopback(new URL(publicUrl).hostname);
}

function bothOrNeither(settings: Settings, first: keyof Settings, second: keyof Settings): void {
  if (!settings[first] !== !settings[second]) throw new SettingsError(`Set both ${first} and ${second}.`);
}

function checkEncryptedInTransit({ HOST, PUBLIC_URL, TLS_CERT_FILE }: Settings): void {
  const url = PUBLIC_URL ? new URL(PUBLIC_URL) : undefined;
  if (url && url.href !== `${url.origin}/`) {
    throw new SettingsError('PUBLIC_URL: give only the scheme, host and port, with no path.');
  }
  if (url?.protocol === 'http:' && !isLoopback(url.hostname)) {
    throw new SettingsError('PUBLIC_URL: use https. Plain http is allowed only on loopback.');
  }
  if (!isLoopback(HOST) && !TLS_CERT_FILE && url?.protocol !== 'https:') {
    throw new SettingsError(
      `HOST: ${HOST} is beyond loopback. Set TLS_CERT_FILE and TLS_KEY_FILE, or an https PUBLIC_URL behind a proxy.`,
    );
  }
}

export function readConfig(env: Environment): Config {
  const settings = readSettings(settingsSchema, env);
  bothOrNeither(settings, 'TLS_CERT_FILE', 'TLS_KEY_FILE');
  bothOrNeither(settings, 'SMTP_URL', 'MAIL_FROM');
  checkEncryptedInTransit(settings);
  const { PORT, HOST, PUBLIC_URL, TLS_CERT_FILE, TLS_KEY_FILE, SMTP_URL, MAIL_FROM } = settings;
  const ownUrl = `${TLS_CERT_FILE ? 'https' : 'http'}://${HOST.includes(':') ? `[${HOST}]` : HOST}:${PORT}`;
  return {
    port: PORT,
    host: HOST,
    publicUrl: PUBLIC_URL ? new URL(PUBLIC_URL).origin : ownUrl,
    dataDir: resolve(settings.DATA_DIR),
    databaseUrl: settings.DATABASE_URL,
    rateLimits: settings.RATE_LIMITS === 'on',
    tls: TLS_CERT_FILE && TLS_KEY_FILE ? { certFile: TLS_CERT_FILE, keyFile: TLS_KEY_FILE } : undefined,
    // With no certificate of its own, the server is reached from elsewhere only through a proxy.
    behindProxy: !TLS_CERT_FILE,
    mail: SMTP_URL && MAIL_FROM ? { smtpUrl: SMTP_URL, from: MAIL_FROM } : undefined,
    webDir: resolve(settings.WEB_DIR ?? resolve(import.meta.dirname, 'web')),
    logLevel: settings.LOG_LEVEL,
    env,
  };
}
