import { execFile } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { chromium, expect as expectOnScreen } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import { Device } from '../../../e2e/support/device';
import { Network } from '../../../e2e/support/network';
import { chromiumLaunchOptions } from '../../../scripts/chromium';
import { rootDir } from '../../../scripts/paths';
import { newItem, newMember, newWeekend } from '../../testing/testTeam';
import { scratchSettings, serveForTest } from '../support/scratch';
import { createOffice } from '../support/serverProcess';

/** As from an operator's shell, with nothing of the npm that started this test. */
function npm(cwd, ...args) {
  const inherited = Object.entries(process.env).filter(
    ([name]) => !/^(npm_(command|config_local_prefix|lifecycle)|NODE_ENV|VITEST)/.test(name),
  );
  const env = { JOBS: 'max', ...Object.fromEntries(inherited) };
  return promisify(execFile)('npm', args, { cwd, env, maxBuffer: 2 ** 26 });
}

/** Of each line that docs/operator.md names. */
const OLDEST_NODES = ['20.19.0', '22.13.0', '24.0.0'];

/** Those for which npm would print an engine warning on that version of Node. */
async function packagesThatRefuse(version, folder) {
  const selector = `:attr(engines, [node]):not(:semver(${version}, :attr(engines, [node])))`;
  return JSON.parse((await npm(folder, 'query', selector)).stdout).map(({ pkgid }) => pkgid);
}

const SOURCES = {
  'the tarball': async (folder) => {
    await npm(rootDir, 'pack', '--pack-destination', folder);
    return join(
      folder,
      readdirSync(folder).find((name) => name.endsWith('.tgz')),
    );
  },
  'a git URL': async () => `git+${pathToFileURL(rootDir).href.replace(/\/$/, '')}`,
};

test.each(Object.keys(SOURCES))(
  'installed from %s, it serves an itinerary that outlasts the connection',
  async (source) => {
    const { DATA_DIR: folder } = await scratchSettings();
    writeFileSync(join(folder, 'package.json'), '{}');
    const { stderr } = await npm(folder, 'install', '--loglevel=warn', await SOURCES[source](folder));
    expect(stderr).not.toContain('EBADENGINE');
    for (const version of OLDEST_NODES)
      expect(await packagesThatRefuse(version, folder), version).toEqual([]);
    expect(readdirSync(join(folder, 'node_modules/crew-travel/deploy'))).toEqual(
      readdirSync(join(rootDir, 'deploy')),
    );

    const command = [join(folder, 'node_modules/.bin/crew-travel')];
    const env = await scratchSettings();
    const server = await serveForTest(env, command);
    const office = await createOffice(env, server.url, {}, command);
    const ilka = await newMember(office, 'Ilka Varga');
    const { id } = await newWeekend(office);
    await newItem(office, id, {
      type: 'flight',
      title: 'Brussels to London',
      flightIata: 'BA389',
      from: 'BRU',
      assigneeIds: [ilka.id],
    });

    const [browser, network] = await Promise.all([
      chromium.launch(chromiumLaunchOptions()),
      new Network().open(),
    ]);
    onTestFinished(() => browser.close().finally(() => network.close()));
    const context = await browser.newContext({ baseURL: server.url, proxy: { server: network.address } });
    const phone = new Device(context, await context.newPage(), network);
    const page = await phone.signIn(ilka, `/weekends/${id}/itinerary`);
    const flight = page.getByText('Brussels to London').first();
    await expectOnScreen(flight).toBeVisible({ timeout: 30_000 });
    await phone.goOffline();
    await phone.restart();

    await expectOnScreen(flight).toBeVisible({ timeout: 30_000 });
    await expectOnScreen(page.getByText(/Offline – last updated/).first()).toBeVisible({ timeout: 30_000 });
    expect(await server.stop()).toBe(0);
  },
);
