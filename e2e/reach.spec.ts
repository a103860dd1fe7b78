import { MINUTE_MS } from '@crew-travel/contract/time/time';
import { startMockMailbox } from '../server/testing/mockMailbox';
import { Phones } from '../server/testing/push/mockService';
import { startMockWebPush } from '../server/testing/push/mockWebPush';
import {
  expect,
  expectAccessible,
  freshEmail,
  LAPTOP,
  newItem,
  newMember,
  newWeekend,
  PHONE,
  screenshot,
  test as base,
  TEST_PASSWORD,
} from './support';

const IPHONE =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 Version/18.0 Safari/604.1';
const button = (page, name) => page.getByRole('button', { name, exact: true });

async function lobbyCall(office) {
  const ilka = await newMember(office, 'Ilka Varga');
  const { id } = await newWeekend(office);
  const item = await newItem(office, id, { location: 'Hotel lobby', assigneeIds: [ilka.id] });
  return { ilka, id, edit: (fields) => office.patch(`/weekends/${id}/itinerary/${item.id}`, fields) };
}

async function burstEnds(server) {
  server.passTime(MINUTE_MS);
  await server.services.jobs.runDue();
}

/** Puts the stand-in's subscription in place of the browser's own, which would call its maker's push service. */
function subscribeAtStandIn(subscription) {
  if (!location.host) return;
  const held = (key) => ({
    options: {
      applicationServerKey: Uint8Array.from(atob(key.replace(/-/g, '+').replace(/_/g, '/')), (c) =>
        c.charCodeAt(0),
      ).buffer,
    },
    toJSON: () => subscription,
    unsubscribe: async () => (document.cookie = 'serverKey=; path=/'),
  });
  PushManager.prototype.getSubscription = async () => {
    const key = /serverKey=([\w-]+)/.exec(document.cookie)?.[1];
    return key ? held(key) : null;
  };
  PushManager.prototype.subscribe = async ({ applicationServerKey }) => {
    document.cookie = `serverKey=${applicationServerKey}; path=/`;
    return held(applicationServerKey);
  };
  // The context has the permission already, since no test can answer the browser's own question.
  Object.defineProperty(Notification, 'permission', {
    get: () => (/asked/.test(document.cookie) ? 'granted' : 'default'),
  });
  Notification.requestPermission = async () => {
    document.cookie = 'asked=1; path=/';
    return 'granted';
  };
}

const keyless = base.extend({
  service: async ({ browserName: _any }, provide) => {
    const phones = new Phones();
    const service = await startMockWebPush(phones);
    await provide({ ...service, received: phones.received });
    await service.stop();
  },
  settings: ({ service }, provide) => provide({ WEB_PUSH_ORIGINS: service.url }),
});

keyless(
  'with no keys and the page closed, the worker shows an office edit; after an offline sign-out it does not',
  async ({ server, office, service, device, context, page }) => {
    const { ilka, id, edit } = await lobbyCall(office);
    await burstEnds(server);
    const { webPushKey } = await ilka.get('/me/notifications');
    await context.addInitScript(subscribeAtStandIn, service.subscribe(webPushKey));
    await context.grantPermissions(['notifications'], { origin: server.url });
    const devTools = await context.newCDPSession(page);
    let registrationId;
    devTools.on(
      'ServiceWorker.workerRegistrationUpdated',
      ({ registrations }) => (registrationId ??= registrations[0]?.registrationId),
    );
    await devTools.send('ServiceWorker.enable');
    const worker = () => context.serviceWorkers().at(-1);
    const shown = () =>
      worker().evaluate(async () =>
        (await self.registration.getNotifications()).map(({ title, body }) => `${title} | ${body}`),
      );
    const serverKey = async () => (await context.cookies()).find(({ name }) => name === 'serverKey')?.value;
    async function moveCallTo(clock) {
      await edit({ startAt: `2027-07-02T${clock}` });
      await burstEnds(server);
      const { payload: data } = service.received.at(-1);
      expect(data).toContain(clock);
      await devTools.send('ServiceWorker.deliverPushMessage', { origin: server.url, registrationId, data });
    }
    /** Only a real tap may open or focus a window, so this gives the address that the worker would open. */
    const tap = () =>
      worker().evaluate(async () => {
        let opened, work;
        self.clients.openWindow = async (url) => (opened = url);
        const [notification] = await self.registration.getNotifications();
        const event = new NotificationEvent('notificationclick', { notification });
        self.dispatchEvent(Object.assign(event, { waitUntil: (promise) => (work = promise) }));
        await work.catch(() => undefined);
        return opened;
      });

    await device.signIn(ilka);
    await expect(page.getByRole('button', { name: /^Allow notifications/ })).toBeVisible();
    await screenshot(page, 'reach-first-run');
    await page.getByRole('button', { name: /^Allow notifications/ }).click();
    await device.appStored();
    await expect
      .poll(async () => (await office.get(`/weekends/${id}/receipts`))[0].reach.ways)
      .toEqual(['webApp']);
    expect(await serverKey()).toBe(webPushKey);
    const { errors, data: manifest } = await devTools.send('Page.getAppManifest');
    expect(errors).toEqual([]);
    for (const { src } of JSON.parse(manifest).icons)
      expect((await fetch(server.url + src)).status).toBe(200);

    await page.goto('about:blank');
    await moveCallTo('06:10');
    await expect.poll(shown).toEqual(['British round | Lobby call now 06:10, was 06:40 (Fri 2 Jul, UTC+1)']);
    await page.goto((await office.post(`/weekends/${id}/people/${ilka.id}/link`)).url);
    await page.goto(await tap());
    await expect(page.getByRole('dialog').getByText('Hotel lobby')).toBeVisible();

    await page.goto('/settings');
    await expect(page.getByText('Plan changes, flight news and chat.')).toBeVisible();
    await moveCallTo('06:00');
    await expect.poll(shown).toEqual([expect.stringContaining('now 06:00')]);
    expect(await tap()).toBeUndefined();
    await expect(page.getByRole('dialog').getByText('Hotel lobby')).toBeVisible();

    await page.goto('/settings');
    await device.goOffline();
    await page.getByRole('button', { name: /^Sign out/ }).click();
    await page
      .getByRole('alertdialog')
      .or(page.getByRole('dialog'))
      .getByRole('button', { name: 'Sign out' })
      .click();
    await expect(page.getByLabel('Email')).toBeVisible();
    await expect.poll(serverKey).toBe('');
    await moveCallTo('05:00');
    await expect.poll(shown).toEqual(['Crew Travel | You are signed out.']);
  },
);

keyless(
  'Remind names whom it did not reach, with a text for each',
  async ({ office, service, newDevice }) => {
    const { ilka, id, edit } = await lobbyCall(office);
    const zoe = await newMember(office, 'Zoë Ferrán', { phone: '+44 7700 900123' });
    const imre = await office.post('/people', {
      email: freshEmail(),
      displayName: 'Imre Varga',
      role: 'crew',
    });
    await edit({ assigneeIds: [ilka.id, zoe.id, imre.id] });
    const subscription = service.subscribe((await ilka.get('/me/notifications')).webPushKey);
    await ilka.post('/me/devices', { platform: 'web', subscription });

    const desk = await newDevice({ ...LAPTOP, permissions: ['clipboard-read', 'clipboard-write'] });
    const page = await desk.signIn(office, `/office/weekends/${id}/receipts`);
    await expect(page.getByTestId('holder')).toContainText([
      'Browser push',
      'Call or text',
      'notifications not set up',
    ]);
    await screenshot(page, 'reach-holders');
    await button(page, 'Remind 3 people').click();
    await expect(page.getByText('Reminder sent to 1 person.')).toBeVisible();
    await expect(page.getByTestId('unreached')).toContainText(['Imre Varga', 'Zoë Ferrán']);
    await expect(
      page.getByTestId('unreached').getByRole('button', { name: 'Call Zoë Ferrán' }),
    ).toBeVisible();
    await screenshot(page, 'reach-unreached');
    await expectAccessible(page);
    await button(page, 'Copy the text for Zoë Ferrán').click();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toMatch(/^Hello Zoë Ferrán.*\nNew: Lobby call, Fri 2 Jul 06:40/);
    await page.setViewportSize(PHONE.viewport);
    await page.reload();
    await expect(page.getByTestId('holder')).toHaveCount(3);
    await screenshot(page, 'reach-holders-phone');

    await page.setViewportSize(LAPTOP.viewport);
    await page.goto('/office');
    await expect(page.getByText('No alert here when someone misses a change')).toBeVisible();
    await screenshot(page, 'reach-office-alerts');
  },
);

const mailing = base.extend({
  mailbox: async ({ browserName: _any }, provide) => {
    const mailbox = await startMockMailbox();
    await provide(mailbox);
    await mailbox.stop();
  },
  settings: ({ mailbox }, provide) =>
    provide({ ...mailbox.env, ANDROID_APP_URL: 'https://team.example/app.apk' }),
  userAgent: IPHONE,
});

mailing(
  'on an iPhone: a cut link, the home screen guide, a forgotten password and a mailed change',
  async ({ server, office, mailbox, device, page }) => {
    const { ilka } = await lobbyCall(office);
    const { url } = await office.post('/invites', {
      email: freshEmail(),
      displayName: 'Søren Kjærby',
      role: 'crew',
    });
    await device.context.addInitScript(() => delete window.PushManager);
    await page.goto(url.slice(0, -6));
    await expect(page.getByText('This link was cut short')).toBeVisible();
    await screenshot(page, 'reach-cut-link');
    await page.goto(url);
    await expect(page.getByText('Tap Add to Home Screen')).toBeVisible();
    await expect(page.getByText('phone app')).toHaveCount(0);
    await screenshot(page, 'reach-invite');

    await page.goto('/');
    await page.getByLabel('Email', { exact: true }).fill(ilka.email);
    await button(page, 'Forgot password').click();
    await button(page, 'Mail me a link').click();
    await expect(page.getByText('Check your mail')).toBeVisible();
    await screenshot(page, 'reach-forgot');
    await burstEnds(server);
    const mails = mailbox.mailsTo(ilka.email);
    expect(mails.map(({ subject }) => subject)).toContain('Reset your Crew Travel password');

    // The link in a mail outlasts the sign-in that it needs.
    await page.goto(/http\S+/.exec(mails.find(({ subject }) => subject.startsWith('Plan changed')).text)[0]);
    await page.getByLabel('Email', { exact: true }).fill(ilka.email);
    await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
    await button(page, 'Sign in').click();
    await expect(page.getByText('Hotel lobby').filter({ visible: true }).first()).toBeVisible();
    await expect(page).toHaveURL(/itinerary/);
    await page.goto('/alerts');
    await button(page, 'Show me how').click();
    await expect(page.getByText('Tap Add to Home Screen')).toBeVisible();
  },
);
