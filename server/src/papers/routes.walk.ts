import {
  OFFICE,
  OWN_ROWS,
  PRIVATE_MARK,
  type RouteExpectations,
  type WalkWorld,
} from '../../testing/routeWalk';
import { newPaper, paperBody, upload } from '../../testing/testFiles';

async function requestId({ office, crew }: WalkWorld): Promise<string> {
  return (
    await office.post('/paper-requests', { userId: crew.id, type: 'passport', description: PRIVATE_MARK })
  ).id;
}

export const expectations: RouteExpectations = {
  'GET /papers': {
    allowed: OWN_ROWS,
    async request({ crew }) {
      await newPaper(crew, { country: PRIVATE_MARK });
      return {};
    },
  },
  'POST /papers': {
    allowed: ['crew', 'manager'],
    async request(world, caller) {
      const fileUrl = await upload(caller).catch(() => upload(world.crew));
      return { body: paperBody(fileUrl, { requestId: await requestId(world) }) };
    },
  },
  'DELETE /papers/:id': {
    allowed: ['crew', 'manager', 'coordinator'],
    request: async ({ crew }) => ({ path: `/papers/${(await newPaper(crew)).id}` }),
  },
  'POST /papers/:id/review': {
    allowed: OFFICE,
    request: async ({ crew }) => ({
      path: `/papers/${(await newPaper(crew)).id}/review`,
      body: { status: 'accepted' },
    }),
  },
  'GET /paper-requests': { allowed: OWN_ROWS, request: (world) => requestId(world).then(() => ({})) },
  'POST /paper-requests': {
    allowed: OFFICE,
    request: ({ crew }) => ({ body: { userId: crew.id, type: 'visa', description: 'For Japan' } }),
  },
  'POST /paper-requests/:id/fulfil': {
    allowed: OFFICE,
    request: async (world) => ({
      path: `/paper-requests/${await requestId(world)}/fulfil`,
      body: { paperId: (await newPaper(world.crew)).id },
    }),
  },
  'POST /paper-requests/:id/cancel': {
    allowed: OFFICE,
    request: async (world) => ({ path: `/paper-requests/${await requestId(world)}/cancel` }),
  },
};
