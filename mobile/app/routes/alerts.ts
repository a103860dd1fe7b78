import { lazyScreen } from '@/app/lazyScreen';

export const alertRoutes = {
  Alerts: { screen: lazyScreen(() => import('@/app/AlertsScreen')), linking: 'alerts' },
};

export const flightOfficeRoutes = {
  OfficeFlightStatus: {
    screen: lazyScreen(() => import('@/app/office/OfficeFlightStatusScreen')),
    linking: 'office/weekends/:weekendId/flights/:itemId',
  },
};
