import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../../package.json';
import { builtCli, distDir, rootDir } from '../paths';
import type { BuildTarget } from './freshness';

/** Our own code is bundled; the libraries stay ordinary dependencies that an operator can update. */
export const serverTarget: BuildTarget = {
  name: 'server',
  inputs: ['contract/src', 'server/src', 'package.json', 'scripts/build/server.ts'],
  output: builtCli,
  async build() {
    const oldChunks = (await readdir(distDir)).filter((name) => name.startsWith('server-'));
    await Promise.all(oldChunks.map((name) => rm(join(distDir, name))));
    await build({
      absWorkingDir: rootDir,
      entryPoints: ['server/src/cli.ts'],
      outdir: distDir,
      // One file would load both database drivers at every start.
      splitting: true,
      chunkNames: 'server-[hash]',
      bundle: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      external: Object.keys(manifest.dependencies),
      logLevel: 'warning',
    });
  },
};
