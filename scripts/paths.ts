import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const rootDir = fileURLToPath(new URL('..', import.meta.url));
export const mobileDir = join(rootDir, 'mobile');
export const distDir = join(rootDir, 'dist');
export const builtCli = join(distDir, 'cli.js');
export const builtWebDir = join(distDir, 'web');
