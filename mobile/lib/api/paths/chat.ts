const weekend = (weekendId: string): string => `/weekends/${encodeURIComponent(weekendId)}`;
const message = (weekendId: string, seq: number): string => `${weekend(weekendId)}/messages/${seq}`;

export const chatPaths = {
  send: '/messages',
  unread: '/chat/unread',
  catchUp: (weekendId: string): string => `${weekend(weekendId)}/chat`,
  read: (weekendId: string): string => `${weekend(weekendId)}/chat/read`,
  mute: (weekendId: string): string => `${weekend(weekendId)}/chat/mute`,
  roster: (weekendId: string): string => `${weekend(weekendId)}/thread-people`,
  messages: (weekendId: string): string => `${weekend(weekendId)}/messages`,
  search: (weekendId: string): string => `${weekend(weekendId)}/messages/search`,
  message,
  gotIt: (weekendId: string, seq: number): string => `${message(weekendId, seq)}/got-it`,
  receipts: (weekendId: string, seq: number): string => `${message(weekendId, seq)}/receipts`,
  remind: (weekendId: string, seq: number): string => `${message(weekendId, seq)}/remind`,
};
