import { SESSION_EXPIRED } from '@crew-travel/contract/common/protocol';
import { MINUTE_MS } from '@crew-travel/contract/time/time';
import rateLimit, { type FastifyRateLimitStore } from '@fastify/rate-limit';
import type { FastifyRequest, onSendAsyncHookHandler } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Api } from './api';
import { answerFor } from './errorAnswers';
import { Refusal } from './refusal';

const REQUESTS_A_MINUTE = 3000;
const REFUSALS_A_MINUTE = 300;

/** Counts by the minute in this process, on a clock that correcting the system's does not move. */
class MinuteCounts implements FastifyRateLimitStore {
  private readonly counts = new LRUCache<string, { current: number; endsAtMs: number }>({ max: 10_000 });

  count(key: string): { current: number; ttl: number } {
    const nowMs = performance.now();
    let minute = this.counts.get(key);
    if (!minute || minute.endsAtMs <= nowMs) {
      minute = { current: 0, endsAtMs: nowMs + MINUTE_MS };
      this.counts.set(key, minute);
    }
    minute.current += 1;
    return { current: minute.current, ttl: minute.endsAtMs - nowMs };
  }

  incr: FastifyRateLimitStore['incr'] = (key, done) => done(null, this.count(key));
  child = (): MinuteCounts => new MinuteCounts();
}

/**
 * Counts refusals by address, and gives a 429 in place of those past the limit. A whole team shares a hotel's
 * address, so whoever is let in is never counted.
 */
export function refusalLimiter(): <Given>(address: string, refusal: Given) => Given | Refusal {
  const counts = new MinuteCounts();
  return (address, refusal) => {
    const { current, ttl } = counts.count(address);
    if (current <= REFUSALS_A_MINUTE) return refusal;
    const message = 'Too many refused requests from this address. Wait a minute, then try again.';
    return new Refusal(429, 'tooManyRequests', message, { retryAfterSeconds: Math.ceil(ttl / 1000) });
  };
}

/** The routes that take a password, or the token of an invite or a reset. */
function isWayIn({ method, routeOptions }: FastifyRequest): boolean {
  return method === 'POST' && Boolean(routeOptions.url?.startsWith('/api/auth/'));
}

/** Wrong tokens in the address of a feed or a personal link. These are counted as sent, since some get a page. */
function limitDeadLinks(api: Api): void {
  const deadLinks = refusalLimiter();
  const count: onSendAsyncHookHandler = async ({ ip }, { statusCode }, payload) => {
    const tooMany = statusCode >= 400 && statusCode < 429 && deadLinks(ip, null);
    if (tooMany) throw tooMany;
    return payload;
  };
  api.addHook('onRoute', (route) => {
    if (route.url.includes(':token')) route.onSend = [count, route.onSend ?? []].flat();
  });
}

/** Whom a request with no session counts against. Each link has a count of its own, as an account does. */
function callerOf({ ip, routeOptions, params }: FastifyRequest): string {
  return `${ip} ${routeOptions.url} ${(params as { token?: string }).token ?? ''}`;
}

/** Gives what to put each of the API's errors through. */
export async function limitRequests(
  api: Api,
  accountOf: (request: FastifyRequest) => string | undefined,
): Promise<(error: unknown, request: FastifyRequest) => unknown> {
  await api.register(rateLimit, {
    max: REQUESTS_A_MINUTE,
    timeWindow: MINUTE_MS,
    store: MinuteCounts,
    allowList: isWayIn,
    keyGenerator: (request) => accountOf(request) ?? callerOf(request),
  });
  limitDeadLinks(api);
  const [unknownSessions, waysIn] = [refusalLimiter(), refusalLimiter()];
  return (error, request) => {
    const { status, body } = answerFor(error);
    if (body.code === SESSION_EXPIRED) return unknownSessions(request.ip, error);
    return isWayIn(request) && status < 429 ? waysIn(request.ip, error) : error;
  };
}
