import { readConfig } from '../platform/config';
import { startServer } from '../serve';
import type { Command } from './command';

export const serveCommand: Command = {
  name: 'serve',
  summary: 'Migrates the database, and serves the API and the web app.',
  async run() {
    // The listeners stay, because a terminal and npm each pass on the same Ctrl-C.
    const toldToStop = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
    const server = await startServer(readConfig(process.env));
    const { publicUrl } = server.services.config;

    console.log(
      `Crew Travel is serving at ${server.url}${publicUrl === server.url ? '' : ` for ${publicUrl}`}`,
    );
    if (server.setupUrl) console.log(`Set up your team with this one-time link:\n${server.setupUrl}`);

    await toldToStop;
    await server.stop();
  },
};
