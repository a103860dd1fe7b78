import type { Scope } from '@/store/scope';
import { endpoints, weekendIdIn } from '@/lib/api/endpoints';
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

interface Row {
  id: string;
  fileUrl?: string;
  receiptUrl?: string | null;
}

/** Removes saved files once the server's answer shows their record or their weekend to be gone. */
export function dropWithdrawnFiles({ reads, vault }: Parts): () => void {
  async function drop(scope: Scope, prefix: string, stays: (rest: string) => boolean): Promise<void> {
    const keys = await vault(scope).keys(prefix);
    await Promise.all(keys.filter((key) => !stays(key.slice(prefix.length))).map(vault(scope).remove));
  }

  async function follow(scope: Scope, path: string, rows: Row[]): Promise<void> {
    if (path === endpoints.weekends.all)
      await drop(scope, `${PREFIX}${path}/`, (rest) => rows.some(({ id }) => rest.startsWith(`${id}/`)));
    if (
      [
        endpoints.papers.own,
        endpoints.expenses.own,
        endpoints.documents.own(weekendIdIn(path) ?? ''),
      ].includes(path)
    )
      await drop(scope, keyOf(path, ''), (url) =>
        rows.some((row) => (row.fileUrl ?? row.receiptUrl) === url),
      );
  }

  return reads.onAnswer(({ scope, path }, { value, saved }) => {
    // A failure here is made good by the next answer.
    if (saved) follow(scope, path, value as Row[]).catch(() => undefined);
  });
}
