import { expect, type BrowserContext, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '../../server/testing/testTeam';
import type { Network } from './network';

/** One person's phone or laptop: a browser with its own storage and its own connection. */
export class Device {
  /** Uncaught errors in its pages. Any of them fails the test. */
  readonly crashes: Error[] = [];

  constructor(
    readonly context: BrowserContext,
    readonly page: Page,
    readonly network: Network,
  ) {
    context.on('weberror', (webError) => this.crashes.push(webError.error()));
  }

  /** Signs in through the form, and then opens `path` if one is given. */
  async signIn(person: { email: string; password?: string }, path?: string): Promise<Page> {
    const { page } = this;
    const password = page.getByLabel('Password', { exact: true });
    await page.goto('/');
    await page.getByLabel('Email', { exact: true }).fill(person.email);
    await password.fill(person.password ?? TEST_PASSWORD);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await expect(password).toBeHidden();
    if (path) await page.goto(path);
    return page;
  }

  /** Sets the browser's font size to twice the normal one, from the next page load. */
  async useLargeText(): Promise<void> {
    const session = await this.context.newCDPSession(this.page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  }

  /** Waits until the browser holds the whole app, and can start it with no connection. */
  async appStored(): Promise<void> {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, {
      timeout: 60_000,
    });
  }

  /** Airplane mode. For a connection that is broken without the browser knowing, use `network.set`. */
  async goOffline(): Promise<void> {
    await this.appStored();
    this.network.set('cut');
    await this.context.setOffline(true);
  }

  async goOnline(): Promise<void> {
    this.network.set('up');
    await this.context.setOffline(false);
  }

  /** Ends the app, empties the HTTP cache and starts it again, at `path` or where it was. */
  async restart(path = this.page.url()): Promise<void> {
    await this.page.goto('about:blank');
    const session = await this.context.newCDPSession(this.page);
    await session.send('Network.clearBrowserCache');
    await session.detach();
    await this.page.goto(path);
  }
}
