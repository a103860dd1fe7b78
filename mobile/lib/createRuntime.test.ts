import type { Identity, SignedIn } from '@crew-travel/contract/people/accounts';
import { DAY_MS, toInstant } from '@crew-travel/contract/time/time';
import type { Trip } from '@crew-travel/contract/trip/trip';
import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { selectIsExpired } from '@/store/selectors';
import { driverChosen, viewAsStarted } from '@/store/slices/actingSlice';
import { startRealServer, type Office, type RealServer } from '@/testing/realServer';
import { TestPhone } from '@/testing/testPhone';
import { travelPaths } from '@/lib/api/travelPaths';
import { travelKeys } from '@/lib/query/travelKeys';
import { changeClaim, claimLines } from './paperwork/claimLines';
import { claimKind } from './paperwork/queueKinds';
import { createReads, type Held } from './query/reads';
import type { QueueKind } from './queue/types';
import { receiptKind } from './trips/receipts';
import { createVaults } from './vault/vault';

const soon = <T>(check: () => T) => waitFor(check, { timeout: 15_000, interval: 20 });

let server: RealServer;
let office: Office;
let phone: TestPhone;
let ilka: SignedIn;
let weekendId: string;
let delivered: string[];

/** A write that the real server answers with who sent it, or refuses when its text says so. */
const noteKind: QueueKind<string, string> = {
  name: 'note',
  async send({ payload, earlier, scope }, { api }) {
    const { user } = await api.get<Identity>(payload === 'refuse' ? '/weekends/unknown/trip' : '/me');
    const sender = scope.actingAs ? `for ${scope.actingAs}` : user.displayName;
    return [payload, sender, earlier && `after ${earlier}`].filter(Boolean).join(', ');
  },
  delivered: (result) => void delivered.push(result),
};

const signIn = (who: SignedIn) => phone.app.session.open(phone.server, who);
const queue = (text: string, after?: string) => phone.app.queue.add(noteKind, phone.scope, text, { after });
const storedTrip = () => phone.app.reads.peek(phone.scope, travelKeys.trip(weekendId));
const fetchTrip = () => phone.app.reads.fetch(phone.scope, travelKeys.trip(weekendId));

async function managerOf(...drivers: SignedIn[]) {
  return office.addMember('Mara Agent', {
    role: 'manager',
    representedUserIds: drivers.map(({ user }) => user.id),
  });
}

beforeAll(async () => void (server = await startRealServer()));
afterAll(() => server.stop());
afterEach(() => phone.close());

beforeEach(async () => {
  delivered = [];
  office = await server.newOffice();
  ilka = await office.addMember('Ilka Varga');
  const startAt = toInstant(Date.now() + 3 * DAY_MS);
  const date = startAt.slice(0, 10);
  const weekend = {
    name: 'Round 3',
    venue: 'Suzuka',
    timezone: 'Asia/Tokyo',
    startDate: date,
    endDate: date,
  };
  weekendId = (await office.call('POST', '/weekends', weekend)).id;
  const item = { type: 'callTime', title: 'Lobby call', startAt, assigneeIds: [ilka.user.id] };
  await office.call('POST', `/weekends/${weekendId}/itinerary`, item);
  phone = await new TestPhone(server.url, [noteKind, claimKind]).start();
});

describe('reads', () => {
  test('a restart has the coming weekend in memory before the first frame, viewed or not', async () => {
    await signIn(ilka);
    await phone.app.reads.fetch(phone.scope, travelKeys.weekends);
    await fetchTrip();
    phone.setSignal('cut');
    await phone.start();
    const { client, options } = phone.app.reads;
    const { queryKey } = options({ scope: phone.scope, key: travelKeys.trip(weekendId), stored: true });
    expect(client.getQueryData<Held<Trip>>(queryKey)?.value.items).toHaveLength(1);
  });

  test.each(['cut', 'portal'] as const)(
    'the next weekend is fetched ahead and survives a restart: %s',
    async (signal) => {
      await signIn(ilka);
      await phone.app.reads.fetch(phone.scope, travelKeys.weekends);
      await soon(async () => expect(await storedTrip()).toBeDefined());

      phone.setSignal(signal);
      await phone.start();
      await expect(fetchTrip()).rejects.toMatchObject({ code: 'offline' });
      await phone.start();
      expect(phone.state.session.account?.user.id).toBe(ilka.user.id);
      expect((await storedTrip())?.items).toMatchObject([{ title: 'Lobby call' }]);
    },
  );

  test('an answer that a write overtakes is asked for again', async () => {
    await signIn(ilka);
    const real = phone.app.api(phone.scope);
    const key = travelKeys.trip(weekendId);
    const overtaking: (() => Promise<unknown>)[] = [];
    const getChanged: typeof real.getChanged = (...request) =>
      real.getChanged<never>(...request).finally(overtaking.pop());
    const api = { as: () => ({ ...real, getChanged }), open: phone.app.openApi };
    const reads = createReads(
      api,
      createVaults(phone.device, () => true),
    );
    await reads.fetch(phone.scope, key);
    overtaking.push(async () => {
      await real.post(travelPaths.weekends.receipts(weekendId), { revision: 1, acknowledged: true });
      await reads.update(phone.scope, key, (trip) => ({ ...trip, acknowledgedRevision: 1 }));
    });
    expect(await reads.fetch(phone.scope, key)).toMatchObject({ acknowledgedRevision: 1 });
  });

  test('an answer that arrives after a sign-out is neither given nor stored', async () => {
    const manager = await managerOf(ilka);
    await signIn(manager);
    const scope = { ...phone.scope, actingAs: ilka.user.id };
    const slow = phone.app.api(scope).get(travelPaths.weekends.trip(weekendId));
    phone.app.session.handleError(
      Object.assign(new Error(), { status: 401, code: 'accountDeactivated', fields: {}, body: null }),
    );
    await expect(slow).rejects.toMatchObject({ code: 'scopeClosed' });
    await phone.app.vault(scope).write('late', true);
    expect(await phone.device.keys()).toEqual([]);
  });

  test.each([
    ['background', 'sent'],
    ['active', 'held'],
  ] as const)('a plan fetched while the app is %s counts as %s', async (state, shown) => {
    const base = `/weekends/${weekendId}`;
    AppState.currentState = state;
    await signIn(ilka);
    const [call] = (await fetchTrip())!.items;
    await soon(async () =>
      expect(await office.call('GET', `${base}/receipts`)).toMatchObject([{ state: 'onPhone' }]),
    );
    await office.call('PATCH', `${base}/itinerary/${call!.id}`, { location: 'Car park' });
    expect((await fetchTrip())?.changeLog[0]?.shown).toBe(shown);
  });

  test('View as stores nothing and queues nothing', async () => {
    await signIn(await office.addMember('Olga Two', { role: 'coordinator' }));
    phone.app.store.dispatch(viewAsStarted({ person: ilka.user, withDraft: false }));
    expect((await fetchTrip())?.items).toHaveLength(1);
    await expect(queue('hello')).rejects.toMatchObject({ code: 'readOnly' });
    expect((await phone.device.keys()).join()).not.toContain(ilka.user.id);
  });
});

describe('the queue', () => {
  test('"Got it" made offline survives a restart and lost answers', async () => {
    await signIn(ilka);
    const { revision } = (await fetchTrip())!;
    phone.setSignal('cut');
    await phone.app.queue.add(receiptKind, phone.scope, { weekendId, revision, acknowledged: true });
    await phone.start();
    phone.setSignal('losing-answers');
    await soon(() => expect(phone.state.connection.online).toBe(false));
    expect(phone.state.queue).not.toEqual([]);

    phone.setSignal('up');
    await soon(() => expect(phone.state.queue).toEqual([]));
    expect((await fetchTrip())?.acknowledgedRevision).toBe(revision);
  });

  test('keeps order, hands on answers, and a refusal blocks only what waits for it', async () => {
    await signIn(ilka);
    phone.setSignal('portal');
    const refused = await queue('refuse');
    await queue('its edit', refused.id);
    await queue('edit', (await queue('create')).id);
    await phone.start();
    phone.setSignal('up');
    await queue('typed on reconnect');

    await soon(() => expect(phone.state.queue).toHaveLength(2));
    expect(delivered).toEqual([
      'create, Ilka Varga',
      'edit, Ilka Varga, after create, Ilka Varga',
      'typed on reconnect, Ilka Varga',
    ]);
    expect(phone.state.queue[0]?.refusal?.message).toBeTruthy();
    await phone.app.queue.discard(refused.id);
    expect(phone.state.queue).toEqual([]);
  });

  test('an entry belongs to the driver for whom it was made', async () => {
    const imre = await office.addMember('Imre Varga');
    await signIn(await managerOf(ilka, imre));
    phone.setSignal('cut');
    phone.app.store.dispatch(driverChosen(ilka.user));
    await queue('claim');
    phone.app.store.dispatch(driverChosen(imre.user));
    phone.setSignal('up');
    await soon(() => expect(delivered).toEqual([`claim, for ${ilka.user.id}`]));
  });

  test('nothing is ever sent as the next person to sign in', async () => {
    await signIn(ilka);
    await fetchTrip();
    phone.setSignal('cut');
    await queue('hers');
    await signIn(await office.addMember('Imre Varga'));
    phone.setSignal('up');
    await queue('his');
    await soon(() => expect(phone.state.queue).toEqual([]));
    expect(delivered).toEqual(['his, Imre Varga']);
    expect((await phone.device.keys()).join()).not.toContain(ilka.user.id);
  });
});

describe('endings', () => {
  test('a deactivated account wipes its phone without being touched', async () => {
    await signIn(ilka);
    await fetchTrip();
    await soon(() => expect(phone.app.realtime.isConnected()).toBe(true));
    await office.call('POST', `/people/${ilka.user.id}/deactivate`, {});
    await soon(async () => expect(await phone.device.keys()).toEqual([]));
    expect(phone.state.session).toMatchObject({ account: null, deactivated: true, server: phone.server });
  });

  test('a manager’s phone drops a driver who is no longer represented', async () => {
    const manager = await managerOf(ilka);
    await signIn(manager);
    phone.app.store.dispatch(driverChosen(ilka.user));
    await fetchTrip();
    await office.call('PATCH', `/people/${manager.user.id}`, { representedUserIds: [] });
    await soon(async () => expect((await phone.device.keys()).join()).not.toContain(ilka.user.id));
    expect(phone.scope.actingAs).toBeNull();
    await soon(() => expect(phone.state.overlay.toast?.message).toBe('You no longer represent Ilka Varga.'));
  });

  test('what an offline sign-out could not give up is tried again at the next start', async () => {
    await signIn(ilka);
    const giveUp = jest.fn();
    phone.app.session.onWipe(giveUp);
    await phone.app.session.restore();
    expect(giveUp).not.toHaveBeenCalled();

    phone.setSignal('cut');
    await phone.app.session.signOut();
    await phone.app.session.restore();
    expect(giveUp).toHaveBeenCalledTimes(2);
  });

  test('an expired session keeps the plan, and the queue goes once the same person signs in', async () => {
    await signIn(ilka);
    await fetchTrip();
    phone.setSignal('cut');
    await queue('claim');
    await server.passTime(1000 * DAY_MS);
    phone.setSignal('up');
    await soon(() => expect(selectIsExpired(phone.state)).toBe(true));
    await phone.start();
    expect(await storedTrip()).toBeDefined();
    expect(delivered).toEqual([]);

    await signIn(await server.signIn(ilka.user.email));
    await soon(() => expect(delivered).toEqual(['claim, Ilka Varga']));
  });

  test('a phone whose session had already ended is still wiped when its owner leaves', async () => {
    const { user: noor } = await office.addMember('Noor Haddad', { role: 'coordinator' });
    await signIn(ilka);
    await fetchTrip();
    await server.passTime(1000 * DAY_MS);
    phone.app.catchUp();
    await soon(async () => expect(await phone.device.getToken()).toBeNull());

    const headers = { Authorization: `Bearer ${(await server.signIn(noor.email)).token}` };
    await phone.app.openApi(phone.server).post(`/people/${ilka.user.id}/deactivate`, {}, { headers });
    await phone.start();
    await soon(async () => expect(await phone.device.keys()).toEqual([]));
    expect(phone.state.session).toMatchObject({ account: null, deactivated: true });
  });

  test('a session that the server refused only for a while carries on, and its queue goes', async () => {
    await signIn(ilka);
    await server.passTime(1000 * DAY_MS);
    await queue('claim');
    await soon(() => expect(selectIsExpired(phone.state)).toBe(true));
    await server.passTime(-1000 * DAY_MS);
    phone.app.catchUp();
    await soon(() => expect(delivered).toEqual(['claim, Ilka Varga']));
  });
});

test('a claim that was queued with a code that is no currency waits, receipt and all, to be corrected', async () => {
  await signIn(ilka);
  const { app, scope } = phone;
  const fields = {
    weekendId,
    amount: '1200.00',
    currency: 'YEN',
    category: 'meals',
    spentOn: '2024-07-02',
  } as const;
  const photo = {
    name: 'receipt.pdf',
    mime: 'application/pdf',
    bytes: new TextEncoder().encode('%PDF-1.4\n%%EOF'),
  };
  await app.queue.add(claimKind, scope, { action: 'add', fields }, { photo });
  await soon(() => expect(app.store.getState().queue[0]?.refusal?.fields.currency).toContain('YEN is not'));

  const [line] = claimLines([], app.store.getState().queue as never);
  await changeClaim(app.queue, scope, line!, { ...fields, currency: 'JPY' });
  await soon(() => expect(app.store.getState().queue).toEqual([]));
  expect(await office.call('GET', '/expenses')).toMatchObject([
    { amount: '1200.00', currency: 'JPY', receiptMime: photo.mime },
  ]);
});
