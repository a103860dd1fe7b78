import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { AfterFirstFrame } from '@/components/core';
import { runtime } from '@/lib/runtime';
import { BackgroundSync } from './BackgroundSync';
import { SessionGate } from './SessionGate';

export function CrewProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <Provider store={runtime.store}>
      <QueryClientProvider client={runtime.reads.client}>
        <SessionGate>
          {children}
          <AfterFirstFrame>
            <BackgroundSync />
          </AfterFirstFrame>
        </SessionGate>
      </QueryClientProvider>
    </Provider>
  );
}
