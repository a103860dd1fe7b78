import { createAppStore, type AppStore } from '@/store';
import type { Scope } from '@/store/scope';
import { isScopeOpen } from '@/store/selectors';
import type { ApiClient } from './api/client';
import { createApi } from './api/createApi';
import { createZoneKeeper } from './api/zoneKeeper';
import { createReads, type Reads } from './query/reads';
import { createEntryStore } from './queue/entryStore';
import { createQueue, type Queue } from './queue/queue';
import type { QueueKind } from './queue/types';
import { createRealtime, type Realtime } from './realtime/realtime';
import { createSync, type Sync } from '@/lib/session/sync';
import { createSession, type Session } from './session/session';
import type { Device } from './vault/device.types';
import { createVaults, type Vault } from './vault/vault';

export interface RuntimeOptions {
  device: Device;
  kinds: QueueKind[];
  newId(): string;
  defaultServer: string;
  allowPlainHttp: boolean;
}

export interface Runtime extends Sync {
  store: AppStore;
  api(scope: Scope): ApiClient;
  /** For calls that need no session. */
  openApi(server: string): ApiClient;
  vault(scope: Scope): Vault;
  reads: Reads;
  queue: Queue;
  realtime: Realtime;
  session: Session;
}

/** One phone's worth of app, without screens. It touches no native module, so a test can run twenty. */
export function createRuntime({
  device,
  kinds,
  newId,
  defaultServer,
  allowPlainHttp,
}: RuntimeOptions): Runtime {
  const store = createAppStore();
  const vaults = createVaults(device, (scope) => isScopeOpen(store.getState(), scope));
  const zones = createZoneKeeper(vaults.root);
  const api = createApi({
    store,
    newId,
    allowPlainHttp,
    zones,
    onError: (error) => session.handleError(error),
  });
  const reads = createReads(api, vaults);
  const realtime = createRealtime(store);
  const entries = createEntryStore(store, vaults);
  const session: Session = createSession({
    store,
    device,
    vaults,
    api,
    reads,
    entries,
    zones,
    defaultServer,
  });
  session.onWipe(zones.forget);
  const queue = createQueue({
    refreshAfter: reads.refreshAfter,
    entries,
    kinds,
    newId,
    contextFor: (scope) => ({ scope, api: api.as(scope), ask: realtime.ask, reads, vault: vaults.of(scope) }),
  });

  return {
    ...createSync({ store, api, reads, queue, realtime, session }),
    store,
    api: api.as,
    openApi: api.open,
    vault: vaults.of,
    reads,
    queue,
    realtime,
    session,
  };
}
