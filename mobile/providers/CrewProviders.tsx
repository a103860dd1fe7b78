import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { runtime } from '@/lib/runtime';

export function CrewProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <Provider store={runtime.store}>
      <QueryClientProvider client={runtime.reads.client}>{children}</QueryClientProvider>
    </Provider>
  );
}
