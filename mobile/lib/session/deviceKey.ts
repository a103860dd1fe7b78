import { randomUUID } from 'expo-crypto';
import { lastingStorage } from './lastingStorage';

/**
 * The secret by which a server knows this device again, so that someone else's guessing never shuts it out. It
 * opens nothing and names nobody, so it outlives a sign-out. Undefined where nothing can be stored.
 */
export async function deviceKeyFor(server: string): Promise<string | undefined> {
  const name = `deviceKey ${server}`;
  try {
    const key = (await lastingStorage().getItem(name)) ?? randomUUID();
    await lastingStorage().setItem(name, key);
    return key;
  } catch {
    return undefined;
  }
}
