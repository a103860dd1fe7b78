import { randomUUID } from 'node:crypto';
import type { ApiClient } from '../../testing/apiClient';
import {
  CREWS_READERS,
  OFFICE,
  OWN_ROWS,
  PRIVATE_MARK,
  type RouteExpectations,
  type Walker,
  type WalkRequest,
  type WalkWorld,
} from '../../testing/routeWalk';

const WRITERS: Walker[] = ['crew', 'manager', 'coordinator'];

function draft({ weekend }: WalkWorld): object {
  return { weekendId: weekend.id, clientId: randomUUID(), body: `Bus at 06:10 ${PRIVATE_MARK}` };
}

function afterAnnouncing(pathFor: (seq: number) => string): (world: WalkWorld) => Promise<WalkRequest> {
  return async (world) => {
    const { seq } = await world.office.post('/messages', { ...draft(world), announcement: {} });
    return { path: `/weekends/${world.weekend.id}${pathFor(seq)}` };
  };
}

/** The caller's own message where they can write one, and else the crew member's. */
async function ownMessage(world: WalkWorld, caller: ApiClient): Promise<WalkRequest> {
  const { seq } = await caller
    .post('/messages', draft(world))
    .catch(() => world.crew.post('/messages', draft(world)));
  return { path: `/weekends/${world.weekend.id}/messages/${seq}` };
}

export const expectations: RouteExpectations = {
  'GET /weekends/:id/messages': { allowed: CREWS_READERS, request: afterAnnouncing(() => '/messages') },
  'GET /weekends/:id/messages/search': {
    allowed: CREWS_READERS,
    request: afterAnnouncing(() => '/messages/search?text=bus'),
  },
  'POST /messages': { allowed: WRITERS, request: (world) => ({ body: draft(world) }) },
  'POST /messages/backlog': {
    allowed: WRITERS,
    request: (world) => ({ body: { messages: [draft(world), draft(world)] } }),
  },
  'DELETE /weekends/:id/messages/:seq': { allowed: WRITERS, request: ownMessage },
  'POST /weekends/:id/messages/:seq/got-it': {
    allowed: WRITERS,
    request: afterAnnouncing((seq) => `/messages/${seq}/got-it`),
  },
  'GET /weekends/:id/messages/:seq/receipts': {
    allowed: OFFICE,
    request: afterAnnouncing((seq) => `/messages/${seq}/receipts`),
  },
  'POST /weekends/:id/messages/:seq/remind': {
    allowed: OFFICE,
    request: afterAnnouncing((seq) => `/messages/${seq}/remind`),
  },
  'POST /weekends/:id/messages/:seq/done': {
    allowed: OFFICE,
    async request(world) {
      const { seq } = await world.crew.post('/messages', { ...draft(world), toOffice: true });
      return { path: `/weekends/${world.weekend.id}/messages/${seq}/done` };
    },
  },
  'GET /chat/unread': { allowed: OWN_ROWS },
  'GET /weekends/:id/chat': { allowed: CREWS_READERS, request: afterAnnouncing(() => '/chat') },
  'GET /weekends/:id/thread-people': { allowed: CREWS_READERS },
  'POST /weekends/:id/chat/read': { allowed: WRITERS, request: () => ({ body: { seq: 0 } }) },
  'PUT /weekends/:id/chat/mute': { allowed: WRITERS, request: () => ({ body: { muted: true } }) },
};
