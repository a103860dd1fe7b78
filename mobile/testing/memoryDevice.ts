import type { Device } from '@/lib/vault/device.types';

/** A phone's storage that outlives a restart of the runtime over it. */
export function memoryDevice(): Device {
  const entries = new Map<string, Uint8Array<ArrayBuffer>>();
  let token: string | null = null;
  let server: string | null = null;
  return {
    get: async (key) => entries.get(key),
    set: async (key, bytes) => void entries.set(key, new Uint8Array(bytes)),
    remove: async (key) => void entries.delete(key),
    keys: async () => [...entries.keys()],
    getToken: async () => token,
    setToken: async (value) => void (token = value),
    getServer: async () => server,
    setServer: async (value) => void (server = value),
    async wipe() {
      entries.clear();
      token = null;
    },
  };
}
