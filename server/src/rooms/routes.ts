import type { Api } from '../platform/api';
import type { Services } from '../platform/services';
import { addGuestNumberRoute } from './guestNumber';
import { addRoomRoutes } from './roomRoutes';
import { addTeamRoomingRoutes } from './teamRoutes';

export function addRooms(api: Api, services: Services): void {
  addRoomRoutes(api, services);
  addGuestNumberRoute(api, services);
  addTeamRoomingRoutes(api, services);
}
