import { waitFor } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { travelPaths } from '@/lib/api/travelPaths';
import { queueKinds } from '@/lib/queueKinds';
import { travelKeys } from '@/lib/query/travelKeys';
import { startRealServer, type RealServer } from '../realServer';
import { TestPhone } from '../testPhone';
import { arrangeWeekend, FIXTURES, namesOf, RECEIPT, type StoredPhone } from './storedPhone';

let server: RealServer;
let phone: TestPhone;

beforeAll(async () => void (server = await startRealServer()));
afterAll(() => server.stop());
afterEach(() => phone.close());

test.each(readdirSync(FIXTURES))(
  'a phone stored as %s shows its plan offline, and sends all that it queued',
  async (file) => {
    const stored: StoredPhone = JSON.parse(readFileSync(`${FIXTURES}/${file}`, 'utf8'));
    const setting = await arrangeWeekend(server);
    const { office, ilka, weekendId } = setting;
    phone = await new TestPhone(server.url, queueKinds).start();
    const names = namesOf(phone.server, setting);
    const renamed = (text: string) =>
      stored.names.reduce((all, old, n) => all.replaceAll(old, names[n]!), text);
    for (const [key, value] of Object.entries(stored.entries)) {
      // Without `terminal`, it is also a trip from before a field was added.
      const text = renamed(value).replaceAll('"terminal":"",', '');
      await phone.device.set(renamed(key), new Uint8Array(Buffer.from(text, 'latin1')));
    }
    await phone.device.setServer(phone.server);
    await phone.device.setToken(ilka.token);

    phone.setSignal('cut');
    await phone.start();
    const trip = await phone.app.reads.peek(phone.scope, travelKeys.trip(weekendId));
    expect(trip?.items).toMatchObject([
      { title: 'Lobby call', startAt: '2024-07-02T05:40:00.000Z', terminal: '' },
    ]);

    phone.setSignal('up');
    await waitFor(() => expect(phone.state.queue).toEqual([]), { timeout: 40_000 });
    expect(await office.call('GET', `/weekends/${weekendId}/messages?after=0`)).toMatchObject([
      { body: 'gate 4' },
      { body: 'no, gate 6 – 鈴鹿' },
    ]);
    const claims = await office.call('GET', '/expenses');
    expect(claims).toMatchObject([{ amount: '28.50', note: 'Taxi', userId: ilka.user.id }]);
    expect(await office.call('GET', claims[0].receiptUrl.replace('/api', ''))).toBe(RECEIPT);
    expect(await office.call('GET', '/papers')).toMatchObject([{ type: 'passport', numberLast4: '4821' }]);
    expect(await phone.app.api(phone.scope).get(travelPaths.weekends.trip(weekendId))).toMatchObject({
      acknowledgedRevision: 1,
    });
  },
);
