import { ANY_OFFICE, OFFICE, SIGNED_IN, type RouteExpectations } from '../../testing/routeWalk';

export const expectations: RouteExpectations = {
  'POST /me/deletion': { allowed: SIGNED_IN },
  'DELETE /me/deletion': { allowed: SIGNED_IN },
  'GET /deletions': { allowed: ANY_OFFICE },
  'POST /deletions/:id': {
    allowed: OFFICE,
    request: async ({ crew }) => {
      await crew.post('/me/deletion');
      return { path: `/deletions/${crew.id}` };
    },
  },
};
