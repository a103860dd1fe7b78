import type { StaticParamList } from '@react-navigation/native';
import { createElement } from 'react';
import { useIsCoordinator, useIsSignedIn, useIsSignedOut } from '@/hooks/session/useAccount';
import { createStack } from './navigators';
import { RootLayout } from './RootLayout';
import { homeRoutes, linkRoutes, signedOutRoutes } from './routes/auth';
import { boardOfficeRoutes } from './routes/board';
import { personalOfficeRoutes, personalRoutes } from './routes/personal';
import { roomOfficeRoutes } from './routes/rooms';
import { sheetOfficeRoutes } from './routes/sheets';
import { flightOfficeRoutes, alertRoutes } from '@/app/routes/alerts';
import { teamOfficeRoutes } from './routes/team';
import WeekendTabs, { weekendTabLinks } from './tabs/WeekendTabs';

// The app opens on the first screen that the session allows, so the order of the groups matters.
export const rootStack = createStack({
  layout: (props) => createElement(RootLayout, props),
  screenOptions: { headerShown: false },
  groups: {
    SignedOut: { if: useIsSignedOut, screens: signedOutRoutes },
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        ...homeRoutes,
        Weekend: {
          screen: WeekendTabs,
          linking: { path: 'weekends/:weekendId', screens: weekendTabLinks },
        },
        ...personalRoutes,
        ...alertRoutes,
      },
    },
    Coordinator: {
      if: useIsCoordinator,
      screens: {
        ...boardOfficeRoutes,
        ...teamOfficeRoutes,
        ...roomOfficeRoutes,
        ...sheetOfficeRoutes,
        ...flightOfficeRoutes,
        ...personalOfficeRoutes,
      },
    },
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
