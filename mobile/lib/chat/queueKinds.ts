import type {
  Acknowledgement,
  Announcement,
  Message,
  NewMessage,
  Quote,
} from '@crew-travel/contract/chat/chat';
import { CHAT_EVENTS, MAX_BACKLOG } from '@crew-travel/contract/chat/chatRules';
import { errorFromAnswer, isRefusal } from '../api/errors';
import { travelPaths } from '@/lib/api/travelPaths';
import { takeWhile } from '../queue/entriesOf';
import type { QueueEntry, QueueKind } from '../queue/types';

/** Little enough text for one request on a weak connection. */
const BACKLOG_CHARACTERS = 8000;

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

function onWire({
  id,
  createdAt,
  fileUrl,
  payload: { replyTo, ...outgoing },
}: QueueEntry<Outgoing>): NewMessage {
  const waitedMs = Date.now() - Date.parse(createdAt);
  return { ...outgoing, clientId: id, replyToSeq: replyTo?.seq, waitedMs, photoUrl: fileUrl };
}

export const messageKind: QueueKind<Outgoing, Message> = {
  name: 'message',
  async send(entry, { api, ask, scope }) {
    const message = onWire(entry);
    const answer = await ask<Acknowledgement<{ message: Message }>>(CHAT_EVENTS.send, {
      ...message,
      actingAs: scope.actingAs,
    }).catch(() => undefined);
    // A request gets through where a socket does not, and the server drops the repeat if both did.
    if (!answer) return api.post<Message>(travelPaths.chat.send, message);
    if (!answer.ok) throw errorFromAnswer(answer.status, answer);
    return answer.message;
  },
  sendTogether(backlog, { api }) {
    const ofOneThread = takeWhile(
      backlog,
      ({ payload }) => payload.weekendId === backlog[0]?.payload.weekendId,
    );
    let characters = 0;
    const fitting = takeWhile(
      ofOneThread,
      ({ payload }) => (characters += payload.body.length) <= BACKLOG_CHARACTERS,
    );
    const messages = ofOneThread.slice(0, Math.min(fitting.length || 1, MAX_BACKLOG)).map(onWire);
    return api.post(travelPaths.chat.backlog, { messages });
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
