import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { rootDir } from '../paths';
import { PREVIOUS_RELEASE } from '../web/previousRelease';

const REGISTRATION = 'register-sw';
const IN_WORKER = 'previous-release-sw';
const PUSHES = 'pushes-sw';

/** Lets the exported web app start at any of its routes with no connection. Answers of the API are never kept. */
export async function addServiceWorker(webDir: string): Promise<void> {
  await build({
    entryPoints: {
      [REGISTRATION]: join(rootDir, 'scripts/web/registerWorker.ts'),
      [IN_WORKER]: join(rootDir, 'scripts/web/keepPreviousRelease.ts'),
      [PUSHES]: join(rootDir, 'scripts/web/showPushes.ts'),
    },
    outdir: webDir,
    bundle: true,
    minify: true,
    target: 'es2020',
  });
  const page = join(webDir, 'index.html');
  const html = await readFile(page, 'utf8');
  await writeFile(page, html.replace('</body>', `<script src="/${REGISTRATION}.js" defer></script></body>`));

  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: join(webDir, 'sw.js'),
    globDirectory: webDir,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, and Expo puts the fonts in a folder of that name.
    globIgnores: ['**/*.map'],
    // Files with a content hash in their name can come from the browser's cache, and not be fetched twice.
    dontCacheBustURLsMatching: PREVIOUS_RELEASE.files,
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    modifyURLPrefix: { '': '/' },
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api(\/|$)/, /^\/socket\.io\//, /^\/\.well-known\//],
    importScripts: [`/${IN_WORKER}.js`, `/${PUSHES}.js`],
    runtimeCaching: [
      {
        urlPattern: /\/(_expo\/static|assets)\//,
        handler: 'CacheFirst',
        options: { cacheName: PREVIOUS_RELEASE.cacheName, matchOptions: { ignoreVary: true } },
      },
    ],
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(`The app would not be whole offline:\n${warnings.join('\n')}`);
}
