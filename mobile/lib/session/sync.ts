import { HINT_EVENT, type Hint } from '@crew-travel/contract/common/hints';
import { watch, type AppStore } from '@/store';
import { selectIsExpired } from '@/store/selectors';
import type { Api } from '@/lib/api/createApi';
import { travelPaths } from '@/lib/api/travelPaths';
import { backoffMs } from '@/lib/backoff';
import type { Reads } from '@/lib/query/reads';
import type { Queue } from '@/lib/queue/queue';
import type { Realtime } from '@/lib/realtime/realtime';
import type { Session } from './session';

/** Coming back online again sooner than this counts as flapping. */
const STEADY_MS = 60_000;
/** A socket that connects reads everything again, so a recovery leaves that to it for this long. */
const SOCKET_FIRST_MS = 1000;

export interface Sync {
  /** Asks the server for everything again: on start, on foreground and when the network changes. */
  catchUp(): void;
  start(): () => void;
}

interface Parts {
  store: AppStore;
  api: Api;
  reads: Reads;
  queue: Queue;
  realtime: Realtime;
  session: Session;
}

/** Whatever suggests that there is something newer ends in a fetch here. */
export function createSync({ store, api, reads, queue, realtime, session }: Parts): Sync {
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let recoveryTimer: ReturnType<typeof setTimeout> | undefined;
  let recoveries = 0;
  let recoveredAt = 0;
  let running = false;

  const checkAccount = () => void session.refreshAccount().catch(() => undefined);

  function reconnect(): void {
    checkAccount();
    realtime.wake();
    queue.wake();
  }

  function catchUp(): void {
    clearTimeout(recoveryTimer);
    recoveryTimer = undefined;
    if (!store.getState().session.account) return;
    reconnect();
    void reads.refresh();
  }

  function probeUntilOnline(failures = 0): void {
    clearTimeout(probeTimer);
    const { connection, session: held } = store.getState();
    if (!running || connection.online || !held.account) return;
    const again = () => probeUntilOnline(failures + 1);
    const probe = () => api.open(held.server).get(travelPaths.health).then(again, again);
    probeTimer = setTimeout(() => void probe(), backoffMs(failures, 2000, 15_000));
  }

  // If one request always fails while the rest succeed, catching up is what takes us offline again.
  function recover(): void {
    recoveries = Date.now() - recoveredAt < STEADY_MS ? recoveries + 1 : 0;
    recoveredAt = Date.now();
    realtime.wake();
    const leastMs = realtime.isConnected() ? 0 : SOCKET_FIRST_MS;
    recoveryTimer ??= setTimeout(catchUp, Math.max(leastMs, backoffMs(recoveries, 100, 30_000)));
  }

  function onHint(hint: Hint): void {
    if (hint.topic === 'account') checkAccount();
    if (!queue.defers(hint)) void reads.refreshAfter(hint);
  }

  return {
    catchUp() {
      const { connection, session: held } = store.getState();
      // While offline, the first answer starts a recovery, which reads everything.
      if (held.account && !connection.online && !realtime.isConnected()) reconnect();
      else catchUp();
    },
    start() {
      running = true;
      const stops = [
        realtime.on(HINT_EVENT, onHint),
        realtime.on('connect', catchUp),
        // A dropped socket may be the network, an ended session or a deactivation. The answer says which.
        realtime.on('disconnect', () => store.getState().connection.online && checkAccount()),
        watch(
          store,
          (state) => state.connection.online,
          (online) => (online ? recover() : probeUntilOnline()),
        ),
        watch(
          store,
          (state) => state.connection.epoch,
          (_, previous) => previous !== null && catchUp(),
        ),
        watch(store, (state) => state.session.token, catchUp),
        realtime.start(),
        queue.start(),
      ];
      reads.startRefreshing();
      probeUntilOnline();
      // With no socket to connect, nothing else would ask.
      if (selectIsExpired(store.getState())) checkAccount();
      return () => {
        running = false;
        clearTimeout(probeTimer);
        clearTimeout(recoveryTimer);
        recoveryTimer = undefined;
        stops.forEach((stop) => stop());
      };
    },
  };
}
