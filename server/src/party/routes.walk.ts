import { CREWS_READERS, SIGNED_IN, type RouteExpectations } from '../../testing/routeWalk';

export const expectations: RouteExpectations = {
  'GET /weekends/:id/party': { allowed: CREWS_READERS },
  'GET /me/shared-phone': { allowed: SIGNED_IN },
  'PUT /me/shared-phone': {
    allowed: SIGNED_IN,
    request: () => ({ body: { sharedPhone: '+44 7700 900101' } }),
  },
};
