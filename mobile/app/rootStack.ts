import type { StaticParamList } from '@react-navigation/native';
import { createElement } from 'react';
import { useIsCoordinator, useIsSignedIn, useIsSignedOut } from '@/hooks/session/useAccount';
import { createStack } from './navigators';
import { RootLayout } from './RootLayout';
import { linkRoutes, officeRoutes, signedInRoutes, signedOutRoutes } from './routes';

// The app opens on the first screen that the session allows, so the order of the groups matters.
export const rootStack = createStack({
  layout: (props) => createElement(RootLayout, props),
  screenOptions: { headerShown: false },
  groups: {
    SignedOut: { if: useIsSignedOut, screens: signedOutRoutes },
    SignedIn: { if: useIsSignedIn, screens: signedInRoutes },
    Coordinator: { if: useIsCoordinator, screens: officeRoutes },
    Links: { screens: linkRoutes },
  },
});

type RootStackParams = StaticParamList<typeof rootStack>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's own
    interface RootParamList extends RootStackParams {}
  }
}
