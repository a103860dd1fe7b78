import type { ApiClient } from '../../testing/apiClient';
import { ANYONE, SIGNED_IN, type RouteExpectations, type WalkWorld } from '../../testing/routeWalk';
import { freshEmail, newMember, TEST_PASSWORD as password } from '../../testing/testTeam';
import { storeLink } from './links';

async function inviteToken({ office }: WalkWorld): Promise<string> {
  return (await office.post('/invites', { email: freshEmail(), displayName: 'Nia Holt', role: 'crew' }))
    .token;
}

async function secondSession(caller: ApiClient): Promise<string | undefined> {
  if (!caller.token) return undefined;
  const { user } = await caller.get('/me');
  return (await caller.post('/auth/login', { email: user.email, password })).token;
}

export const expectations: RouteExpectations = {
  'GET /health': { allowed: ANYONE },
  'GET /openapi.json': { allowed: ANYONE },
  'GET /me': { allowed: SIGNED_IN },
  'POST /me/password': {
    allowed: SIGNED_IN,
    request: () => ({ body: { currentPassword: password, password } }),
  },
  'POST /auth/logout': {
    allowed: SIGNED_IN,
    request: async (_world, caller) => ({ token: await secondSession(caller) }),
  },
  'POST /auth/login': { allowed: ANYONE, request: ({ crew }) => ({ body: { email: crew.email, password } }) },
  'GET /auth/offer': { allowed: ANYONE },
  'POST /auth/forgot-password': { allowed: ANYONE, request: () => ({ body: { email: freshEmail() } }) },
  'POST /auth/link': {
    allowed: ANYONE,
    request: async (world) => ({ body: { kind: 'invite', token: await inviteToken(world) } }),
  },
  'POST /auth/accept-invite': {
    allowed: ANYONE,
    request: async (world) => ({ body: { token: await inviteToken(world), password } }),
  },
  'POST /auth/reset-password': {
    allowed: ANYONE,
    request: async ({ office }) => {
      const { token } = await office.post(`/people/${(await newMember(office, 'Nia Holt')).id}/reset-link`);
      return { body: { token, password } };
    },
  },
  'POST /auth/setup': {
    allowed: ANYONE,
    request: async ({ server: { services } }) => {
      const { token } = await storeLink(services, services.db, {
        kind: 'setup',
        userId: null,
        expiresAt: services.clock.instant(60_000),
      });
      return {
        body: {
          token,
          password,
          teamName: 'New',
          homeCurrency: 'EUR',
          email: freshEmail(),
          displayName: 'Nia Holt',
        },
      };
    },
  },
};
