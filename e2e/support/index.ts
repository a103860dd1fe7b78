import { existsSync } from 'node:fs';
import { test as base, expect, type BrowserContextOptions } from '@playwright/test';
import { builtWebDir } from '../../scripts/paths';
import type { Environment } from '../../server/src/platform/config';
import { startTestServer, type TestServer } from '../../server/testing/testServer';
import { newOffice, type Member } from '../../server/testing/testTeam';
import { Device } from './device';
import { Network } from './network';

export * from '../../server/testing/testTeam';
export { expectAccessible, screenshot } from './inspection';
export { LAPTOP, PHONE, SMALL_PHONE } from './screens';
export { expect, type Device };

interface Fixtures {
  /** More settings for the server: `test.use({ settings })`. */
  settings: Environment;
  /** The real server, with the web build and an empty database of its own. */
  server: TestServer;
  /** The API as the coordinator of a new team, for seeding. */
  office: Member;
  network: Network;
  /** The browser that `page` belongs to. It has a phone's size unless `test.use(LAPTOP)` says otherwise. */
  device: Device;
  /** Opens another person's browser. */
  newDevice(options?: BrowserContextOptions): Promise<Device>;
}

export const test = base.extend<Fixtures>({
  settings: [{}, { option: true }],

  server: async ({ settings }, provide) => {
    if (!existsSync(builtWebDir)) throw new Error('The web app is not built. Run npm run build.');
    const server = await startTestServer({ WEB_DIR: builtWebDir, ...settings });
    await provide(server);
    await server.discard();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  office: async ({ server }, provide) => provide(await newOffice(server)),

  network: async ({ server: _closesAfterTheNetwork }, provide) => {
    const network = await new Network().open();
    await provide(network);
    network.close();
  },

  proxy: ({ network }, provide) => provide({ server: network.address }),

  device: async ({ context, page, network }, provide) => {
    const device = new Device(context, page, network);
    await provide(device);
    expect(device.crashes).toEqual([]);
  },

  newDevice: async ({ browser }, provide) => {
    const devices: Device[] = [];
    await provide(async (options) => {
      const network = await new Network().open();
      const context = await browser.newContext({ ...options, proxy: { server: network.address } });
      const device = new Device(context, await context.newPage(), network);
      devices.push(device);
      return device;
    });
    for (const { context, network } of devices) await context.close().finally(() => network.close());
    expect(devices.flatMap((device) => device.crashes)).toEqual([]);
  },
});
