import { SESSION_EXPIRED } from '@crew-travel/contract/common/protocol';
import { MINUTE_MS } from '@crew-travel/contract/time/time';
import rateLimit, { type FastifyRateLimitStore } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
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
export function refusalLimiter(): (address: string, refusal: unknown) => unknown {
  const counts = new MinuteCounts();
  return (address, refusal) => {
    const { current, ttl } = counts.count(address);
    if (current <= REFUSALS_A_MINUTE) return refusal;
    const message = 'Too many refused requests from this address. Wait a minute, then try again.';
    return new Refusal(429, 'tooManyRequests', message, { retryAfterSeconds: Math.ceil(ttl / 1000) });
  };
}

/** The routes that take a password or a link's token. */
function isWayIn({ method, routeOptions }: FastifyRequest): boolean {
  return method === 'POST' && Boolean(routeOptions.url?.startsWith('/api/auth/'));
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
    keyGenerator: (request) => accountOf(request) ?? `${request.ip} ${request.routeOptions.url}`,
  });
  const [unknownSessions, waysIn] = [refusalLimiter(), refusalLimiter()];
  return (error, request) => {
    const { status, body } = answerFor(error);
    if (body.code === SESSION_EXPIRED) return unknownSessions(request.ip, error);
    return isWayIn(request) && status < 429 ? waysIn(request.ip, error) : error;
  };
}
