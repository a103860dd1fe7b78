import type { Api } from '../platform/api';
import type { Services } from '../platform/services';
import { addChangeRoutes } from './changeRoutes';
import { shiftDrafts } from './drafts';
import { addItemRoutes } from './itemRoutes';
import { addTripRoutes } from './tripRoutes';

export function addPlan(api: Api, services: Services): void {
  addTripRoutes(api, services);
  addItemRoutes(api, services);
  addChangeRoutes(api, services);
  services.events.on('planChanged', shiftDrafts);
}
