// The real server in a process that can be killed and started again: give it DATA_DIR and PORT.
import { newCrowd } from './chatCrowd';
import { startTestServer } from './testServer';

const { DATA_DIR, DATABASE_URL, PORT = '0' } = process.env;
const server = await startTestServer({ DATA_DIR, DATABASE_URL, PORT });

process.on('message', async ({ size, messages }: { size: number; messages?: number }) => {
  process.send?.(await newCrowd(server, size, messages));
});
process.on('disconnect', () => process.exit());
process.send?.({ url: server.url });
