import { instantInWords } from '@crew-travel/contract/time/time';
import { followZoneTable } from '@crew-travel/contract/time/zones';
import { createZoneKeeper } from './zoneKeeper';

const NOON = '2027-01-22T12:00:00.000Z';
const NEW_ZONE = 'America/Not_On_This_Phone';
const tableOf = (version, offset) => ({
  version,
  fromMs: 0,
  untilMs: Date.UTC(2040, 0),
  zones: [{ names: ['Europe/London', NEW_ZONE], offsets: [offset], changes: [] }],
});

afterEach(() => followZoneTable(undefined));

test('a plan from before the rules were kept opens, even in a zone that the phone lacks', () => {
  expect(instantInWords(NOON, 'Asia/Tokyo')).toBe('Fri 22 Jan 21:00 (UTC+9)');
  expect(instantInWords(NOON, NEW_ZONE)).toBe('Fri 22 Jan 12:00 (UTC+0)');
});

test("the server's rules outrank the phone's, are fetched once a version, and outlast a restart", async () => {
  const stored = new Map();
  const storage = {
    read: async (key) => stored.get(key),
    write: async (key, value) => void stored.set(key, value),
  };
  const fetchTable = jest
    .fn()
    .mockRejectedValueOnce(new Error('offline'))
    .mockResolvedValue(tableOf('2027a', 60));
  const keeper = createZoneKeeper(storage);
  for (let answer = 0; answer < 4; answer++) await keeper.follow('2027a', fetchTable);
  expect(fetchTable).toHaveBeenCalledTimes(2);

  followZoneTable(undefined);
  await createZoneKeeper(storage).restore();
  for (const zone of ['Europe/London', NEW_ZONE])
    expect(instantInWords(NOON, zone)).toBe('Fri 22 Jan 13:00 (UTC+1)');
  await keeper.follow('2027b', async () => tableOf('2027b', -30));
  expect(instantInWords(NOON, NEW_ZONE)).toBe('Fri 22 Jan 11:30 (UTC-0:30)');
});
