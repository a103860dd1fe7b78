import { ANY_OFFICE, SIGNED_IN, type RouteExpectations } from '../../testing/routeWalk';

export const expectations: RouteExpectations = {
  'POST /me/devices': { allowed: SIGNED_IN, request: () => ({ body: { token: 'a1b2', platform: 'ios' } }) },
  'GET /me/notifications': { allowed: SIGNED_IN },
  'PUT /me/notifications': { allowed: SIGNED_IN, request: () => ({ body: { enabled: false } }) },
  'GET /services': { allowed: ANY_OFFICE },
};
