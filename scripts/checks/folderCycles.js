// An ESLint rule: no two folders import each other, directly or through others.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative, sep } from 'node:path';
import ts from 'typescript';

const root = join(import.meta.dirname, '../..');
const SOURCE_FOLDERS = [
  'contract/src',
  'server/src',
  ...['app', 'components', 'hooks', 'lib', 'store'].map((layer) => `mobile/${layer}`),
];
const isSource = (file) => /\.tsx?$/.test(file) && !/\.(test|walk|fixtures)\./.test(file);

function folderImported(file, specifier) {
  if (!/^(\.|@\/)/.test(specifier)) return undefined;
  const path = specifier.startsWith('@/')
    ? join('mobile', specifier.slice(2))
    : join(dirname(file), specifier);
  return existsSync(join(root, path, 'index.ts')) ? path : dirname(path);
}

/** The two sibling folders between which an import crosses, if it crosses any. */
function crossing(file, specifier) {
  const from = dirname(file).split(sep);
  const to = folderImported(file, specifier)?.split(sep) ?? [];
  const fork = from.findIndex((name, depth) => name !== to[depth]);
  if (fork < 0 || fork >= to.length) return undefined;
  return [from, to].map((names) => names.slice(0, fork + 1).join('/'));
}

function readFolderImports() {
  const imports = new Map();
  for (const folder of SOURCE_FOLDERS) {
    for (const name of readdirSync(join(root, folder), { recursive: true }).filter(isSource)) {
      const file = join(folder, name);
      for (const { fileName } of ts.preProcessFile(readFileSync(join(root, file), 'utf8')).importedFiles) {
        const [from, to] = crossing(file, fileName) ?? [];
        if (from) imports.set(from, (imports.get(from) ?? new Set()).add(to));
      }
    }
  }
  return imports;
}

let folderImports;

function shortestWay(from, to) {
  folderImports ??= readFolderImports();
  const ways = new Map([[from, [from]]]);
  for (const [folder, way] of ways) {
    for (const next of folderImports.get(folder) ?? []) if (!ways.has(next)) ways.set(next, [...way, next]);
  }
  return ways.get(to);
}

export const noFolderCycle = {
  meta: { type: 'problem', messages: { cycle: 'These folders import each other: {{way}}.' } },
  create(context) {
    const file = relative(root, context.filename);
    if (!isSource(file)) return {};
    return {
      'ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration'({ source }) {
        const [from, to] = crossing(file, source?.value ?? '') ?? [];
        const back = from && shortestWay(to, from);
        if (back)
          context.report({ node: source, messageId: 'cycle', data: { way: [from, ...back].join(' > ') } });
      },
    };
  },
};
