import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { loadSharedChunkOnDemand } from '@/lib/loading/sharedChunk';
import { runtime } from '@/lib/runtime';
import { BackgroundWork } from './BackgroundWork';
import { SessionGate } from './SessionGate';

loadSharedChunkOnDemand();

export function CrewProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <Provider store={runtime.store}>
      <QueryClientProvider client={runtime.reads.client}>
        <SessionGate>
          {children}
          <BackgroundWork />
        </SessionGate>
      </QueryClientProvider>
    </Provider>
  );
}
