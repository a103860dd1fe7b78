import { useEffect, useEffectEvent } from 'react';
import { runtime } from '@/lib/runtime';

export function useSocketEvent<T = void>(event: string, handler: (payload: T) => void): void {
  const handle = useEffectEvent(handler);
  useEffect(() => runtime.realtime.on<T>(event, (payload) => handle(payload)), [event]);
}
