import { lazyScreen } from '@/app/lazyScreen';

export const alertRoutes = {
  HomeScreenGuide: { screen: lazyScreen('HomeScreenGuideScreen'), linking: 'home-screen' },
  Alerts: { screen: lazyScreen('AlertsScreen'), linking: 'alerts' },
};

export const flightOfficeRoutes = {
  OfficeFlightStatus: {
    screen: lazyScreen('OfficeFlightStatusScreen'),
    linking: 'office/weekends/:weekendId/flights/:itemId',
  },
};
