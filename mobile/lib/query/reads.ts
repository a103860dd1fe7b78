import type { Hint } from '@crew-travel/contract/common/hints';
import { withFirstPlanTold } from '@crew-travel/contract/trip/entryChanges';
import { tripWithDefaults } from '@crew-travel/contract/trip/entryFields';
import type { Trip } from '@crew-travel/contract/trip/trip';
import { QueryClient, replaceEqualDeep, type Query, type QueryFunction } from '@tanstack/react-query';
import { scopeId, type Scope } from '@/store/scope';
import type { Api } from '../api/createApi';
import { travelPaths } from '../api/travelPaths';
import { ApiError, isRefusal } from '../api/errors';
import { removeAllBut, type Vaults } from '../vault/vault';
import {
  cacheKey,
  isOutdatedBy,
  matchesFilter,
  type CacheKey,
  type KeyFilter,
  type ReadKey,
} from './travelKeys';

const STORED_PREFIX = 'read ';
const FRESH_FOR_MS = 30_000;
const WRITES_SETTLE_MS = 500;

/** An answer with what is needed to ask for it again and to say how old it is. */
export interface Held<T> {
  value: T;
  etag: string | null;
  fetchedAt: number;
  /** This very answer is in the vault. */
  saved: boolean;
}

export interface ReadSpec<T = unknown> {
  scope: Scope;
  key: ReadKey<T>;
  stored: boolean;
}

export interface ReadOptions<T> {
  queryKey: CacheKey;
  queryFn: QueryFunction<Held<T> | null, CacheKey>;
  staleTime: number;
  gcTime: number;
  refetchOnMount(): boolean;
  meta: { spec: ReadSpec };
}

export interface Reads {
  client: QueryClient;
  options<T>(spec: ReadSpec<T>): ReadOptions<T>;
  /** Fetches and stores a personal read. */
  fetch<T>(scope: Scope, key: ReadKey<T>): Promise<T | undefined>;
  /** What is held of a personal read, from memory or the vault, with no network call. */
  peek<T>(scope: Scope, key: ReadKey<T>): Promise<T | undefined>;
  /** Changes what is held of a personal read, such as with the answer to a write. */
  update<T>(scope: Scope, key: ReadKey<T>, change: (value: T) => T): Promise<void>;
  /** Fetches these again, for every person; with none, everything. */
  refresh(...filters: KeyFilter[]): Promise<void>;
  /** Until this is called, a screen shows what is stored without asking the server, which would hold up the start. */
  startRefreshing(): void;
  refreshAfter(hint: Hint): Promise<void>;
  /** Tells of each answer that the server gives or confirms. */
  onAnswer(listener: (spec: ReadSpec, answer: Held<unknown>) => void): () => void;
  /** Removes a person's reads from memory. */
  forgetPerson(scope: Scope): void;
  /** Removes these reads from the vault. */
  unstore(scope: Scope, keys: ReadKey[]): Promise<void>;
  /** Removes a person's reads of every other weekend, from memory and the vault. */
  keepOnlyWeekends(scope: Scope, weekendIds: string[]): Promise<void>;
}

function vaultKey({ key: { path, params } }: ReadSpec): string {
  return `${STORED_PREFIX}${path}${params ? `?${JSON.stringify(params)}` : ''}`;
}

/** A first plan comes without its changes, and a trip that an earlier release stored lacks the newer fields. */
function completed<T>({ key }: ReadSpec, answer: Held<T>): Held<T> {
  if (key.resource !== 'trip') return answer;
  return { ...answer, value: withFirstPlanTold(tripWithDefaults(answer.value as Trip)) as T };
}

const keyOf = ({ scope, key, stored }: ReadSpec) => cacheKey(scope, key, stored ? 'stored' : 'live');
const readKeyOf = ({ queryKey }: Query) => (queryKey as CacheKey)[1];

export function createReads(api: Api, vaults: Vaults): Reads {
  let isRefreshing = false;
  // These keep their unchanged rows already. Comparing would copy every row below one that was added.
  const editedHere = new WeakSet<object>();
  const writes = new WeakMap<object, Promise<unknown>>();
  const client = new QueryClient({
    defaultOptions: {
      // Whether we are online is learnt from our own requests, so none is held back.
      queries: {
        networkMode: 'always',
        refetchOnWindowFocus: false,
        // What is brought in from the vault stays in memory, and starts no timer.
        gcTime: Infinity,
        structuralSharing: (before, after) =>
          editedHere.has(after as object) ? after : replaceEqualDeep(before, after),
        retry: (failures, error) => failures < 2 && error instanceof ApiError && error.status >= 500,
      },
      mutations: { networkMode: 'always' },
    },
  });

  async function held<T>(spec: ReadSpec): Promise<Held<T> | null | undefined> {
    const inMemory = () => client.getQueryData<Held<T> | null>(keyOf(spec));
    if (!spec.stored || inMemory() !== undefined) return inMemory();
    const stored = await vaults
      .of(spec.scope)
      .read<Held<T>>(vaultKey(spec))
      .catch(() => undefined);
    // Marked as old, so that showing it never stands in for asking the server.
    if (stored && inMemory() === undefined)
      client.setQueryData(keyOf(spec), completed(spec, stored), { updatedAt: 1 });
    return inMemory();
  }

  async function keep<T>(spec: ReadSpec, answer: Omit<Held<T>, 'saved'>): Promise<Held<T>> {
    if (!spec.stored || spec.scope.readOnly) return { ...answer, saved: false };
    const saved = { ...answer, saved: true };
    // A full disk must not hide a fresh answer.
    return vaults
      .of(spec.scope)
      .write(vaultKey(spec), saved)
      .then(
        () => saved,
        () => ({ ...answer, saved: false }),
      );
  }

  async function load<T>(spec: ReadSpec, signal: AbortSignal): Promise<Held<T> | null> {
    const before = await held<T>(spec);
    try {
      const { path, params } = spec.key;
      const changed = await api.as(spec.scope).getChanged<T>(path, before?.etag ?? null, { params, signal });
      // A write that was delivered meanwhile may be missing from this answer.
      const now = client.getQueryData<Held<T> | null>(keyOf(spec));
      if (now && now !== before && editedHere.has(now)) {
        await new Promise((resolve) => setTimeout(resolve, WRITES_SETTLE_MS));
        return await load(spec, signal);
      }
      const current = changed ?? before;
      return current ? completed(spec, await keep(spec, { ...current, fetchedAt: Date.now() })) : null;
    } catch (error) {
      // What is deleted, or no longer this person's, must not come back when they are next offline.
      if (isRefusal(error) && [403, 404, 410].includes(error.status) && before) {
        client.setQueryData(keyOf(spec), null);
        if (spec.stored) await vaults.of(spec.scope).remove(vaultKey(spec));
      }
      throw error;
    }
  }

  const refetchOnMount = (): boolean => isRefreshing;
  const options = <T>(spec: ReadSpec<T>): ReadOptions<T> => ({
    queryKey: keyOf(spec),
    queryFn: ({ signal }) => load<T>(spec, signal),
    meta: { spec },
    refetchOnMount,
    staleTime: spec.stored && !spec.scope.readOnly ? FRESH_FOR_MS : 0,
    gcTime: spec.scope.readOnly ? 0 : spec.stored ? Infinity : 5 * 60_000,
  });

  async function refreshWhere(matches: (key: ReadKey) => boolean): Promise<void> {
    const queries = client.getQueryCache().findAll({ predicate: (query) => matches(readKeyOf(query)) });
    await Promise.all(
      queries.map(async (query) => {
        // A request under way may have been answered before the news. Letting it finish, and then asking
        // once more, keeps a burst of hints from starving a slow connection.
        if (query.state.fetchStatus === 'fetching') await query.promise?.catch(() => undefined);
        await client.invalidateQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
      }),
    );
  }

  function forget(scope: Scope, matches: (key: ReadKey) => boolean): void {
    for (const query of client.getQueryCache().findAll({ queryKey: [scopeId(scope)] })) {
      if (!matches(readKeyOf(query))) continue;
      // Removing a read from under its screen would leave that screen loading for ever.
      if (query.getObserversCount() === 0) client.getQueryCache().remove(query);
      else if (query.state.data) void client.resetQueries({ queryKey: query.queryKey, exact: true });
    }
  }

  return {
    client,
    options,
    refresh: (...filters) =>
      refreshWhere((key) => filters.length === 0 || filters.some((filter) => matchesFilter(key, filter))),
    startRefreshing() {
      isRefreshing = true;
      void client.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
    },
    refreshAfter: (hint) => refreshWhere((key) => isOutdatedBy(key, hint)),
    fetch: async <T>(scope: Scope, key: ReadKey<T>) =>
      (await client.fetchQuery({ ...options<T>({ scope, key, stored: true }), staleTime: 0 }))?.value,
    peek: async <T>(scope: Scope, key: ReadKey<T>) => (await held<T>({ scope, key, stored: true }))?.value,
    async update<T>(scope: Scope, key: ReadKey<T>, change: (value: T) => T) {
      const spec = { scope, key, stored: true };
      await held<T>(spec);
      const before = client.getQueryData<Held<T> | null>(keyOf(spec));
      if (!before) return;
      const after = { ...before, value: change(before.value), etag: null };
      editedHere.add(after);
      client.setQueryData(keyOf(spec), after);
      // Those who change it together, as a backlog does, share one write.
      await Promise.resolve();
      const latest = client.getQueryData<Held<T> | null>(keyOf(spec));
      if (!latest) return;
      if (!writes.has(latest)) writes.set(latest, keep(spec, latest));
      await writes.get(latest);
    },
    onAnswer: (listener) =>
      client.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success' || event.action.manual) return;
        const spec = event.query.meta?.spec as ReadSpec | undefined;
        if (spec && event.action.data) listener(spec, event.action.data as Held<unknown>);
      }),
    forgetPerson: (scope) => forget(scope, () => true),
    async unstore(scope, keys) {
      const vault = vaults.of(scope);
      const unwanted = keys.map((key) => vaultKey({ scope, key, stored: true }));
      for (const name of await vault.keys(STORED_PREFIX))
        if (unwanted.includes(name)) await vault.remove(name);
    },
    async keepOnlyWeekends(scope, weekendIds) {
      const folderOf = (id: string) => `${STORED_PREFIX}${travelPaths.weekends.one(id)}/`;
      await removeAllBut(
        vaults.of(scope),
        `${STORED_PREFIX}${travelPaths.weekends.all}/`,
        weekendIds.map(folderOf),
      );
      forget(scope, ({ weekendId }) => weekendId !== undefined && !weekendIds.includes(weekendId));
    },
  };
}
