import { joinSchema, socketSendSchema, type Acknowledgement } from '@crew-travel/contract/chat/chat';
import { CHAT_EVENTS } from '@crew-travel/contract/chat/chatRules';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import type { Socket } from 'socket.io';
import type { ZodType } from 'zod';
import { requireWeekend } from '../access/scope';
import { writingAs } from '../access/writingAs';
import { answerFor } from '../platform/errorAnswers';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { viewerOfSocket } from '../realtime/sockets';
import { readerRoom } from './delivery';
import { lastSeqOf } from './messageQueries';
import { postMessage } from './posting';
import { watchingRoom } from './pushes';

const MOST_WAITING = 200;

interface Joined {
  weekendId: string;
  actingAs: string | null;
}

function parsed<Value>(schema: ZodType<Value>, payload: unknown): Value {
  const result = schema.safeParse(payload);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new FieldError(issue?.path.join('.') || 'payload', issue?.message ?? 'Invalid input.');
}

/** A socket's events are handled one at a time, so that its messages are numbered in the order sent. */
function inOrder({ config, log }: Services, socket: Socket) {
  let turn: Promise<unknown> = Promise.resolve();
  let waiting = 0;

  function refusalFor(error: unknown): Acknowledgement<never> {
    const { status, body } = answerFor(error);
    if (status >= 500) log.error({ err: error }, 'socket event failed');
    return { ...body, ok: false, status };
  }

  return (event: string, handle: (payload: unknown) => Promise<object>): void => {
    socket.on(event, (...args: unknown[]) => {
      const last = args.at(-1);
      const acknowledge = (answer: unknown): void => void (typeof last === 'function' && last(answer));
      if (config.rateLimits && waiting >= MOST_WAITING)
        return acknowledge(
          refusalFor(new Refusal(429, 'tooManyRequests', 'Too much at once. Wait a moment.')),
        );
      waiting += 1;
      turn = turn
        .then(() => handle(args[0]))
        .then((answer) => ({ ok: true, ...answer }), refusalFor)
        .then(acknowledge)
        .finally(() => (waiting -= 1));
    });
  };
}

export function serveChatSocket(services: Services, socket: Socket): void {
  const on = inOrder(services, socket);
  let lastJoined: Joined | undefined;
  let watched: Joined | undefined;

  on(CHAT_EVENTS.join, async (payload) => {
    const { weekendId, actingAs = null, background = false } = parsed(joinSchema, payload);
    // After a refused join, a message that names no weekend must not land in the one before.
    lastJoined = undefined;
    const wasWatched = watched?.weekendId === weekendId && watched.actingAs === actingAs;
    // One thread is on screen at a time: this one closes, or takes another's place.
    if (watched && (background ? wasWatched : !wasWatched))
      await socket.leave(watchingRoom(watched.weekendId));
    const viewer = await viewerOfSocket(services, socket, actingAs);
    await requireWeekend(services.db, viewer, weekendId);
    lastJoined = { weekendId, actingAs };
    await socket.join(readerRoom(weekendId, viewer));
    if (!background) {
      watched = lastJoined;
      await socket.join(watchingRoom(weekendId));
    }
    return { lastSeq: await lastSeqOf(services.db, weekendId) };
  });

  on(CHAT_EVENTS.send, async (payload) => {
    const message = parsed(socketSendSchema, payload);
    const { weekendId, actingAs } = message.weekendId ? message : { ...lastJoined, ...message };
    if (!weekendId) throw new FieldError('weekendId', 'Join a weekend first, or name one.');
    const viewer = await viewerOfSocket(services, socket, actingAs);
    return writingAs(services.db, viewer, async () => ({
      message: await postMessage(services, viewer, { ...message, weekendId }),
    }));
  });
}
