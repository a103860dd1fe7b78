import { ACTING_AS_HEADER } from '@crew-travel/contract/common/protocol';
import type { AppStore } from '@/store';
import type { Scope } from '@/store/scope';
import { isScopeOpen } from '@/store/selectors';
import { serverAnswered, serverLost } from '@/store/slices/connectionSlice';
import { createClient, type ApiClient } from './client';
import { travelPaths } from './travelPaths';
import { ApiError, expiredError } from './errors';
import { serverOrigin } from './serverAddress';
import { createTransport } from './transport';
import type { ZoneKeeper } from './zoneKeeper';

export interface Api {
  /** Calls as the scope's person. They fail, even in mid-flight, once that account has left the phone. */
  as(scope: Scope): ApiClient;
  /** Calls that need no session, to any server. */
  open(server: string): ApiClient;
}

interface Parts {
  store: AppStore;
  newId(): string;
  allowPlainHttp: boolean;
  zones: ZoneKeeper;
  /** Told of each error that was answered to the current session. */
  onError(error: ApiError): void;
}

export function createApi({ store, newId, allowPlainHttp, zones, onError }: Parts): Api {
  const isOurs = (server: string) => server === store.getState().session.server;
  const transport = createTransport({
    answered(server, epoch) {
      const { connection } = store.getState();
      if (isOurs(server) && !(connection.online && connection.epoch === epoch))
        store.dispatch(serverAnswered(epoch));
    },
    lost: (server) => isOurs(server) && store.dispatch(serverLost()),
  });

  function requireOpen(scope: Scope): void {
    if (!isScopeOpen(store.getState(), scope)) {
      throw new ApiError(0, 'scopeClosed', 'You are no longer signed in as this person.');
    }
  }

  const api: Api = {
    open: (server) =>
      createClient(async (request) => transport(serverOrigin(server, allowPlainHttp), request), newId),

    as: (scope) =>
      createClient(async (request) => {
        requireOpen(scope);
        const { token } = store.getState().session;
        if (token === null) throw expiredError();
        const headers = {
          ...request.headers,
          Authorization: `Bearer ${token}`,
          ...(scope.actingAs ? { [ACTING_AS_HEADER]: scope.actingAs } : {}),
        };
        try {
          const answer = await transport(serverOrigin(scope.server, allowPlainHttp), { ...request, headers });
          // No answer is shown before the rules by which to read its times.
          if (answer.zoneRules && request.url !== travelPaths.zones)
            await zones.follow(answer.zoneRules, () => api.as(scope).get(travelPaths.zones));
          requireOpen(scope);
          return answer;
        } catch (error) {
          // A late 401 for an old token says nothing about the session that replaced it.
          if (error instanceof ApiError && store.getState().session.token === token) onError(error);
          throw error;
        }
      }, newId),
  };
  return api;
}
