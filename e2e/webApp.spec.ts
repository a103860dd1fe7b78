import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addServiceWorker } from '../scripts/build/serviceWorker';
import { builtWebDir } from '../scripts/paths';
import { expect, test } from './support';

const storedPaths = (page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = (await Promise.all(stores.map((store) => store.keys()))).flat();
    return requests.map((request) => new URL(request.url).pathname);
  });

test('a screen never opened before starts with no connection, in its own fonts', async ({
  device,
  office,
  page,
}) => {
  await device.signIn(office);
  await device.goOffline();

  await device.restart('/settings');

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => [...document.fonts].filter((font) => font.status === 'loaded').length))
    .toBeGreaterThan(0);
  expect(await page.evaluate(() => [...document.fonts].some((font) => font.status === 'error'))).toBe(false);
});

test('the start waits for no code that only later screens share', async ({ server }) => {
  const html = await (await fetch(server.url, { headers: { accept: 'text/html' } })).text();
  expect(html.match(/(?<=_expo\/static\/js\/web\/)\w+/g)).toEqual(['index']);
});

test("the app's own store never holds or stands in for the API", async ({ device, office, page }) => {
  await device.signIn(office);
  await device.appStored();

  const paths = await storedPaths(page);
  expect(paths).toContain('/index.html');
  expect(paths.filter((path) => path.startsWith('/api'))).toEqual([]);
  expect(await (await page.goto('/api/health')).json()).toEqual({ ok: true });
});

test("a hotel's Wi-Fi page does not replace the app", async ({ device, page }) => {
  await page.goto('/');
  await device.appStored();
  device.network.set('portal');

  await device.restart();
  await page.evaluate(async () => (await navigator.serviceWorker.ready).update().catch(() => undefined));
  await device.restart();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test.describe('a new release', () => {
  const withOwnWebDir = test.extend({
    settings: async ({ browserName: _any }, provide) => {
      const WEB_DIR = mkdtempSync(join(tmpdir(), 'crew-travel-web-'));
      const isSource = (path) => !/\.(br|gz)$|sw\.js$/.test(path);
      cpSync(builtWebDir, WEB_DIR, { recursive: true, filter: isSource });
      await release(WEB_DIR, 'first');
      await provide({ WEB_DIR });
      rmSync(WEB_DIR, { recursive: true });
    },
  });

  async function release(folder, name) {
    const page = join(folder, 'index.html');
    const html = readFileSync(page, 'utf8').replace(/<script src="\/register-sw.js".*?<\/script>/, '');
    writeFileSync(page, html.replace(/<html[^>]*>/, `<html lang="en" data-release="${name}">`));
    await addServiceWorker(folder);
  }

  withOwnWebDir(
    'leaves an open page working, and shows at the next start',
    async ({ device, page, settings }) => {
      await page.goto('/');
      await device.appStored();
      await page.getByLabel('Email').pressSequentially('half@typed');
      const screen = (await storedPaths(page)).find((path) => path.includes('laterScreens'));

      rmSync(join(settings.WEB_DIR, screen));
      await release(settings.WEB_DIR, 'second');
      await page.evaluate(
        () =>
          new Promise((replaced) => {
            navigator.serviceWorker.addEventListener('controllerchange', () => replaced(true));
            document.dispatchEvent(new Event('visibilitychange'));
          }),
      );

      expect(
        await page.evaluate(async (path) => (await fetch(path, { cache: 'no-store' })).status, screen),
      ).toBe(200);
      await expect(page.getByLabel('Email')).toHaveValue('half@typed');
      await device.goOffline();
      await device.restart();
      await expect(page.locator('html')).toHaveAttribute('data-release', 'second');
    },
  );
});
