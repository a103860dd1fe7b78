import type { Acknowledgement, Announcement, Message, Quote } from '@crew-travel/contract/chat/chat';
import { CHAT_EVENTS } from '@crew-travel/contract/chat/chatRules';
import { errorFromAnswer, isRefusal } from '../api/errors';
import { travelPaths } from '@/lib/api/travelPaths';
import type { QueueKind } from '../queue/types';

export interface Outgoing {
  weekendId: string;
  body: string;
  replyTo?: Quote;
  announcement?: Announcement;
  toOffice?: boolean;
  about?: string;
}

export interface GotIt {
  weekendId: string;
  seq: number;
}

export const messageKind: QueueKind<Outgoing, Message> = {
  name: 'message',
  runMs: 1000,
  async send({ id, createdAt, fileUrl: photoUrl, payload: { replyTo, ...outgoing } }, { api, ask, scope }) {
    const waitedMs = Date.now() - Date.parse(createdAt);
    const message = { ...outgoing, clientId: id, replyToSeq: replyTo?.seq, waitedMs, photoUrl };
    const answer = await ask<Acknowledgement<{ message: Message }>>(CHAT_EVENTS.send, {
      ...message,
      actingAs: scope.actingAs,
    }).catch(() => undefined);
    // A request gets through where a socket does not, and the server drops the repeat if both did.
    if (!answer) return api.post<Message>(travelPaths.chat.send, message);
    if (!answer.ok) throw errorFromAnswer(answer.status, answer);
    return answer.message;
  },
};

export const gotItKind: QueueKind<GotIt, void> = {
  name: 'gotIt',
  async send({ payload: { weekendId, seq } }, { api }) {
    try {
      await api.post(travelPaths.chat.gotIt(weekendId, seq));
    } catch (error) {
      // Refused means that the thread is no longer theirs, and there is nothing left to confirm.
      if (!isRefusal(error)) throw error;
    }
  },
};
