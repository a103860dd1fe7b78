import { CREWS_READERS, OFFICE, type RouteExpectations } from '../../testing/routeWalk';

export const expectations: RouteExpectations = {
  'GET /flights/:iata/status': {
    allowed: CREWS_READERS,
    request: () => ({ path: '/flights/BA389/status?date=2027-07-01' }),
  },
  'PUT /weekends/:id/itinerary/:itemId/flight-status': {
    allowed: OFFICE,
    request: () => ({ body: { status: 'onTime' } }),
  },
  'DELETE /weekends/:id/itinerary/:itemId/flight-status': { allowed: OFFICE },
};
