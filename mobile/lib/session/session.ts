import type { Identity, SignedIn } from '@crew-travel/contract/people/accounts';
import { ACCOUNT_DEACTIVATED, NOT_REPRESENTED, SESSION_EXPIRED } from '@crew-travel/contract/common/protocol';
import { watch, type AppStore } from '@/store';
import { scopesOf, type Scope } from '@/store/scope';
import { selectIsExpired, selectOwnScope } from '@/store/selectors';
import { driverChosen, viewAsStarted } from '@/store/slices/actingSlice';
import { draftingSwitched } from '@/store/slices/choicesSlice';
import { weekendViewed } from '@/store/slices/placeSlice';
import {
  accountRefreshed,
  sessionClosed,
  sessionExpired,
  sessionOpened,
  vaultLocked,
} from '@/store/slices/sessionSlice';
import { toastChanged } from '@/store/slices/overlaySlice';
import type { Api } from '../api/createApi';
import type { ApiError } from '../api/errors';
import { travelPaths } from '@/lib/api/travelPaths';
import type { ZoneKeeper } from '../api/zoneKeeper';
import type { Reads } from '../query/reads';
import type { EntryStore } from '../queue/entryStore';
import { readNextUp } from '../trips/readNextUp';
import type { Device } from '../vault/device.types';
import type { Vaults } from '../vault/vault';
import { endedNotice } from './endedNotice';
import { rememberedViewAs, rememberViewAs } from './tabMemory';

const ACCOUNT = 'account';
const PLACE = 'place';
const DRAFTING = 'drafting';
const ENDED_TOKEN = 'endedToken';
const LOGOUT_TIMEOUT_MS = 3000;

interface Place {
  driverId: string | null;
  weekendId: string | null;
}

export interface Session {
  /** Reads who is signed in from the device, with no network call. */
  restore(): Promise<void>;
  /** Takes the answer to a sign-in. The same person keeps their plan and queue; anyone else starts clean. */
  open(server: string, answer: SignedIn): Promise<void>;
  refreshAccount(): Promise<void>;
  signOut(): Promise<void>;
  /** For whatever a feature keeps outside the vault, such as scheduled reminders. */
  onWipe(listener: () => unknown): () => void;
  handleError(error: ApiError): void;
}

interface Parts {
  store: AppStore;
  device: Device;
  vaults: Vaults;
  api: Api;
  reads: Reads;
  entries: EntryStore;
  zones: ZoneKeeper;
  defaultServer: string;
}

export function createSession({
  store,
  device,
  vaults,
  api,
  reads,
  entries,
  zones,
  defaultServer,
}: Parts): Session {
  const wipeListeners = new Set<() => unknown>();
  const current = () => store.getState().session;
  let restoring: Promise<void> | undefined;
  let wiping: Promise<unknown> = Promise.resolve();

  function rememberPlace(): void {
    const { session, acting, place } = store.getState();
    if (!session.account || acting.readOnly) return;
    const kept: Place = { driverId: acting.person?.id ?? null, weekendId: place.weekendId };
    vaults.root.write(PLACE, kept).catch(() => undefined);
  }
  watch(store, (state) => state.acting, rememberPlace);
  watch(store, (state) => state.place, rememberPlace);
  watch(
    store,
    (state) => state.acting,
    (acting) => restoring ?? rememberViewAs(current().account?.user.id, acting),
  );
  watch(
    store,
    (state) => state.choices.drafting,
    (drafting) => current().account && vaults.root.write(DRAFTING, drafting).catch(() => undefined),
  );

  const clearElsewhere = () => Promise.allSettled([...wipeListeners].map(async (listener) => listener()));

  async function wipe(deactivated = false): Promise<void> {
    store.dispatch(sessionClosed({ deactivated }));
    reads.client.clear();
    wiping = Promise.allSettled([vaults.wipe(), clearElsewhere()]);
    await wiping;
  }

  async function dropPerson(scope: Scope): Promise<void> {
    if (store.getState().acting.person?.id === scope.actingAs) {
      store.dispatch(weekendViewed(null));
      store.dispatch(driverChosen(null));
    }
    const unsent = entries.all().filter((entry) => entry.scope.actingAs === scope.actingAs);
    reads.forgetPerson(scope);
    await Promise.all([entries.remove(...unsent), vaults.drop(scope)]);
  }

  async function keepAccount(account: Identity, before: Identity | null): Promise<void> {
    const { server } = current();
    const kept = new Set(scopesOf(server, account).map((scope) => scope.actingAs));
    const ended = before ? scopesOf(server, before).filter((scope) => !kept.has(scope.actingAs)) : [];
    const notice = endedNotice(before, ended, entries.all());
    await Promise.all(ended.map(dropPerson));
    if (notice) store.dispatch(toastChanged({ tone: 'error', message: notice }));
    if (current().account?.user.id === account.user.id) await vaults.root.write(ACCOUNT, account);
  }

  function expire(): void {
    const { token } = current();
    if (!token) return;
    store.dispatch(sessionExpired());
    void Promise.allSettled([vaults.root.write(ENDED_TOKEN, token), device.setToken(null)]);
  }

  /**
   * An ended token is all by which this phone can still learn that its owner has left the team. It may also be good
   * again, if a new server answered before the data was moved onto it.
   */
  async function askAfterEndedToken(): Promise<void> {
    const held = current();
    const token = await vaults.root.read<string>(ENDED_TOKEN);
    if (!token) return;
    try {
      const headers = { Authorization: `Bearer ${token}` };
      const identity = await api.open(held.server).get<Identity>(travelPaths.account.me, { headers });
      if (current() === held) await open(held.server, { token, ...identity });
    } catch (error) {
      if ((error as ApiError).code !== ACCOUNT_DEACTIVATED) throw error;
      if (current() === held) await wipe(true);
    }
  }

  async function refreshAccount(): Promise<void> {
    if (selectIsExpired(store.getState())) return askAfterEndedToken();
    const account = await api.as(selectOwnScope(store.getState())).get<Identity>(travelPaths.account.me);
    const before = current().account;
    if (JSON.stringify(account) === JSON.stringify(before)) return;
    store.dispatch(accountRefreshed(account));
    await keepAccount(account, before);
  }

  async function signOut(): Promise<void> {
    // Told first, so that the server stops pushing to this phone; but a dead network must not hold the wipe up.
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), LOGOUT_TIMEOUT_MS);
    const own = api.as(selectOwnScope(store.getState()));
    await own.post(travelPaths.account.logout, {}, { signal: timeout.signal }).catch(() => undefined);
    clearTimeout(timer);
    await wipe();
  }

  async function restore(): Promise<void> {
    try {
      const [kept, token, account = null, place, drafting] = await Promise.all([
        device.getServer(),
        device.getToken(),
        vaults.root.read<Identity>(ACCOUNT),
        vaults.root.read<Place>(PLACE),
        vaults.root.read<Record<string, boolean>>(DRAFTING),
        zones.restore(),
      ]);
      const server = kept ?? defaultServer;
      if (account) {
        const scopes = scopesOf(server, account);
        const onScreen = scopes.filter(({ actingAs }) => actingAs === (place?.driverId ?? null));
        // Read now, so that the first frame is the plan and not a spinner.
        const firstReads = onScreen.map((scope) => readNextUp(reads, scope, place?.weekendId));
        await Promise.all([entries.restore(scopes), ...firstReads]);
        store.dispatch(driverChosen(account.represented.find(({ id }) => id === place?.driverId) ?? null));
        store.dispatch(weekendViewed(place?.weekendId ?? null));
        for (const [weekendId, on] of Object.entries(drafting ?? {}))
          store.dispatch(draftingSwitched({ weekendId, on }));
        const viewAs = account.user.role === 'coordinator' && rememberedViewAs(account.user.id);
        if (viewAs) store.dispatch(viewAsStarted(viewAs));
      } else if (kept) {
        // A sign-out with no connection could not give up the push token.
        wiping = clearElsewhere();
      }
      store.dispatch(sessionOpened({ server, account, token: account && token }));
    } catch {
      store.dispatch(vaultLocked());
    }
  }

  async function open(server: string, { token, user, team, represented }: SignedIn): Promise<void> {
    const before = current();
    const isSamePerson = before.server === server && before.account?.user.id === user.id;
    if (before.account && !isSamePerson) await signOut();
    await wiping;
    const account = { user, team, represented };
    await Promise.all([
      device.setServer(server),
      device.setToken(token),
      vaults.root.write(ACCOUNT, account),
      vaults.root.remove(ENDED_TOKEN),
    ]);
    store.dispatch(sessionOpened({ server, account, token }));
    if (isSamePerson) await keepAccount(account, before.account);
  }

  return {
    open,
    refreshAccount,
    signOut,
    restore: () => (restoring ??= restore().finally(() => (restoring = undefined))),
    onWipe(listener) {
      wipeListeners.add(listener);
      return () => void wipeListeners.delete(listener);
    },
    handleError({ code }) {
      if (code === ACCOUNT_DEACTIVATED) void wipe(true);
      if (code === NOT_REPRESENTED) refreshAccount().catch(() => undefined);
      if (code === SESSION_EXPIRED) expire();
    },
  };
}
