import { readdirSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import manifest from '../../../package.json';
import { KEPT_DAYS } from '../backup/nightly';
import { readConfig } from '../platform/config';
import { COMMANDS, readCommandLine } from './commandLine';

const inProject = (path) => new URL(`../../../${path}`, import.meta.url);
const read = (path) => readFileSync(inProject(path), 'utf8');
const all = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);

const page = read('docs/operator.md');
const pasted = all(page, /```sh\n(.*?)```/gs).join('');
const units = ['crew-travel', 'crew-travel-backup'].map((name) =>
  Object.fromEntries(all(read(`deploy/${name}.service`), /^(\w+=.*)/gm).map((line) => line.split('='))),
);
const settings = readConfig(parseEnv(read('deploy/crew-travel.env').replace(/^#(?=\w+=)/gm, '')));

test('the command line takes each command that the page and the units give, and the page lists them all', () => {
  const typed = all(pasted, /(?:^|&& )crew-travel (.*)/gm);
  const started = units.map(({ ExecStart }) => ExecStart.replace('/usr/local/bin/crew-travel ', ''));
  const names = [...typed, ...started].map(
    (line) => readCommandLine(all(line, /("[^"]*"|\S+)/g)).command.name,
  );
  expect(names).toEqual(expect.arrayContaining(['team create', 'doctor', 'serve', 'nightly-backup']));
  for (const { name } of COMMANDS) expect(page).toContain(`| \`${name}`);
  expect(page).toContain(`over ${KEPT_DAYS} days old`);
});

test('each shipped file is in the package, and the page puts it where the others look for it', () => {
  expect(manifest.files).toContain('deploy');
  const installed = all(pasted, /^ *(?:install|sed) (.*)/gm).flatMap((line) => line.split(' '));
  expect(installed).toEqual(expect.arrayContaining(readdirSync(inProject('deploy'))));
  expect(pasted).toContain('install crew-travel /usr/local/bin/');
  expect(pasted).toContain('crew-travel.env /etc/\n');
  expect(pasted).toContain('cd /opt/crew-travel &&');
  const launcher = read('deploy/crew-travel');
  expect(launcher).toContain('settings=/etc/crew-travel.env');
  expect(launcher).toContain(`/opt/crew-travel/node_modules/${manifest.name}/${manifest.bin['crew-travel']}`);
});

test('the units, the settings and Caddy agree on one user, data folder, name and port', () => {
  const [user] = all(pasted, /^useradd .* (\S+)$/gm);
  const [folders] = all(pasted, new RegExp(`^install -d -o ${user} .* 700 (.*)`, 'gm'));
  for (const { User, StateDirectory } of units)
    expect([User, `/var/lib/${StateDirectory}`]).toEqual([user, settings.dataDir]);
  const { ExecStart, ReadWritePaths: backups } = units[1];
  expect(ExecStart.split(' ').at(-1)).toBe(backups);
  expect(folders.split(' ')).toEqual([settings.dataDir, backups]);
  expect(settings.mail.from).toBe('Team Travel <travel@team.example>');
  expect(read('deploy/Caddyfile')).toContain(
    `${new URL(settings.publicUrl).host} {\n\treverse_proxy ${settings.host}:${settings.port} `,
  );
});
