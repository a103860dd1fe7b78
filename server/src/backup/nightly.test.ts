import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { DAY_MS } from '@crew-travel/contract/time/time';
import { expect, onTestFinished, test } from 'vitest';
import { newPaper, samplePdf, upload } from '../../testing/testFiles';
import { scratchStorage, startTestServer } from '../../testing/testServer';
import { newMember, newOffice } from '../../testing/testTeam';
import { readConfig } from '../platform/config';
import { openServices } from '../platform/services';
import { backUp, restore } from './backups';
import { eraseFromBackup } from './eraseFromBackup';
import { nightlyFolder, overdueBackup, removeOldBackups, shareUnchangedFiles } from './nightly';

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
  expect(await overdueBackup(parent, night(29))).toBeUndefined();
  expect(await overdueBackup(parent, night(30))).toBe(nightlyFolder(parent, night(1)));
});

test('the one that stays loses whoever was erased since, and still restores the rest', async () => {
  const server = await startTestServer();
  onTestFinished(server.discard);
  const office = await newOffice(server);
  const [tom, ilka] = [await newMember(office, 'Tom Okafor'), await newMember(office, 'Ilka Varga')];
  for (const person of [tom, ilka])
    await newPaper(person, { fileUrl: await upload(person, samplePdf(person.displayName)) });
  const folder = nightlyFolder(await emptyFolder(), night(0));
  await backUp(server.services, folder);
  await tom.post('/me/deletion');
  await office.post(`/deletions/${tom.id}`);
  const filesWith = (text) =>
    readdirSync(folder, { recursive: true })
      .map((name) => join(folder, String(name)))
      .filter((path) => statSync(path).isFile() && readFileSync(path).includes(text));
  expect(filesWith('Okafor')).toHaveLength(2);

  expect(await eraseFromBackup(server.services, folder)).toBe(1);
  expect(await eraseFromBackup(server.services, folder)).toBe(0);
  expect([...filesWith('Okafor'), ...filesWith(tom.email)]).toEqual([]);
  expect(filesWith('Varga')).toHaveLength(2);
  const spare = await openServices(readConfig({ DATA_DIR: await emptyFolder() }));
  expect(await restore(spare, folder).finally(spare.close)).toMatchObject({
    teams: 1,
    files: 1,
    missingFiles: [],
  });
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
