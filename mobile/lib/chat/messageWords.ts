import type { Message, Quote } from '@crew-travel/contract/chat/chat';
import { excerptOf, gistOf } from '@crew-travel/contract/chat/chatRules';
import { dateAt, offsetLabel } from '@crew-travel/contract/time/time';
import type { Trip } from '@crew-travel/contract/trip/trip';
import { clockText, dateText, instantText, shortDateText } from '../time/formats';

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

/** What a reply remembers of the message that it answers. */
export interface ReplyTarget extends Quote {
  audienceName: string | null;
  toOffice?: boolean;
}

export function replyTargetOf(message: Message): ReplyTarget {
  const { seq, senderName, audienceName, toOffice } = message;
  return { seq, senderName, audienceName, toOffice, excerpt: excerptOf(gistOf(message)) };
}

/** An item, even a cancelled one, or a room, as a question to the office quotes it. */
export function aboutText({ items, changeLog, stays }: Trip, id: string): string | undefined {
  const stay = stays.find(({ roomId }) => roomId === id);
  if (stay) {
    const room = stay.roomNumber ? `, room ${stay.roomNumber}` : '';
    return `${stay.hotelName}${room}, ${shortDateText(stay.checkIn)} – ${shortDateText(stay.checkOut)}`;
  }
  const change = changeLog.flatMap(({ changes }) => changes).findLast(({ itemId }) => itemId === id);
  const entry = items.find((item) => item.id === id) ?? change?.after ?? change?.before;
  return entry ? `${entry.title}, ${instantText(entry.startAt, entry.startZone)}` : undefined;
}
