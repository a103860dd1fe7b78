import { lazyScreen } from '../lazyScreen';

export const boardOfficeRoutes = {
  Office: { screen: lazyScreen(() => import('../office/OfficeHomeScreen')), linking: 'office' },
  OfficeBoard: {
    screen: lazyScreen(() => import('../office/OfficeBoardScreen')),
    linking: 'office/weekends/:weekendId',
  },
  OfficeHistory: {
    screen: lazyScreen(() => import('../office/OfficeHistoryScreen')),
    linking: 'office/weekends/:weekendId/history',
  },
};
