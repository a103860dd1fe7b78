import { lazyScreen } from '../lazyScreen';

export const roomOfficeRoutes = {
  OfficeRooms: {
    screen: lazyScreen('OfficeRoomsScreen'),
    linking: 'office/weekends/:weekendId/rooms',
  },
  OfficeCars: {
    screen: lazyScreen('OfficeCarsScreen'),
    linking: 'office/weekends/:weekendId/cars',
  },
  OfficeSharing: {
    screen: lazyScreen('OfficeSharingScreen'),
    linking: 'office/sharing',
  },
};
