import type { AppStore } from '@/store';
import type { Scope } from '@/store/scope';
import { isScopeOpen } from '@/store/selectors';
import { entriesRemoved, entriesStored, type QueueEntry } from '@/store/slices/queueSlice';
import type { Vaults } from '../vault/vault';

const ENTRY = 'queue ';
const PHOTO = 'queuedPhoto ';

export interface EntryStore {
  all(): QueueEntry[];
  restore(scopes: Scope[]): Promise<void>;
  add(entry: QueueEntry, photo?: Uint8Array): Promise<void>;
  /** Does nothing to an entry that has been removed meanwhile. */
  change(id: string, changes: Partial<QueueEntry>): Promise<void>;
  remove(...gone: QueueEntry[]): Promise<void>;
  photo(entry: QueueEntry): Promise<Uint8Array<ArrayBuffer> | undefined>;
}

/** The queue's entries in Redux, each mirrored to a vault entry of its own. */
export function createEntryStore(store: AppStore, vaults: Vaults): EntryStore {
  const all = () => store.getState().queue;

  return {
    all,
    async restore(scopes) {
      const entries = await Promise.all(
        scopes.map(async (scope) => {
          const vault = vaults.of(scope);
          return Promise.all((await vault.keys(ENTRY)).map((key) => vault.read<QueueEntry>(key)));
        }),
      );
      store.dispatch(entriesStored(entries.flat().filter((entry) => entry !== undefined)));
    },
    async add(entry, photo) {
      const vault = vaults.of(entry.scope);
      if (photo) await vault.writeBytes(PHOTO + entry.id, photo);
      await vault.write(ENTRY + entry.id, entry);
      if (isScopeOpen(store.getState(), entry.scope)) store.dispatch(entriesStored([entry]));
    },
    async change(id, changes) {
      const before = all().find((entry) => entry.id === id);
      if (!before) return;
      const after = { ...before, ...changes };
      store.dispatch(entriesStored([after]));
      await vaults.of(after.scope).write(ENTRY + id, after);
    },
    async remove(...gone) {
      store.dispatch(entriesRemoved(gone.map(({ id }) => id)));
      await Promise.all(
        gone.map(async ({ id, scope, photo }) => {
          await vaults.of(scope).remove(ENTRY + id);
          if (photo) await vaults.of(scope).remove(PHOTO + id);
        }),
      );
    },
    photo: (entry) => vaults.of(entry.scope).readBytes(PHOTO + entry.id),
  };
}
