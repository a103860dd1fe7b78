import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { OnDemand } from '@/components/core';
import { ConfirmHost } from '@/components/core/ConfirmHost';
import { ToastHost } from '@/components/core/ToastHost';
import { CrewProviders } from '@/providers/CrewProviders';
import { Navigator } from './Navigator';

export default function App(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="auto" />
      <OnDemand>
        <CrewProviders>
          <Navigator />
        </CrewProviders>
      </OnDemand>
      <ToastHost />
      <ConfirmHost />
    </SafeAreaProvider>
  );
}
