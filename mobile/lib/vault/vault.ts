import { scopeId, type Scope } from '@/store/scope';
import type { Device } from './device.types';

/** Raise this, and carry the queue over, when a stored shape changes in a way that old entries cannot be read as. */
const VERSION = 'v1';

export interface Vault {
  read<T>(key: string): Promise<T | undefined>;
  write(key: string, value: unknown): Promise<void>;
  readBytes(key: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
  writeBytes(key: string, bytes: Uint8Array): Promise<void>;
  has(key: string): Promise<boolean>;
  remove(key: string): Promise<void>;
  keys(prefix?: string): Promise<string[]>;
}

export interface Vaults {
  /** What is needed to know who is signed in. */
  root: Vault;
  /** One person's entries. Writes are dropped for View as, and once the person has left the phone. */
  of(scope: Scope): Vault;
  drop(scope: Scope): Promise<void>;
  wipe(): Promise<void>;
}

export function createVaults(device: Device, isOpen: (scope: Scope) => boolean): Vaults {
  const turns = new Map<string, Promise<unknown>>();

  /** Work on one key runs in the order asked, so an older write never lands on a newer one. */
  function inTurn<T>(key: string, work: () => Promise<T>): Promise<T> {
    const turn = (turns.get(key) ?? Promise.resolve()).then(work, work);
    const release = () => turns.get(key) === turn && turns.delete(key);
    turns.set(key, turn);
    turn.then(release, release);
    return turn;
  }

  const settled = () => Promise.allSettled([...turns.values()]);

  function section(name: string, mayWrite: () => boolean): Vault {
    const base = `${VERSION} ${name} `;
    const readBytes = (key: string) => inTurn(base + key, () => device.get(base + key));
    const writeBytes = (key: string, bytes: Uint8Array) =>
      inTurn(base + key, async () => (mayWrite() ? device.set(base + key, bytes) : undefined));
    const keys = async (prefix = '') =>
      (await device.keys())
        .filter((key) => key.startsWith(base + prefix))
        .map((key) => key.slice(base.length));

    return {
      readBytes,
      writeBytes,
      keys,
      async read<T>(key: string) {
        const bytes = await readBytes(key);
        return bytes && (JSON.parse(new TextDecoder().decode(bytes)) as T);
      },
      write: (key, value) => writeBytes(key, new TextEncoder().encode(JSON.stringify(value ?? null))),
      has: (key) => inTurn(base + key, async () => (await keys(key)).includes(key)),
      remove: (key) => inTurn(base + key, () => device.remove(base + key)),
    };
  }

  const of = (scope: Scope) => section(scopeId(scope), () => !scope.readOnly && isOpen(scope));

  return {
    root: section('root', () => true),
    of,
    async drop(scope) {
      await settled();
      const vault = of(scope);
      await Promise.all((await vault.keys()).map(vault.remove));
    },
    async wipe() {
      await settled();
      await device.wipe();
    },
  };
}

/** Removes the entries under `prefix`, but for those whose keys start with one of `kept`. */
export async function removeAllBut(vault: Vault, prefix: string, kept: string[]): Promise<void> {
  const gone = (await vault.keys(prefix)).filter((key) => !kept.some((start) => key.startsWith(start)));
  await Promise.all(gone.map(vault.remove));
}
