import type { PushMessage } from '@crew-travel/contract/notifications/push';
import type { PushSubscription, VapidKeys } from 'web-push';
import { isLocalOnly, type Config } from '../platform/config';
import type { Db } from '../platform/database';
import type { Services } from '../platform/services';
import { isPushService } from './browserSubscriptions';
import { outageError, type Gateway } from './gateway';

const KEYS_NAME = 'webPushKeys';

/** Made at first need and kept for good, since every subscription is tied to them. */
export async function webPushKeys(db: Db): Promise<VapidKeys> {
  const stored = await db.selectFrom('meta').select('value').where('name', '=', KEYS_NAME).executeTakeFirst();
  if (stored) return JSON.parse(stored.value) as VapidKeys;
  const { generateVAPIDKeys } = await import('web-push');
  await db
    .insertInto('meta')
    .values({ name: KEYS_NAME, value: JSON.stringify(generateVAPIDKeys()) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return webPushKeys(db);
}

/** Whom a push service may contact. Apple refuses an address at localhost. */
function subjectOf(config: Config): string {
  return isLocalOnly(config) ? 'mailto:crew-travel@example.com' : config.publicUrl;
}

export function openWebPush({ db, config }: Services, moreOrigins: string[]): Gateway {
  return {
    async send({ token: endpoint, keys }, { id, title, body, data, lifeSeconds }, signal) {
      if (!keys || !isPushService(endpoint, moreOrigins))
        return { outcome: 'refused', reason: 'Web Push: the service is no longer in WEB_PUSH_ORIGINS' };
      const { generateRequestDetails } = await import('web-push');
      const request = generateRequestDetails(
        { endpoint, keys: JSON.parse(keys) as PushSubscription['keys'] },
        JSON.stringify({ id, title, body, data } satisfies PushMessage),
        {
          vapidDetails: { subject: subjectOf(config), ...(await webPushKeys(db)) },
          TTL: lifeSeconds,
          topic: id,
          // Anything less waits until a dozing phone wakes.
          urgency: 'high',
        },
      );
      const answer = await fetch(endpoint, {
        method: request.method,
        headers: request.headers,
        body: new Uint8Array(request.body),
        redirect: 'manual',
        signal,
      });
      await answer.body?.cancel();
      const { ok, status } = answer;
      if (ok) return { outcome: 'sent' };
      if (status === 404 || status === 410) return { outcome: 'gone' };
      const reason = `Web Push ${status}`;
      if (status < 500 && status !== 408 && status !== 429) return { outcome: 'refused', reason };
      throw outageError(answer, reason);
    },
    close: () => Promise.resolve(),
  };
}
