import { lazyScreen } from '../lazyScreen';

export const signalRoutes = {
  Alerts: { screen: lazyScreen(() => import('../AlertsScreen')), linking: 'alerts' },
};

export const signalOfficeRoutes = {
  OfficeFlightStatus: {
    screen: lazyScreen(() => import('../office/OfficeFlightStatusScreen')),
    linking: 'office/weekends/:weekendId/flights/:itemId',
  },
};
