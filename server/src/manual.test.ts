import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing/testServer';
import { newOffice, TEST_PASSWORD } from '../testing/testTeam';

const inProject = (path) => new URL(`../../${path}`, import.meta.url);
const all = (page, pattern) => [...readFileSync(page, 'utf8').matchAll(pattern)].map(([, found]) => found);

test('the worked example of the API prints what the page says', async () => {
  const server = await startTestServer();
  onTestFinished(server.discard);
  const { email } = await newOffice(server);
  const [script, printed] = all(inProject('docs/api.md'), /```\w+\n(.*?)```/gs);
  const env = { SERVER: server.url, EMAIL: email, PASSWORD: TEST_PASSWORD };

  const { stdout } = await promisify(execFile)(process.execPath, ['--input-type=module', '-e', script], {
    env,
  });
  expect(stdout).toBe(printed);
});

test('every link in the manual leads to a file, and to a heading that it has', () => {
  const docs = readdirSync(inProject('docs')).filter((name) => name.endsWith('.md'));
  const pages = ['README.md', 'CHANGELOG.md', 'LOOK.md', ...docs.map((name) => `docs/${name}`)];
  const anchorOf = (heading) =>
    `#${heading
      .toLowerCase()
      .replace(/[^\w -]/g, '')
      .replaceAll(' ', '-')}`;
  const leadsSomewhere = (target) =>
    existsSync(target) &&
    (!target.hash ||
      all(target, /^#+ (.*)/gm)
        .map(anchorOf)
        .includes(target.hash));
  const links = pages.flatMap((page) =>
    all(inProject(page), /\]\((?!https?:)(.+?)\)/g).map((link) => ({ page, link })),
  );
  expect(links.length).toBeGreaterThan(pages.length);
  expect(links.filter(({ page, link }) => !leadsSomewhere(new URL(link, inProject(page))))).toEqual([]);
});
