import type { ItineraryItem } from '@crew-travel/contract/trip/trip';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import type { ApiClient } from './apiClient';
import type { TestServer } from './testServer';
import type { Member } from './testTeam';

/**
 * - `crew` is on the item; `otherCrew` is in the team and not in the party.
 * - `manager` acts for `crew`; `managerAlone` is that manager with no header.
 * - `strayManager` names `crew` in the header without representing them.
 * - `viewAs` is the coordinator viewing as `crew`; `outsider` is a coordinator of another team.
 */
export const WALKERS = [
  'nobody',
  'crew',
  'otherCrew',
  'manager',
  'managerAlone',
  'strayManager',
  'viewAs',
  'coordinator',
  'outsider',
] as const;
export type Walker = (typeof WALKERS)[number];

export const ANYONE: Walker[] = [...WALKERS];
/** Account routes, which ignore the header. */
export const SIGNED_IN: Walker[] = ANYONE.filter((walker) => walker !== 'nobody');
/** Lists that give each caller their own rows. */
export const OWN_ROWS: Walker[] = SIGNED_IN.filter((walker) => walker !== 'strayManager');
export const CREWS_READERS: Walker[] = ['crew', 'manager', 'viewAs', 'coordinator'];
export const OFFICE: Walker[] = ['coordinator'];
/** Office routes that name no record: each coordinator reaches their own team. */
export const ANY_OFFICE: Walker[] = ['coordinator', 'outsider'];

/** Put it in whatever is the crew member's alone. No answer to anyone but `CREWS_READERS` may hold it. */
export const PRIVATE_MARK = 'Private7Mark';

/** Made afresh for each route: a flight BA389 on 1 July 2027, with `crew` aboard. */
export interface WalkWorld {
  server: TestServer;
  office: Member;
  crew: Member;
  otherCrew: Member;
  manager: Member;
  weekend: Weekend;
  item: ItineraryItem;
}

export interface RouteExpectation {
  /** Everyone else must get 403, or 401 with no session. */
  allowed: Walker[];
  /** Called before each walker's request. With no `path`, `:id` is the weekend and `:itemId` the item. */
  request?(world: WalkWorld, caller: ApiClient): WalkRequest | Promise<WalkRequest>;
}

export interface WalkRequest {
  path?: string;
  body?: unknown;
  /** A session to use up in place of the walker’s own. */
  token?: string;
}

/** Each subject's `routes.walk.ts` exports `expectations`, keyed as "GET /weekends/:id/trip". */
export type RouteExpectations = Record<string, RouteExpectation>;
