import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AfterFirstFrame, OnDemand } from '@/components/core';
import { ConfirmHost } from '@/components/core/ConfirmHost';
import { DialogHost } from '@/components/core/DialogHost';
import { ToastHost } from '@/components/core/ToastHost';
import { BackgroundSync } from '@/providers/BackgroundSync';
import { SessionGate } from '@/providers/SessionGate';
import { CrewProviders } from '@/providers/CrewProviders';
import { Navigator } from './Navigator';
import { SCREEN_CONTEXTS } from './screenContexts';

export default function App(): ReactElement {
  return (
    <CrewProviders>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <DialogHost carried={SCREEN_CONTEXTS}>
          <OnDemand>
            <SessionGate>
              <Navigator />
              <AfterFirstFrame>{() => <BackgroundSync />}</AfterFirstFrame>
            </SessionGate>
          </OnDemand>
          <ToastHost />
          <ConfirmHost />
        </DialogHost>
      </SafeAreaProvider>
    </CrewProviders>
  );
}
