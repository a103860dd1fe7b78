import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/**
 * Expo gathers whatever two on-demand screens share (zod, pickers, Office parts) into one file, and runs it
 * before the app. The page only names it instead, and the app loads it with the first code that it asks for.
 */
export async function deferSharedChunk(webDir: string): Promise<void> {
  const page = join(webDir, 'index.html');
  const html = await readFile(page, 'utf8');
  const tag = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/;
  if (!tag.test(html)) throw new Error('The exported page no longer names a shared chunk as expected.');
  await writeFile(page, html.replace(tag, '<template id="shared-chunk" data-src="$1"></template>'));
}
