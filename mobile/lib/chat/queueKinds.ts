import type { Acknowledgement, Announcement, Message, Quote } from '@crew-travel/contract/chat/chat';
import { CHAT_EVENTS } from '@crew-travel/contract/chat/chatRules';
import type { Scope } from '@/store/scope';
import { errorFromAnswer, isRefusal } from '../api/errors';
import { endpoints } from '@/lib/api/endpoints';
import type { Reads } from '../query/reads';
import type { QueueKind } from '../queue/types';

export interface Outgoing {
  weekendId: string;
  body: string;
  replyTo?: Quote;
  announcement?: Announcement;
}

export interface GotIt {
  weekendId: string;
  seq: number;
}

export interface DeliveryListener {
  sent(scope: Scope, message: Message): Promise<void>;
  confirmed(scope: Scope, gotIt: GotIt): Promise<void>;
}

/** The queue runs from start-up and the threads load later, so they sign up here, under their app's cache. */
export const deliveryListeners = new WeakMap<Reads, DeliveryListener>();

export const messageKind: QueueKind<Outgoing, Message> = {
  name: 'message',
  async send({ id, createdAt, payload: { replyTo, ...outgoing } }, { api, ask, scope }) {
    const waitedMs = Date.now() - Date.parse(createdAt);
    const message = { ...outgoing, clientId: id, replyToSeq: replyTo?.seq, waitedMs };
    const answer = await ask<Acknowledgement<{ message: Message }>>(CHAT_EVENTS.send, {
      ...message,
      actingAs: scope.actingAs,
    }).catch(() => undefined);
    // A request gets through where a socket does not, and the server drops the repeat if both did.
    if (!answer) return api.post<Message>(endpoints.chat.send, message);
    if (!answer.ok) throw errorFromAnswer(answer.status, answer);
    return answer.message;
  },
  delivered: (message, _entry, { reads, scope }) => deliveryListeners.get(reads)?.sent(scope, message),
};

export const gotItKind: QueueKind<GotIt, void> = {
  name: 'gotIt',
  async send({ payload: { weekendId, seq } }, { api }) {
    try {
      await api.post(endpoints.chat.gotIt(weekendId, seq));
    } catch (error) {
      // Refused means that the thread is no longer theirs, and there is nothing left to confirm.
      if (!isRefusal(error)) throw error;
    }
  },
  delivered: (_, { payload }, { reads, scope }) => deliveryListeners.get(reads)?.confirmed(scope, payload),
};

export const chatKinds: QueueKind[] = [messageKind, gotItKind];
