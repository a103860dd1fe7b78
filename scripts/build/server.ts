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
    const outdated = (await readdir(distDir)).filter((name) => /^(server-|tasks$)/.test(name));
    await Promise.all(outdated.map((name) => rm(join(distDir, name), { recursive: true })));
    const sources = await readdir(join(rootDir, 'server/src'), { recursive: true });
    const forThreads = ['platform/workers/thread.ts', ...sources.filter((path) => path.endsWith('.task.ts'))];
    await build({
      absWorkingDir: rootDir,
      entryPoints: [
        { in: 'server/src/cli.ts', out: 'cli' },
        ...forThreads.map((path) => ({
          in: `server/src/${path}`,
          out: `tasks/${path.replace(/\.ts$/, '')}`,
        })),
      ],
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
