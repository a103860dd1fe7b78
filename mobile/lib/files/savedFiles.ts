import type { Scope } from '@/store/scope';
import type { ReadKey } from '@/lib/query/travelKeys';
import { removeAllBut } from '@/lib/vault/vault';
import type { Runtime } from '../createRuntime';

type Parts = Pick<Runtime, 'api' | 'vault' | 'reads'>;

const PREFIX = 'file ';

// A file is kept under the path of the list that names it, and goes when that list no longer does.
const keyOf = (list: string, fileUrl: string): string => `${PREFIX}${list} ${fileUrl}`;

/** From this device if it is there, and otherwise from the server, to be kept. */
export async function openFile(
  { api, vault }: Parts,
  scope: Scope,
  list: string,
  fileUrl: string,
): Promise<Uint8Array> {
  const key = keyOf(list, fileUrl);
  const saved = await vault(scope)
    .readBytes(key)
    .catch(() => undefined);
  if (saved) return saved;
  const bytes = await api(scope).bytes(fileUrl);
  // A full disk must not hide a boarding pass.
  await vault(scope)
    .writeBytes(key, bytes)
    .catch(() => undefined);
  return bytes;
}

/** Fetches those that are missing, in order, and says whether every one is now on this device. */
export async function saveFiles(
  parts: Parts,
  scope: Scope,
  list: string,
  fileUrls: string[],
): Promise<boolean> {
  const missing = async (): Promise<string[]> => {
    const saved = new Set(await parts.vault(scope).keys(keyOf(list, '')));
    return fileUrls.filter((fileUrl) => !saved.has(keyOf(list, fileUrl)));
  };
  for (const fileUrl of await missing()) await openFile(parts, scope, list, fileUrl).catch(() => undefined);
  return (await missing()).length === 0;
}

/** Removes a list's saved files, but for these. */
export function keepOnlyFiles(
  { vault }: Parts,
  scope: Scope,
  list: string,
  fileUrls: string[],
): Promise<void> {
  const kept = fileUrls.map((fileUrl) => keyOf(list, fileUrl));
  return removeAllBut(vault(scope), keyOf(list, ''), kept);
}

interface Row {
  id: string;
  fileUrl?: string;
  receiptUrl?: string | null;
}

/** Removes saved files once the server's answer shows their record or their weekend to be gone. */
export function dropWithdrawnFiles({ reads, vault }: Parts): () => void {
  async function follow(scope: Scope, { resource, path }: ReadKey, rows: Row[]): Promise<void> {
    const keepOnly = (prefix: string, nameOf: (row: Row) => string) =>
      removeAllBut(
        vault(scope),
        prefix,
        rows.map((row) => prefix + nameOf(row)),
      );
    if (resource === 'weekends') await keepOnly(`${PREFIX}${path}/`, ({ id }) => `${id}/`);
    if (['documents', 'papers', 'expenses'].includes(resource))
      await keepOnly(keyOf(path, ''), ({ id, fileUrl, receiptUrl }) => fileUrl ?? receiptUrl ?? id);
  }

  return reads.onAnswer(({ scope, key }, { value, saved }) => {
    // A failure here is made good by the next answer.
    if (saved) follow(scope, key, value as Row[]).catch(() => undefined);
  });
}
