import { lazyScreen } from '../lazyScreen';

export const roomOfficeRoutes = {
  OfficeRooms: {
    screen: lazyScreen(() => import('../office/OfficeRoomsScreen')),
    linking: 'office/weekends/:weekendId/rooms',
  },
  OfficeSharing: {
    screen: lazyScreen(() => import('../office/OfficeSharingScreen')),
    linking: 'office/sharing',
  },
};
