import type { PushMessage, RefreshRequest } from '@crew-travel/contract/notifications/push';
import { RetryLater } from '../platform/jobs';
import type { StoredDevice } from './tables';

/** Long enough for a flight across the world and a night with no roaming. */
export const PUSH_LIFE_SECONDS = 3 * 24 * 60 * 60;

// Every service takes 4096 bytes a message; these leave room for the data and the envelope.
export const MAX_TITLE_BYTES = 300;
export const MAX_BODY_BYTES = 2400;

/** Its `id` has 32 characters of base64url, which is the most that a browser's push service takes. */
export interface OutgoingPush extends PushMessage {
  /** How long a service keeps it for a phone that is away. */
  lifeSeconds: number;
  /** It shows through Sleep Focus. */
  timeSensitive: boolean;
  /** Set when it tells of the plan. */
  refresh: RefreshRequest | undefined;
}

/** `gone` is the service's word that the token is dead. Any other refusal may be our own settings. */
export type Delivery = { outcome: 'sent' } | { outcome: 'gone' } | { outcome: 'refused'; reason: string };

/** One push service. `send` throws when trying again later may help. */
export interface Gateway {
  send(device: StoredDevice, push: OutgoingPush, signal: AbortSignal): Promise<Delivery>;
  close(): Promise<void>;
}

/** Obeys `Retry-After`. FCM asks for a minute's pause after a 429 that names no other. */
export function outageError({ status, headers }: Response, reason: string): Error {
  const waitSeconds = Number(headers.get('retry-after')) || (status === 429 ? 60 : 0);
  return waitSeconds > 0 ? new RetryLater(Math.min(waitSeconds, 3600) * 1000) : new Error(reason);
}

const jsonBytes = (text: string): number => Buffer.byteLength(JSON.stringify(text)) - 2;

/** Cuts text to a size as JSON, in which an emoji takes four bytes and a quote two, never inside a character. */
export function cutToBytes(text: string, maxBytes: number): string {
  if (jsonBytes(text) <= maxBytes) return text;
  let room = maxBytes - jsonBytes('…');
  for (const { segment, index } of new Intl.Segmenter().segment(text)) {
    room -= jsonBytes(segment);
    if (room < 0) return `${text.slice(0, index)}…`;
  }
  return text;
}
