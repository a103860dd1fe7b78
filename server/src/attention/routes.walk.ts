import { ANY_OFFICE, type RouteExpectations } from '../../testing/routeWalk';

export const expectations: RouteExpectations = {
  'GET /office/attention': { allowed: ANY_OFFICE },
  'GET /office/readiness': { allowed: ANY_OFFICE },
};
