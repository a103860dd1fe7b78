// Run by `npm run keep-release`, under Jest because the app's code needs its preset.
import { mkdirSync, writeFileSync } from 'node:fs';
import { messageKind } from '@/lib/chat/queueKinds';
import { claimKind, paperKind } from '@/lib/paperwork/queueKinds';
import { queueKinds } from '@/lib/queueKinds';
import { receiptKind } from '@/lib/trips/receipts';
import { travelKeys } from '@/lib/query/travelKeys';
import { startRealServer } from '../realServer';
import { TestPhone } from '../testPhone';
import { arrangeWeekend, FIXTURES, namesOf, RECEIPT, type StoredPhone } from './storedPhone';

test('a phone with a stored plan and unsent writes is recorded', async () => {
  const server = await startRealServer();
  const setting = await arrangeWeekend(server);
  const { ilka, weekendId } = setting;
  const phone = await new TestPhone(server.url, queueKinds).start();
  try {
    await phone.app.session.open(phone.server, ilka);
    const { scope, app, device } = phone;
    const trip = await app.reads.fetch(scope, travelKeys.trip(weekendId));
    phone.setSignal('cut');

    const photo = { bytes: new TextEncoder().encode(RECEIPT), name: 'receipt.pdf', mime: 'application/pdf' };
    const fields = {
      weekendId,
      amount: '26.00',
      currency: 'EUR',
      category: 'transport',
      spentOn: '2024-07-02',
      note: 'Taxi',
    } as const;
    await app.queue.add(receiptKind, scope, { weekendId, revision: trip!.revision, acknowledged: true });
    for (const body of ['gate 4', 'no, gate 6 – 鈴鹿'])
      await app.queue.add(messageKind, scope, { weekendId, body });
    const { id } = await app.queue.add(claimKind, scope, { action: 'add', fields }, { photo });
    await app.queue.add(
      claimKind,
      scope,
      { action: 'edit', claimKey: id, fields: { ...fields, amount: '28.50' } },
      { after: id },
    );
    await app.queue.add(
      paperKind,
      scope,
      { type: 'passport', numberLast4: '4821', country: 'Hungary' },
      { photo },
    );
    expect(phone.state.queue.length).toBeGreaterThanOrEqual(6);

    const stored: StoredPhone = { names: namesOf(phone.server, setting), entries: {} };
    for (const key of await device.keys()) {
      stored.entries[key] = Buffer.from((await device.get(key)) ?? []).toString('latin1');
    }
    mkdirSync(FIXTURES, { recursive: true });
    writeFileSync(`${FIXTURES}/${process.env.RELEASE_VERSION}.json`, JSON.stringify(stored, null, 2));
  } finally {
    phone.close();
    await server.stop();
  }
});
