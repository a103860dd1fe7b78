import { lazyScreen } from '@/app/lazyScreen';

export const alertRoutes = {
  HomeScreenGuide: { screen: lazyScreen(() => import('../HomeScreenGuideScreen')), linking: 'home-screen' },
  Alerts: { screen: lazyScreen(() => import('@/app/AlertsScreen')), linking: 'alerts' },
};

export const flightOfficeRoutes = {
  OfficeFlightStatus: {
    screen: lazyScreen(() => import('@/app/office/OfficeFlightStatusScreen')),
    linking: 'office/weekends/:weekendId/flights/:itemId',
  },
};
