import type { PasswordChange } from '@crew-travel/contract/people/accounts';
import { settingsPaths } from '@/lib/api/paths/papers';
import { useOnlineWrite } from './useOnlineWrite';

export function usePasswordChange(): (change: PasswordChange) => Promise<unknown> {
  return useOnlineWrite((api, change: PasswordChange) => api.post(settingsPaths.password, change), {
    refresh: [],
  }).mutateAsync;
}

export function useDeletionRequest(): { requested: boolean; request(): Promise<unknown> } {
  const { isSuccess, mutateAsync } = useOnlineWrite((api) => api.post(settingsPaths.deletion));
  return { requested: isSuccess, request: () => mutateAsync() };
}
