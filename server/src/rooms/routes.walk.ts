import {
  ANY_OFFICE,
  OFFICE,
  PRIVATE_MARK,
  type RouteExpectations,
  type WalkWorld,
} from '../../testing/routeWalk';

function crewsRoom({ crew }: WalkWorld): object {
  const nights = { checkIn: '2027-07-01', checkOut: '2027-07-05' };
  return {
    hotelName: `Inn ${PRIVATE_MARK}`,
    hotelAddress: '1 Example Road',
    ...nights,
    occupantIds: [crew.id],
  };
}

async function roomPath(world: WalkWorld): Promise<string> {
  const path = `/weekends/${world.weekend.id}/rooms`;
  return `${path}/${(await world.office.post(path, crewsRoom(world))).id}`;
}

export const expectations: RouteExpectations = {
  'GET /hotels': { allowed: ANY_OFFICE, request: (world) => roomPath(world).then(() => ({})) },
  'GET /people/pairings': { allowed: ANY_OFFICE },
  'GET /people/sharing': {
    allowed: ANY_OFFICE,
    request: ({ office, crew }) =>
      office.patch('/people/sharing', { userIds: [crew.id], sharingGroup: PRIVATE_MARK }).then(() => ({})),
  },
  'PATCH /people/sharing': {
    allowed: OFFICE,
    request: ({ crew }) => ({ body: { userIds: [crew.id], single: true } }),
  },
  'GET /weekends/:id/rooms': { allowed: OFFICE, request: (world) => roomPath(world).then(() => ({})) },
  'POST /weekends/:id/rooms': { allowed: OFFICE, request: (world) => ({ body: crewsRoom(world) }) },
  'PATCH /weekends/:id/rooms/:roomId': {
    allowed: OFFICE,
    request: async (world) => ({ path: await roomPath(world), body: { roomNumber: '0712' } }),
  },
  'DELETE /weekends/:id/rooms/:roomId': {
    allowed: OFFICE,
    request: async (world) => ({ path: await roomPath(world) }),
  },
  'PUT /weekends/:id/rooms/:roomId/number': {
    allowed: ['crew', 'manager'],
    request: async (world) => ({
      path: `${await roomPath(world)}/number`,
      body: { roomNumber: '0712', lookedAgain: true },
    }),
  },
};
