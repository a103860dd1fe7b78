import { ACTING_AS_HEADER, EPOCH_HEADER, ZONE_RULES_HEADER } from '@crew-travel/contract/common/protocol';
import type { FastifySchema } from 'fastify';
import type { Api } from '../platform/api';
import { forbidden } from '../platform/refusal';
import type { Services } from '../platform/services';
import { ZONE_RULES_VERSION } from '../platform/zoneRulesVersion';
import { requireWriter, resolveViewer, type Viewer } from './viewer';
import { writingAs } from './writingAs';

export type AccessRule = 'public' | 'account' | 'person' | 'office';

/** Makes a route's options of its schema and the rule. */
function openTo(access: AccessRule) {
  return <Schema extends FastifySchema>(schema: Schema) => ({ config: { access }, schema });
}

/** No session. The route checks a token of its own, if any. */
export const forAnyone = openTo('public');
/** The signed-in account itself; `X-Acting-As` is ignored. */
export const forAccount = openTo('account');
/** The account or the person acted for. The route narrows it with scope.ts. */
export const forPerson = openTo('person');
/** A coordinator acting as themselves. */
export const forOffice = openTo('office');

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessRule;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    viewer: Viewer;
  }
}

export interface RuledRoute {
  method: string;
  url: string;
  access: AccessRule;
}

const isWrite = (method: string): boolean => method !== 'GET' && method !== 'HEAD';

/**
 * Applies each route's rule before its body is read, and holds a write to it where it commits. The list that it
 * returns fills as routes are added.
 */
export function enforceAccessRules(api: Api, services: Services): RuledRoute[] {
  const routes: RuledRoute[] = [];
  api.decorateRequest('viewer');

  api.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!access) throw new Error(`${String(route.method)} ${route.url} declares no access rule`);
    for (const method of [route.method].flat())
      if (method !== 'HEAD') routes.push({ method, url: route.url, access });
    if (access !== 'public' && [route.method].flat().some(isWrite)) {
      const { handler } = route;
      route.handler = (request, reply) =>
        writingAs(services.db, request.viewer, async () => handler.call(request.server, request, reply));
    }
    route.schema = {
      ...route.schema,
      tags: [access],
      security: access === 'public' ? [] : [{ session: [] }],
    };
  });

  api.addHook('onRequest', async (request, reply) => {
    const { access } = request.routeOptions.config;
    if (access === 'public') return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const actingAs = access === 'account' ? undefined : request.headers[ACTING_AS_HEADER];
    const viewer = await resolveViewer(services, token, actingAs);
    reply.header(EPOCH_HEADER, services.epoch).header(ZONE_RULES_HEADER, ZONE_RULES_VERSION);
    if (access === 'office' && !viewer.isOffice) throw forbidden('Only the travel office can do this.');
    if (isWrite(request.method)) requireWriter(viewer);
    request.viewer = viewer;
  });
  return routes;
}
