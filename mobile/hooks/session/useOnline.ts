import { useAppState } from '@/store/hooks';

export function useOnline(): boolean {
  return useAppState((state) => state.connection.online);
}
