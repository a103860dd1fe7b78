import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { Provider } from 'react-redux';
import { runtime } from '@/lib/runtime';
import { darkPalette, lightPalette, PaletteContext } from '@/theme';

export function CrewProviders({ children }: { children: ReactNode }): ReactNode {
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  return (
    <Provider store={runtime.store}>
      <QueryClientProvider client={runtime.reads.client}>
        <PaletteContext value={palette}>{children}</PaletteContext>
      </QueryClientProvider>
    </Provider>
  );
}
