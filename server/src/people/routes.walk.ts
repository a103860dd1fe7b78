import { ANY_OFFICE, OFFICE, type RouteExpectation, type RouteExpectations } from '../../testing/routeWalk';
import { freshEmail } from '../../testing/testTeam';

const newcomer = () => ({ email: freshEmail(), displayName: 'Nia Holt', role: 'crew' });

function onCrew(action: string, body?: object): RouteExpectation {
  return { allowed: OFFICE, request: ({ crew }) => ({ path: `/people/${crew.id}${action}`, body }) };
}

const onNewcomersInvite: RouteExpectation = {
  allowed: OFFICE,
  request: async ({ office }) => ({
    path: `/people/${(await office.post('/people', newcomer())).id}/invite`,
  }),
};

export const expectations: RouteExpectations = {
  'GET /people': { allowed: ANY_OFFICE },
  'POST /people': { allowed: ANY_OFFICE, request: () => ({ body: newcomer() }) },
  'POST /invites': { allowed: ANY_OFFICE, request: () => ({ body: newcomer() }) },
  'POST /invites/mail': { allowed: ANY_OFFICE },
  'PATCH /people/:id': onCrew('', { phone: '+44 7700 900101' }),
  'POST /people/:id/deactivate': onCrew('/deactivate'),
  'POST /people/:id/reactivate': onCrew('/reactivate'),
  'POST /people/:id/reset-link': onCrew('/reset-link'),
  'POST /people/:id/invite': onNewcomersInvite,
  'DELETE /people/:id/invite': onNewcomersInvite,
};
