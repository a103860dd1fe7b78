import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@crew-travel/contract/time/time';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { newClaim, newDocument, newPaper, samplePdf, upload } from '../../testing/testFiles';
import { startTestServer } from '../../testing/testServer';
import { newItem, newMember, newOffice, newWeekend } from '../../testing/testTeam';

let server;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.discard());

async function everythingStored() {
  const { db, config } = server.services;
  const stored = [];
  for (const { name } of await db.introspection.getTables()) {
    stored.push(JSON.stringify(await db.selectFrom(name).selectAll().execute()));
  }
  const files = readdirSync(config.dataDir, { recursive: true, withFileTypes: true });
  for (const file of files.filter((entry) => entry.isFile() && !entry.name.includes('.sqlite'))) {
    stored.push(readFileSync(join(file.parentPath, file.name), 'latin1'));
  }
  return stored.join('\n');
}

test('a deletion leaves no name, email, ticket, text or file, and keeps what the books need', async () => {
  const office = await newOffice(server);
  const [leaver, other] = [await newMember(office, 'Quilla Zembrov'), await newMember(office, 'Imre Varga')];
  const { id } = await newWeekend(office);
  const tickets = [{ userId: leaver.id, seat: '14C', bookingRef: 'REFQZ7' }];
  await newItem(office, id, { type: 'flight', assigneeIds: [leaver.id, other.id], tickets });
  const stay = { hotelName: 'Inn', hotelAddress: '1 Road', checkIn: '2027-07-01', checkOut: '2027-07-04' };
  await office.post(`/weekends/${id}/rooms`, { ...stay, occupantIds: [leaver.id, other.id] });
  await newDocument(office, id, leaver.id, { fileUrl: await upload(office, samplePdf('PASSQZ7')) });
  await newPaper(leaver, { fileUrl: await upload(leaver, samplePdf('PAPERQZ7')) });
  await newClaim(leaver, id, { note: 'OPENQZ7' });
  const claim = await newClaim(leaver, id, {
    note: 'NOTEQZ7',
    receiptUrl: await upload(leaver, samplePdf('BILLQZ7')),
  });
  await office.post(`/expenses/${claim.id}/review`, { status: 'approved' });
  await leaver.post('/messages', { weekendId: id, clientId: 'one', body: 'SAIDQZ7' });
  const traces = [
    'Zembrov',
    leaver.email,
    'REFQZ7',
    'PASSQZ7',
    'PAPERQZ7',
    'OPENQZ7',
    'NOTEQZ7',
    'BILLQZ7',
    'SAIDQZ7',
  ];
  const tracesLeft = async () => {
    const stored = (await everythingStored()).toLowerCase();
    return traces.filter((trace) => stored.includes(trace.toLowerCase()));
  };
  expect(await tracesLeft()).toEqual(traces);

  expect((await office.send('POST', `/deletions/${leaver.id}`)).status).toBe(409);
  await leaver.post('/me/deletion');
  expect(await office.get('/deletions')).toMatchObject([
    { userId: leaver.id, owed: [{ amount: '18.40', currency: 'EUR' }] },
  ]);
  await office.post(`/deletions/${leaver.id}`);
  await server.services.jobs.runDue();

  expect(await tracesLeft()).toEqual([]);
  expect((await leaver.send('GET', '/me')).body.code).toBe('accountDeactivated');
  expect(await office.get('/expenses')).toMatchObject([{ amount: '18.40', status: 'approved', note: '' }]);
  expect(await other.get(`/weekends/${id}/room`)).toMatchObject([{ roommates: [] }]);
});

test('a job carries it out before day 30, for a last coordinator too', async () => {
  const office = await newOffice(server, 'Quilla Zembrov');
  await office.post('/me/deletion');
  expect((await office.send('POST', `/deletions/${office.id}`)).body.code).toBe('lastCoordinator');
  const afterDays = async (days) => {
    await server.services.jobs.runDue();
    server.passTime(days * DAY_MS);
    await server.services.jobs.runDue();
    return everythingStored();
  };
  expect(await afterDays(28)).toContain('Zembrov');
  expect(await afterDays(1.5)).not.toContain('Zembrov');
});
