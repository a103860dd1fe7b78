import type { Message, ThreadEntry } from './chat';

// The app reads this file at start-up, so it holds no schemas.

export const CHAT_EVENTS = {
  join: 'join',
  send: 'message:send',
  arrived: 'message:new',
  read: 'chat:read',
} as const;

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_PAGE = 1000;
/** The most messages that one request may bring. */
export const MAX_BACKLOG = 50;
/** Counting stops here, and badges show "99+". */
export const MOST_UNREAD = 100;
/** The most that opening a thread brings, and that a phone stores of it. */
export const RECENT_HISTORY = 200;
export const SHOWN_KINDS = ['text', 'announcement', 'planNotice'] as const;

/** In characters as people count them, so an emoji is not two. */
export function messageLength(text: string): number {
  return [...text].length;
}

export function isBlank(text: string): boolean {
  return /^[\s\p{Cc}\p{Cf}]*$/u.test(text);
}

/** The other kinds only hold a number, or change an earlier message. */
export function isShown(entry: ThreadEntry): entry is Message {
  return SHOWN_KINDS.some((kind) => kind === entry.kind);
}

export function countsAsUnread(entry: ThreadEntry, accountId: string): boolean {
  return isShown(entry) && !entry.deleted && entry.senderId !== accountId;
}

const EXCERPT_LENGTH = 140;

export function excerptOf(body: string): string {
  const characters = [...body.replace(/\s+/g, ' ')];
  return characters.slice(0, EXCERPT_LENGTH).join('') + (characters.length > EXCERPT_LENGTH ? '…' : '');
}

/** What stands for a message where only words fit: a quote, a push, a list. */
export function gistOf({ body, photoUrl }: Pick<Message, 'body' | 'photoUrl'>): string {
  if (!photoUrl) return body;
  return isBlank(body) ? 'Photo' : `Photo: ${body}`;
}

export function senderLabel({ senderName, forName }: Pick<Message, 'senderName' | 'forName'>): string {
  return forName ? `${senderName} for ${forName}` : senderName;
}
