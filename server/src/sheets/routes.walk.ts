import { ANY_OFFICE, type RouteExpectations } from '../../testing/routeWalk';

export const expectations: RouteExpectations = {
  'POST /invites/sheet': { allowed: ANY_OFFICE },
};
