// Usage: build.ts [server | web]. Builds what is missing or older than its sources.
import { buildIfStale } from './build/freshness';
import { serverTarget } from './build/server';
import { webTarget } from './build/web';

const only = process.argv[2];

try {
  if (only !== 'web') await buildIfStale(serverTarget);
  if (only !== 'server') await buildIfStale(webTarget);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
