import { randomUUID, type KeyObject } from 'node:crypto';
import { createServer, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { z } from 'zod';
import { listenOnLoopback, MAX_PAYLOAD_BYTES, verifiedJwt, type Listening, type Phones } from './mockService';

export const GOOGLE_IDS = { project_id: 'crew-travel', client_email: 'push@crew-travel.example' };

const STATUS_NAMES: Record<number, [status: string, errorCode?: string]> = {
  400: ['INVALID_ARGUMENT', 'INVALID_ARGUMENT'],
  401: ['UNAUTHENTICATED'],
  403: ['PERMISSION_DENIED', 'SENDER_ID_MISMATCH'],
  404: ['NOT_FOUND', 'UNREGISTERED'],
  429: ['RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED'],
  500: ['INTERNAL', 'INTERNAL'],
  503: ['UNAVAILABLE', 'UNAVAILABLE'],
};

const BURST = 20;
const REFILL_MS = 180_000;

const dataKey = z.string().regex(/^(?!from$|message_type$|google\.|gcm\.)/);
const sendSchema = z.strictObject({
  message: z
    .strictObject({
      token: z.string(),
      notification: z.strictObject({ title: z.string(), body: z.string() }).optional(),
      data: z.record(dataKey, z.string()),
      android: z.strictObject({
        priority: z.enum(['NORMAL', 'HIGH']),
        ttl: z.string().regex(/^\d+s$/),
        notification: z.strictObject({ channel_id: z.string(), tag: z.string() }).optional(),
      }),
    })
    .refine(
      ({ token: _token, ...payload }) => Buffer.byteLength(JSON.stringify(payload)) <= MAX_PAYLOAD_BYTES,
    ),
});

function answer(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

function isGoodGrant(form: URLSearchParams, key: KeyObject, tokenUrl: string): boolean {
  const jwt = verifiedJwt(form.get('assertion') ?? '', key);
  return (
    form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
    jwt?.alg === 'RS256' &&
    jwt.iss === GOOGLE_IDS.client_email &&
    jwt.aud === tokenUrl &&
    jwt.scope === 'https://www.googleapis.com/auth/firebase.messaging' &&
    jwt.exp - jwt.iat <= 3600
  );
}

/** FCM's HTTP v1 API and Google's token service, with their documented limits and refusals. */
export function startMockFcm(phones: Phones, key: KeyObject): Promise<Listening> {
  const granted = new Set<string | undefined>();
  const refilledAtMs = new Map<string, number>();
  /** Past 20 at once and then one every 3 minutes, FCM answers 200 and holds the message back. */
  function isThrottled(token: string): boolean {
    const owedMs = Math.max(0, (refilledAtMs.get(token) ?? 0) - phones.nowMs());
    if (owedMs > (BURST - 1) * REFILL_MS) return true;
    refilledAtMs.set(token, phones.nowMs() + owedMs + REFILL_MS);
    return false;
  }
  const server = createServer(async (request, response) => {
    const body = await text(request);
    const refuse = (code: number): void => {
      const [status, errorCode] = STATUS_NAMES[code] ?? ['UNKNOWN'];
      const type = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';
      phones.refusals.push(errorCode ?? status);
      answer(response, code, {
        error: { code, status, details: errorCode && [{ '@type': type, errorCode }] },
      });
    };
    if (request.url === '/token') {
      if (!isGoodGrant(new URLSearchParams(body), key, `http://${request.headers.host}/token`))
        return answer(response, 400, { error: 'invalid_grant' });
      const accessToken = randomUUID();
      granted.add(`Bearer ${accessToken}`);
      return answer(response, 200, { access_token: accessToken, expires_in: 3599, token_type: 'Bearer' });
    }
    if (request.url !== `/v1/projects/${GOOGLE_IDS.project_id}/messages:send`)
      return answer(response, 404, {});
    if (!granted.has(request.headers.authorization)) return refuse(401);
    const message = sendSchema.safeParse(JSON.parse(body)).data?.message;
    if (!message || !phones.issued.has(message.token)) return refuse(400);

    const { token, notification, android } = message;
    const outage = phones.outages.get(token)?.shift();
    if (outage?.status === 401) granted.clear();
    if (outage?.retryAfterSeconds) response.setHeader('retry-after', outage.retryAfterSeconds);
    if (outage) return refuse(outage.status);
    if (phones.uninstalled.has(token)) return refuse(404);
    const { tag: _tag, ...data } = message.data;
    // The system shows a message with a `notification` block, and starts no code for it.
    if (!notification) phones.wakes.push({ token, data });
    else if (isThrottled(token)) phones.refusals.push('THROTTLED');
    else phones.received.push({ token, ...notification, data, replaceId: android.notification?.tag ?? '' });
    answer(response, 200, { name: `projects/${GOOGLE_IDS.project_id}/messages/${phones.received.length}` });
  });
  return listenOnLoopback(server);
}
