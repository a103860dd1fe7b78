import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { HOUR_MS, MINUTE_MS, toInstant } from '@crew-travel/contract/time/time';
import { expect, onTestFinished, test } from 'vitest';
import { startMockFlightSource } from '../testing/mockFlightSource';
import { startMockMailbox } from '../testing/mockMailbox';
import { startPushMocks } from '../testing/pushMocks';
import { startTestServer } from '../testing/testServer';
import { newItem, newMember, newOffice, newWeekend } from '../testing/testTeam';

/** Stands before a service on loopback, taking connections and answering nothing until it is mended. */
async function hangingBefore(address) {
  const { port } = new URL(address);
  const sockets = [];
  let hanging = true;
  const relay = createServer((socket) => {
    sockets.push(socket.on('error', () => socket.destroy()));
    if (hanging) return;
    const service = connect(Number(port), '127.0.0.1').on('error', () => socket.destroy());
    sockets.push(service);
    socket.pipe(service).pipe(socket);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void [relay.close(), sockets.forEach((socket) => socket.destroy())]);
  return {
    url: address.replace(`:${port}`, `:${relay.address().port}`),
    wasCalled: () => sockets.length > 0,
    // The connections that hang stay open, so the server has to give up on them by itself.
    mend: () => void (hanging = false),
  };
}

test('push, mail and the flight source hang: the app works on, and each catches up by itself', async () => {
  const [push, source, mailbox] = await Promise.all([
    startPushMocks(),
    startMockFlightSource(),
    startMockMailbox(),
  ]);
  onTestFinished(async () => void (await Promise.all([push.stop(), source.stop(), mailbox.stop()])));
  const addresses = [push.env.APNS_URL, push.env.FCM_URL, source.env.FLIGHT_SOURCE_URL, mailbox.env.SMTP_URL];
  const relays = await Promise.all(addresses.map(hangingBefore));
  const [APNS_URL, FCM_URL, FLIGHT_SOURCE_URL, SMTP_URL] = relays.map(({ url }) => url);
  const log = [];
  const server = await startTestServer(
    {
      ...push.env,
      ...source.env,
      APNS_URL,
      FCM_URL,
      FLIGHT_SOURCE_URL,
      SMTP_URL,
      MAIL_FROM: 'travel@team.example',
      LOG_LEVEL: 'warn',
    },
    { logTo: { write: (line) => log.push(JSON.parse(line)) } },
  );
  onTestFinished(server.discard);

  const office = await newOffice(server);
  const [ilka, imre] = [await newMember(office, 'Ilka Varga'), await newMember(office, 'Imre Varga')];
  const phones = [await push.newPhone(ilka, 'ios'), await push.newPhone(imre, 'android')];
  await office.post('/invites', { email: 'new@team.example', displayName: 'Nina New', role: 'crew' });
  const { id } = await newWeekend(office);
  source.answer('BA389', [{ state: 'delayed', departure: { iata: 'BRU', gate: 'B36' } }]);
  const startAt = toInstant(Date.now() + 20 * HOUR_MS);
  await newItem(office, id, {
    type: 'flight',
    flightIata: 'BA389',
    from: 'BRU',
    startAt,
    assigneeIds: [ilka.id, imre.id],
  });
  server.passTime(2 * MINUTE_MS);
  await expect.poll(() => relays.map((relay) => relay.wasCalled()), { timeout: 30_000 }).not.toContain(false);

  const status = async () => (await ilka.get(`/weekends/${id}/itinerary`))[0].flightStatus;
  expect(await status()).toBeNull();
  expect(await ilka.post('/messages', { weekendId: id, clientId: 'one', body: 'Still here' })).toMatchObject({
    seq: 1,
  });

  for (const relay of relays) relay.mend();
  const caughtUp = async () => {
    server.passTime(20 * MINUTE_MS);
    await server.services.jobs.runDue();
    return {
      gate: (await status())?.departureGate,
      mailed: mailbox.mailsTo('new@team.example').length > 0,
      pushed: phones.map((phone) => phone.pushes().length > 0),
    };
  };
  await server.services.jobs.runDue();
  expect(log.map(({ msg }) => msg)).toEqual(
    expect.arrayContaining(['job failed', expect.stringContaining('flight source failed')]),
  );
  await expect
    .poll(caughtUp, { timeout: 90_000, interval: 2000 })
    .toEqual({ gate: 'B36', mailed: true, pushed: [true, true] });
});
