import { connect } from 'node:net';
import apn from '@parse/node-apn';
import type { Gateway } from './gateway';
import type { ApnsSettings } from './settings';

/** These are about one token or one message, so sending it again cannot help. */
const FINAL_STATUSES = [400, 404, 405, 413];

function providerAt(url: string, token: ApnsSettings['token']): apn.Provider {
  const { protocol, hostname, port } = new URL(url);
  const plain = protocol === 'http:';
  const where = { host: hostname, port: Number(port) || (plain ? 80 : 443) };
  return new apn.Provider({
    token,
    address: where.host,
    port: where.port,
    // The jobs table does the retrying.
    connectionRetryLimit: 0,
    // Handed on to `http2.connect`, for a relay or a stand-in on loopback.
    ...(plain && { createConnection: () => connect(where) }),
  });
}

export function openApns({ token, bundleId, urls }: ApnsSettings): Gateway {
  const providers = {
    production: providerAt(urls.production, token),
    sandbox: providerAt(urls.sandbox, token),
  };
  return {
    async send(device, { id, title, body, data, lifeSeconds, timeSensitive, refresh }) {
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        expiry: Math.floor(Date.now() / 1000) + lifeSeconds,
        collapseId: id,
        alert: { title, body },
        sound: 'default',
        interruptionLevel: timeSensitive ? 'time-sensitive' : 'active',
        contentAvailable: refresh !== undefined,
        threadId: `${data.opens} ${data.weekendId ?? ''}`,
        // expo-notifications hands the app only what stands under `body`.
        payload: { body: { ...data, ...refresh } },
      });
      const { environment } = device;
      const provider = providers[environment];
      const [failure] = (await provider.send(notification, device.token)).failed;
      if (!failure) return { outcome: 'sent' };
      const { status = 0, response, error } = failure;
      // The library keeps a connection that has gone silent, and every later push would time out on it.
      if (!status && providers[environment] === provider) {
        providers[environment] = providerAt(urls[environment], token);
        void provider.shutdown();
      }
      if (status === 410) return { outcome: 'gone' };
      const reason = `APNs ${status}: ${response?.reason ?? error?.message}`;
      if (FINAL_STATUSES.includes(status) && response?.reason !== 'IdleTimeout')
        return { outcome: 'refused', reason };
      throw new Error(reason);
    },
    async close() {
      await Promise.all(Object.values(providers).map((provider) => provider.shutdown()));
    },
  };
}
