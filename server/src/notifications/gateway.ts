import type { Device } from '@crew-travel/contract/notifications/subscriptions';
import type { PushData } from '@crew-travel/contract/notifications/push';

/** Long enough for a flight across the world and a night with no roaming. */
export const PUSH_LIFE_SECONDS = 3 * 24 * 60 * 60;

// Both services take 4096 bytes a message; these leave room for the data and the envelope.
export const MAX_TITLE_BYTES = 300;
export const MAX_BODY_BYTES = 2400;

export interface OutgoingPush {
  title: string;
  body: string;
  data: PushData;
  /** A later push with the same id replaces this one on the phone. At most 64 bytes. */
  replaceId: string;
}

/** `gone` is the service's word that the token is dead. Any other refusal may be our own settings. */
export type Delivery = { outcome: 'sent' } | { outcome: 'gone' } | { outcome: 'refused'; reason: string };

/** One push service. `send` throws when trying again later may help. */
export interface Gateway {
  send(device: Device, push: OutgoingPush, signal: AbortSignal): Promise<Delivery>;
  close(): Promise<void>;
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
