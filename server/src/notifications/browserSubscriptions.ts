import { ECDH } from 'node:crypto';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import type { BrowserDevice } from '@crew-travel/contract/notifications/subscriptions';

/** Those of Chrome and the browsers built on it, Firefox, Safari and Edge. */
const KNOWN_HOSTS =
  /^(fcm\.googleapis\.com|jmt17\.google\.com|([a-z\d-]+\.)+(push\.services\.mozilla|push\.apple|notify\.windows)\.com)$/;

const PUBLIC_KEY_BYTES = 65;
const SECRET_BYTES = 16;

/** Anyone signed in names an endpoint, so without this they could have the server post anywhere. */
export function isPushService(endpoint: string, moreOrigins: string[]): boolean {
  if (!URL.canParse(endpoint)) return false;
  const { protocol, host, origin, username, password } = new URL(endpoint);
  if (username || password || !protocol.startsWith('http')) return false;
  return moreOrigins.includes(origin) || (protocol === 'https:' && KNOWN_HOSTS.test(host));
}

function isPublicKey(key: Buffer): boolean {
  try {
    ECDH.convertKey(key, 'prime256v1');
    return key.length === PUBLIC_KEY_BYTES;
  } catch {
    return false;
  }
}

export function checkSubscription(
  { endpoint, keys }: BrowserDevice['subscription'],
  moreOrigins: string[],
): void {
  if (!isPushService(endpoint, moreOrigins)) {
    throw new FieldError(
      'subscription.endpoint',
      "This browser's push service is not one that the server sends to. Its operator can allow it.",
    );
  }
  if (!isPublicKey(Buffer.from(keys.p256dh, 'base64url')))
    throw new FieldError('subscription.keys.p256dh', 'This is not a P-256 public key.');
  if (Buffer.from(keys.auth, 'base64url').length !== SECRET_BYTES)
    throw new FieldError('subscription.keys.auth', `This is not a secret of ${SECRET_BYTES} bytes.`);
}
