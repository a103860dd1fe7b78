import type { KeyObject } from 'node:crypto';
import { createServer, type IncomingHttpHeaders } from 'node:http2';
import { buffer } from 'node:stream/consumers';
import { listenOnLoopback, MAX_PAYLOAD_BYTES, verifiedJwt, type Listening, type Phones } from './mockService';

export const APPLE_IDS = { keyId: 'KEY1234567', teamId: 'TEAM123456', bundleId: 'example.crewtravel' };

const OUTAGE_REASONS: Record<number, string> = {
  403: 'ExpiredProviderToken',
  429: 'TooManyRequests',
  500: 'InternalServerError',
  503: 'ServiceUnavailable',
};

type Refusal = [status: number, reason: string];

function faultOfRequest(headers: IncomingHttpHeaders, payload: Buffer, key: KeyObject): Refusal | undefined {
  if (headers[':method'] !== 'POST') return [405, 'MethodNotAllowed'];
  const jwt = verifiedJwt(headers.authorization?.replace(/^bearer /, '') ?? '', key);
  if (jwt?.alg !== 'ES256' || jwt.kid !== APPLE_IDS.keyId || jwt.iss !== APPLE_IDS.teamId)
    return [403, 'InvalidProviderToken'];
  if (!(jwt.iat > Date.now() / 1000 - 3600)) return [403, 'ExpiredProviderToken'];
  if (headers['apns-topic'] !== APPLE_IDS.bundleId) return [400, 'DeviceTokenNotForTopic'];
  if (headers['apns-push-type'] !== 'alert') return [400, 'InvalidPushType'];
  if (!/^\d+$/.test(String(headers['apns-expiration'] ?? 0))) return [400, 'BadExpirationDate'];
  if (Buffer.byteLength(String(headers['apns-collapse-id'])) > 64) return [400, 'BadCollapseId'];
  return payload.length > MAX_PAYLOAD_BYTES ? [413, 'PayloadTooLarge'] : undefined;
}

function faultOfToken(phones: Phones, token: string, environment: string): Refusal | undefined {
  const outage = phones.outages.get(token)?.shift();
  if (outage) return [outage.status, OUTAGE_REASONS[outage.status] ?? 'BadDeviceToken'];
  if (phones.issued.get(token) !== environment) return [400, 'BadDeviceToken'];
  return phones.uninstalled.has(token) ? [410, 'Unregistered'] : undefined;
}

/** One environment of APNs, over HTTP/2, with its documented limits and refusals. */
export function startMockApns(phones: Phones, key: KeyObject, environment: string): Promise<Listening> {
  const server = createServer(async (request, response) => {
    const payload = await buffer(request);
    const token = request.url.replace('/3/device/', '');
    const refusal = faultOfRequest(request.headers, payload, key) ?? faultOfToken(phones, token, environment);
    if (refusal) {
      const [status, reason] = refusal;
      phones.refusals.push(reason);
      response.writeHead(status).end(JSON.stringify({ reason }));
      return;
    }
    const { aps, body: data } = JSON.parse(payload.toString());
    const replaceId = request.headers['apns-collapse-id'];
    const timeSensitive = aps['interruption-level'] === 'time-sensitive';
    phones.received.push({ token, ...aps.alert, data, replaceId, timeSensitive });
    if (aps['content-available'] === 1) phones.wakes.push({ token, data });
    response.writeHead(200).end();
  });
  return listenOnLoopback(server);
}
