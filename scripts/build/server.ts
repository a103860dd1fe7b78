import { build } from 'esbuild';
import manifest from '../../package.json';
import { builtCli, rootDir } from '../paths';
import type { BuildTarget } from './freshness';

/** Our own code becomes one file; the libraries stay ordinary dependencies that an operator can update. */
export const serverTarget: BuildTarget = {
  name: 'server',
  inputs: ['contract/src', 'server/src', 'package.json', 'scripts/build/server.ts'],
  output: builtCli,
  async build() {
    await build({
      absWorkingDir: rootDir,
      entryPoints: ['server/src/cli.ts'],
      outfile: builtCli,
      bundle: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      external: Object.keys(manifest.dependencies),
      logLevel: 'warning',
    });
  },
};
