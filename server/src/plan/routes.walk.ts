import { randomUUID } from 'node:crypto';
import { CREWS_READERS, OFFICE, type RouteExpectations, type WalkWorld } from '../../testing/routeWalk';

function addingSomeone({ otherCrew }: WalkWorld): object {
  return {
    id: randomUUID(),
    summary: 'Added someone',
    operations: [{ kind: 'member', id: otherCrew.id, before: null, after: {} }],
  };
}

async function latestChange({ office, weekend }: WalkWorld): Promise<string> {
  const path = `/weekends/${weekend.id}/changes`;
  return `${path}/${(await office.get(path))[0].id}`;
}

export const expectations: RouteExpectations = {
  'GET /weekends/:id/itinerary': { allowed: CREWS_READERS },
  'GET /weekends/:id/room': { allowed: CREWS_READERS },
  'GET /weekends/:id/trip': { allowed: CREWS_READERS },
  'POST /weekends/:id/receipts': {
    allowed: ['crew', 'manager', 'coordinator'],
    request: () => ({ body: { revision: 1, acknowledged: true } }),
  },
  'POST /weekends/:id/itinerary': {
    allowed: OFFICE,
    request: () => ({ body: { type: 'other', title: 'Briefing', startAt: '2027-07-02T09:30' } }),
  },
  'PATCH /weekends/:id/itinerary/:itemId': {
    allowed: OFFICE,
    request: () => ({ body: { note: 'Hand luggage only' } }),
  },
  'DELETE /weekends/:id/itinerary/:itemId': { allowed: OFFICE },
  'GET /weekends/:id/plan': { allowed: OFFICE },
  'GET /weekends/:id/changes': { allowed: OFFICE },
  'POST /weekends/:id/changes': { allowed: OFFICE, request: (world) => ({ body: addingSomeone(world) }) },
  'GET /weekends/:id/changes/:changeId': {
    allowed: OFFICE,
    request: async (world) => ({ path: await latestChange(world) }),
  },
  'POST /weekends/:id/changes/:changeId/undo': {
    allowed: OFFICE,
    request: async (world) => ({ path: `${await latestChange(world)}/undo`, body: { id: randomUUID() } }),
  },
  'POST /weekends/:id/draft': { allowed: OFFICE, request: (world) => ({ body: addingSomeone(world) }) },
  'PUT /weekends/:id/draft': {
    allowed: OFFICE,
    request: (world) => ({ body: { steps: [addingSomeone(world)] } }),
  },
  'DELETE /weekends/:id/draft': { allowed: OFFICE },
  'POST /weekends/:id/draft/publish': {
    allowed: OFFICE,
    request: async (world) => {
      await world.office.post(`/weekends/${world.weekend.id}/draft`, addingSomeone(world));
      return { body: { id: randomUUID() } };
    },
  },
};
