import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { statfs } from 'node:fs/promises';
import { createServer } from 'node:http';
import { createServer as createSecureServer } from 'node:https';
import { join } from 'node:path';
import { EPOCH_HEADER } from '@crew-travel/contract/common/protocol';
import { DAY_MS } from '@crew-travel/contract/time/time';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { startMockMailbox } from '../../testing/mockMailbox';
import { listenOnLoopback, Phones } from '../../testing/push/mockService';
import { startMockWebPush } from '../../testing/push/mockWebPush';
import { newPaper } from '../../testing/testFiles';
import { startTestServer } from '../../testing/testServer';
import { newMember, newOffice } from '../../testing/testTeam';
import { noteBackup } from '../backup/lastBackup';
import { clockReading } from '../platform/clock';
import { readConfig } from '../platform/config';
import { checkAddress } from './address';
import { checkCertificate, judgeCertificate } from './certificate';
import { checkMail, checkPush } from './delivery';
import { checkBackup, checkDisk, checkFiles } from './storage';
import { judgeZoneRules } from './zoneRules';

vi.mock('node:fs/promises', async (original) => {
  const real = await original();
  return { ...real, statfs: vi.fn(real.statfs) };
});

let server, office;
beforeAll(async () => {
  server = await startTestServer();
  office = await newOffice(server);
});
afterAll(() => server.discard());

const words = ({ verdict, found, advice = '' }) => `${verdict} ${found} ${advice}`;

async function said(check, settings = {}, laterMs = 0) {
  const config = readConfig({ ...server.env, PUBLIC_URL: server.url, ...settings });
  return words(await check({ ...server.services, config, clock: clockReading(() => Date.now() + laterMs) }));
}

async function addressOf(standIn) {
  const { url, stop } = await listenOnLoopback(standIn);
  onTestFinished(stop);
  return url;
}

test('the address is followed to this server, and each way of missing it is told apart', async () => {
  const answering = async (status, epoch) => {
    const headers = epoch ? { [EPOCH_HEADER]: epoch } : {};
    const standIn = createServer((_request, response) => response.writeHead(status, headers).end());
    return said(checkAddress, { PUBLIC_URL: await addressOf(standIn) });
  };
  const { epoch } = server.services;
  expect(await said(checkAddress)).toMatch(/^note .* only on this computer.* PUBLIC_URL/);
  expect(await answering(502)).toMatch(/^FIX The proxy .* restart crew-travel/);
  expect(await answering(200)).toMatch(/^FIX Something other than Crew Travel/);
  expect(await answering(200, 'another')).toMatch(/^FIX .* has other data.* DATA_DIR/);
  expect(await answering(507, epoch)).toMatch(/^FIX .* reports a fault \(507\)/);
  expect(await answering(200, epoch)).toMatch(/^FIX .* pass WebSockets/);
  const PUBLIC_URL = await addressOf(createServer((request) => request.destroy()));
  expect(await said(checkAddress, { PUBLIC_URL })).toMatch(/^FIX Nothing answers/);
});

test('a server is known straight after a restore, before anyone has used it', async () => {
  await server.services.db
    .updateTable('meta')
    .set({ value: 'restored' })
    .where('name', '=', 'epoch')
    .execute();
  expect(words(await checkAddress({ ...server.services, epoch: 'restored' }))).toMatch(/^note .* answers/);
});

test('a proxy that has got no certificate yet is named as that', async () => {
  const PUBLIC_URL = (await addressOf(createSecureServer())).replace('http', 'https');
  expect(await said(checkCertificate, { PUBLIC_URL })).toMatch(/^FIX There is none .* ports 80 and 443/);
  expect(await said(checkAddress, { PUBLIC_URL })).toMatch(/^FIX .* See Certificate/);
  expect(await said(checkCertificate)).toMatch(/^note .* plain http/);
});

test.each([
  ['2027-03-05', undefined, 'ok Trusted, and valid until 2027-04-01.'],
  ['2027-03-20', undefined, 'FIX It runs out on 2027-04-01'],
  ['2027-04-02', 'CERT_HAS_EXPIRED', 'FIX It ran out on 2027-04-01'],
  ['2027-01-02', 'DEPTH_ZERO_SELF_SIGNED_CERT', 'FIX Phones will not trust it'],
])('a certificate of 90 days, on %s with refusal %s', (today, refusal, expected) => {
  const shown = { validFrom: Date.parse('2027-01-01'), validUntil: Date.parse('2027-04-01'), refusal };
  expect(words(judgeCertificate(shown, Date.parse(today), 'Renew it.'))).toContain(expected);
});

test('a disk is named well before it is full', async () => {
  onTestFinished(() => void statfs.mockReset());
  statfs.mockResolvedValue({ blocks: 40_960, bavail: 2048, bsize: 2 ** 20 });
  expect(await said(checkDisk)).toMatch(/^ok 2.0 GB free/);
  statfs.mockResolvedValue({ blocks: 40_960, bavail: 512, bsize: 2 ** 20 });
  expect(await said(checkDisk)).toContain(`FIX Only 0.5 GB free for ${server.env.DATA_DIR}`);
});

test('a lost file and a folder that takes none are found, and the trial file is removed', async () => {
  const notAFolder = join(server.env.DATA_DIR, 'notes.txt');
  writeFileSync(notAFolder, '');
  expect(await said(checkFiles, { FILES_DIR: notAFolder })).toMatch(/^FIX No file can be saved/);

  const ilka = await newMember(office, 'Ilka Varga');
  await newPaper(ilka);
  await newPaper(ilka, { type: 'visa' });
  const folder = join(server.env.DATA_DIR, 'files');
  const stored = readdirSync(folder);
  expect(await said(checkFiles)).toMatch(/^ok .* 2 stored files/);
  expect(readdirSync(folder)).toEqual(stored);
  rmSync(join(folder, stored[0]));
  expect(await said(checkFiles)).toMatch(/^FIX 1 of 2 stored files cannot be read/);
  expect(await said(checkFiles, { FILES_DIR: join(folder, 'mistyped') })).toMatch(/^FIX 2 of 2 .* FILES_DIR/);
  expect(readdirSync(folder)).toEqual(stored.slice(1));
});

test('mail: not set up, working, a wrong password and the wrong kind of port', async () => {
  const { env, stop } = await startMockMailbox();
  onTestFinished(stop);
  const withUrl = (from, to) => said(checkMail, { ...env, SMTP_URL: env.SMTP_URL.replace(from, to) });
  expect(await said(checkMail)).toMatch(/^note Not set up.* SMTP_URL/);
  expect(await said(checkMail, env)).toMatch(/^ok /);
  expect(await withUrl('secret', 'wrong')).toMatch(/^FIX .* refuses the user or password/);
  const mismatch = await withUrl('smtp:', 'smtps:');
  expect(mismatch).toMatch(/^FIX .* goes with 465/s);
  expect(mismatch).not.toContain('secret');
});

test("one failing browser is a note, and all of them are the server's fault", async () => {
  const service = await startMockWebPush(new Phones());
  const pushing = await startTestServer({ WEB_PUSH_ORIGINS: service.url });
  onTestFinished(() => pushing.discard().then(service.stop));
  const verdict = async () => words(await checkPush(pushing.services));
  expect(await verdict()).toMatch(/^note .* nobody has allowed notifications/);

  const olga = await newOffice(pushing);
  for (const person of [olga, await newMember(olga, 'Ilka Varga')]) {
    const subscription = service.subscribe((await person.get('/me/notifications')).webPushKey);
    await person.post('/me/devices', { platform: 'web', subscription });
  }
  expect(await verdict()).toMatch(/^ok On for 2 browsers/);
  const fail = pushing.services.db.updateTable('devices').set({ failedAt: pushing.services.clock.instant() });
  await fail.where('userId', '=', olga.id).execute();
  expect(await verdict()).toMatch(/^note Pushes do not reach 1 of 2 browsers/);
  await fail.execute();
  expect(await verdict()).toMatch(/^FIX Pushes do not reach 2 of 2 browsers/);
});

test('a backup that is missing, overdue or gone', async () => {
  expect(await said(checkBackup)).toMatch(/^FIX .* not been backed up.* crew-travel-backup.timer/);
  await noteBackup(server.services, server.env.DATA_DIR);
  expect(await said(checkBackup, {}, DAY_MS)).toMatch(/^ok The last was 24 hours ago/);
  expect(await said(checkBackup, {}, 2 * DAY_MS)).toMatch(/^FIX The last was 2 days ago/);
  await noteBackup(server.services, join(server.env.DATA_DIR, 'gone'));
  expect(await said(checkBackup)).toMatch(/^note .* no longer there/);
});

test.each([
  ['2027-06-30', '2026b', /^ok /],
  ['2027-06-30', '2027a', /^note .* knows of 2027a.* "npm update/],
  ['2027-07-01', undefined, /^FIX Release 2026f dates from 2026.* "npm update/],
])('zone rules 2026f on %s, beside the system’s %s', (today, systems, expected) => {
  expect(words(judgeZoneRules('2026f', systems, Date.parse(today)))).toMatch(expected);
});
