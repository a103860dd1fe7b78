import { ANY_OFFICE, OFFICE, OWN_ROWS, SIGNED_IN, type RouteExpectations } from '../../testing/routeWalk';

const details = {
  name: 'Hungarian round',
  venue: 'Hungaroring',
  timezone: 'Europe/Budapest',
  startDate: '2027-07-23',
};

export const expectations: RouteExpectations = {
  'GET /weekends': { allowed: OWN_ROWS },
  'POST /weekends': { allowed: ANY_OFFICE, request: () => ({ body: { ...details, endDate: '2027-07-25' } }) },
  'PATCH /weekends/:id': { allowed: OFFICE, request: () => ({ body: { name: 'Home race' } }) },
  'POST /weekends/:id/copy': { allowed: OFFICE, request: () => ({ body: details }) },
  'DELETE /weekends/:id': { allowed: OFFICE },
  'GET /zones': { allowed: SIGNED_IN },
  'GET /airports': { allowed: ANY_OFFICE, request: () => ({ path: '/airports?search=lhr' }) },
};
