import type { AddressInfo } from 'node:net';
import type { RuledRoute } from './access/routeRules';
import { issueSetupLink } from './accounts/links';
import { buildApp } from './app';
import { tellUntoldNews } from './flights/changeStatus';
import { keepClockTimes } from './plan/keepClockTimes';
import type { Config } from './platform/config';
import { openServices, type ServiceOptions, type Services } from './platform/services';
import { acceptSockets } from './realtime/sockets';

const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface RunningServer {
  /** Where this process listens, which behind a proxy is not the public address. */
  url: string;
  /** The one-time link to set up the first team, while there is none. */
  setupUrl: string | undefined;
  services: Services;
  routes: RuledRoute[];
  /** Finishes the requests under way, then closes everything. */
  stop(): Promise<void>;
}

export async function startServer(config: Config, options?: ServiceOptions): Promise<RunningServer> {
  const services = await openServices(config, options);
  const closers = [services.close];
  const closeAll = async (): Promise<void> => {
    for (const close of closers.splice(0).reverse()) await close();
  };
  try {
    const { app, routes } = await buildApp(services);
    const closeSockets = await acceptSockets(services, app.server);
    closers.push(
      closeSockets,
      () => services.jobs.stop(),
      async () => {
        const forcedClose = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
        const idleSweep = setInterval(() => {
          // Dropping the transport, unlike a disconnect, leaves clients trying to connect again.
          services.io.engine.close();
          app.server.closeIdleConnections();
        }, 20);
        await app.close();
        clearTimeout(forcedClose);
        clearInterval(idleSweep);
      },
    );
    await app.ready();
    await keepClockTimes(services);
    await tellUntoldNews(services);
    await app.listen({ port: config.port, host: config.host });

    const { port } = app.server.address() as AddressInfo;
    config.publicUrl = config.publicUrl.replace(/:0$/, `:${port}`);
    await services.jobs.start();
    const host = config.host.includes(':') ? `[${config.host}]` : config.host;
    const url = `${config.tls ? 'https' : 'http'}://${host}:${port}`;
    return { url, setupUrl: await issueSetupLink(services), services, routes, stop: closeAll };
  } catch (error) {
    await closeAll();
    throw error;
  }
}
