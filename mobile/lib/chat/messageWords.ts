import type { Message, Quote } from '@crew-travel/contract/chat/chat';
import { excerptOf } from '@crew-travel/contract/chat/chatRules';
import { dateAt, offsetLabel } from '@crew-travel/contract/time/time';
import { clockText, dateText } from '../time/formats';

export const DELETED_WORDS = 'Message deleted';

/** "14:05 UTC+1". A late message also says when it was written, since "leaving now" may be hours old. */
export function messageTimeText(
  { sentAt, writtenAt }: Pick<Message, 'sentAt' | 'writtenAt'>,
  zone: string,
): string {
  const withOffset = (instant: string) => `${clockText(instant, zone)} ${offsetLabel(instant, zone)}`;
  if (!writtenAt) return withOffset(sentAt);
  const date = dateAt(writtenAt, zone);
  const day = date === dateAt(sentAt, zone) ? '' : `${dateText(date)} `;
  const sameOffset = offsetLabel(writtenAt, zone) === offsetLabel(sentAt, zone);
  return `Written ${day}${sameOffset ? clockText(writtenAt, zone) : withOffset(writtenAt)}, sent ${withOffset(sentAt)}`;
}

export function quoteOf({ seq, senderName, body }: Message): Quote {
  return { seq, senderName, excerpt: excerptOf(body) };
}
