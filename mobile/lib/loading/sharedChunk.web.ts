import { nextFrame } from './nextFrame';

type LoadBundle = (path: string) => Promise<void>;

/** Has Expo's loader fetch the code that on-demand screens share before the first of them. */
export function loadSharedChunkOnDemand(): void {
  const metro = globalThis as { __loadBundleAsync?: LoadBundle };
  const load = metro.__loadBundleAsync;
  const shared = document.getElementById('shared-chunk')?.dataset.src;
  if (!load || !shared) return;
  let drawn: Promise<void> | undefined;
  metro.__loadBundleAsync = (path) => (drawn ??= nextFrame()).then(() => load(shared)).then(() => load(path));
}
