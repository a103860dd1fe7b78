import AsyncStorage from '@react-native-async-storage/async-storage';
import { AESSealedData, aesDecryptAsync, aesEncryptAsync, randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { Device } from './device.types';
import { createPhoneKeys } from './phoneKeys';

const PREFIX = 'vault ';
const SERVER = 'server';
const IN_FILE = 'file:';
// Android's AsyncStorage holds 6 MB in all, so anything sizeable becomes a file that its entry names.
const INLINE_LIMIT_BYTES = 8 * 1024;

const folder = () => new Directory(Paths.document, 'vault');

function fileNamedBy(entry: string | null): File | undefined {
  return entry?.startsWith(IN_FILE) ? new File(folder(), entry.slice(IN_FILE.length)) : undefined;
}

function deleteFileNamedBy(entry: string | null): void {
  const file = fileNamedBy(entry);
  if (file?.exists) file.delete();
}

/** Each write makes a new file, so a crash halfway leaves the earlier version whole. */
async function writeFile(sealed: AESSealedData): Promise<string> {
  const name = randomUUID();
  const bytes = await sealed.combined();
  folder().create({ idempotent: true, intermediates: true });
  new File(folder(), name).write(bytes);
  return IN_FILE + name;
}

/** The camera, the pickers and the share sheet all leave plain copies there. */
function emptyCache(): void {
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch {
      // The system keeps a few files of its own there.
    }
  }
}

// Android's AES module takes bytes only, not base64.
const fromBase64 = (text: string) => Uint8Array.from(atob(text), (character) => character.charCodeAt(0));

export function createDevice(): Device {
  const secrets = createPhoneKeys();
  const storageKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

  return {
    async get(key) {
      const [secret, entry] = await Promise.all([secrets.key(), AsyncStorage.getItem(PREFIX + key)]);
      if (entry === null) return undefined;
      try {
        const sealed = (await fileNamedBy(entry)?.bytes()) ?? fromBase64(entry);
        return new Uint8Array(await aesDecryptAsync(AESSealedData.fromCombined(sealed), secret));
      } catch {
        return undefined;
      }
    },
    async set(key, bytes) {
      const sealed = await aesEncryptAsync(bytes, await secrets.key());
      const previous = await AsyncStorage.getItem(PREFIX + key);
      const entry =
        bytes.length > INLINE_LIMIT_BYTES ? await writeFile(sealed) : await sealed.combined('base64');
      await AsyncStorage.setItem(PREFIX + key, entry);
      deleteFileNamedBy(previous);
    },
    async remove(key) {
      const entry = await AsyncStorage.getItem(PREFIX + key);
      await AsyncStorage.removeItem(PREFIX + key);
      deleteFileNamedBy(entry);
    },
    keys: async () => (await storageKeys()).map((key) => key.slice(PREFIX.length)),
    getToken: secrets.getToken,
    setToken: secrets.setToken,
    getServer: () => AsyncStorage.getItem(SERVER),
    setServer: (server) => AsyncStorage.setItem(SERVER, server),
    async wipe() {
      await secrets.destroy();
      await AsyncStorage.multiRemove(await storageKeys());
      if (folder().exists) folder().delete();
      emptyCache();
    },
  };
}
