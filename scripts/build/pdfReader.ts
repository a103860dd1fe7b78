import { cp, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { mobileDir } from '../paths';

/** Its worker, and its decoders for scans with their licences. */
const FILES = [
  'legacy/build/pdf.worker.min.mjs',
  'wasm/jbig2.wasm',
  'wasm/openjpeg.wasm',
  'wasm/LICENSE_JBIG2',
  'wasm/LICENSE_OPENJPEG',
];

/** Copies in what the PDF reader fetches by address. Do it before the service worker lists the files to keep. */
export async function addPdfReader(webDir: string): Promise<void> {
  const manifest = createRequire(join(mobileDir, 'package.json')).resolve('pdfjs-dist/package.json');
  const { version } = JSON.parse(await readFile(manifest, 'utf8')) as { version: string };
  for (const file of FILES)
    await cp(join(dirname(manifest), file), join(webDir, 'pdfjs', version, basename(file)));
}
