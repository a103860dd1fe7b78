import { QueryClient, type Query, type QueryFunction } from '@tanstack/react-query';
import type { Scope } from '@/store/scope';
import type { Params } from '../api/client';
import type { Api } from '../api/createApi';
import { ApiError, isRefusal } from '../api/errors';
import type { Vaults } from '../vault/vault';
import { isBeneath, readKey, scopedKey, type ScopedKey } from './keys';

const STORED_PREFIX = 'read ';
const FRESH_FOR_MS = 30_000;

/** An answer with what is needed to ask for it again and to say how old it is. */
export interface Held<T> {
  value: T;
  etag: string | null;
  fetchedAt: number;
  /** This very answer is in the vault. */
  saved: boolean;
}

export interface ReadSpec {
  scope: Scope;
  path: string;
  params?: Params;
  stored: boolean;
}

export interface ReadOptions<T> {
  queryKey: ScopedKey;
  queryFn: QueryFunction<Held<T> | null, ScopedKey>;
  staleTime: number;
  gcTime: number;
  meta: { spec: ReadSpec };
}

export interface Reads {
  client: QueryClient;
  options<T>(spec: ReadSpec): ReadOptions<T>;
  /** Fetches and stores a personal read. */
  fetch<T>(scope: Scope, path: string): Promise<T | undefined>;
  /** What is held of a personal read, from memory or the vault, with no network call. */
  peek<T>(scope: Scope, path: string): Promise<T | undefined>;
  /** The same at once, where it is in memory already. */
  inMemory<T>(scope: Scope, path: string): T | undefined;
  /** Changes what is held of a personal read, such as with the answer to a write. */
  update<T>(scope: Scope, path: string, change: (value: T) => T): Promise<void>;
  /** Fetches again, for every person, what lies beneath these paths; with none, everything. */
  refresh(...prefixes: string[]): Promise<void>;
  refreshWhere(matches: (path: string) => boolean): Promise<void>;
  /** Tells of each answer that the server gives or confirms. */
  onAnswer(listener: (spec: ReadSpec, answer: Held<unknown>) => void): () => void;
  /** Removes a person's reads whose path matches, from memory and the vault. */
  forget(scope: Scope, matches: (path: string) => boolean): Promise<void>;
}

function vaultKey({ path, params }: ReadSpec): string {
  return `${STORED_PREFIX}${path}${params ? `?${JSON.stringify(params)}` : ''}`;
}

const keyOf = (spec: ReadSpec) => readKey(spec.scope, spec.path, spec.stored, spec.params);
const pathOf = (query: Query) => String(query.queryKey[1]);

export function createReads(api: Api, vaults: Vaults): Reads {
  const client = new QueryClient({
    defaultOptions: {
      // Whether we are online is learnt from our own requests, so none is held back.
      queries: {
        networkMode: 'always',
        refetchOnWindowFocus: false,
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
    if (stored && inMemory() === undefined) client.setQueryData(keyOf(spec), stored, { updatedAt: 1 });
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
      const { scope, path, params } = spec;
      const changed = await api.as(scope).getChanged<T>(path, before?.etag ?? null, { params, signal });
      const current = changed ?? before;
      return current ? await keep(spec, { ...current, fetchedAt: Date.now() }) : null;
    } catch (error) {
      // What is deleted, or no longer this person's, must not come back when they are next offline.
      if (isRefusal(error) && [403, 404, 410].includes(error.status) && before) {
        client.setQueryData(keyOf(spec), null);
        if (spec.stored) await vaults.of(spec.scope).remove(vaultKey(spec));
      }
      throw error;
    }
  }

  const options = <T>(spec: ReadSpec): ReadOptions<T> => ({
    queryKey: keyOf(spec),
    queryFn: ({ signal }) => load<T>(spec, signal),
    meta: { spec },
    staleTime: spec.stored && !spec.scope.readOnly ? FRESH_FOR_MS : 0,
    gcTime: spec.scope.readOnly ? 0 : spec.stored ? Infinity : 5 * 60_000,
  });

  async function refreshWhere(matches: (path: string) => boolean): Promise<void> {
    const queries = client.getQueryCache().findAll({ predicate: (query) => matches(pathOf(query)) });
    await Promise.all(
      queries.map(async (query) => {
        // A request under way may have been answered before the news. Letting it finish, and then asking
        // once more, keeps a burst of hints from starving a slow connection.
        if (query.state.fetchStatus === 'fetching') await query.promise?.catch(() => undefined);
        await client.invalidateQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
      }),
    );
  }

  return {
    client,
    options,
    refreshWhere,
    refresh: (...prefixes) =>
      refreshWhere((path) => prefixes.length === 0 || prefixes.some((prefix) => isBeneath(path, prefix))),
    fetch: async <T>(scope: Scope, path: string) =>
      (await client.fetchQuery({ ...options<T>({ scope, path, stored: true }), staleTime: 0 }))?.value,
    peek: async <T>(scope: Scope, path: string) => (await held<T>({ scope, path, stored: true }))?.value,
    inMemory: <T>(scope: Scope, path: string) =>
      client.getQueryData<Held<T> | null>(keyOf({ scope, path, stored: true }))?.value,
    async update<T>(scope: Scope, path: string, change: (value: T) => T) {
      const spec = { scope, path, stored: true };
      await held<T>(spec);
      const before = client.getQueryData<Held<T> | null>(keyOf(spec));
      if (!before) return;
      const after = { ...before, value: change(before.value), etag: null };
      client.setQueryData(keyOf(spec), after);
      await keep(spec, after);
    },
    onAnswer: (listener) =>
      client.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success' || event.action.manual) return;
        const spec = event.query.meta?.spec as ReadSpec | undefined;
        if (spec && event.action.data) listener(spec, event.action.data as Held<unknown>);
      }),
    async forget(scope, matches) {
      const vault = vaults.of(scope);
      const keys = (await vault.keys(STORED_PREFIX)).filter((key) =>
        matches(key.slice(STORED_PREFIX.length)),
      );
      await Promise.all(keys.map(vault.remove));
      for (const query of client.getQueryCache().findAll({ queryKey: scopedKey(scope) })) {
        if (!matches(pathOf(query))) continue;
        // Removing a read from under its screen would leave that screen loading for ever.
        if (query.getObserversCount() === 0) client.getQueryCache().remove(query);
        else if (query.state.data) void client.resetQueries({ queryKey: query.queryKey, exact: true });
      }
    },
  };
}
