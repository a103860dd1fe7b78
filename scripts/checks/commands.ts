export const ON_SQLITE = { TEST_DATABASE_URL: undefined };

export const FORMAT = 'prettier --check --cache --log-level warn .';

export const TYPED_PROJECTS = ['contract', 'server', 'mobile', '.'];

export function vitest(...projects: string[]): string {
  return `vitest run --maxWorkers 2 ${projects.map((project) => `--project ${project}`).join(' ')}`;
}
