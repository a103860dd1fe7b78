import { sign } from 'node:crypto';
import { channelFor } from '@crew-travel/contract/notifications/push';
import { MINUTE_MS } from '@crew-travel/contract/time/time';
import { z } from 'zod';
import { outageError, type Gateway, type OutgoingPush } from './gateway';
import type { FcmSettings } from './settings';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const GRANT_TIMEOUT_MS = 10_000;

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });
const failureSchema = z.object({
  error: z.object({
    status: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

interface Access {
  token: string;
  renewAtMs: number;
}

/** Google's OAuth for service accounts: a signed claim is traded for a token that lasts an hour. */
async function requestAccess({ tokenUrl, clientEmail, privateKey }: FcmSettings): Promise<Access> {
  const iat = Math.floor(Date.now() / 1000);
  const claim = [
    { alg: 'RS256', typ: 'JWT' },
    { iss: clientEmail, scope: SCOPE, aud: tokenUrl, iat, exp: iat + 3600 },
  ]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const assertion = `${claim}.${sign('sha256', Buffer.from(claim), privateKey).toString('base64url')}`;
  const answer = await fetch(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
    signal: AbortSignal.timeout(GRANT_TIMEOUT_MS),
  });
  const grant = grantSchema.safeParse(await answer.json().catch(() => null)).data;
  if (!grant) throw new Error(`FCM refused the service account with ${answer.status}`);
  return {
    token: grant.access_token,
    renewAtMs: performance.now() + grant.expires_in * 1000 - 5 * MINUTE_MS,
  };
}

function messageFor(token: string, { id, title, body, data, lifeSeconds }: OutgoingPush): object {
  return {
    token,
    notification: { title, body },
    // The app gets `tag` as the id of a push that arrives while it is open.
    data: { ...data, tag: id },
    android: {
      priority: 'HIGH',
      ttl: `${lifeSeconds}s`,
      notification: { channel_id: channelFor(data), tag: id },
    },
  };
}

/** Data alone starts a closed app. FCM slows a sender whose silent messages are often of high priority. */
function refreshMessageFor(token: string, { refresh, timeSensitive, lifeSeconds }: OutgoingPush): object {
  return {
    token,
    data: refresh,
    android: { priority: timeSensitive ? 'HIGH' : 'NORMAL', ttl: `${lifeSeconds}s` },
  };
}

export function openFcm(settings: FcmSettings): Gateway {
  let access: Access | undefined;
  let renewing: Promise<Access> | undefined;

  async function accessToken(): Promise<string> {
    if (!access || access.renewAtMs <= performance.now()) {
      renewing ??= requestAccess(settings).finally(() => (renewing = undefined));
      access = await renewing;
    }
    return access.token;
  }

  async function post(message: object, signal: AbortSignal): Promise<{ answer: Response; body: unknown }> {
    const answer = await fetch(settings.sendUrl, {
      method: 'POST',
      headers: { authorization: `Bearer ${await accessToken()}`, 'content-type': 'application/json' },
      body: JSON.stringify({ message }),
      signal,
    });
    return { answer, body: await answer.json().catch(() => null) };
  }

  return {
    async send({ token }, push, signal) {
      const { answer, body } = await post(messageFor(token, push), signal);
      if (answer.ok) {
        // Its failure is no reason to show the push twice: the app's own polling makes it good.
        if (push.refresh) await post(refreshMessageFor(token, push), signal).catch(() => undefined);
        return { outcome: 'sent' };
      }
      const { error } = failureSchema.safeParse(body).data ?? {};
      const code = error?.details.find(({ errorCode }) => errorCode)?.errorCode ?? error?.status;
      if (code === 'UNREGISTERED') return { outcome: 'gone' };
      const reason = `FCM ${answer.status}: ${code}`;
      if (code === 'INVALID_ARGUMENT' || code === 'SENDER_ID_MISMATCH') return { outcome: 'refused', reason };

      if (answer.status === 401) access = undefined;
      throw outageError(answer, reason);
    },
    close: () => Promise.resolve(),
  };
}
