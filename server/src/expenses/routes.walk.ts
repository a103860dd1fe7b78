import {
  ANY_OFFICE,
  OFFICE,
  OWN_ROWS,
  PRIVATE_MARK,
  type RouteExpectations,
  type WalkWorld,
} from '../../testing/routeWalk';
import { claimBody, newClaim, upload } from '../../testing/testFiles';

async function claimPath({ crew, weekend }: WalkWorld): Promise<string> {
  return `/expenses/${(await newClaim(crew, weekend.id, { note: PRIVATE_MARK })).id}`;
}

export const expectations: RouteExpectations = {
  'GET /expenses': { allowed: OWN_ROWS, request: (world) => claimPath(world).then(() => ({})) },
  'GET /expenses/weekends': { allowed: OWN_ROWS },
  'GET /expenses/export': { allowed: ANY_OFFICE, request: (world) => claimPath(world).then(() => ({})) },
  'POST /expenses/payments': {
    allowed: OFFICE,
    async request(world) {
      const { id } = await world.office.post(`${await claimPath(world)}/review`, { status: 'approved' });
      return { body: { expenseIds: [id] } };
    },
  },
  'POST /expenses': {
    allowed: ['crew', 'manager', 'coordinator'],
    request: async ({ crew, weekend }, caller) => ({
      body: claimBody(weekend.id, await upload(caller).catch(() => upload(crew))),
    }),
  },
  'PATCH /expenses/:id': {
    allowed: ['crew', 'manager'],
    request: async (world) => ({ path: await claimPath(world), body: { amount: '20' } }),
  },
  'DELETE /expenses/:id': {
    allowed: ['crew', 'manager'],
    request: async (world) => ({ path: await claimPath(world) }),
  },
  'POST /expenses/:id/review': {
    allowed: OFFICE,
    request: async (world) => ({ path: `${await claimPath(world)}/review`, body: { status: 'approved' } }),
  },
};
