import { DAY_MS, MINUTE_MS } from '@crew-travel/contract/time/time';
import { hashOfToken } from '../access/tokens';
import { enforceRateLimit, resetRateLimit, spentOf } from '../platform/rateLimits';
import type { Services } from '../platform/services';

const LIMIT = { perMs: 15 * MINUTE_MS, message: 'Too many attempts. Wait 15 minutes, then try again.' };
/** For one account from one address. */
const TRIES = 10;
/** An address is never closed outright, because a whole team shares one hotel's. Past this it has fewer tries. */
const WRONG_PER_ADDRESS = 100;
const TRIES_WHILE_SUSPECT = 2;
/** For one account, from all the addresses at which its owner has not signed in lately. */
const TRIES_BY_STRANGERS = 100;
const OWNER_KNOWN_MS = 28 * DAY_MS;

interface Caller {
  email: string;
  address: string;
}

function countersOf({ email, address }: Caller): Record<'tries' | 'signIns' | 'account' | 'address', string> {
  const pair = hashOfToken(`${email} ${address}`);
  return {
    tries: `tries ${pair}`,
    signIns: `signed in ${pair}`,
    account: `account ${hashOfToken(email)}`,
    address: `address ${hashOfToken(address)}`,
  };
}

/** The owner has proved who they are at this address, so guesses made elsewhere do not count here. */
export async function recogniseOwner(services: Services, caller: Caller): Promise<void> {
  const { tries, signIns } = countersOf(caller);
  for (const name of [tries, signIns]) await resetRateLimit(services, name);
  await enforceRateLimit(services, { ...LIMIT, name: signIns, times: Infinity, perMs: OWNER_KNOWN_MS });
}

/** Runs `tryPassword`, which gives nothing for a wrong one, or throws a 429. A refused try counts against nobody else. */
export async function limitGuessing<Account>(
  services: Services,
  caller: Caller,
  tryPassword: () => Promise<Account | undefined>,
): Promise<Account | undefined> {
  const counters = countersOf(caller);
  const spend = (name: string, times: number): Promise<void> =>
    enforceRateLimit(services, { ...LIMIT, name, times });

  const suspect = (await spentOf(services, counters.address)) >= WRONG_PER_ADDRESS;
  await spend(counters.tries, suspect ? TRIES_WHILE_SUSPECT : TRIES);
  if ((await spentOf(services, counters.signIns)) === 0) await spend(counters.account, TRIES_BY_STRANGERS);
  const account = await tryPassword();
  await (account ? recogniseOwner(services, caller) : spend(counters.address, WRONG_PER_ADDRESS));
  return account;
}
