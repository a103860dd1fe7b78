import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { DAY_MS } from '@crew-travel/contract/time/time';
import { expect, onTestFinished, test } from 'vitest';
import { scratchStorage } from '../../testing/testServer';
import { nightlyFolder, removeOldBackups, shareUnchangedFiles } from './nightly';

const night = (number) => new Date(Date.parse('2027-07-01T03:30:00Z') + number * DAY_MS);

async function emptyFolder() {
  const { env, remove } = await scratchStorage('');
  onTestFinished(remove);
  return env.DATA_DIR;
}

function addBackup(parent, number, files = {}) {
  const folder = nightlyFolder(parent, night(number));
  mkdirSync(join(folder, 'files'), { recursive: true });
  for (const [name, text] of Object.entries(files)) writeFileSync(join(folder, 'files', name), text);
  return folder;
}

test('night after night, no backup reaches 30 days, and nothing else is touched', async () => {
  const parent = await emptyFolder();
  const others = ['2020-01-01', '2020-01-01T033000Z-keep'];
  for (const name of [...others, '2027-06-30T033000Z.unfinished-a1B2c3']) mkdirSync(join(parent, name));
  const made = [];
  for (let number = 0; number < 40; number += 1) {
    made.push(basename(addBackup(parent, number)));
    await removeOldBackups(parent, night(number));
  }
  expect(readdirSync(parent).sort()).toEqual([...others, ...made.slice(-29)]);
});

test('while backups fail, the last whole one stays', async () => {
  const parent = await emptyFolder();
  for (const number of [0, 1]) addBackup(parent, number);
  mkdirSync(`${nightlyFolder(parent, night(2))}.unfinished-a1B2c3`);
  await removeOldBackups(parent, night(90));
  expect(readdirSync(parent)).toEqual(['2027-07-02T033000Z']);
});

test("an unchanged file takes room once, and last night's damage is not passed on", async () => {
  const parent = await emptyFolder();
  addBackup(parent, 0, { ticket: 'BA246', receipt: '18.4?' });
  const files = join(addBackup(parent, 1, { ticket: 'BA246', receipt: '18.40', visa: 'new' }), 'files');
  await shareUnchangedFiles(parent);
  const described = (name) => [readFileSync(join(files, name), 'utf8'), statSync(join(files, name)).nlink];
  expect(readdirSync(files).sort().map(described)).toEqual([
    ['18.40', 1],
    ['BA246', 2],
    ['new', 1],
  ]);
});
