import type { Socket } from 'socket.io-client';
import { watch, type AppStore } from '@/store';
import { offlineError } from '../api/errors';
import { backoffMs } from '../backoff';

const ACK_TIMEOUT_MS = 10_000;

type Handler = (payload: never) => void;

export interface Realtime {
  /** Listens across reconnections and sessions. `connect` and `disconnect` are events too. */
  on<T = void>(event: string, handler: (payload: T) => void): () => void;
  /** Emits and gives the acknowledgement. Fails as offline unless connected, so nothing is buffered. */
  ask<T>(event: string, payload: unknown): Promise<T>;
  isConnected(): boolean;
  /** Connects now rather than at the next retry. */
  wake(): void;
  /** Keeps a socket open for whichever session the store holds, until the returned function is called. */
  start(): () => void;
}

export function createRealtime(store: AppStore): Realtime {
  const handlers = new Map<string, Set<Handler>>();
  let socket: Socket | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let opening = 0;

  const announce = (event: string, payload?: unknown) =>
    handlers.get(event)?.forEach((handler) => handler(payload as never));

  function close(): void {
    opening += 1;
    clearTimeout(retry);
    socket?.off().offAny().disconnect();
    socket = undefined;
  }

  function openLater(): void {
    close();
    retry = setTimeout(() => void open(), backoffMs(failures++, 1000, 30_000));
  }

  // Each attempt is a new socket, so nothing buffered under one session is ever sent under the next.
  async function open(): Promise<void> {
    close();
    const { server, token } = store.getState().session;
    if (!token) return;
    const attempt = opening;
    const library = await import('socket.io-client').catch(() => undefined);
    if (attempt !== opening) return;
    if (!library) return openLater();
    socket = library.io(server, {
      auth: { token },
      forceNew: true,
      reconnection: false,
      transports: ['websocket', 'polling'],
      tryAllTransports: true,
    });
    socket.onAny(announce);
    socket.on('connect', () => {
      failures = 0;
      announce('connect');
    });
    for (const ending of ['disconnect', 'connect_error']) {
      socket.on(ending, () => {
        openLater();
        announce('disconnect');
      });
    }
  }

  let started = false;

  return {
    on(event, handler) {
      const listeners = handlers.get(event) ?? new Set();
      handlers.set(event, listeners.add(handler));
      return () => void listeners.delete(handler);
    },
    async ask<T>(event: string, payload: unknown) {
      const asked = socket;
      if (!asked?.connected) throw offlineError();
      try {
        return (await asked.timeout(ACK_TIMEOUT_MS).emitWithAck(event, payload)) as T;
      } catch {
        // A socket can be dead for a long while before its heartbeat notices.
        if (socket === asked) asked.disconnect();
        throw offlineError();
      }
    },
    isConnected: () => socket?.connected ?? false,
    wake() {
      // An attempt begun as the network dropped may never finish, so it is replaced too.
      if (started && !socket?.connected) void open();
    },
    start() {
      started = true;
      void open();
      const unwatch = watch(
        store,
        (state) => state.session.token,
        () => void open(),
      );
      return () => {
        started = false;
        unwatch();
        close();
      };
    },
  };
}
