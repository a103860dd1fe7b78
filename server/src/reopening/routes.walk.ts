import { ANY_OFFICE, type RouteExpectations } from '../../testing/routeWalk';

export const expectations: RouteExpectations = {
  'POST /people/review': {
    allowed: ANY_OFFICE,
    request: async ({ server: { services } }, caller) => {
      const { user } = (await caller.send('GET', '/me')).body;
      if (user?.role === 'coordinator')
        await services.db
          .insertInto('peopleReviews')
          .values({ teamId: user.teamId, reviewerId: user.id })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      return { body: { corrections: [] } };
    },
  },
};
