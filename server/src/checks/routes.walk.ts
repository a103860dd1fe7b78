import { OFFICE, type RouteExpectations } from '../../testing/routeWalk';

export const expectations: RouteExpectations = {
  'GET /weekends/:id/findings': { allowed: OFFICE },
  'PUT /weekends/:id/findings/:findingId': {
    allowed: OFFICE,
    request: ({ weekend }) => ({ path: `/weekends/${weekend.id}/findings/any`, body: { dismissed: true } }),
  },
  'GET /weekends/:id/receipts': { allowed: OFFICE },
  'POST /weekends/:id/receipts/remind': {
    allowed: OFFICE,
    request: ({ crew }) => ({ body: { userIds: [crew.id] } }),
  },
  'GET /people/:id/holdings': {
    allowed: OFFICE,
    request: ({ crew }) => ({ path: `/people/${crew.id}/holdings` }),
  },
};
