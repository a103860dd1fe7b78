import { lazyScreen } from '../lazyScreen';

export const roomOfficeRoutes = {
  OfficeRooms: {
    screen: lazyScreen(() => import('../office/OfficeRoomsScreen')),
    linking: 'office/weekends/:weekendId/rooms',
  },
  OfficeCars: {
    screen: lazyScreen(() => import('../office/OfficeCarsScreen')),
    linking: 'office/weekends/:weekendId/cars',
  },
  OfficeSharing: {
    screen: lazyScreen(() => import('../office/OfficeSharingScreen')),
    linking: 'office/sharing',
  },
};
