import type { ImportChoices } from '@crew-travel/contract/imports/sheets';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Json } from '../../../testing/apiClient';
import { sendSheet } from '../../../testing/sheets';
import { startTestServer, type TestServer } from '../../../testing/testServer';
import { newItem, newOffice } from '../../../testing/testTeam';
import readSeason from './readSeason.task';

const CALENDAR = `Rd,Event,Track,From,To
1,Italian round,Autodromo Nazionale di Monza,02/04/2027,04/04/2027
2,Texas round,COTA,04/06/2027,06/06/2027
3,Island round,Phillip Island,01/10/2027,03/10/2027`;

function read(text: string, choices: ImportChoices = {}) {
  const { entries, preview } = readSeason(
    { bytes: Buffer.from(text), choices, apply: false },
    [],
    new Map(),
    '2026-11-20',
  );
  const open = preview.questions.filter(({ answer }) => answer === null);
  return { weekends: entries.map(({ fields }) => fields), open };
}

test('circuits give the zones, and the length of a weekend settles day or month first', () => {
  expect(read(CALENDAR).weekends).toMatchObject([
    { name: 'Italian round', timezone: 'Europe/Rome', country: 'IT', startDate: '2027-04-02' },
    { timezone: 'America/Chicago', country: 'US', startDate: '2027-06-04', endDate: '2027-06-06' },
    { timezone: 'Australia/Melbourne', country: 'AU', startDate: '2027-10-01' },
  ]);
  expect(read('Circuit,Start,End\nMonza,4/2/2027,4/4/2027').weekends).toMatchObject([
    { name: 'Monza', startDate: '2027-04-02' },
  ]);
});

test.each([
  ['7–9 May', '2027-05-07', '2027-05-09'],
  ['7 - 9 May 2028', '2028-05-07', '2028-05-09'],
  ['"May 7-9, 2027"', '2027-05-07', '2027-05-09'],
  ['30 Apr-2 May', '2027-04-30', '2027-05-02'],
  ['2027-05-07 to 2027-05-09', '2027-05-07', '2027-05-09'],
  ['2027-05-07', '2027-05-07', '2027-05-07'],
  ['17-05-2027', '2027-05-17', '2027-05-17'],
  ['07-May-27', '2027-05-07', '2027-05-07'],
])('the dates %s', (dates, startDate, endDate) => {
  expect(read(`Circuit,Dates\nMonza,${dates}`).weekends).toMatchObject([{ startDate, endDate }]);
});

test('a season with no years runs on from row to row', () => {
  const { weekends } = read('Circuit,Dates\nMonza,7-9 May\nYas Marina,3-5 Dec');
  expect(weekends.map(({ startDate }) => startDate)).toEqual(['2027-05-07', '2027-12-03']);
});

test.each([
  ['Monza,03/04/2027,', /Which date/],
  ['Monza,TBC,', /not a real date/],
  ['Monza,2027-05-09,2027-05-07', /from the first day/],
  ['Kirkistown,2027-05-07,', /Which time zone/],
  ['Monza,2027-05-07,\nMonza,2027-05-07,', /Row 2 has this weekend too/],
])('asks about %s', (row, question) => {
  expect(read(`Circuit,From,To\n${row}`).open).toMatchObject([{ message: expect.stringMatching(question) }]);
});

test('an unlisted venue takes the zone of its country, or offers that of its city', () => {
  expect(read('Venue,Country,Date\nJyllandsringen,Denmark,2027-05-07').weekends).toMatchObject([
    { timezone: 'Europe/Copenhagen', country: 'DK' },
  ]);
  const sheet = 'Venue,Date\n"Kirkistown, Belfast",2027-05-07';
  const { key, choices } = read(sheet).open[0]!;
  expect(read(sheet, { answers: { [key]: choices[0]!.value } }).weekends).toMatchObject([
    { timezone: 'Europe/London', country: 'GB' },
  ]);
});

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.discard());

test('the same file twice changes nothing, and a revised one keeps what the office has done', async () => {
  const office = await newOffice(server);
  const apply = (text: string, choices?: ImportChoices) =>
    sendSheet(office, '/weekends/import?apply=true', text, choices);
  const weekends = (): Promise<Json[]> => office.get('/weekends');
  await sendSheet(office, '/weekends/import', CALENDAR);
  expect(await weekends()).toEqual([]);
  await apply(CALENDAR);
  const [italy, texas, island] = await weekends();
  expect((await apply(CALENDAR)).body.counts).toMatchObject({ new: 0, changed: 0, unchanged: 3 });
  expect(await weekends()).toEqual([italy, texas, island]);

  await office.patch(`/weekends/${italy.id}`, { name: 'Opener' });
  await newItem(office, texas.id);
  const revised = CALENDAR.replace('04/06', '03/06').replaceAll('/10/', '/11/');
  expect((await apply(revised)).status).toBe(422);
  const { body } = await apply(revised, { answers: { [`moved ${island.id}`]: 'same' } });
  expect(body.notices).toEqual([expect.stringContaining('Texas round already has a plan')]);
  expect(await weekends()).toMatchObject([
    { name: 'Opener' },
    { startDate: '2027-06-04' },
    { id: island.id, startDate: '2027-11-01' },
  ]);
});
