import { DEVICE_KEY_HEADER } from '@crew-travel/contract/common/protocol';
import type {
  LinkHolder,
  LinkKind,
  PasswordChange,
  ServerOffer,
  SignedIn,
} from '@crew-travel/contract/people/accounts';
import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { travelPaths } from '@/lib/api/travelPaths';
import { serverOrigin } from '@/lib/api/serverAddress';
import { runtime } from '@/lib/runtime';
import { cacheKey, travelKeys } from '@/lib/query/travelKeys';
import { deviceKeyFor } from '@/lib/session/deviceKey';
import { useOnlineWrite } from './useWrite';

interface Attempt {
  server: string;
  path: string;
  body: object;
}

/** Any of the ways in: signing in, or using up an invite, reset or set-up link. */
export function useEntry(): UseMutationResult<void, Error, Attempt> {
  return useMutation({
    // The password is not kept in the cache.
    gcTime: 0,
    async mutationFn({ server, path, body }: Attempt) {
      const origin = serverOrigin(server, __DEV__);
      const headers = { [DEVICE_KEY_HEADER]: await deviceKeyFor(origin) };
      await runtime.session.open(
        origin,
        await runtime.openApi(origin).post<SignedIn>(path, body, { headers }),
      );
    },
  });
}

/** Whom a link is for. Asking does not use it up. */
export function useLinkHolder(server: string, kind: LinkKind, token: string): UseQueryResult<LinkHolder> {
  return useQuery({
    queryKey: cacheKey(null, travelKeys.link, server, kind, token),
    queryFn: () => runtime.openApi(server).post<LinkHolder>(travelPaths.account.link, { kind, token }),
    gcTime: 0,
    // Never asked again by a general refresh: once used, the link would be reported as gone.
    staleTime: 'static',
  });
}

export function useServerOffer(server: string | undefined): ServerOffer | undefined {
  return useQuery({
    queryKey: cacheKey(null, travelKeys.serverOffer, server ?? ''),
    queryFn: server ? () => runtime.openApi(server).get<ServerOffer>(travelPaths.account.offer) : skipToken,
  }).data;
}

export function useResetLinkRequest(server: string): UseMutationResult<unknown, Error, { email: string }> {
  return useMutation({
    mutationFn: async (body) =>
      runtime.openApi(serverOrigin(server, __DEV__)).post(travelPaths.account.forgotPassword, body),
  });
}

export function usePasswordChange(): (change: PasswordChange) => Promise<unknown> {
  return useOnlineWrite((api, change: PasswordChange) => api.post(travelPaths.account.password, change), {
    refresh: [],
  }).mutateAsync;
}

export function useDeletionRequest(): Record<'request' | 'withdraw', () => Promise<void>> {
  const { mutateAsync } = useOnlineWrite(async (api, method: 'post' | 'delete') => {
    await api[method](travelPaths.account.deletion);
    // The write stands even if this fails, and the account is read again on the next connection.
    await runtime.session.refreshAccount().catch(() => undefined);
  });
  return { request: () => mutateAsync('post'), withdraw: () => mutateAsync('delete') };
}
