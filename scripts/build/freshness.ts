import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { distDir, rootDir } from '../paths';

export interface BuildTarget {
  name: string;
  /** Files and folders, from the repository's root, that the output is made from. */
  inputs: string[];
  output: string;
  build(): Promise<void>;
}

const NOT_INPUT = /^(\..*|node_modules|dist|ios|android|coverage|.*\.tsbuildinfo|.*\.test\.tsx?)$/;

function filesUnder(path: string): string[] {
  if (!statSync(join(rootDir, path)).isDirectory()) return [path];
  const names = readdirSync(join(rootDir, path)).filter((name) => !NOT_INPUT.test(name));
  return names.sort().flatMap((name) => filesUnder(join(path, name)));
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder)) hash.update(file).update(readFileSync(join(rootDir, file)));
  return hash.digest('hex');
}

/** Builds the target unless its output was made from exactly these inputs. */
export async function buildIfStale(target: BuildTarget): Promise<void> {
  const stamp = join(distDir, `.${target.name}-inputs`);
  const current = fingerprint(['package-lock.json', ...target.inputs]);
  if (existsSync(target.output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;

  console.error(`Building the ${target.name}…`);
  mkdirSync(distDir, { recursive: true });
  rmSync(stamp, { force: true });
  await target.build();
  writeFileSync(stamp, current);
}
