// The real server in a process of its own, for the app's Jest tests, which cannot load it themselves.
import { startTestServer } from './testServer';
import { newOffice } from './testTeam';

const server = await startTestServer();

process.on('message', async ({ passMs }: { passMs?: number }) => {
  if (passMs !== undefined) server.passTime(passMs);
  process.send?.(passMs === undefined ? { token: (await newOffice(server)).token } : {});
});
process.on('disconnect', () => void server.discard().then(() => process.exit()));
process.send?.({ url: server.url });
