import { lazyScreen } from '../lazyScreen';

export const boardOfficeRoutes = {
  Office: { screen: lazyScreen(() => import('../office/OfficeHomeScreen')), linking: 'office' },
  OfficeNewWeekend: {
    screen: lazyScreen(() => import('../office/OfficeNewWeekendScreen')),
    linking: 'office/new-weekend',
  },
  OfficeWeekend: {
    screen: lazyScreen(() => import('../office/OfficeWeekendScreen')),
    linking: 'office/weekends/:weekendId/edit',
  },
  OfficeBoard: {
    screen: lazyScreen(() => import('../office/OfficeBoardScreen')),
    linking: 'office/weekends/:weekendId',
  },
  OfficeHistory: {
    screen: lazyScreen(() => import('../office/OfficeHistoryScreen')),
    linking: 'office/weekends/:weekendId/history',
  },
};
