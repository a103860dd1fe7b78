import {
  createDecipheriv,
  createECDH,
  createPublicKey,
  hkdfSync,
  randomBytes,
  randomUUID,
  type ECDH,
} from 'node:crypto';
import { createServer, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { BrowserDevice } from '@crew-travel/contract/notifications/subscriptions';
import { listenOnLoopback, MAX_PAYLOAD_BYTES, verifiedJwt, type Listening, type Phones } from './mockService';

interface Browser {
  serverKey: string;
  pair: ECDH;
  secret: Buffer;
}

export interface MockWebPush extends Listening {
  /** What a browser's `pushManager.subscribe` gives: a subscription tied to this server key. */
  subscribe(serverKey: string): BrowserDevice['subscription'];
}

/** RFC 8291, written from the standard so that it shares no code with the sender. It throws on any fault. */
function decrypt(body: Buffer, { pair, secret }: Browser): string {
  const derive = (key: Buffer, salt: Buffer, info: Buffer | string, length: number): Buffer =>
    Buffer.from(hkdfSync('sha256', key, salt, info, length));
  const [salt, senderKey, record] = [body.subarray(0, 16), body.subarray(21, 86), body.subarray(86)];
  const info = Buffer.concat([Buffer.from('WebPush: info\0'), pair.getPublicKey(), senderKey]);
  const shared = derive(pair.computeSecret(senderKey), secret, info, 32);
  const cipher = createDecipheriv(
    'aes-128-gcm',
    derive(shared, salt, 'Content-Encoding: aes128gcm\0', 16),
    derive(shared, salt, 'Content-Encoding: nonce\0', 12),
  ).setAuthTag(record.subarray(-16));
  const padded = Buffer.concat([cipher.update(record.subarray(0, -16)), cipher.final()]);
  return padded.subarray(0, padded.lastIndexOf(2)).toString();
}

/** RFC 8292, with Apple's rule for the subject. */
function isSignedFor({ headers }: IncomingMessage, { serverKey }: Browser): boolean {
  const [, token = '', key] = /^vapid t=(\S+), ?k=(\S+)$/.exec(headers.authorization ?? '') ?? [];
  if (key !== serverKey) return false;
  const point = Buffer.from(serverKey, 'base64url');
  const [x, y] = [point.subarray(1, 33).toString('base64url'), point.subarray(33).toString('base64url')];
  const jwt = verifiedJwt(token, createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } }));
  const hoursLeft = (jwt?.exp - Date.now() / 1000) / 3600;
  return (
    jwt?.alg === 'ES256' &&
    jwt.aud === `http://${headers.host}` &&
    hoursLeft > 0 &&
    hoursLeft <= 24 &&
    /^(mailto:|https:)(?!.*(localhost|127\.0\.0\.1))/.test(jwt.sub)
  );
}

function isWellFormed({ method, headers }: IncomingMessage): boolean {
  return (
    method === 'POST' &&
    headers['content-encoding'] === 'aes128gcm' &&
    /^\d+$/.test(String(headers.ttl)) &&
    /^[\w-]{1,32}$/.test(String(headers.topic)) &&
    /^(very-low|low|normal|high)$/.test(String(headers.urgency))
  );
}

/** A browser's push service (RFC 8030) and the browsers behind it. */
export async function startMockWebPush(phones: Phones): Promise<MockWebPush> {
  const browsers = new Map<string, Browser>();

  function statusFor(request: IncomingMessage, body: Buffer): number {
    const token = `http://${request.headers.host}${request.url}`;
    const browser = browsers.get(token);
    if (!browser) return 404;
    if (!isWellFormed(request)) return 400;
    if (!isSignedFor(request, browser)) return 403;
    if (body.length > MAX_PAYLOAD_BYTES) return 413;
    const outage = phones.outages.get(token)?.shift();
    if (outage) return outage.status;
    if (phones.uninstalled.has(token)) return 410;
    const payload = decrypt(body, browser);
    const { id, ...message } = JSON.parse(payload);
    phones.received.push({
      token,
      ...message,
      replaceId: id,
      payload,
      lifeSeconds: Number(request.headers.ttl),
    });
    return 201;
  }

  const listening = await listenOnLoopback(
    createServer(async (request, response) => {
      const status = statusFor(request, await buffer(request));
      if (status !== 201) phones.refusals.push(`Web Push ${status}`);
      response.writeHead(status, { location: '/elsewhere' }).end();
    }),
  );
  return {
    ...listening,
    subscribe(serverKey) {
      const browser = { serverKey, pair: createECDH('prime256v1'), secret: randomBytes(16) };
      const endpoint = `${listening.url}/push/${randomUUID()}`;
      browsers.set(endpoint, browser);
      const keys = {
        p256dh: browser.pair.generateKeys('base64url'),
        auth: browser.secret.toString('base64url'),
      };
      return { endpoint, keys };
    },
  };
}
