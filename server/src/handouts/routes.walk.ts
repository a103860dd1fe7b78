import {
  ANYONE,
  CREWS_READERS,
  OFFICE,
  type RouteExpectation,
  type RouteExpectations,
  type WalkWorld,
} from '../../testing/routeWalk';
import { newWeekend } from '../../testing/testTeam';

const inWeekend =
  (path: string): RouteExpectation['request'] =>
  ({ weekend, crew }) => ({ path: `/weekends/${weekend.id}/${path.replace(':userId', crew.id)}` });

// The link is the key, and that of another weekend must hold nothing of this one.
async function strangersLink({ office, otherCrew }: WalkWorld): Promise<string> {
  const { id } = await newWeekend(office);
  return new URL((await office.post(`/weekends/${id}/people/${otherCrew.id}/link`)).url).pathname;
}

export const expectations: RouteExpectations = {
  'GET /weekends/:id/people/:userId/handout': {
    allowed: OFFICE,
    request: inWeekend('people/:userId/handout'),
  },
  'POST /weekends/:id/people/:userId/link': { allowed: OFFICE, request: inWeekend('people/:userId/link') },
  'DELETE /weekends/:id/people/:userId/link': { allowed: OFFICE, request: inWeekend('people/:userId/link') },
  'GET /itinerary/:token': {
    allowed: ANYONE,
    request: async (world) => ({ path: await strangersLink(world) }),
  },
  'POST /itinerary/:token': {
    allowed: ANYONE,
    request: async (world) => ({ path: await strangersLink(world), body: { revision: 0, epoch: '' } }),
  },
  'GET /weekends/:id/print/schedule': { allowed: OFFICE },
  'GET /weekends/:id/print/day': { allowed: OFFICE, request: inWeekend('print/day?date=2027-07-01') },
  'GET /weekends/:id/print/people': { allowed: OFFICE },
  'GET /weekends/:id/print/person/:userId': {
    allowed: CREWS_READERS,
    request: inWeekend('print/person/:userId'),
  },
  'GET /weekends/:id/print/manifest/:itemId': { allowed: OFFICE },
  'GET /fonts/:file': { allowed: ANYONE, request: () => ({ path: '/fonts/inter-latin-400-normal.woff2' }) },
};
