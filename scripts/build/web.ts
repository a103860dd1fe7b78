import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { expo } from '../expo';
import { builtWebDir, mobileDir } from '../paths';
import type { BuildTarget } from './freshness';
import { addPdfReader } from './pdfReader';
import { addServiceWorker } from './serviceWorker';

const COMPRESSIBLE = /\.(m?js|css|html|json|svg|ttf|otf|wasm|ico)$/;

/** Brotli's top quality takes ten times as long for a tenth fewer bytes. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function precompress(folder: string): Promise<void> {
  const names = (await readdir(folder, { recursive: true })).filter((name) => COMPRESSIBLE.test(name));
  await Promise.all(
    names.map(async (name) => {
      const path = join(folder, name);
      const bytes = await readFile(path);
      await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, BROTLI));
      await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
    }),
  );
}

export const webTarget: BuildTarget = {
  name: 'web-app',
  inputs: [
    'contract/src',
    'mobile',
    'scripts/web',
    'scripts/build/web.ts',
    'scripts/build/pdfReader.ts',
    'scripts/build/serviceWorker.ts',
  ],
  output: builtWebDir,
  async build() {
    // Made aside and then moved, so that a failed build leaves the last good one in place.
    const staging = join(mobileDir, 'dist', 'web');
    await expo(['export', '--platform', 'web', '--output-dir', staging]);
    await rm(join(staging, 'metadata.json'), { force: true });
    await addPdfReader(staging);
    await addServiceWorker(staging);
    await precompress(staging);
    await rm(builtWebDir, { recursive: true, force: true });
    await rename(staging, builtWebDir);
  },
};
