import { lazyScreen } from '../lazyScreen';

export const boardOfficeRoutes = {
  Office: { screen: lazyScreen('OfficeHomeScreen'), linking: 'office' },
  OfficeNewWeekend: {
    screen: lazyScreen('OfficeNewWeekendScreen'),
    linking: 'office/new-weekend',
  },
  OfficeWeekend: {
    screen: lazyScreen('OfficeWeekendScreen'),
    linking: 'office/weekends/:weekendId/edit',
  },
  OfficeBoard: {
    screen: lazyScreen('OfficeBoardScreen'),
    linking: 'office/weekends/:weekendId',
  },
  OfficeHistory: {
    screen: lazyScreen('OfficeHistoryScreen'),
    linking: 'office/weekends/:weekendId/history',
  },
};
