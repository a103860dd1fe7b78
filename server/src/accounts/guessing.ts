import { setTimeout as pause } from 'node:timers/promises';
import { DEVICE_KEY_HEADER } from '@crew-travel/contract/common/protocol';
import { DAY_MS, MINUTE_MS } from '@crew-travel/contract/time/time';
import type { FastifyRequest } from 'fastify';
import { hashOfToken } from '../access/tokens';
import { enforceRateLimit, resetRateLimit, spentOf, type RateLimit } from '../platform/rateLimits';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { passwordMatches } from './passwords';

const LIMIT = { perMs: 15 * MINUTE_MS, message: 'Too many attempts. Wait 15 minutes, then try again.' };
/** For one account, from a device that it knows or else from one address. */
const TRIES = 10;
/** For one account, from all the callers of a kind together. */
const TRIES_BY = { knownDevice: 1000, knownAddress: 1000, stranger: 100 };
/** An address is never closed outright, because a whole team shares one hotel's. Past this it has fewer tries. */
const WRONG_PER_ADDRESS = 100;
const TRIES_WHILE_SUSPECT = 2;
/** Far longer than checking a password takes, so that it hides whether one was checked. */
const SUSPECT_WAITS_MS = 1000;
const KNOWN_FOR_MS = { address: 28 * DAY_MS, device: 365 * DAY_MS };
/** Long enough not to be guessed. */
const DEVICE_KEY = /^[\w-]{32,128}$/;

export interface Caller {
  address: string;
  /** A secret that the app makes once and keeps through sign-outs. It opens nothing. */
  device: string | undefined;
}

export function callerOf({ ip, headers }: FastifyRequest): Caller {
  return { address: ip, device: DEVICE_KEY.exec(String(headers[DEVICE_KEY_HEADER]))?.[0] };
}

const limitOf = (what: string, whose: string, times: number): RateLimit => ({
  ...LIMIT,
  name: `${what} ${hashOfToken(whose)}`,
  times,
});

const triesOf = (email: string, caller: Caller, by: keyof Caller): RateLimit =>
  limitOf(`tries by ${by}`, `${email} ${caller[by]}`, TRIES);

const signInsOf = (email: string, caller: Caller, by: keyof Caller): RateLimit => ({
  ...limitOf(`known ${by}`, `${email} ${caller[by]}`, Infinity),
  perMs: KNOWN_FOR_MS[by],
});

async function isKnown(
  services: Services,
  email: string,
  caller: Caller,
  by: keyof Caller,
): Promise<boolean> {
  return Boolean(caller[by]) && (await spentOf(services, signInsOf(email, caller, by))) > 0;
}

/** The owner has proved who they are here, so guesses made elsewhere do not count here. */
export async function recogniseOwner(services: Services, email: string, caller: Caller): Promise<void> {
  const countedBy = (await isKnown(services, email, caller, 'device')) ? 'device' : 'address';
  await resetRateLimit(services, triesOf(email, caller, countedBy).name);
  for (const by of ['address', 'device'] as const) {
    if (!caller[by]) continue;
    const signIns = signInsOf(email, caller, by);
    await resetRateLimit(services, signIns.name);
    await enforceRateLimit(services, signIns);
  }
}

interface Guess {
  email: string;
  password: string;
  storedHash: string | null | undefined;
}

/** Whether the password is right. Past a limit it throws a 429, and that try counts against nobody else. */
export async function checkPassword(
  services: Services,
  { email, password, storedHash }: Guess,
  caller: Caller,
): Promise<boolean> {
  async function attempt(tries: RateLimit, kind: keyof typeof TRIES_BY): Promise<boolean> {
    await enforceRateLimit(services, tries);
    await enforceRateLimit(services, limitOf(kind, email, TRIES_BY[kind]));
    const isRight = await passwordMatches(storedHash, password);
    if (isRight) await recogniseOwner(services, email, caller);
    return isRight;
  }
  if (await isKnown(services, email, caller, 'device'))
    return attempt(triesOf(email, caller, 'device'), 'knownDevice');

  const tries = triesOf(email, caller, 'address');
  const kind = (await isKnown(services, email, caller, 'address')) ? 'knownAddress' : 'stranger';
  const wrong = limitOf('address', caller.address, WRONG_PER_ADDRESS);
  if ((await spentOf(services, wrong)) < WRONG_PER_ADDRESS) {
    if (await attempt(tries, kind)) return true;
    await enforceRateLimit(services, wrong);
    return false;
  }

  // A flood of made-up emails now costs no hash and no write, and every failure looks the same.
  const waited = pause(SUSPECT_WAITS_MS);
  try {
    if (storedHash && (await attempt({ ...tries, times: TRIES_WHILE_SUSPECT }, kind))) return true;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
  await waited;
  throw new Refusal(429, 'tooManyRequests', LIMIT.message, { retryAfterSeconds: LIMIT.perMs / 1000 });
}
