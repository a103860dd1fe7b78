import { clear, createStore, del, delMany, getMany, keys, set, update } from 'idb-keyval';
import type { Device } from './device.types';

const KEY = '#key';
const TOKEN = '#token';

interface Sealed {
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

/** Keys that are asked for together, as at the start or after a backlog, share one transaction. */
function batched(
  work: (keys: string[]) => Promise<unknown[] | void>,
): <Value>(key: string) => Promise<Value | undefined> {
  const wanted: string[] = [];
  let values: Promise<unknown[] | void>;
  return async <Value>(key: string) => {
    const index = wanted.push(key) - 1;
    if (index === 0) values = Promise.resolve().then(() => work(wanted.splice(0)));
    return (await values)?.[index] as Value | undefined;
  };
}

export function createDevice(): Device {
  const database = createStore('crew-travel', 'vault');
  const get = batched((wanted) => getMany(wanted, database));
  const otherTabs = new BroadcastChannel('crew-travel');
  otherTabs.onmessage = () => location.reload();
  let loading: Promise<CryptoKey> | undefined;

  async function loadKey(): Promise<CryptoKey> {
    const stored = await get<CryptoKey>(KEY);
    if (stored) return stored;
    const made = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
    // Another tab may have made one meanwhile.
    await update<CryptoKey>(KEY, (theirs) => theirs ?? made, database);
    return loadKey();
  }

  const secret = () =>
    (loading ??= loadKey().catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));

  async function open(key: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
    const [aesKey, sealed] = await Promise.all([secret(), get<Sealed>(key)]);
    if (!sealed) return undefined;
    return crypto.subtle.decrypt({ name: 'AES-GCM', iv: sealed.iv }, aesKey, sealed.data).then(
      (plain) => new Uint8Array(plain),
      () => undefined,
    );
  }

  async function seal(key: string, bytes: Uint8Array): Promise<void> {
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const data = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, await secret(), new Uint8Array(bytes));
    await set(key, { iv, data } satisfies Sealed, database);
  }

  return {
    get: open,
    set: seal,
    remove: batched((gone) => delMany(gone, database)),
    keys: () => keys<string>(database),
    async getToken() {
      const bytes = await open(TOKEN);
      return bytes ? new TextDecoder().decode(bytes) : null;
    },
    async setToken(token) {
      if (token === null) return del(TOKEN, database);
      await seal(TOKEN, new TextEncoder().encode(token));
      // Asks the browser not to evict the plan when the disk is short.
      void navigator.storage?.persist?.();
    },
    // A browser always talks to the server that served it.
    getServer: async () => null,
    setServer: async () => undefined,
    async wipe() {
      await clear(database);
      loading = undefined;
      otherTabs.postMessage('wiped');
    },
  };
}
