import { ANYONE, SIGNED_IN, type RouteExpectations } from '../../testing/routeWalk';

export const expectations: RouteExpectations = {
  'GET /me/calendar': { allowed: SIGNED_IN },
  'POST /me/calendar': { allowed: SIGNED_IN },
  'DELETE /me/calendar': { allowed: SIGNED_IN },
  // The link is the key, and that of someone outside the party must hold nothing of the crew member's.
  'GET /calendar/:token/travel.ics': {
    allowed: ANYONE,
    request: async ({ otherCrew }) => ({
      path: new URL((await otherCrew.post('/me/calendar')).url).pathname,
    }),
  },
};
