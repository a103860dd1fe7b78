import { OFFICE, PRIVATE_MARK, type RouteExpectations, type WalkWorld } from '../../testing/routeWalk';

function crewsCar({ crew }: WalkWorld): object {
  return { name: 'Car 1', seats: 5, driverIds: [crew.id], riderIds: [], reference: PRIVATE_MARK };
}

async function carPath(world: WalkWorld): Promise<string> {
  const path = `/weekends/${world.weekend.id}/vehicles`;
  return `${path}/${(await world.office.post(path, crewsCar(world))).id}`;
}

export const expectations: RouteExpectations = {
  'GET /weekends/:id/vehicles': { allowed: OFFICE, request: (world) => carPath(world).then(() => ({})) },
  'POST /weekends/:id/vehicles': { allowed: OFFICE, request: (world) => ({ body: crewsCar(world) }) },
  'PATCH /weekends/:id/vehicles/:vehicleId': {
    allowed: OFFICE,
    request: async (world) => ({ path: await carPath(world), body: { seats: 7 } }),
  },
  'DELETE /weekends/:id/vehicles/:vehicleId': {
    allowed: OFFICE,
    request: async (world) => ({ path: await carPath(world) }),
  },
};
